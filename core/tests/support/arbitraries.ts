import fc from 'fast-check';
import {
  addPositionNoise,
  changeFixes,
  createFixes,
  createSection,
  displaceFixes,
  removeFixes,
} from './road';

/** Two consecutive sections, one after a short interval, and one on the opposite carriageway. */
export const SECTIONS = [
  createSection({ endM: 2000 }),
  createSection({ id: 'second', startM: 2000, endM: 3500, limitKmh: 80, lengthM: 1650 }),
  createSection({ id: 'third', startM: 3700, endM: 6000, limitKmh: 110 }),
  createSection({
    id: 'opposite',
    direction: 'south',
    vertices: [
      [3000, -15],
      [0, -15],
    ],
  }),
];

const phaseArbitrary = fc.record({
  speedKmh: fc.oneof(
    fc.integer({ min: 0, max: 250 }),
    fc.integer({ min: 90, max: 160 }),
    fc.constantFrom(0, 10, 130),
  ),
  durationS: fc.integer({ min: 5, max: 70 }),
  headingDeg: fc.oneof(
    { weight: 8, arbitrary: fc.constant(0) },
    { weight: 1, arbitrary: fc.constantFrom(10, 90, 180, 350) },
  ),
});

const offsetArbitrary = fc.oneof(
  fc.integer({ min: -100, max: 100 }),
  fc.integer({ min: -5000, max: 5000 }),
);

/** Each value is a function from fixes and a period to the faulty fixes. */
const faultTypeArbitrary = fc.oneof(
  fc.constant(removeFixes),
  fc
    .record({ northM: offsetArbitrary, eastM: offsetArbitrary })
    .map((displacement) => (fixes, fromS, toS) => displaceFixes(fixes, fromS, toS, displacement)),
  fc
    .constantFrom(
      { speedMps: null, headingDeg: null },
      { speedMps: 0 },
      { speedMps: NaN },
      { accuracyM: 50 },
      { accuracyM: 0 },
      { accuracyM: null },
      { lat: NaN },
    )
    .map((changes) => (fixes, fromS, toS) => changeFixes(fixes, fromS, toS, () => changes)),
  fc
    .integer({ min: -100_000, max: 100_000 })
    .map(
      (shiftMs) => (fixes, fromS, toS) =>
        changeFixes(fixes, fromS, toS, ({ timeMs }) => ({ timeMs: timeMs + shiftMs })),
    ),
);

const faultArbitrary = fc.record({
  applyFault: faultTypeArbitrary,
  fromS: fc.integer({ min: 0, max: 200 }),
  durationS: fc.oneof(fc.integer({ min: 0, max: 8 }), fc.integer({ min: 0, max: 200 })),
});

/** Drives towards `SECTIONS` with stops, turns, tunnels, outliers, bad values and clock jumps. */
export const fixesArbitrary = fc
  .record({
    northM: fc.integer({ min: -1000, max: 300 }),
    phases: fc.array(phaseArbitrary, { minLength: 3, maxLength: 8 }),
    noiseM: fc.integer({ min: 0, max: 6 }),
    faults: fc.array(faultArbitrary, { maxLength: 4 }),
  })
  .map(({ northM, phases, noiseM, faults }) =>
    faults.reduce(
      (fixes, { applyFault, fromS, durationS }) => applyFault(fixes, fromS, fromS + durationS),
      addPositionNoise(createFixes({ northM }, ...phases), noiseM),
    ),
  );
