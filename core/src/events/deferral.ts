import { ENGINE_CONFIG } from '../config';
import type { EngineUpdate } from '../engine/engine.types';
import type { RunEvent } from '../engine/run-event.types';
import { calculateDurationS } from '../figures/units';

const { maxDeferralS } = ENGINE_CONFIG.gap;
const { staleEventS } = ENGINE_CONFIG.display;

/**
 * Returns how many of the extrapolated `events` are emitted at `timeMs`. An exit, and every event
 * after it, waits for a fix that measures it, unless waiting would lose its announcement.
 */
export function countDueEvents(events: readonly RunEvent[], timeMs: number): number {
  const exitIndex = events.findIndex(({ type }) => type === 'exited');
  const exit = events[exitIndex];
  return !exit || isAboutToBecomeStale(exit, timeMs) ? events.length : exitIndex;
}

/** The first fix of a sequence can be an outlier, so its events wait briefly for a second fix. */
export function withholdUnconfirmedEvents(update: EngineUpdate): EngineUpdate {
  const { state } = update;
  const events = [...state.unconfirmedEvents, ...update.events];
  if (events.length === 0) return update;
  const { accepted } = state.filter;
  const isUnconfirmed =
    accepted !== null &&
    accepted.firstFix === accepted.lastFix &&
    calculateDurationS(accepted.lastFix.timeMs, state.timeMs) <
      ENGINE_CONFIG.fix.confirmationTimeoutS;
  return isUnconfirmed
    ? { state: { ...state, unconfirmedEvents: events }, events: [] }
    : { state: { ...state, unconfirmedEvents: [] }, events };
}

function isAboutToBecomeStale(event: RunEvent, timeMs: number): boolean {
  const ageS = calculateDurationS(event.timeMs, timeMs);
  return !event.isStale && ageS >= maxDeferralS && ageS <= staleEventS;
}
