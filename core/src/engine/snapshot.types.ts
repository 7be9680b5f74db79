import type { EffectiveLimit } from '../figures/effective-limit';
import type { Section } from '../sections/section';

/** `waiting` lasts until the first accepted fix. */
export type GpsStatus = 'waiting' | 'good' | 'estimated' | 'lost';

export type SpeedStatus = 'green' | 'amber' | 'red';

export type AbandonReason = 'offRoute' | 'paused' | 'permissionLost';

export interface Average {
  exactKmh: number;
  /** The whole number that is shown and spoken. `status` is derived from it. */
  displayedKmh: number;
  status: SpeedStatus;
}

export interface UpcomingSection {
  section: Section;
  limit: EffectiveLimit;
  distanceM: number;
}

export interface RunResult {
  section: Section;
  limit: EffectiveLimit;
  average: Average;
  elapsedS: number;
  /** True when a gantry was crossed without GPS. */
  isEstimated: boolean;
}

export interface SectionProgress {
  section: Section;
  limit: EffectiveLimit;
  remainingM: number;
  /** Fraction of the section already driven, in [0, 1]. */
  progress: number;
}

export interface RunFigures extends SectionProgress {
  /** `null` for the first 10 s. */
  average: Average | null;
  /** The displayed target. `null` when it is below 60 km/h, where no figure is shown. */
  targetKmh: number | null;
  elapsedS: number;
  /** The result of the preceding section, for 10 s after its exit. */
  previousResult: RunResult | null;
}

/** Everything that the Drive screen, the HUD and the car display show. */
export type DriveSnapshot = {
  gpsStatus: GpsStatus;
  /** A whole number, or `null` when the speed is unknown. */
  currentSpeedKmh: number | null;
} & (
  | { state: 'idle'; upcoming: UpcomingSection | null }
  | { state: 'approaching'; upcoming: UpcomingSection }
  | ({ state: 'inSection' } & RunFigures)
  | ({ state: 'joined' } & SectionProgress)
  | { state: 'exited'; result: RunResult; upcoming: UpcomingSection | null }
  | { state: 'abandoned'; section: Section; reason: AbandonReason }
);
