/** `Sd` is a standard deviation. Position errors are per axis. */
export interface ReceiverSettings {
  correlatedPositionSdM: number;
  uncorrelatedPositionSdM: number;
  speedSdMps: number;
  reportedAccuracyM: number;
  /** Probability that a fix reports an accuracy of exactly 50 m. */
  coarseAccuracyProbability: number;
}

export const RECEIVER_SETTINGS = {
  /** A Pixel 4 in open sky: a position error of 2 m at p95. */
  calibrated: {
    correlatedPositionSdM: 0.8,
    uncorrelatedPositionSdM: 0.1,
    speedSdMps: 0.06,
    reportedAccuracyM: 3,
    coarseAccuracyProbability: 0,
  },
  /** 3 m per axis in total. As on an iPhone 12, position-derived speed has an error of 2 m/s. */
  noisy: {
    correlatedPositionSdM: 2.65,
    uncorrelatedPositionSdM: 1.4,
    speedSdMps: 0.3,
    reportedAccuracyM: 8,
    coarseAccuracyProbability: 0.1,
  },
} satisfies Record<string, ReceiverSettings>;

export type ReceiverName = keyof typeof RECEIVER_SETTINGS;

export const RECEIVER_NAMES = Object.keys(RECEIVER_SETTINGS) as ReceiverName[];
