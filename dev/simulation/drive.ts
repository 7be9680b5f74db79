import type { Fix, Section } from '@tratta/core';
import type { DeliveredFix } from '../replay/replay-fixes';
import { createSectionCourse, getRouteSection, type Course } from './courses';
import { calculateTrueRuns, convertElapsedToTimeMs, type TrueRun } from './ground-truth';
import { simulateMotion, type MotionSample, type Slowdown, type SpeedPlan } from './motion';
import { createRandom, type Random, type Seed } from './random';
import { createReceiver } from './receiver';
import { RECEIVER_SETTINGS, type ReceiverName } from './receiver-settings';
import { getRoutePose, isInInterval, type Interval } from './route';
import { SCENARIOS, type Scenario, type ScenarioContext, type ScenarioName } from './scenarios';

/** Gives a median of 4 m, as recorded drives have from the listed paths. */
const MAX_LANE_OFFSET_M = 8;
const MAX_DRIFT_KMH = 10;
const MIN_DRIFT_PERIOD_S = 180;
const MAX_DRIFT_PERIOD_S = 420;
const MAX_CRUISE_DEVIATION_FROM_LIMIT_KMH = 25;
const HIGH_SPEED_KMH = 250;
const HIGH_SPEED_PROBABILITY = 0.1;

export interface Drive extends Course {
  motion: MotionSample[];
  trueRuns: TrueRun[];
  fixes: DeliveredFix[];
}

interface DriveOptions {
  seed: Seed;
  receiverName: ReceiverName;
  cruiseKmh: number;
  tunnel?: Interval;
  slowdown?: Slowdown;
}

/** Determines one drive completely. */
export interface DriveKey {
  scenarioName: ScenarioName;
  section: Section;
  receiverName: ReceiverName;
  seed: number;
}

function sampleCruise(cruiseKmh: number, random: Random): SpeedPlan['cruise'] {
  const driftKmh = random.sampleUniform(MAX_DRIFT_KMH / 2, MAX_DRIFT_KMH);
  const periodS = random.sampleUniform(MIN_DRIFT_PERIOD_S, MAX_DRIFT_PERIOD_S);
  const phaseS = random.sampleUniform(0, periodS);
  return { minKmh: cruiseKmh - driftKmh, maxKmh: cruiseKmh + driftKmh, periodS, phaseS };
}

export function simulateDrive(course: Course, options: DriveOptions): Drive {
  const { seed, receiverName, cruiseKmh, tunnel, slowdown } = options;
  const { route } = course;
  const random = createRandom(`${seed}/vehicle`);
  const receiver = createReceiver(`${seed}/receiver`, RECEIVER_SETTINGS[receiverName]);
  const laneOffsetM = random.sampleUniform(-MAX_LANE_OFFSET_M, MAX_LANE_OFFSET_M);
  const motion = simulateMotion(route.lengthM, {
    cruise: sampleCruise(cruiseKmh, random),
    slowdown,
  });

  function readFix({ distanceM, speedMps }: MotionSample, elapsedS: number): Fix | null {
    const { lat, lon, headingDeg } = getRoutePose(route, distanceM, laneOffsetM);
    const timeMs = convertElapsedToTimeMs(elapsedS);
    const isInTunnel = tunnel !== undefined && isInInterval(tunnel, distanceM);
    return receiver.readFix({ lat, lon, headingDeg, speedMps, timeMs, isInTunnel });
  }

  const fixes = motion.map(readFix).filter((fix) => fix !== null);
  return { ...course, motion, fixes, trueRuns: calculateTrueRuns(route, motion) };
}

export function simulateScenario(sections: Section[], key: DriveKey): Drive {
  const { scenarioName, section, receiverName } = key;
  const scenario: Scenario = SCENARIOS[scenarioName];
  const seed = [key.seed, scenarioName, section.id, receiverName].join('/');
  const random = createRandom(seed);
  const course = (scenario.createCourse ?? createSectionCourse)(sections, section, random);
  const createContext = (): ScenarioContext => ({
    gantries: getRouteSection(course.route, section),
    motorway: course.route.motorway,
    random,
  });
  const drive = simulateDrive(course, {
    seed,
    receiverName,
    cruiseKmh: random.sampleBoolean(HIGH_SPEED_PROBABILITY)
      ? HIGH_SPEED_KMH
      : section.limitKmh + random.sampleUniform(-1, 1) * MAX_CRUISE_DEVIATION_FROM_LIMIT_KMH,
    tunnel: scenario.createTunnel?.(createContext()),
    slowdown: scenario.createSlowdown?.(createContext()),
  });
  return { ...drive, fixes: scenario.applyFault?.(drive.fixes, random) ?? drive.fixes };
}
