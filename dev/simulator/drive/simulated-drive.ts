import { convertKmhToMps, type Section } from '@tratta/core';
import type { Interval, Route } from '../../simulation/route';
import {
  calculatePresetSpeedKmh,
  createPresetRoute,
  createPresetTunnels,
  type PresetName,
} from './presets';

/** About 9 s at motorway speed, so the first average appears within 20 s. */
const DEFAULT_LEAD_IN_M = 300;
const MAX_ACCELERATION_KMH_PER_S = 10;

export interface DrivePlan {
  /** In driving order. */
  sections: Section[];
  preset: PresetName;
  /** The distance before the first gantry, or before the junction of an entry ramp. */
  leadInM?: number;
  /** Overrides the preset's speed. */
  speedKmh?: number;
}

export interface SimulatedDrive {
  plan: DrivePlan;
  route: Route;
  tunnels: Interval[];
  distanceM: number;
  speedKmh: number;
}

function getDesiredSpeedKmh(plan: DrivePlan, route: Route, distanceM: number): number {
  if (distanceM >= route.lengthM) return 0;
  return plan.speedKmh ?? calculatePresetSpeedKmh(route, plan.preset, distanceM);
}

export function createDrive(plan: DrivePlan): SimulatedDrive {
  const { sections, preset, leadInM = DEFAULT_LEAD_IN_M } = plan;
  const route = createPresetRoute(sections, preset, leadInM);
  const distanceM = Math.max(0, route.motorway.startM - leadInM);
  return {
    plan,
    route,
    tunnels: createPresetTunnels(route, preset),
    distanceM,
    speedKmh: getDesiredSpeedKmh(plan, route, distanceM),
  };
}

/** Past the end of its route, the vehicle brakes to a standstill. */
export function advanceDrive(drive: SimulatedDrive, durationS: number): SimulatedDrive {
  const desiredSpeedKmh = getDesiredSpeedKmh(drive.plan, drive.route, drive.distanceM);
  const maxChangeKmh = MAX_ACCELERATION_KMH_PER_S * durationS;
  const changeKmh = Math.max(
    -maxChangeKmh,
    Math.min(maxChangeKmh, desiredSpeedKmh - drive.speedKmh),
  );
  return {
    ...drive,
    speedKmh: drive.speedKmh + changeKmh,
    distanceM: drive.distanceM + convertKmhToMps(drive.speedKmh + changeKmh / 2) * durationS,
  };
}
