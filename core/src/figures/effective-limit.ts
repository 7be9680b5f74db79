export const VEHICLE_CLASSES = ['car', 'camperOrCoach', 'trailerOrHeavyLorry'] as const;

export type VehicleClass = (typeof VEHICLE_CLASSES)[number];

export interface DriverProfile {
  vehicleClass: VehicleClass;
  /** True during the first three years of a licence. */
  isNewDriver: boolean;
  isRaining: boolean;
}

export const DEFAULT_DRIVER_PROFILE: DriverProfile = {
  vehicleClass: 'car',
  isNewDriver: false,
  isRaining: false,
};

export type LimitReason = 'section' | keyof typeof DRIVER_LIMITS_KMH;

export interface EffectiveLimit {
  limitKmh: number;
  reason: LimitReason;
}

/** Motorway limits from articles 117 and 142 of the Codice della Strada. */
export const DRIVER_LIMITS_KMH = {
  rain: 110,
  newDriver: 100,
  camperOrCoach: 100,
  trailerOrHeavyLorry: 80,
} as const;

/** Returns the lowest limit that applies. On a tie the section's own limit is the reason. */
export function calculateEffectiveLimit(
  sectionLimitKmh: number,
  profile: DriverProfile,
): EffectiveLimit {
  const reasons: (keyof typeof DRIVER_LIMITS_KMH)[] = [];
  if (profile.vehicleClass !== 'car') reasons.push(profile.vehicleClass);
  if (profile.isNewDriver) reasons.push('newDriver');
  if (profile.isRaining) reasons.push('rain');

  let lowest: EffectiveLimit = { limitKmh: sectionLimitKmh, reason: 'section' };
  for (const reason of reasons) {
    const limitKmh = DRIVER_LIMITS_KMH[reason];
    if (limitKmh < lowest.limitKmh) lowest = { limitKmh, reason };
  }
  return lowest;
}
