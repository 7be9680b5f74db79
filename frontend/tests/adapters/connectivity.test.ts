import { DeviceEventEmitter, NativeModules } from 'react-native';
import { createDeviceConnectivity } from '@/services/device/connectivity.service';
import { flushPromises } from './support/platform';

const fetchSpy = jest.spyOn(globalThis, 'fetch').mockResolvedValue({ status: 204 });
const connectivity = createDeviceConnectivity();
NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({
  type: 'cellular',
  isConnected: true,
});

function emitNetworkStatus(isConnected) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { isConnected });
}

test('no reachability request is sent', async () => {
  await connectivity.isOnline();
  await flushPromises();
  expect(fetchSpy).not.toHaveBeenCalled();
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('isOnline with isConnected %s is %s', async (isConnected, expectedResult) => {
  emitNetworkStatus(isConnected);
  expect(await connectivity.isOnline()).toBe(expectedResult);
});

test('a restored connection is reported', () => {
  const listener = jest.fn();
  emitNetworkStatus(false);
  const unsubscribe = connectivity.subscribeToConnectivity(listener);
  emitNetworkStatus(true);
  unsubscribe();
  // NetInfo first reports the current state to a new listener.
  expect(listener.mock.calls).toEqual([[false], [true]]);
});
