import type { RunEvent } from '../engine/run-event.types';
import type { AbandonReason } from '../engine/snapshot.types';
import type { Run, Tracking } from '../runs/run.types';
import type { TrackingUpdate } from '../runs/tracking';
import { createAbandonedEvent } from './run-events';

/**
 * The events of the current run and of the recent ones. A gantry can be crossed twice, by
 * extrapolation and then by a fix, and the log keeps the second crossing from being emitted.
 */
export type EventLog = readonly RunEvent[];

export type EndEvent = Extract<RunEvent, { type: 'exited' | 'abandoned' }>;

export function isEndEvent(event: RunEvent): event is EndEvent {
  return event.type === 'exited' || event.type === 'abandoned';
}

/** Nothing follows the end of a run, and amber after red would report an improvement as a risk. */
export function isNewEvent(log: EventLog, event: RunEvent): boolean {
  return !log.some(
    (logged) =>
      logged.section.id === event.section.id &&
      (logged.type === event.type ||
        isEndEvent(logged) ||
        (logged.type === 'red' && event.type === 'amber')),
  );
}

/** Returns an `abandoned` event for every run in the log. */
export function abandonLoggedRuns(
  log: EventLog,
  reason: AbandonReason,
  timeMs: number,
): RunEvent[] {
  return log
    .filter(({ type }) => type === 'entered')
    .map(({ section }) => createAbandonedEvent(section, reason, timeMs));
}

/** Returns an `abandoned` event for every logged run that the vehicle is neither in nor before. */
export function abandonDisprovedRuns(
  log: EventLog,
  previousRun: Run | null,
  { tracking, events }: TrackingUpdate,
  timeMs: number,
): RunEvent[] {
  // A section that was already joined precedes the runs that were extrapolated from it.
  const isLogValid =
    tracking.run?.state === 'joined'
      ? previousRun?.state === 'joined'
      : hasSection(log, getTrackedSectionId(tracking));
  if (isLogValid) return [];
  return abandonLoggedRuns(log, 'offRoute', timeMs).filter(
    ({ section }) => !hasSection(events, section.id),
  );
}

/** Removes the ended runs, so that their sections can be driven again, unless one is tracked. */
export function removeEndedRuns(log: EventLog, tracking: Tracking): EventLog {
  const endEvents = log.filter(isEndEvent);
  if (hasSection(endEvents, getTrackedSectionId(tracking))) return log;
  return log.filter(({ section }) => !hasSection(endEvents, section.id));
}

function getTrackedSectionId({ run, upcoming }: Tracking): string | undefined {
  return (run ?? upcoming)?.geometry.section.id;
}

function hasSection(events: readonly RunEvent[], sectionId: string | undefined): boolean {
  return events.some(({ section }) => section.id === sectionId);
}
