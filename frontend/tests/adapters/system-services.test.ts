import { File, Paths } from 'expo-file-system';
import { DeviceEventEmitter, NativeModules } from 'react-native';
import { createDeviceBilling } from '@/services/device/billing.service';
import { createDeviceClock } from '@/services/device/clock.service';
import { createDeviceConnectivity } from '@/services/device/connectivity.service';
import { createDeviceFileStorage } from '@/services/device/file-storage.service';
import { createDeviceLifecycle } from '@/services/device/lifecycle.service';
import { BackgroundTimer } from '../../modules/background-timer';
import { StoreBilling } from '../../modules/store-billing';
import { flushPromises, mockAppState } from './support/platform';

jest.mock('../../modules/background-timer', () => ({
  BackgroundTimer: new (jest.requireActual('expo').EventEmitter)(),
}));
jest.mock('../../modules/store-billing', () => ({
  StoreBilling: new (jest.requireActual('expo').EventEmitter)(),
}));

const listener = jest.fn();

afterEach(() => {
  listener.mockClear();
  jest.useRealTimers();
});

describe('clock', () => {
  const clock = createDeviceClock();

  test('native ticks are delivered until unsubscribed', () => {
    const unsubscribe = clock.subscribeToTicks(listener);
    BackgroundTimer.emit('onTick');
    unsubscribe();
    BackgroundTimer.emit('onTick');
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('setting the phone clock back changes only the wall time', () => {
    BackgroundTimer.getMonotonicTimeMs = () => 5000;
    jest.useFakeTimers({ now: 1000 });
    expect([clock.getWallTimeMs(), clock.getMonotonicTimeMs()]).toEqual([1000, 5000]);
  });
});

describe('billing', () => {
  const billing = createDeviceBilling();

  test.each([
    ['getPrice', 'getPrice', '4,99 €'],
    ['buy', 'purchaseProduct', 'pending'],
    ['restore', 'restoreProduct', true],
    ['isPremium', 'isProductOwned', false],
  ])('%s calls %s for the premium product', async (methodName, nativeMethodName, storeResult) => {
    StoreBilling[nativeMethodName] = jest.fn().mockResolvedValue(storeResult);
    expect(await billing[methodName]()).toBe(storeResult);
    expect(StoreBilling[nativeMethodName]).toHaveBeenCalledWith('tratta_premium');
  });

  test('a store failure rejects instead of reading as not premium', async () => {
    StoreBilling.isProductOwned = jest.fn().mockRejectedValue(new Error('Store unavailable'));
    await expect(billing.isPremium()).rejects.toThrow('Store unavailable');
  });

  test('only entitlement changes of the premium product are reported', () => {
    const unsubscribe = billing.subscribeToEntitlement(listener);
    StoreBilling.emit('onEntitlementChange', { productId: 'tratta_premium', isOwned: true });
    StoreBilling.emit('onEntitlementChange', { productId: 'other_product', isOwned: true });
    StoreBilling.emit('onEntitlementChange', { productId: 'tratta_premium', isOwned: false });
    unsubscribe();
    expect(listener.mock.calls).toEqual([[true], [false]]);
  });
});

describe('lifecycle', () => {
  const lifecycle = createDeviceLifecycle();

  test.each([
    ['active', true],
    ['inactive', true],
    ['background', false],
  ])('isForeground in state %s is %s', async (appState, expectedResult) => {
    const setAppState = mockAppState();
    await setAppState(appState);
    expect(lifecycle.isForeground()).toBe(expectedResult);
  });

  test.each([
    ['inactive', [[true]]],
    ['background', [[false], [true]]],
  ])('a return from state %s reports %j', async (appState, expectedCalls) => {
    const setAppState = mockAppState();
    lifecycle.subscribeToForeground(listener);
    await setAppState(appState);
    await setAppState('active');
    expect(listener.mock.calls).toEqual(expectedCalls);
  });
});

describe('connectivity', () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockResolvedValue({ status: 204 });
  const connectivity = createDeviceConnectivity();
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({
    type: 'cellular',
    isConnected: true,
  });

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
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { isConnected });
    expect(await connectivity.isOnline()).toBe(expectedResult);
  });

  test('a restored connection is reported', () => {
    const unsubscribe = connectivity.subscribeToConnectivity(listener);
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { isConnected: true });
    unsubscribe();
    expect(listener).toHaveBeenLastCalledWith(true);
  });
});

describe('files', () => {
  const files = createDeviceFileStorage();

  test('a file is written to the document directory', async () => {
    await files.writeFile('written.json', '{}');
    expect(new File(Paths.document, 'written.json').exists).toBe(true);
  });

  test('text reads back unchanged', async () => {
    await files.writeFile('note.json', 'Forlì 🚧');
    expect(await files.readFile('note.json')).toBe('Forlì 🚧');
  });

  test('a deleted file reads as null', async () => {
    await files.writeFile('deleted.json', '{}');
    await files.deleteFile('deleted.json');
    expect(await files.readFile('deleted.json')).toBeNull();
  });

  test('deleting a missing file resolves', async () => {
    await expect(files.deleteFile('missing.json')).resolves.toBeUndefined();
  });
});
