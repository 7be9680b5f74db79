import {
  addPositionNoise,
  changeFixes,
  createFixes,
  createSection,
  createSteadyFixes,
} from './support/road';
import { runFixes } from './support/run-engine';

function listAveragesKmh({ snapshots }) {
  return snapshots.flatMap(({ average }) => average?.exactKmh ?? []);
}

function calculateRange(values) {
  return Math.max(...values) - Math.min(...values);
}

test('there is no average for the first 10 s', () => {
  const { snapshots } = runFixes(createSteadyFixes(60));

  expect(snapshots.find(({ average }) => average).elapsedS).toBeCloseTo(10.67, 2);
});

test.each([
  [127.4, 127, 'green'],
  [127.6, 128, 'amber'],
  [130.4, 130, 'amber'],
  [130.6, 131, 'red'],
])('%d km/h is displayed as %i and is %s', (speedKmh, displayedKmh, status) => {
  const { snapshot } = runFixes(createFixes({ northM: -100 }, { speedKmh, durationS: 30 }));

  expect(snapshot.average).toMatchObject({ displayedKmh, status });
});

test('ticks between sparse fixes do not move the average', () => {
  const averagesKmh = listAveragesKmh(
    runFixes(createSteadyFixes().filter((_, index) => index % 5 === 0)),
  );

  expect(calculateRange(averagesKmh)).toBeCloseTo(0, 1);
});

test('position noise of 3 m moves the average by less than 1 km/h', () => {
  const averagesKmh = listAveragesKmh(runFixes(addPositionNoise(createSteadyFixes(), 3)));

  expect(calculateRange(averagesKmh)).toBeCloseTo(0, 0);
});

test('the distance follows the positions when the reported speed is 5% low', () => {
  const fixes = changeFixes(createSteadyFixes(300), 0, 300, () => ({ speedMps: 28.5 }));

  expect(runFixes(fixes).snapshot.average.displayedKmh).toBe(108);
});

test('the distance is scaled to lengthM', () => {
  const { snapshot } = runFixes(createSteadyFixes(200), {
    sections: [createSection({ lengthM: 11_000 })],
  });

  expect(snapshot).toMatchObject({
    progress: expect.closeTo(0.5, 4),
    remainingM: expect.closeTo(5500, 0),
  });
});

test('the distance does not jump to the nearer side of a hairpin bend', () => {
  const sections = [
    createSection({
      vertices: [
        [0, 0],
        [2000, 0],
        [2000, 40],
        [0, 40],
      ],
    }),
  ];
  const fixes = createFixes({ northM: -100, eastM: 25 }, { speedKmh: 72, durationS: 30 });

  expect(runFixes(fixes, { sections }).snapshot.remainingM).toBeCloseTo(3540, 0);
});

describe('a standstill', () => {
  const fixes = createFixes(
    { northM: -300 },
    { speedKmh: 108, durationS: 110 },
    { speedKmh: 0, durationS: 200 },
  );
  const { snapshots, snapshot } = runFixes(addPositionNoise(fixes, 3));

  test('adds no distance', () => {
    expect(snapshot.remainingM).toBeCloseTo(snapshots[150].remainingM, 0);
  });

  test('counts as elapsed time', () => {
    expect(snapshot.average.displayedKmh).toBe(36);
  });
});
