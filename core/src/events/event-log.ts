import type { RunEvent } from '../engine/run-event.types';
import type { AbandonReason } from '../engine/snapshot.types';
import type { TrackingUpdate } from '../runs/tracking';
import { createAbandonedEvent } from './run-events';

/**
 * The emitted events of every run that no fix has ended yet. A gantry can be crossed twice, by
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

/** Returns an `abandoned` event for every extrapolated run that the vehicle has turned away from. */
export function abandonDisprovedRuns(
  log: EventLog,
  { tracking, events }: TrackingUpdate,
  timeMs: number,
): RunEvent[] {
  const sectionId = (tracking.run ?? tracking.upcoming)?.geometry.section.id;
  if (tracking.run?.state === 'joined' || hasSection(log, sectionId)) return [];
  return abandonLoggedRuns(log, 'offRoute', timeMs).filter(
    ({ section }) => !hasSection(events, section.id),
  );
}

/** Removes the runs that `events` end, so that their sections can be driven again. */
export function removeEndedRuns(log: EventLog, events: readonly RunEvent[]): EventLog {
  const endEvents = events.filter(isEndEvent);
  return log.filter(({ section }) => !hasSection(endEvents, section.id));
}

function hasSection(events: readonly RunEvent[], sectionId: string | undefined): boolean {
  return events.some(({ section }) => section.id === sectionId);
}
