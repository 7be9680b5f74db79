import { createConsecutiveCourse, createUnlistedCourse, type CourseFactory } from './courses';
import {
  batchFixes,
  downsampleFixes,
  dropStandstillFixes,
  injectOutliers,
  removeVelocity,
  type FixFault,
} from './fix-faults';
import type { Slowdown } from './motion';
import type { Random } from './random';
import { interpolateInterval, type Interval } from './route';
import {
  createCrossingCourse,
  createEntryRampCourse,
  createExitRampCourse,
  createOppositeCourse,
} from './side-road-courses';

/** `gantries` are those of the section under test. */
export interface ScenarioContext {
  gantries: Interval;
  motorway: Interval;
  random: Random;
}

/** Each field is a difference from an open-sky drive through one section. */
export interface Scenario {
  createCourse?: CourseFactory;
  createTunnel?: (context: ScenarioContext) => Interval;
  createSlowdown?: (context: ScenarioContext) => Slowdown;
  applyFault?: FixFault;
}

const RAMP_SPEED = { minKmh: 60, maxKmh: 90 };

function createMiddleTunnel({ gantries, random }: ScenarioContext): Interval {
  const maxLengthM = Math.min(2000, 0.6 * (gantries.endM - gantries.startM));
  const lengthM = random.sampleUniform(maxLengthM / 4, maxLengthM);
  const centerM = interpolateInterval(gantries, random.sampleUniform(0.4, 0.6));
  return { startM: centerM - lengthM / 2, endM: centerM + lengthM / 2 };
}

function createStandstill({ gantries, random }: ScenarioContext): Slowdown {
  const startM = interpolateInterval(gantries, random.sampleUniform(0.2, 0.9));
  return { startM, minKmh: 0, maxKmh: 0, durationS: random.sampleUniform(300, 900) };
}

export const SCENARIOS = {
  'open-sky': {},
  'consecutive-sections': { createCourse: createConsecutiveCourse },
  'fix-every-5-s': { applyFault: downsampleFixes },
  'no-speed-or-heading': { applyFault: removeVelocity },
  'tunnel-in-middle': { createTunnel: createMiddleTunnel },
  'tunnel-at-entry': {
    createTunnel: ({ gantries: { startM } }) => ({ startM: startM - 500, endM: startM + 300 }),
  },
  'tunnel-at-exit': {
    createTunnel: ({ gantries: { endM } }) => ({ startM: endM - 600, endM: endM + 200 }),
  },
  'tunnel-over-section': {
    createTunnel: ({ gantries: { startM, endM } }) => ({ startM: startM - 60, endM: endM + 150 }),
  },
  standstill: { createSlowdown: createStandstill },
  'standstill-without-fixes': { createSlowdown: createStandstill, applyFault: dropStandstillFixes },
  'queue-at-entry': {
    createSlowdown: ({ gantries, random }) => ({
      startM: gantries.startM - random.sampleUniform(100, 250),
      minKmh: 0,
      maxKmh: 15,
      durationS: random.sampleUniform(180, 360),
    }),
  },
  'position-outliers': { applyFault: injectOutliers },
  'batched-fixes': { applyFault: batchFixes },
  'opposite-carriageway': { createCourse: createOppositeCourse },
  'crossing-road': { createCourse: createCrossingCourse },
  'exit-ramp': {
    createCourse: createExitRampCourse,
    createSlowdown: ({ motorway }) => ({
      ...RAMP_SPEED,
      startM: motorway.endM + 200,
      durationS: Infinity,
    }),
  },
  'ramp-join': {
    createCourse: createEntryRampCourse,
    createSlowdown: () => ({ ...RAMP_SPEED, startM: 0, durationS: 100 }),
  },
  'unlisted-road': { createCourse: createUnlistedCourse },
} satisfies Record<string, Scenario>;

export type ScenarioName = keyof typeof SCENARIOS;

export const SCENARIO_NAMES = Object.keys(SCENARIOS) as ScenarioName[];
