import type { Fix } from '../fixes/fix';
import type { Pose } from '../geometry/planar';
import type { PathPoint } from '../geometry/projection';
import type { SectionGeometry } from '../geometry/section-geometry';
import type { Section } from '../sections/section';

export interface Crossing {
  geometry: SectionGeometry;
  timeMs: number;
  /** True when it happened during a GPS gap. */
  isEstimated: boolean;
}

/** The last fix that was on the route. Its offsets are negative after an extrapolated entry. */
export interface RunAnchor extends PathPoint {
  fix: Fix;
  /** `offsetM` with the position noise removed. */
  smoothedOffsetM: number;
}

/**
 * The vehicle is on a section's path. `joined` missed the start gantry. `pending` crossed it, but
 * has not yet had the speed and heading of an entry.
 */
export type Run = {
  geometry: SectionGeometry;
  anchor: RunAnchor;
  offRouteSinceMs: number | null;
} & (
  | { state: 'joined' }
  | { state: 'pending'; entry: Crossing }
  | { state: 'inSection'; entry: Crossing }
);

export type TimedRun = Extract<Run, { state: 'inSection' }>;

export interface Upcoming {
  geometry: SectionGeometry;
  /** The last fix, or the last gantry that extrapolation has crossed since. */
  pose: Pose;
  /** Road distance from the last fix to the start gantry. */
  distanceM: number;
  /** When the start gantry was last ahead of the vehicle. */
  lastAheadTimeMs: number;
}

/** What the drive so far indicates about the road that the vehicle is on. */
export interface Carriageway {
  /** The section last driven and when, for as long as it identifies the road and direction. */
  lastDriven: { section: Section; timeMs: number } | null;
  /** Signed angle between the heading and its moving average. */
  bendDeg: number;
}

/** Where the vehicle is, relative to the sections. */
export interface Tracking {
  run: Run | null;
  upcoming: Upcoming | null;
  carriageway: Carriageway;
}

export interface TrackingHistory {
  /** The tracking before the accepted sequence of fixes. A rollback restores it. */
  checkpoint: Tracking;
  /** The tracking at the last accepted fix. Ticks never change it. */
  confirmed: Tracking;
  /** `confirmed`, extrapolated to the engine's time. This is what the driver sees. */
  estimated: Tracking;
}
