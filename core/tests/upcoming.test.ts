import { createFixes, createSection } from './support/road';
import { removeRepetitions, runFixes } from './support/run-engine';

const CRUISE = { speedKmh: 108, durationS: 20 };

function listUpcomingIds(fixes, sections) {
  const { snapshots } = runFixes(fixes, { sections });
  return removeRepetitions(snapshots.map(({ upcoming }) => upcoming?.section.id ?? null));
}

test('the nearest section ahead is shown with its distance', () => {
  const sections = [createSection({ id: 'far', startM: 11_000, endM: 15_000 }), createSection()];

  const { snapshot } = runFixes(createFixes({ northM: -5600 }, CRUISE), { sections });

  expect(snapshot).toMatchObject({
    state: 'idle',
    upcoming: { section: { id: 'first' }, distanceM: expect.closeTo(5000, 0) },
  });
});

test.each([
  ['behind the vehicle', { northM: 10_500 }],
  ['more than 20 km ahead', { northM: -21_000 }],
  ['far to the side', { northM: -3000, eastM: 6000 }],
])('a section %s is not shown', (_, start) => {
  expect(listUpcomingIds(createFixes(start, CRUISE))).toEqual([null]);
});

test('a nearer section of the opposite carriageway is not shown', () => {
  const sections = [createSection({ id: 'opposite', startM: -3000, endM: -4000 }), createSection()];

  expect(listUpcomingIds(createFixes({ northM: -6000 }, CRUISE), sections)).toEqual(['first']);
});

test('the section ahead does not flicker on bends', () => {
  const phases = [0, 40, 80, 40, 0, 320, 280, 320, 0].map((headingDeg) => ({
    ...CRUISE,
    headingDeg,
  }));

  expect(listUpcomingIds(createFixes({ northM: -9000 }, ...phases))).toEqual(['first']);
});

test('a distant section is kept while the road leads away from it for a minute', () => {
  const fixes = createFixes(
    { northM: -15_000 },
    CRUISE,
    { ...CRUISE, durationS: 60, headingDeg: 100 },
    CRUISE,
  );

  expect(listUpcomingIds(fixes)).toEqual(['first']);
});

test('the section ahead is kept when noise in a queue undoes the crossing of its gantry', () => {
  const fixes = createFixes(
    { northM: -19 },
    { speedKmh: 7.2, durationS: 10 },
    { speedKmh: 7.2, durationS: 2, headingDeg: 150 },
  );

  expect(listUpcomingIds(fixes)).toEqual(['first']);
});

test('a section beyond a bend precedes a later one that is straight ahead', () => {
  const sections = [
    createSection({
      id: 'bend',
      vertices: [
        [-3000, 0],
        [-2500, 866],
      ],
    }),
    createSection(),
  ];

  expect(listUpcomingIds(createFixes({ northM: -8000 }, CRUISE), sections)).toEqual(['bend']);
});

test('a section at which the apex of a sharp bend points is not shown', () => {
  const sections = [
    createSection({
      vertices: [
        [600, 1500],
        [600, 5000],
      ],
    }),
  ];
  const fixes = createFixes(
    { northM: 0 },
    CRUISE,
    { ...CRUISE, durationS: 8, headingDeg: 90 },
    CRUISE,
  );

  expect(listUpcomingIds(fixes, sections)).toEqual([null]);
});

test('a section is not shown from a road that crosses it at 50 degrees', () => {
  const fixes = createFixes({ northM: -380, eastM: -383 }, { ...CRUISE, headingDeg: 50 });

  expect(listUpcomingIds(fixes.slice(9))).toEqual([null]);
});

describe('after a section', () => {
  const drivenSection = createSection({ endM: 400 });

  test('the opposite carriageway is not shown where the road turns back', () => {
    const opposite = createSection({
      id: 'opposite',
      direction: 'south',
      vertices: [
        [-3000, 1400],
        [-6000, 1400],
      ],
    });
    const phases = [0, 45, 90, 135, 180].map((headingDeg) => ({ ...CRUISE, headingDeg }));

    expect(
      listUpcomingIds(createFixes({ northM: 0 }, ...phases), [drivenSection, opposite]),
    ).toEqual([null]);
  });

  test('a section of another road is shown only within 2 km', () => {
    const sections = [drivenSection, createSection({ id: 'other', road: 'A00', startM: 5000 })];

    const { snapshots } = runFixes(createFixes({ northM: 0 }, { ...CRUISE, durationS: 150 }), {
      sections,
    });

    expect(snapshots.find(({ upcoming }) => upcoming).state).toBe('approaching');
  });
});
