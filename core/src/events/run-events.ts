// Events are created on the engine's clock with `isStale: false`. The reducer finalises both.
import type { EngineContext } from '../engine/engine.types';
import type { RunEvent } from '../engine/run-event.types';
import type { AbandonReason } from '../engine/snapshot.types';
import { calculateAverage } from '../figures/average';
import { calculateEffectiveLimit } from '../figures/effective-limit';
import type { RunMeasurement } from '../figures/run-measurement';
import { calculateDurationS, MS_PER_S } from '../figures/units';
import type { Crossing } from '../runs/run.types';
import type { Section } from '../sections/section';

const HALFWAY_PROGRESS = 0.5;

export function createEnteredEvent(entry: Crossing, context: EngineContext): RunEvent {
  const { section } = entry.geometry;
  const { limitKmh } = calculateEffectiveLimit(section.limitKmh, context.profile);
  return { type: 'entered', section, timeMs: entry.timeMs, isStale: false, limitKmh };
}

/** A run with an impossible average is abandoned instead. */
export function createExitedEvent(
  entry: Crossing,
  exit: Crossing,
  context: EngineContext,
): RunEvent {
  const { section } = entry.geometry;
  const limit = calculateEffectiveLimit(section.limitKmh, context.profile);
  const elapsedS = calculateDurationS(entry.timeMs, exit.timeMs);
  const average = calculateAverage(section.lengthM, elapsedS, limit.limitKmh, context.marginKmh);
  if (!average) return createAbandonedEvent(section, 'offRoute', exit.timeMs);
  const isEstimated = entry.isEstimated || exit.isEstimated;
  const result = { section, limit, average, elapsedS, isEstimated };
  return { type: 'exited', section, timeMs: exit.timeMs, isStale: false, result };
}

export function createAbandonedEvent(
  section: Section,
  reason: AbandonReason,
  timeMs: number,
): RunEvent {
  return { type: 'abandoned', section, timeMs, isStale: false, reason };
}

/** Returns every alert whose condition holds at `timeMs`. The event log removes repetitions. */
export function listAlertEvents(
  { section, limit, average, progress }: RunMeasurement,
  targetKmh: number | null,
  speedMps: number,
  timeMs: number,
): RunEvent[] {
  if (!average) return [];
  const alert = { section, timeMs, isStale: false, average, targetKmh, limitKmh: limit.limitKmh };
  const events: RunEvent[] = [];
  if (progress >= HALFWAY_PROGRESS) {
    // After a long gap the midpoint can be far behind, which makes the alert stale.
    const pastHalfwayM = (progress - HALFWAY_PROGRESS) * section.lengthM;
    const delayMs = speedMps > 0 ? Math.round((pastHalfwayM / speedMps) * MS_PER_S) : 0;
    events.push({ ...alert, type: 'halfway', timeMs: timeMs - delayMs });
  }
  if (average.status !== 'green') events.push({ ...alert, type: average.status });
  return events;
}
