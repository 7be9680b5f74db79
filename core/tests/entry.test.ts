import {
  addPositionNoise,
  createFixes,
  createSection,
  createSteadyFixes,
  removeFixes,
  removeVelocity,
} from './support/road';
import { runFixes } from './support/run-engine';

test('a drive passes through every state in order', () => {
  const fixes = createFixes({ northM: -3000 }, { speedKmh: 108, durationS: 460 });

  expect(runFixes(fixes).stateNames).toEqual([
    'idle',
    'approaching',
    'inSection',
    'exited',
    'idle',
  ]);
});

test.each([
  ['one fix per second', createSteadyFixes(60)],
  ['one fix every 5 s', createSteadyFixes(60).filter((_, index) => index % 5 === 0)],
  ['no speed or heading', removeVelocity(createSteadyFixes(60))],
])('the entry time is the interpolated crossing with %s', (_, fixes) => {
  expect(runFixes(fixes).events).toMatchObject([
    { type: 'entered', timeMs: 33_333, isStale: false },
  ]);
});

test('a first fix 45 m past the start gantry is timed back to the crossing', () => {
  const fixes = createFixes({ northM: 45 }, { speedKmh: 108, durationS: 5 });

  expect(runFixes(fixes).events).toMatchObject([{ type: 'entered', timeMs: -1500 }]);
});

test('a first fix further inside joins the section, with its limit and remaining distance', () => {
  const { snapshot } = runFixes(createFixes({ northM: 100 }, { speedKmh: 108, durationS: 30 }));

  expect(snapshot).toMatchObject({
    state: 'joined',
    limit: { limitKmh: 130 },
    remainingM: expect.closeTo(9000, 0),
  });
});

describe('a queue across the start gantry', () => {
  const fixes = createFixes(
    { northM: -101 },
    { speedKmh: 7.2, durationS: 150 },
    { speedKmh: 36, durationS: 10 },
  );

  test('does not begin the run below 20 km/h', () => {
    expect(runFixes(fixes.slice(0, 151))).toMatchObject({
      events: [],
      stateNames: ['approaching'],
    });
  });

  test('is timed from the crossing once the speed rises', () => {
    expect(runFixes(fixes).events).toMatchObject([{ type: 'entered', timeMs: 50_500 }]);
  });
});

describe('there is no entry', () => {
  test('for an inactive section', () => {
    const sections = [createSection({ active: false })];

    expect(runFixes(createSteadyFixes(), { sections }).stateNames).toEqual(['idle']);
  });

  test('for a section whose path has no length', () => {
    const sections = [createSection({ endM: 0, lengthM: 1000 })];

    expect(runFixes(createSteadyFixes(), { sections }).stateNames).toEqual(['idle']);
  });

  test('from a parallel road 80 m away', () => {
    const fixes = createFixes({ northM: -500, eastM: 80 }, { speedKmh: 90, durationS: 60 });

    expect(runFixes(fixes).events).toEqual([]);
  });

  test('from a parallel road 200 m away, with a tunnel beside the gantry', () => {
    const fixes = createFixes({ northM: -1000, eastM: 200 }, { speedKmh: 90, durationS: 90 });

    expect(runFixes(removeFixes(fixes, 20, 52)).events).toEqual([]);
  });

  test('from a service area beside the gantry', () => {
    const fixes = createFixes(
      { northM: -50, eastM: 50 },
      { speedKmh: 15, durationS: 20 },
      { speedKmh: 15, durationS: 10, headingDeg: 90 },
      { speedKmh: 0, durationS: 60 },
      { speedKmh: 72, durationS: 26, headingDeg: 350 },
    );

    expect(runFixes(fixes)).toMatchObject({ events: [], snapshot: { state: 'joined' } });
  });

  test('from a crossing road towards which the path then bends', () => {
    const sections = [
      createSection({
        vertices: [
          [0, 0],
          [20, 0],
          [2000, 1000],
        ],
      }),
    ];
    const fixes = createFixes(
      { northM: -250, eastM: -433 },
      { speedKmh: 90, durationS: 40, headingDeg: 60 },
    );

    expect(runFixes(fixes, { sections }).events).toEqual([]);
  });

  test('from a ramp that turns into the path just past the gantry', () => {
    const fixes = createFixes(
      { northM: -50, eastM: -173 },
      { speedKmh: 72, durationS: 10, headingDeg: 60 },
      { speedKmh: 72, durationS: 10 },
    );

    expect(runFixes(fixes).events).toEqual([]);
  });

  test('from a queue on the opposite carriageway, with noise and no speed or heading', () => {
    const fixes = createFixes(
      { northM: 200, eastM: -15 },
      { speedKmh: 7.2, durationS: 100, headingDeg: 180 },
      { speedKmh: 0, durationS: 100 },
      { speedKmh: 50, durationS: 30, headingDeg: 180 },
    );

    expect(runFixes(removeVelocity(addPositionNoise(fixes, 5))).events).toEqual([]);
  });
});
