import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { createDeviceLocation } from '@/services/device/location.service';
import { LocationTaskCleanup } from '../../modules/location-task-cleanup';
import { createLocation, mockLocationSources } from './support/location-mock';
import { describePlatform, flushPromises, mockAppState } from './support/platform';

jest.mock('expo-location');
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('../../modules/location-task-cleanup', () => ({
  LocationTaskCleanup: { addListener: jest.fn() },
}));

// Read before any adapter exists: importing the module must define the task.
const [taskName, executeTask] = TaskManager.defineTask.mock.calls[0];
const notification = { title: 'Tratta', body: 'Monitoring sections' };
const onFixes = jest.fn();
const onInterrupt = jest.fn();
let location, setAppState, sources;

const startUpdates = (mode) => location.startUpdates({ mode, notification, onFixes, onInterrupt });
const emitTaskLocations = (locations) => executeTask({ data: { locations }, error: null });
const getSourceCounts = () => ({
  task: Number(sources.isTaskStarted),
  watcher: sources.watchers.size,
});

async function deliverLocations(...locations) {
  await startUpdates('background');
  await emitTaskLocations(locations);
  return onFixes.mock.calls.flatMap(([fixes]) => fixes);
}

beforeEach(async () => {
  jest.clearAllMocks();
  setAppState = mockAppState();
  sources = mockLocationSources();
  location = createDeviceLocation();
  await flushPromises();
});

describe('fixes', () => {
  test('a task location becomes a fix', async () => {
    expect(await deliverLocations(createLocation({}, 5000))).toEqual([
      { lat: 44.6, lon: 10.9, speedMps: 33, headingDeg: 120, accuracyM: 4, timeMs: 5000 },
    ]);
  });

  test('a watcher location becomes a batch of one fix', async () => {
    await startUpdates('foreground');
    sources.watchers.forEach((listener) => listener(createLocation({}, 5000)));
    expect(onFixes.mock.calls).toEqual([[[expect.objectContaining({ timeMs: 5000 })]]]);
  });

  test('a duplicated, out-of-order batch is delivered whole in one call', async () => {
    const timestamps = [3000, 1000, 1000, 2000];
    await deliverLocations(...timestamps.map((timestamp) => createLocation({}, timestamp)));
    expect(onFixes.mock.calls.map(([fixes]) => fixes.map((fix) => fix.timeMs))).toEqual([
      timestamps,
    ]);
  });

  test('a fix keeps the receiver time when the phone clock is an hour ahead', async () => {
    const receiverTimeMs = Date.now() - 3_600_000;
    const [fix] = await deliverLocations(createLocation({}, receiverTimeMs));
    expect(fix.timeMs).toBe(receiverTimeMs);
  });

  test('a batch that arrives after stopUpdates is dropped', async () => {
    await startUpdates('background');
    const stopPromise = location.stopUpdates();
    await emitTaskLocations([createLocation()]);
    await stopPromise;
    expect(onFixes).not.toHaveBeenCalled();
  });

  describePlatform('ios', () => {
    test('a negative speed and heading are unknown', async () => {
      const [fix] = await deliverLocations(createLocation({ speed: -1, heading: -1 }));
      expect(fix).toMatchObject({ speedMps: null, headingDeg: null });
    });

    test('a zero speed and heading are measurements', async () => {
      const [fix] = await deliverLocations(createLocation({ speed: 0, heading: 0 }));
      expect(fix).toMatchObject({ speedMps: 0, headingDeg: 0 });
    });

    test('a location with a negative accuracy is dropped as invalid', async () => {
      expect(await deliverLocations(createLocation({ accuracy: -1 }))).toEqual([]);
    });

    test.each([{}, null])('updates continue after error code 0 with data %p', async (data) => {
      await startUpdates('background');
      await executeTask({ data, error: { code: 0, message: 'kCLErrorDomain Code=0' } });
      await emitTaskLocations([createLocation()]);
      expect(onFixes).toHaveBeenCalledTimes(1);
    });
  });

  describePlatform('android', () => {
    test('a zero speed, heading and accuracy are unknown', async () => {
      const [fix] = await deliverLocations(createLocation({ speed: 0, heading: 0, accuracy: 0 }));
      expect(fix).toMatchObject({ speedMps: null, headingDeg: null, accuracyM: null });
    });
  });
});

describe('sources', () => {
  const samplingOptions = {
    accuracy: Location.Accuracy.BestForNavigation,
    timeInterval: 1000,
    distanceInterval: 0,
  };

  test('the task requests 1 Hz automotive updates that are visible and never pause', async () => {
    await startUpdates('background');
    expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(taskName, {
      ...samplingOptions,
      activityType: Location.ActivityType.AutomotiveNavigation,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: notification.title,
        notificationBody: notification.body,
        killServiceOnDestroy: true,
      },
    });
  });

  test('the watcher requests 1 Hz updates', async () => {
    await startUpdates('foreground');
    expect(Location.watchPositionAsync.mock.calls[0][0]).toMatchObject(samplingOptions);
  });

  test.each([
    ['foreground', 'background', { task: 1, watcher: 0 }],
    ['background', 'foreground', { task: 0, watcher: 1 }],
    ['foreground', 'foreground', { task: 0, watcher: 1 }],
  ])(
    'concurrent %s and %s starts leave one source',
    async (firstMode, secondMode, expectedCounts) => {
      await Promise.all([startUpdates(firstMode), startUpdates(secondMode)]);
      expect(getSourceCounts()).toEqual(expectedCounts);
    },
  );

  test.each(['foreground', 'background'])(
    'a stop during a %s start leaves no source',
    async (mode) => {
      await Promise.all([startUpdates(mode), location.stopUpdates()]);
      expect(getSourceCounts()).toEqual({ task: 0, watcher: 0 });
    },
  );

  test('stopUpdates resolves with no subscription', async () => {
    await expect(location.stopUpdates()).resolves.toBeUndefined();
  });

  test('a task left by an earlier process or an app update is stopped at launch', async () => {
    sources.isTaskStarted = true;
    createDeviceLocation();
    await flushPromises();
    expect(sources.isTaskStarted).toBe(false);
  });

  test('resubscribing renews the request without stopping the foreground service', async () => {
    await startUpdates('background');
    await startUpdates('background');
    expect(Location.startLocationUpdatesAsync).toHaveBeenCalledTimes(2);
    expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
  });

  test('returning to the app does not restart a running task', async () => {
    await startUpdates('background');
    await setAppState('background');
    await setAppState('active');
    expect(Location.startLocationUpdatesAsync).toHaveBeenCalledTimes(1);
  });

  describePlatform('android', () => {
    test('background mode rejects without an active Activity', async () => {
      await setAppState('background');
      await expect(startUpdates('background')).rejects.toThrow('foreground service');
    });

    test('the watcher starts after a refused task', async () => {
      await setAppState('background');
      await startUpdates('background').catch(() => startUpdates('foreground'));
      expect(getSourceCounts()).toEqual({ task: 0, watcher: 1 });
    });

    test('a watcher that the paused Activity stopped is restarted', async () => {
      await startUpdates('foreground');
      sources.watchers.clear();
      await setAppState('background');
      expect(getSourceCounts()).toEqual({ task: 0, watcher: 1 });
    });

    test('a watcher that is stopped on entering the background is not restarted', async () => {
      await startUpdates('foreground');
      await Promise.all([setAppState('background'), location.stopUpdates()]);
      expect(Location.watchPositionAsync).toHaveBeenCalledTimes(1);
    });

    test('closing the app interrupts background mode', async () => {
      await startUpdates('background');
      const [, emitTasksUnregistered] = LocationTaskCleanup.addListener.mock.lastCall;
      emitTasksUnregistered();
      expect(onInterrupt).toHaveBeenCalledTimes(1);
    });
  });
});
