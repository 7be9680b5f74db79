import type { Section } from '../sections/section';
import type { AbandonReason, Average, RunResult } from './snapshot.types';

/** Something that happened during a run. Each type occurs at most once per run. */
export type RunEvent = {
  section: Section;
  /** When it happened, on the receiver's clock. A gantry crossing is interpolated. */
  timeMs: number;
  /** True when it was detected too late, or extrapolated too far, to be announced. */
  isStale: boolean;
} & (
  | { type: 'entered'; limitKmh: number }
  | {
      type: 'amber' | 'red' | 'halfway';
      average: Average;
      targetKmh: number | null;
      limitKmh: number;
    }
  | { type: 'exited'; result: RunResult }
  | { type: 'abandoned'; reason: AbandonReason }
);
