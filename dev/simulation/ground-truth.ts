import { convertMpsToKmh, MS_PER_S } from '@tratta/core';
import { calculateCrossingTimeS, type MotionSample } from './motion';
import { isInInterval, type Route, type RouteSection } from './route';

const DRIVE_START_TIME_MS = Date.UTC(2027, 0, 1, 9);

/** A section whose start gantry the vehicle crossed. `unfinished` means that the drive stops first. */
export type TrueRun = RouteSection & { entryTimeMs: number } & (
    | { outcome: 'exited'; exitTimeMs: number; averageKmh: number }
    | { outcome: 'abandoned' | 'unfinished' }
  );

export function convertElapsedToTimeMs(elapsedS: number): number {
  return DRIVE_START_TIME_MS + elapsedS * MS_PER_S;
}

/** `timeMs` is a whole second of the drive. After the drive's end the last distance is returned. */
export function getTrueDistanceM(motion: MotionSample[], timeMs: number): number {
  const elapsedS = Math.min((timeMs - DRIVE_START_TIME_MS) / MS_PER_S, motion.length - 1);
  const sample = motion[elapsedS];
  if (!sample) throw new RangeError(`timeMs ${timeMs} is not a whole second of the drive`);
  return sample.distanceM;
}

function calculateSpeedKmh(distanceM: number, durationMs: number): number {
  return convertMpsToKmh(distanceM / (durationMs / MS_PER_S));
}

/** Distance is scaled to `lengthM`, which is the length that enforcement divides by. */
export function calculateTrueAverageKmh(
  run: TrueRun,
  motion: MotionSample[],
  timeMs: number,
): number {
  const fraction = (getTrueDistanceM(motion, timeMs) - run.startM) / (run.endM - run.startM);
  return calculateSpeedKmh(fraction * run.section.lengthM, timeMs - run.entryTimeMs);
}

export function calculateTrueRuns(route: Route, motion: MotionSample[]): TrueRun[] {
  const calculateCrossingTimeMs = (distanceM: number): number =>
    convertElapsedToTimeMs(calculateCrossingTimeS(motion, distanceM));

  return route.sections
    .filter(({ startM }) => isInInterval(route.motorway, startM))
    .map((routeSection): TrueRun => {
      const run = { ...routeSection, entryTimeMs: calculateCrossingTimeMs(routeSection.startM) };
      if (!isInInterval(route.motorway, run.endM)) {
        return {
          ...run,
          outcome: route.motorway.endM < route.lengthM ? 'abandoned' : 'unfinished',
        };
      }
      const exitTimeMs = calculateCrossingTimeMs(run.endM);
      const averageKmh = calculateSpeedKmh(run.section.lengthM, exitTimeMs - run.entryTimeMs);
      return { ...run, outcome: 'exited', exitTimeMs, averageKmh };
    });
}
