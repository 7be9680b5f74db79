import type { EndEvent, EventLog } from '../events/event-log';
import type { DriverProfile } from '../figures/effective-limit';
import type { Target } from '../figures/target';
import type { Fix } from '../fixes/fix';
import type { FixFilter } from '../fixes/fix-filter';
import type { TrackingHistory } from '../runs/run.types';
import type { SectionIndex } from '../sections/section-index';
import type { RunEvent } from './run-event.types';

export type EngineInput =
  | { type: 'fix'; fix: Fix }
  /** `timeMs` is on the receiver's clock. */
  | { type: 'tick'; timeMs: number }
  | { type: 'interrupt'; reason: 'paused' | 'permissionLost' };

/** Any of these can change between two inputs, also during a run. */
export interface EngineContext {
  index: SectionIndex;
  marginKmh: number;
  profile: DriverProfile;
}

/** Holds positions, so it must never be stored or logged. Read it through the selectors. */
export interface EngineState extends TrackingHistory {
  /** The time of the latest fix or tick, on the engine's clock. */
  timeMs: number;
  filter: FixFilter;
  target: Target | null;
  eventLog: EventLog;
  /** Logged but not emitted: an extrapolated exit and the events after it. */
  deferredEvents: readonly RunEvent[];
  /** Logged but not emitted: the events of the first fix of a sequence. */
  unconfirmedEvents: readonly RunEvent[];
  /** How the last run ended, and since when that has been shown. */
  outcome: { event: EndEvent; sinceMs: number } | null;
}

export interface EngineUpdate {
  state: EngineState;
  events: RunEvent[];
}
