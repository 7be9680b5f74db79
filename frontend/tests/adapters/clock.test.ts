import { createDeviceClock } from '@/services/device/clock.service';
import { BackgroundTimer } from '../../modules/background-timer';

jest.mock('../../modules/background-timer', () => ({
  BackgroundTimer: new (jest.requireActual('expo').EventEmitter)(),
}));

const clock = createDeviceClock();

afterEach(() => jest.useRealTimers());

test('native ticks are delivered until unsubscribed', () => {
  const listener = jest.fn();
  const unsubscribe = clock.subscribeToTicks(listener);
  BackgroundTimer.emit('onTick');
  unsubscribe();
  BackgroundTimer.emit('onTick');
  expect(listener).toHaveBeenCalledTimes(1);
});

test('wall time comes from Date, and monotonic time from the native module', () => {
  BackgroundTimer.getMonotonicTimeMs = () => 5000;
  jest.useFakeTimers({ now: 1000 });
  expect([clock.getWallTimeMs(), clock.getMonotonicTimeMs()]).toEqual([1000, 5000]);
});
