import { convertKmhToMps, type Fix } from '@tratta/core';
import type { FakeServices } from '../../fakes/create-fake-services';
import { getRoadPosition, ROAD_HEADING_DEG } from './test-sections';

const FIX_INTERVAL_MS = 1000;
const INITIAL_DISTANCE_M = -1000;
/** The receiver's clock is independent of the phone's. */
const RECEIVER_START_TIME_MS = Date.parse('2027-01-08T11:00:00Z');

/** Drives along the road of `test-sections`, from 1 km before `FIRST_SECTION`, with exact fixes. */
export function createTestVehicle({ clock, location }: FakeServices) {
  let distanceM = INITIAL_DISTANCE_M;

  /** Returns the fix for the current position and time. */
  function createFix(speedKmh: number): Fix {
    return {
      ...getRoadPosition(distanceM),
      speedMps: convertKmhToMps(speedKmh),
      headingDeg: ROAD_HEADING_DEG,
      accuracyM: 5,
      timeMs: RECEIVER_START_TIME_MS + clock.getMonotonicTimeMs(),
    };
  }

  /** Advances the clock and returns one fix per second. Each is delivered unless `hasGps` is false. */
  function driveFor(durationS: number, speedKmh: number, { hasGps = true } = {}): Fix[] {
    return Array.from({ length: durationS }, () => {
      clock.advanceTime(FIX_INTERVAL_MS);
      distanceM += convertKmhToMps(speedKmh);
      const fix = createFix(speedKmh);
      if (hasGps) location.emitFixes([fix]);
      return fix;
    });
  }

  /** Drives for the whole number of seconds that reaches `endM`. */
  function driveTo(endM: number, speedKmh: number, { hasGps = true } = {}): Fix[] {
    const durationS = Math.ceil((endM - distanceM) / convertKmhToMps(speedKmh));
    return driveFor(durationS, speedKmh, { hasGps });
  }

  function setDistance(nextDistanceM: number): void {
    distanceM = nextDistanceM;
  }

  return { createFix, driveFor, driveTo, setDistance };
}
