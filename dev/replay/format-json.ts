import type { DriveSnapshot } from '@tratta/core';
import type { ReplayRecord, TimedSnapshot } from './replay-fixes';

/** Returns one line of `--json` output, or `null` for an alert, which the format omits. */
export function formatJsonLine(tracePath: string, record: ReplayRecord): string | null {
  const fields = selectRecordFields(record);
  return fields && JSON.stringify({ tracePath, type: record.type, ...fields });
}

function selectRecordFields(record: ReplayRecord): object | null {
  if (record.type === 'snapshot') return selectSnapshotFields(record);
  const eventFields = { sectionId: record.section.id, timeMs: record.timeMs };
  switch (record.type) {
    case 'entered':
    case 'abandoned':
      return eventFields;
    case 'exited': {
      const { average, isEstimated } = record.result;
      return { ...eventFields, averageKmh: average.exactKmh, isEstimated };
    }
    default:
      return null;
  }
}

function selectSnapshotFields({ timeMs, snapshot }: TimedSnapshot): object {
  const upcoming = 'upcoming' in snapshot ? snapshot.upcoming : null;
  return {
    timeMs,
    state: snapshot.state,
    sectionId: null,
    averageKmh: null,
    targetKmh: null,
    remainingM: null,
    // The format has no value for the time before the first accepted fix.
    gpsStatus: snapshot.gpsStatus === 'waiting' ? 'lost' : snapshot.gpsStatus,
    ...selectStateFields(snapshot),
    upcomingSectionId: upcoming?.section.id ?? null,
    upcomingDistanceM: upcoming?.distanceM ?? null,
  };
}

function selectStateFields(snapshot: DriveSnapshot): object {
  switch (snapshot.state) {
    case 'idle':
      return {};
    case 'approaching':
      return { sectionId: snapshot.upcoming.section.id };
    case 'inSection': {
      const { section, average, targetKmh, remainingM } = snapshot;
      return {
        sectionId: section.id,
        averageKmh: average?.exactKmh ?? null,
        targetKmh,
        remainingM,
      };
    }
    case 'joined':
      return { sectionId: snapshot.section.id, remainingM: snapshot.remainingM };
    case 'exited':
      return {
        sectionId: snapshot.result.section.id,
        averageKmh: snapshot.result.average.exactKmh,
      };
    case 'abandoned':
      return { sectionId: snapshot.section.id };
  }
}
