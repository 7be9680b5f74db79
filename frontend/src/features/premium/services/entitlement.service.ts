import type { DriveStore } from '@/features/drive/types/drive.types';
import type { SettingsStore } from '@/features/settings/types/settings.types';
import type { AppServices } from '@/services/app-services';
import { isWithinPeriod } from '@/state/wall-time';

/** How long after its start an unresolved purchase is still checked for. */
const PENDING_PURCHASE_TIMEOUT_MS = 30 * 24 * 60 * 60 * 1000;

export function saveEntitlement(settings: SettingsStore, isPremium: boolean): Promise<void> {
  // A pending purchase also reads as not premium, so `false` keeps `purchaseStartedAt`.
  return settings.updateSettings(
    isPremium ? { premium: true, purchaseStartedAt: null } : { premium: false },
  );
}

/**
 * Keeps `Settings.premium` equal to the store's entitlement. It contacts the store unprompted only
 * to find a refund or the result of an unresolved purchase, and never during a run.
 */
export function startEntitlementSync(
  { billing, clock, lifecycle }: AppServices,
  { settings, drive }: { settings: SettingsStore; drive: DriveStore },
): void {
  let isCheckedSinceLaunch = false;

  function isCheckDue(): boolean {
    if (!lifecycle.isForeground() || drive.getState().snapshot.state === 'inSection') return false;
    const { premium, purchaseStartedAt } = settings.getState();
    if (premium) return !isCheckedSinceLaunch;
    return isWithinPeriod(clock, purchaseStartedAt, PENDING_PURCHASE_TIMEOUT_MS);
  }

  async function checkEntitlement(): Promise<void> {
    if (!isCheckDue()) return;
    const wasPremium = settings.getState().premium;
    const isPremium = await billing.isPremium().catch(() => null);
    if (isPremium === null) return;
    isCheckedSinceLaunch = true;
    // Compared with the value before the request, so that a slow reply cannot undo a new purchase.
    if (isPremium !== wasPremium) await saveEntitlement(settings, isPremium);
  }

  billing.subscribeToEntitlement((isPremium) => void saveEntitlement(settings, isPremium));
  lifecycle.subscribeToForeground(() => void checkEntitlement());
  void checkEntitlement();
}
