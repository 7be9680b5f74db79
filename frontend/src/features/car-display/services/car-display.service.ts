import { shallow } from 'zustand/vanilla/shallow';
import type { DriveStore, MonitoringStore } from '@/features/drive/types/drive.types';
import type { RecordsStore } from '@/features/records/types/records.types';
import type { DatabaseStore } from '@/features/sections/types/database.types';
import type { LanguageStore, SettingsStore } from '@/features/settings/types/settings.types';
import type { AppServices, Unsubscribe } from '@/services/app-services';
import { createStopwatch } from '@/state/stopwatch';
import { createTickSubscription } from '@/state/tick-subscription';
import type { CarConnectionStore } from './car-connection.store';
import { buildCarPanel, type CarPanelState } from './car-panel';

interface CarDisplayDependencies {
  carConnection: CarConnectionStore;
  database: DatabaseStore;
  drive: DriveStore;
  language: LanguageStore;
  monitoring: MonitoringStore;
  records: RecordsStore;
  settings: SettingsStore;
}

function selectRunSectionId({ drive }: CarDisplayDependencies): string | null {
  const { snapshot } = drive.getState();
  return snapshot.state === 'inSection' ? snapshot.section.id : null;
}

function selectVoiceStatus(stores: CarDisplayDependencies): CarPanelState['voiceStatus'] {
  if (!stores.settings.getState().voiceOn) return 'voiceMuted';
  const sectionId = selectRunSectionId(stores);
  const isSectionMuted = sectionId && stores.records.getState().records.get(sectionId)?.muted;
  return isSectionMuted ? 'sectionMuted' : 'voiceOn';
}

function selectPanelState(stores: CarDisplayDependencies): CarPanelState {
  return {
    snapshot: stores.drive.getState().snapshot,
    monitoringStatus: stores.monitoring.getState().status,
    hasDatabase: stores.database.getState().database !== null,
    voiceStatus: selectVoiceStatus(stores),
    language: stores.language.getState().language,
  };
}

/** Keeps the panel current for one connection. */
function startPanelUpdates(
  { carDisplay, clock }: AppServices,
  stores: CarDisplayDependencies,
): Unsubscribe {
  const titleLanguage = stores.language.getState().language;
  const refreshStopwatch = createStopwatch(clock);
  // JavaScript timers stop while the phone is locked, so a deferred update waits for a tick.
  const ticks = createTickSubscription(clock, updatePanel);
  let shownValues: string[] = [];
  let shownTriggers: (string | null)[] = [];

  function updatePanel(): void {
    const panel = buildCarPanel(selectPanelState(stores), titleLanguage);
    const values = panel.rows.map((row) => row.value);
    // Entry, exit and mute change one of these, and bypass the refresh interval.
    const triggers = [selectRunSectionId(stores), selectVoiceStatus(stores)];
    const isImmediate = !shallow(triggers, shownTriggers);
    const isOutdated = isImmediate || !shallow(values, shownValues);
    const isDue = isImmediate || refreshStopwatch.getElapsedMs() >= carDisplay.minRefreshIntervalMs;
    ticks.setEnabled(isOutdated && !isDue);
    if (!isOutdated || !isDue) return;
    shownValues = values;
    shownTriggers = triggers;
    refreshStopwatch.restart();
    carDisplay.showPanel(panel);
  }

  const { database, drive, language, monitoring, records, settings } = stores;
  const subscriptions = [database, drive, language, monitoring, records, settings].map((store) =>
    store.subscribe(updatePanel),
  );
  updatePanel();
  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    ticks.setEnabled(false);
  };
}

export function startCarDisplay(services: AppServices, stores: CarDisplayDependencies): void {
  const { carConnection, settings } = stores;
  let stopPanelUpdates: Unsubscribe | null = null;

  function handleConnectionChange(): void {
    if (carConnection.getState().isConnected) {
      stopPanelUpdates ??= startPanelUpdates(services, stores);
    } else {
      stopPanelUpdates?.();
      stopPanelUpdates = null;
    }
  }

  carConnection.subscribe(handleConnectionChange);
  services.carDisplay.subscribeToMuteAction(() => {
    void settings.updateSettings({ voiceOn: !settings.getState().voiceOn });
  });
  handleConnectionChange();
}
