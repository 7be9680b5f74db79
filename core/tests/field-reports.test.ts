// Situations in which drivers report that other apps fail.
import {
  changeFixes,
  createFixes,
  createSection,
  createSteadyFixes,
  displaceFixes,
  removeFixes,
  addPositionNoise,
} from './support/road';
import { removeRepetitions, runFixes } from './support/run-engine';

test('several sections in a row get one average each', () => {
  const sections = [
    createSection({ endM: 3000 }),
    createSection({ id: 'second', startM: 3000, endM: 7000 }),
  ];
  const fixes = createFixes(
    { northM: -300 },
    { speedKmh: 108, durationS: 110 },
    { speedKmh: 144, durationS: 110 },
  );

  const { results } = runFixes(fixes, { sections });

  expect(results.map(({ average }) => average.displayedKmh)).toEqual([108, 144]);
});

test('joining from a ramp gives no average and no event', () => {
  const fixes = createFixes(
    { northM: 7000, eastM: -300 },
    { speedKmh: 72, durationS: 30, headingDeg: 30 },
    { speedKmh: 150, durationS: 80 },
  );

  expect(runFixes(fixes)).toMatchObject({ events: [], stateNames: ['idle', 'joined', 'idle'] });
});

test('a section on the other carriageway has no effect', () => {
  const fixes = createFixes(
    { northM: 11_000, eastM: -15 },
    { speedKmh: 130, durationS: 340, headingDeg: 180 },
  );

  expect(runFixes(fixes)).toMatchObject({ events: [], stateNames: ['idle'] });
});

test.each([20, 90])('turning off at %i degrees before the start returns to idle', (headingDeg) => {
  const fixes = createFixes(
    { northM: -1500 },
    { speedKmh: 108, durationS: 30 },
    { speedKmh: 72, durationS: 40, headingDeg },
  );

  expect(runFixes(fixes)).toMatchObject({ events: [], stateNames: ['approaching', 'idle'] });
});

test('stopping just past the start gantry announces the entry once', () => {
  const fixes = createFixes(
    { northM: -95 },
    { speedKmh: 36, durationS: 10 },
    { speedKmh: 0, durationS: 60 },
    { speedKmh: 36, durationS: 20 },
  );

  expect(runFixes(addPositionNoise(fixes, 6)).eventTypes).toEqual(['entered']);
});

describe('seven tunnels in a row', () => {
  const tunnelStartsS = [50, 94, 138, 182, 226, 270, 314];
  const fixes = tunnelStartsS.reduce(
    (remaining, startS) => removeFixes(remaining, startS, startS + 40),
    createSteadyFixes(),
  );
  const { eventTypes, snapshots } = runFixes(fixes);

  test('add no event', () => {
    expect(eventTypes).toEqual(['entered', 'halfway', 'exited']);
  });

  test('are each labelled as an estimate', () => {
    const statuses = removeRepetitions(snapshots.map(({ gpsStatus }) => gpsStatus));

    expect(statuses).toEqual(['good', ...tunnelStartsS.flatMap(() => ['estimated', 'good'])]);
  });
});

test.each([
  ['in', 45],
  ['just after', 33],
])('a start gantry %s a tunnel is detected', (_, tunnelEndS) => {
  const { results } = runFixes(removeFixes(createSteadyFixes(), 10, tunnelEndS));

  expect(results).toMatchObject([{ average: { exactKmh: expect.closeTo(108, 1) } }]);
});

test('coarse network fixes in a tunnel are skipped', () => {
  const displacedFixes = displaceFixes(createSteadyFixes(), 101, 159, { northM: 700, eastM: 400 });
  const coarseFixes = changeFixes(displacedFixes, 101, 159, () => ({ accuracyM: 900 }));

  const expectedSnapshots = runFixes(removeFixes(createSteadyFixes(), 100, 160)).snapshots;

  expect(runFixes(coarseFixes).snapshots).toEqual(expectedSnapshots);
});

test('2 km/h over the limit with margin 0 gives the red alert', () => {
  const fixes = createFixes({ northM: -300 }, { speedKmh: 132, durationS: 60 });

  expect(runFixes(fixes, { marginKmh: 0 }).eventTypes).toEqual(['entered', 'red']);
});

test.each([
  ['rain', { isRaining: true }, 110],
  ['a heavy camper', { vehicleClass: 'camperOrCoach' }, 100],
])("%s applies the driver's own limit", (_, profile, limitKmh) => {
  const fixes = createFixes({ northM: -300 }, { speedKmh: 120, durationS: 60 });

  expect(runFixes(fixes, { profile }).events).toMatchObject([
    { type: 'entered', limitKmh },
    { type: 'red', limitKmh },
  ]);
});
