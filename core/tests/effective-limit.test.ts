import { calculateEffectiveLimit } from '../src';

const DEFAULT_PROFILE = { vehicleClass: 'car', isNewDriver: false, isRaining: false };

test.each([
  [130, {}, 130, 'section'],
  [130, { isRaining: true }, 110, 'rain'],
  [130, { isNewDriver: true }, 100, 'newDriver'],
  [130, { vehicleClass: 'camperOrCoach' }, 100, 'camperOrCoach'],
  [130, { vehicleClass: 'trailerOrHeavyLorry' }, 80, 'trailerOrHeavyLorry'],
  [130, { isNewDriver: true, isRaining: true }, 100, 'newDriver'],
  [110, { isRaining: true }, 110, 'section'],
  [70, { vehicleClass: 'trailerOrHeavyLorry' }, 70, 'section'],
])(
  'section limit %i with profile %j gives %i km/h, reason %s',
  (sectionLimitKmh, profile, limitKmh, reason) => {
    expect(calculateEffectiveLimit(sectionLimitKmh, { ...DEFAULT_PROFILE, ...profile })).toEqual({
      limitKmh,
      reason,
    });
  },
);
