import type { DriveSnapshot, RunFigures } from '@tratta/core';
import type { MonitoringStatus } from '@/features/drive/types/drive.types';
import { FORMATTERS, NO_FIGURE } from '@/i18n/format';
import type { Language } from '@/i18n/language';
import { carMessages } from '@/i18n/messages/car.messages';
import { driveMessages } from '@/i18n/messages/drive.messages';
import type { CarPanel } from '@/services/app-services';

export interface CarPanelState {
  snapshot: DriveSnapshot;
  monitoringStatus: MonitoringStatus;
  hasDatabase: boolean;
  voiceStatus: 'voiceOn' | 'voiceMuted' | 'sectionMuted';
  /** The language of the values. */
  language: Language;
  /** The language when the car connected. Titles keep it, because they must not change. */
  titleLanguage: Language;
}

/** An omitted figure is shown as `NO_FIGURE`. */
interface RowValues {
  average?: string;
  target?: string;
  remaining?: string;
  status: string;
}

function formatSpeed(speedKmh: number): string {
  return `${speedKmh} km/h`;
}

function formatDistance(distanceM: number, language: Language): string {
  return `${FORMATTERS[language].formatKm(distanceM)} km`;
}

function joinParts(...parts: (string | false | null)[]): string {
  return parts.filter(Boolean).join(' · ');
}

function formatRunValues(run: RunFigures, language: Language): RowValues {
  const messages = carMessages[language];
  const { average, targetKmh, previousResult } = run;
  return {
    average: joinParts(
      average ? formatSpeed(average.displayedKmh) : NO_FIGURE,
      average?.status === 'amber' && messages.closeToLimit,
      average?.status === 'red' && messages.overLimit,
    ),
    target: targetKmh === null ? driveMessages[language].reduceSpeed : formatSpeed(targetKmh),
    remaining: formatDistance(run.remainingM, language),
    status: joinParts(
      messages.limit(run.limit.limitKmh),
      previousResult && messages.previousAverage(previousResult.average.displayedKmh),
    ),
  };
}

function formatSnapshotValues(snapshot: DriveSnapshot, language: Language): RowValues {
  const messages = carMessages[language];
  switch (snapshot.state) {
    case 'idle':
      return {
        status: snapshot.upcoming
          ? messages.nextSection(formatDistance(snapshot.upcoming.distanceM, language))
          : driveMessages[language].noSectionAhead,
      };
    case 'approaching':
      return {
        status: messages.sectionStarts(formatDistance(snapshot.upcoming.distanceM, language)),
      };
    case 'inSection':
      return formatRunValues(snapshot, language);
    case 'joined':
      return {
        remaining: formatDistance(snapshot.remainingM, language),
        status: joinParts(messages.joined, messages.limit(snapshot.limit.limitKmh)),
      };
    case 'exited':
      return {
        average: joinParts(
          formatSpeed(snapshot.result.average.displayedKmh),
          snapshot.result.isEstimated && messages.estimated,
        ),
        status: messages.sectionEnded,
      };
    case 'abandoned':
      return { status: messages.sectionLeft };
  }
}

function formatActiveValues(snapshot: DriveSnapshot, language: Language): RowValues {
  const values = formatSnapshotValues(snapshot, language);
  const statusByGpsStatus = {
    waiting: driveMessages[language].waitingForGps,
    good: values.status,
    estimated: joinParts(carMessages[language].estimated, values.status),
    lost: driveMessages[language].signalLost,
  };
  return { ...values, status: statusByGpsStatus[snapshot.gpsStatus] };
}

function formatRowValues(state: CarPanelState): RowValues {
  const { monitoringStatus, language } = state;
  if (!state.hasDatabase) return { status: carMessages[language].noDatabase };
  if (monitoringStatus === 'active') return formatActiveValues(state.snapshot, language);
  const statusByMonitoringStatus = {
    // With a car connected, only an unfinished first run suspends monitoring.
    suspended: carMessages[language].setupIncomplete,
    paused: driveMessages[language].paused,
    stoppedAtStandstill: driveMessages[language].paused,
    permissionDenied: driveMessages[language].locationOff,
    servicesDisabled: driveMessages[language].locationOff,
    preciseLocationDisabled: carMessages[language].preciseLocationOff,
  };
  return { status: statusByMonitoringStatus[monitoringStatus] };
}

export function buildCarPanel(state: CarPanelState): CarPanel {
  const carTitles = carMessages[state.titleLanguage];
  const driveTitles = driveMessages[state.titleLanguage];
  const values = formatRowValues(state);
  const voiceStatus = carMessages[state.language][state.voiceStatus];
  return {
    title: carTitles.title,
    rows: [
      { title: driveTitles.average, value: values.average ?? NO_FIGURE },
      { title: driveTitles.targetSpeed, value: values.target ?? NO_FIGURE },
      { title: driveTitles.remaining, value: values.remaining ?? NO_FIGURE },
      { title: carTitles.status, value: joinParts(values.status, voiceStatus) },
    ],
    muteActionTitle: carTitles.muteVoice,
  };
}
