import { createStore } from 'zustand/vanilla';
import type { SettingsStore } from '@/features/settings/types/settings.types';
import type { AppServices } from '@/services/app-services';
import { getIsoTime } from '@/state/wall-time';
import type { PremiumState, PremiumStore, TransactionStatus } from '../types/premium.types';
import { saveEntitlement } from './entitlement.service';

export function createPremiumStore(
  { billing, clock }: AppServices,
  settings: SettingsStore,
): PremiumStore {
  const store = createStore<PremiumState>(() => ({
    price: { status: 'loading' },
    transaction: 'idle',
  }));

  function isTransactionRunning(): boolean {
    const { transaction } = store.getState();
    return transaction === 'buying' || transaction === 'restoring';
  }

  async function loadPrice(): Promise<void> {
    if (!isTransactionRunning() && store.getState().transaction !== 'pending') {
      store.setState({ transaction: 'idle' });
    }
    store.setState({ price: { status: 'loading' } });
    try {
      store.setState({ price: { status: 'loaded', price: await billing.getPrice() } });
    } catch {
      // A request from a sheet that was closed can fail after a later one has succeeded.
      if (store.getState().price.status === 'loaded') return;
      store.setState({ price: { status: 'unavailable' } });
    }
  }

  async function buyPremium(): Promise<void> {
    if (isTransactionRunning()) return;
    store.setState({ transaction: 'buying' });
    // Stored first: the payment can complete after an error, or after the process is killed.
    const previousStartedAt = settings.getState().purchaseStartedAt;
    await settings.updateSettings({ purchaseStartedAt: getIsoTime(clock) });

    const transaction = await billing.buy().catch((): TransactionStatus => 'purchaseFailed');
    if (transaction === 'purchased') await saveEntitlement(settings, true);
    if (transaction === 'cancelled') {
      await settings.updateSettings({ purchaseStartedAt: previousStartedAt });
    }
    store.setState({ transaction });
  }

  async function restorePurchases(): Promise<void> {
    if (isTransactionRunning()) return;
    store.setState({ transaction: 'restoring' });
    try {
      const isRestored = await billing.restore();
      if (isRestored) await saveEntitlement(settings, true);
      store.setState({ transaction: isRestored ? 'restored' : 'nothingToRestore' });
    } catch {
      store.setState({ transaction: 'restoreFailed' });
    }
  }

  // A pending purchase that completes, or a refund, supersedes the latest transaction.
  settings.subscribe(({ premium }, previousState) => {
    if (premium === previousState.premium || isTransactionRunning()) return;
    const isCompleted = premium && store.getState().transaction === 'pending';
    store.setState({ transaction: isCompleted ? 'purchased' : 'idle' });
  });

  return { ...store, loadPrice, buyPremium, restorePurchases };
}
