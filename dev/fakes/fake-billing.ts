import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Billing, PurchaseOutcome } from '@/services/app-services';
import type { BackingStore } from './backing-store';
import { createEmitter } from './emitter';
import { waitForState } from './wait-for-state';

type BillingMethod = Exclude<keyof Billing, 'subscribeToEntitlement'>;

export interface FakeBillingState {
  /** With `unavailable` every call rejects. With `hanging` it waits until this value changes. */
  availability: 'available' | 'unavailable' | 'hanging';
  price: string;
  buyOutcome: PurchaseOutcome | 'failed';
  calls: BillingMethod[];
}

export interface FakeBilling extends Billing {
  state: StoreApi<FakeBillingState>;
  /** Changes what `restore` and `isPremium` find, and does not notify the app. */
  setPurchased: (isPurchased: boolean) => void;
  completePendingPurchase: () => void;
  refundPurchase: () => void;
}

export function createFakeBilling(backingStore: BackingStore): FakeBilling {
  const state = createStore<FakeBillingState>(() => ({
    availability: 'available',
    price: '€4.99',
    buyOutcome: 'purchased',
    calls: [],
  }));
  const entitlementChanges = createEmitter<boolean>();
  const setPurchased = (isPurchased: boolean): void => backingStore.setState({ isPurchased });

  function changeEntitlement(isPurchased: boolean): void {
    setPurchased(isPurchased);
    entitlementChanges.emit(isPurchased);
  }

  async function callStore(method: BillingMethod): Promise<FakeBillingState> {
    state.setState({ calls: [...state.getState().calls, method] });
    const response = await waitForState(state, ({ availability }) => availability !== 'hanging');
    if (response.availability === 'unavailable') {
      throw new Error(`${method} failed: availability is "unavailable"`);
    }
    return response;
  }

  async function queryPurchase(method: BillingMethod): Promise<boolean> {
    await callStore(method);
    return backingStore.getState().isPurchased;
  }

  return {
    state,
    setPurchased,
    completePendingPurchase: () => changeEntitlement(true),
    refundPurchase: () => changeEntitlement(false),
    getPrice: async () => (await callStore('getPrice')).price,
    buy: async () => {
      const { buyOutcome } = await callStore('buy');
      if (buyOutcome === 'failed') throw new Error('buy failed: buyOutcome is "failed"');
      if (buyOutcome === 'purchased') setPurchased(true);
      return buyOutcome;
    },
    restore: () => queryPurchase('restore'),
    isPremium: () => queryPurchase('isPremium'),
    subscribeToEntitlement: entitlementChanges.subscribe,
  };
}
