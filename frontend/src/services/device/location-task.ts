import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import type { LocationUpdateOptions } from '../app-services';

type LocationsListener = (locations: Location.LocationObject[]) => void;

/** An error event has no locations. On iOS error code 0 is transient, and updates continue. */
type LocationTaskData = { locations?: Location.LocationObject[] } | null;

const LOCATION_TASK_NAME = 'tratta-location';

/** One fix a second, also at a standstill. */
export const SAMPLING_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
};

let taskListener: LocationsListener | null = null;

TaskManager.defineTask<LocationTaskData>(LOCATION_TASK_NAME, ({ data }) => {
  if (data?.locations) taskListener?.(data.locations);
  return Promise.resolve();
});

export function setLocationTaskListener(listener: LocationsListener): void {
  taskListener = listener;
}

function isLocationTaskStarted(): Promise<boolean> {
  return Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME);
}

/**
 * Starts the task, or renews the location request of a started one and keeps its foreground
 * service. On Android it rejects unless the app is active.
 */
export function startLocationTask(
  notification: LocationUpdateOptions['notification'],
): Promise<void> {
  return Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, {
    ...SAMPLING_OPTIONS,
    activityType: Location.ActivityType.AutomotiveNavigation,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: notification.title,
      notificationBody: notification.body,
      killServiceOnDestroy: true,
    },
  });
}

export async function stopLocationTask(): Promise<void> {
  // Stopping a task that is not started throws.
  if (await isLocationTaskStarted()) await Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME);
}
