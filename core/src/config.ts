/** Every threshold of the engine. docs/engine.md explains the rules that use them. */
export const ENGINE_CONFIG = {
  fix: {
    maxAccuracyM: 50,
    /** Used for a fix that reports no accuracy. */
    defaultAccuracyM: 5,
    /** Position error accepted between two fixes, in addition to their reported accuracies. */
    positionToleranceM: 10,
    maxSpeedMps: 100,
    /** The mean speed between two fixes exceeds theirs, or this one, by at most the margin. */
    cruiseSpeedMps: 36,
    speedMarginMps: 20,
    /** A mean speed across a gap that exceeds both fixes' by this ratio needs confirmation. */
    maxExpectedSpeedRatio: 1.25,
    maxAccelerationMps2: 4,
    /** A step within this multiple of the tolerance can be real, as through a tight S-bend. */
    marginalToleranceFactor: 2,
    /** A first fix that no other follows within this time can be a cached one. */
    secondFixTimeoutS: 15,
    /** Longest wait of the events of the first fix after a gap for a second fix. */
    confirmationTimeoutS: 3,
    /** Rejected fixes that agree with each other for this long are accepted as a jump. */
    positionJumpTimeoutS: 30,
    /** The same for a clock jump, and for replacing the first fixes of a drive. */
    minAgreementS: 4,
    /** A fix this far ahead of the ticks, with no distance to match, has a suspect timestamp. */
    maxClockLeadS: 8,
    /** An older fix indicates a clock change, not a late delivery. */
    maxDeliveryDelayS: 600,
  },
  motion: {
    /** An unreported speed or heading is derived from the displacement over this period. */
    windowS: 5,
    /** A shorter displacement is dominated by position noise. */
    minDisplacementM: 25,
    standstillSpeedMps: 1,
    /** Rate at which the error of a dead-reckoned position grows. */
    deadReckoningErrorMps: 0.5,
    /** Standard error of the first speed after a gap, and the largest that is corrected. */
    firstSpeedErrorMps: 2,
    maxFirstSpeedErrorMps: 8,
    /** Typical acceleration of a cruising vehicle. */
    speedDriftMps2: 0.05,
  },
  gap: {
    /** A longer interval between fixes is a GPS gap. One fix every 5 s is not. */
    thresholdS: 6,
    maxExtrapolationS: 120,
    /** Distance past the end gantry at which a run ends without a fix near that gantry. */
    overrunM: 300,
    /** Longest wait of an extrapolated exit for a fix. Less than `staleEventS`. */
    maxDeferralS: 18,
    /** An exit that is extrapolated over more of its section is too uncertain to be announced. */
    maxExtrapolatedFraction: 0.2,
    /** No entry is inferred across a longer gap, since the route taken is unknown. */
    maxEntryGapS: 3600,
    /** Largest ratio of road distance to straight-line distance across a gap. */
    maxDetourRatio: 2,
  },
  gantry: {
    radiusM: 60,
    /** Tolerance for the rounding of coordinates. */
    toleranceM: 0.5,
    /** A section may start this far before the end of the preceding one. */
    maxOverlapM: 300,
    /** Tightest curve assumed for the road outside the sections, which the database lacks. */
    minCurveRadiusM: 300,
    /** Tightest S-bend along which an entry is extrapolated, with no fix to confirm it. */
    minTunnelRadiusM: 2000,
    /** Within this distance, a lateral offset is a lane or position noise, not a curve. */
    straightZoneM: 120,
  },
  run: {
    minEntrySpeedKmh: 20,
    maxEntryAngleDeg: 45,
    /** A heading further than this from the path's belongs to the opposite carriageway. */
    oppositeAngleDeg: 110,
    joinRadiusM: 40,
    maxJoinAngleDeg: 25,
    offRouteDistanceM: 150,
    offRouteTimeoutS: 30,
    /** A run survives a position jump that changes its average by at most this much. */
    maxAverageJumpKmh: 20,
    /** Distance over which the integrated speed converges to the projected position. */
    smoothingDistanceM: 600,
    maxSmoothingErrorM: 8,
  },
  upcoming: {
    searchRadiusM: 20_000,
    /** A longer search covers a circle of this radius, shifted ahead, to bound its cost. */
    maxQueryRadiusM: 11_000,
    approachDistanceM: 2000,
    /** A start gantry is selected within this angle of the heading and of its own direction. */
    selectAngleDeg: 45,
    /** Replaces `selectAngleDeg` for a gantry of the carriageway that the vehicle is on. */
    bendAngleDeg: 75,
    /** A selected gantry is dropped outside this angle for the timeout, or beyond this radius. */
    keepAngleDeg: 90,
    keepTimeoutS: 8,
    keepRadiusM: 30_000,
    /** Added to the timeout per metre beyond the approach distance, which allows longer bends. */
    keepTimeoutSPerM: 0.01,
    /** How long after a section the vehicle is assumed to be on the same carriageway. */
    carriagewayTimeoutS: 1200,
    /** A heading this far from its mean over this distance indicates a sharp bend. */
    sharpBendDeg: 30,
    meanHeadingDistanceM: 400,
  },
  display: {
    averageDelayS: 10,
    /** A higher average results from wrong positions or timestamps, and is not reported. */
    maxAverageKmh: 300,
    outcomeDurationS: 10,
    /** An event that is detected later than this is not announced. */
    staleEventS: 20,
    /** For this long after a run ends, no event of its section is emitted. */
    eventRetentionS: 60,
  },
  target: {
    minKmh: 60,
    stepKmh: 5,
    riseDelayS: 4,
    /** Within this distance of the end, the formula divides two values that approach zero. */
    endZoneM: 300,
  },
} as const;
