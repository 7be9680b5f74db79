import { StoreBilling } from '../../../modules/store-billing';
import type { Billing } from '../app-services';

/** The non-consumable product, in App Store Connect and in the Play Console. */
const PREMIUM_PRODUCT_ID = 'tratta_premium';

export function createDeviceBilling(): Billing {
  return {
    getPrice: () => StoreBilling.getPrice(PREMIUM_PRODUCT_ID),
    buy: () => StoreBilling.purchaseProduct(PREMIUM_PRODUCT_ID),
    restore: () => StoreBilling.restoreProduct(PREMIUM_PRODUCT_ID),
    isPremium: () => StoreBilling.isProductOwned(PREMIUM_PRODUCT_ID),
    subscribeToEntitlement(listener) {
      const subscription = StoreBilling.addListener('onEntitlementChange', (change) => {
        if (change.productId === PREMIUM_PRODUCT_ID) listener(change.isOwned);
      });
      return () => subscription.remove();
    },
  };
}
