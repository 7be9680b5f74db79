import { createDeviceBilling } from '@/services/device/billing.service';
import { StoreBilling } from '../../modules/store-billing';

jest.mock('../../modules/store-billing', () => ({
  StoreBilling: new (jest.requireActual('expo').EventEmitter)(),
}));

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
  const listener = jest.fn();
  const unsubscribe = billing.subscribeToEntitlement(listener);
  StoreBilling.emit('onEntitlementChange', { productId: 'tratta_premium', isOwned: true });
  StoreBilling.emit('onEntitlementChange', { productId: 'other_product', isOwned: true });
  StoreBilling.emit('onEntitlementChange', { productId: 'tratta_premium', isOwned: false });
  unsubscribe();
  expect(listener.mock.calls).toEqual([[true], [false]]);
});
