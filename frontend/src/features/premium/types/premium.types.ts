import type { PurchaseOutcome } from '@/services/app-services';
import type { ReadableStore } from '@/state/readable-store';

type PriceState = { status: 'loading' | 'unavailable' } | { status: 'loaded'; price: string };

type RestoreResult = 'restored' | 'nothingToRestore' | 'restoreFailed';

export type TransactionStatus =
  'idle' | 'buying' | PurchaseOutcome | 'purchaseFailed' | 'restoring' | RestoreResult;

/** The entitlement itself is `Settings.premium`, so that it works offline. */
export interface PremiumState {
  price: PriceState;
  /** The latest purchase or restore. */
  transaction: TransactionStatus;
}

/** No method rejects. A call made while a purchase or restore is running does nothing. */
export interface PremiumStore extends ReadableStore<PremiumState> {
  /** Also resets a finished `transaction` to `idle`, unless it is `pending`. */
  loadPrice: () => Promise<void>;
  buyPremium: () => Promise<void>;
  restorePurchases: () => Promise<void>;
}
