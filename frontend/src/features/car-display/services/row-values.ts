import type { DriveSnapshot, RunFigures, SectionProgress } from '@tratta/core';
import { getMessages } from '@/i18n/catalog';
import { FORMATTERS, NO_FIGURE } from '@/i18n/format';
import type { Language } from '@/i18n/language';

/** An omitted figure is shown as `NO_FIGURE`. */
export interface RowValues {
  average?: string;
  target?: string;
  remaining?: string;
  status: string;
}

export function joinParts(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

function formatSpeed(speedKmh: number, language: Language): string {
  return `${speedKmh} ${getMessages(language).common.kmh}`;
}

function formatDistance(distanceM: number, language: Language): string {
  return `${FORMATTERS[language].formatKm(distanceM)} ${getMessages(language).common.km}`;
}

function formatSectionStatus({ limit, section }: SectionProgress, language: Language): string {
  const { common, drive } = getMessages(language);
  return joinParts(
    `${common.limit} ${limit.limitKmh}`,
    limit.reason !== 'section' && drive.limitReasons[limit.reason],
    section.positionUnverified && common.positionUnverified,
  );
}

function formatRunValues(run: RunFigures, language: Language): RowValues {
  const { car, drive } = getMessages(language);
  const { average, targetKmh, previousResult } = run;
  return {
    average: joinParts(
      average ? formatSpeed(average.displayedKmh, language) : NO_FIGURE,
      average?.status === 'amber' && drive.closeToLimit,
      average?.status === 'red' && car.overLimit,
    ),
    target: targetKmh === null ? drive.reduceSpeed : formatSpeed(targetKmh, language),
    remaining: formatDistance(run.remainingM, language),
    status: joinParts(
      formatSectionStatus(run, language),
      previousResult && car.formatPreviousAverage(previousResult.average.displayedKmh),
    ),
  };
}

function formatStateValues(snapshot: DriveSnapshot, language: Language): RowValues {
  const { car, drive } = getMessages(language);
  switch (snapshot.state) {
    case 'idle':
    case 'approaching': {
      if (!snapshot.upcoming) return { status: drive.noSectionAhead };
      const label = snapshot.state === 'idle' ? drive.nextSectionIn : drive.sectionStartsIn;
      return { status: `${label} ${formatDistance(snapshot.upcoming.distanceM, language)}` };
    }
    case 'inSection':
      return formatRunValues(snapshot, language);
    case 'joined':
      return {
        remaining: formatDistance(snapshot.remainingM, language),
        status: joinParts(drive.joined, formatSectionStatus(snapshot, language)),
      };
    case 'exited':
      return {
        average: joinParts(
          formatSpeed(snapshot.result.average.displayedKmh, language),
          snapshot.result.isEstimated && car.estimated,
        ),
        status: drive.sectionEnded,
      };
    case 'abandoned':
      return { status: drive.abandoned[snapshot.reason] };
  }
}

export function formatSnapshotValues(snapshot: DriveSnapshot, language: Language): RowValues {
  const { car, drive } = getMessages(language);
  const values = formatStateValues(snapshot, language);
  const statusByGpsStatus = {
    waiting: drive.waitingForGps,
    good: values.status,
    estimated: joinParts(car.estimated, values.status),
    lost: drive.signalLost,
  };
  return { ...values, status: statusByGpsStatus[snapshot.gpsStatus] };
}
