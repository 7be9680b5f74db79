import type { DriveSnapshot } from '@tratta/core';
import type { MonitoringStatus } from '@/features/drive/types/drive.types';
import { getMessages } from '@/i18n/catalog';
import { NO_FIGURE } from '@/i18n/format';
import type { Language } from '@/i18n/language';
import type { CarPanel } from '@/services/app-services';
import { formatSnapshotValues, joinParts, type RowValues } from './row-values';

export interface CarPanelState {
  snapshot: DriveSnapshot;
  monitoringStatus: MonitoringStatus;
  hasDatabase: boolean;
  voiceStatus: 'voiceOn' | 'voiceMuted' | 'sectionMuted';
  language: Language;
}

function formatRowValues(state: CarPanelState): RowValues {
  const { monitoringStatus, language } = state;
  const { car, drive } = getMessages(language);
  if (!state.hasDatabase) return { status: car.noDatabase };
  if (monitoringStatus === 'active') return formatSnapshotValues(state.snapshot, language);
  const statusByMonitoringStatus = {
    // With a car connected, only an unfinished first run suspends monitoring.
    suspended: car.setupIncomplete,
    paused: drive.paused,
    stoppedAtStandstill: drive.standstillStop,
    permissionDenied: drive.locationOff,
    servicesDisabled: drive.locationOff,
    preciseLocationDisabled: drive.preciseLocationOff,
  };
  return { status: statusByMonitoringStatus[monitoringStatus] };
}

/** The titles depend on `titleLanguage` alone, because they must not change during a connection. */
export function buildCarPanel(state: CarPanelState, titleLanguage: Language): CarPanel {
  const titles = getMessages(titleLanguage);
  const values = formatRowValues(state);
  const voiceStatus = getMessages(state.language).car[state.voiceStatus];
  return {
    title: titles.common.appName,
    rows: [
      { title: titles.drive.average, value: values.average ?? NO_FIGURE },
      { title: titles.drive.targetSpeed, value: values.target ?? NO_FIGURE },
      { title: titles.drive.remaining, value: values.remaining ?? NO_FIGURE },
      { title: titles.car.status, value: joinParts(values.status, voiceStatus) },
    ],
    muteActionTitle: titles.car.muteVoice,
  };
}
