import type { SettingsStore } from '@/features/settings/types/settings.types';
import type { AppServices } from '@/services/app-services';
import type { RefreshableDatabaseStore } from './database.store';

/**
 * Starts the first download, or a refresh: at launch, when the disclaimer is accepted, on return to
 * the foreground and when connectivity returns. No request precedes the disclaimer.
 */
export function startAutomaticSync(
  { connectivity, lifecycle }: AppServices,
  { settings, database }: { settings: SettingsStore; database: RefreshableDatabaseStore },
): void {
  async function requestSync(): Promise<void> {
    if (!settings.getState().disclaimerAccepted) return;
    // The first download is also attempted offline, because its failure is what shows Retry.
    if (!database.getState().database) return database.updateDatabase();
    const isOnline = await connectivity.isOnline().catch(() => false);
    if (isOnline) await database.refreshDatabase();
  }

  settings.subscribe((state, previousState) => {
    if (state.disclaimerAccepted && !previousState.disclaimerAccepted) void requestSync();
  });
  lifecycle.subscribeToForeground((isForeground) => {
    if (isForeground) void requestSync();
  });
  connectivity.subscribeToConnectivity((isOnline) => {
    if (isOnline) void requestSync();
  });
  void requestSync();
}
