import type { Section } from '@tratta/core';
import {
  createRoute,
  interpolateInterval,
  prependEntryRamp,
  sliceRoute,
  type Interval,
  type Route,
} from '../../simulation/route';

export const PRESET_NAMES = [
  'withinLimit',
  'overLimit',
  'recovering',
  'tunnel',
  'exitRamp',
  'entryRamp',
] as const;

export type PresetName = (typeof PRESET_NAMES)[number];

const WITHIN_LIMIT_OFFSET_KMH = -9;
const OVER_LIMIT_OFFSET_KMH = 14;
const RECOVERY_OFFSET_KMH = -18;

/** Fractions of a section's length. */
const RECOVERY_START_FRACTION = 0.3;
const RAMP_FRACTION = 0.2;
const TUNNEL_START_FRACTION = 0.1;
const TUNNEL_END_FRACTION = 0.4;

const MAX_TUNNEL_LENGTH_M = 2000;

export function createPresetRoute(sections: Section[], preset: PresetName, leadInM: number): Route {
  if (preset === 'exitRamp') {
    return createRoute(sections.slice(0, 1), { leadInM, exitRampFraction: RAMP_FRACTION });
  }
  const route = createRoute(sections, { leadInM });
  if (preset !== 'entryRamp') return route;
  const junctionM = interpolateInterval(route.sections[0]!, RAMP_FRACTION);
  return prependEntryRamp(sliceRoute(route, junctionM, route.lengthM));
}

export function createPresetTunnels(route: Route, preset: PresetName): Interval[] {
  if (preset !== 'tunnel') return [];
  return route.sections.map((section) => {
    const startM = interpolateInterval(section, TUNNEL_START_FRACTION);
    const endM = interpolateInterval(section, TUNNEL_END_FRACTION);
    return { startM, endM: Math.min(endM, startM + MAX_TUNNEL_LENGTH_M) };
  });
}

/** The speed is relative to the limit of the current section, or of the next one. */
export function calculatePresetSpeedKmh(
  route: Route,
  preset: PresetName,
  distanceM: number,
): number {
  const current = route.sections.find(({ endM }) => distanceM < endM) ?? route.sections.at(-1)!;
  const { limitKmh } = current.section;
  switch (preset) {
    case 'overLimit':
      return limitKmh + OVER_LIMIT_OFFSET_KMH;
    case 'recovering':
      return distanceM < interpolateInterval(current, RECOVERY_START_FRACTION)
        ? limitKmh + OVER_LIMIT_OFFSET_KMH
        : limitKmh + RECOVERY_OFFSET_KMH;
    default:
      return limitKmh + WITHIN_LIMIT_OFFSET_KMH;
  }
}
