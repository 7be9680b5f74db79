import { changeFixes, createFixes, createSection, createSteadyFixes } from './support/road';
import { runFixes } from './support/run-engine';

function createRampFixes(rampM, rampDurationS) {
  return createFixes(
    { northM: -300 },
    { speedKmh: 108, durationS: (rampM + 300) / 30 },
    { speedKmh: 72, durationS: rampDurationS, headingDeg: 32 },
  );
}

test('the exit time is the interpolated crossing', () => {
  expect(runFixes(createSteadyFixes()).transitions[1]).toMatchObject({
    type: 'exited',
    timeMs: 366_667,
  });
});

test('the final average is lengthM over the time between the gantries', () => {
  const { results } = runFixes(createSteadyFixes(), {
    sections: [createSection({ lengthM: 11_000 })],
  });

  expect(results).toMatchObject([
    { average: { exactKmh: expect.closeTo(118.8, 2) }, isEstimated: false },
  ]);
});

test('the result shows for 10 s', () => {
  const { snapshots } = runFixes(createSteadyFixes());

  expect(snapshots.filter(({ state }) => state === 'exited')).toHaveLength(10);
});

test('a vehicle that passes 80 m beside the end gantry exits 300 m later', () => {
  const sections = [
    createSection({
      vertices: [
        [0, 0],
        [9000, 80],
        [10_000, 80],
      ],
    }),
  ];

  const { snapshots } = runFixes(createSteadyFixes(), { sections });

  expect(snapshots.findIndex(({ state }) => state === 'exited')).toBe(377);
});

describe('leaving the route', () => {
  test('abandons the run after 30 s more than 150 m from the path', () => {
    const { transitions } = runFixes(createRampFixes(2700, 60));

    expect(transitions[1]).toMatchObject({
      type: 'abandoned',
      reason: 'offRoute',
      timeMs: 145_000,
    });
  });

  test('does not lower the average while the vehicle is off the route', () => {
    const { snapshots } = runFixes(createRampFixes(2700, 60));

    expect(snapshots[144].average).toEqual(snapshots[114].average);
  });

  test('shortly before the end gantry is not an exit', () => {
    expect(runFixes(createRampFixes(9750, 60)).transitionTypes).toEqual(['entered', 'abandoned']);
  });

  test('is not concluded from skipped fixes', () => {
    const fixes = changeFixes(createRampFixes(2700, 90), 120, 190, () => ({ accuracyM: 80 }));

    expect(runFixes(fixes).transitionTypes).toEqual(['entered']);
  });

  test('includes driving back along the opposite carriageway', () => {
    const fixes = createFixes(
      { northM: -300 },
      { speedKmh: 108, durationS: 100 },
      { speedKmh: 108, durationS: 50, headingDeg: 180 },
    );

    expect(runFixes(fixes).transitionTypes).toEqual(['entered', 'abandoned']);
  });

  test('for another section abandons the run at that entry', () => {
    const branch = createSection({
      id: 'branch',
      vertices: [
        [3124, 265],
        [4396, 1060],
      ],
    });

    const { transitions } = runFixes(createRampFixes(2700, 30), {
      sections: [createSection(), branch],
    });

    expect(transitions.slice(1)).toMatchObject([
      { type: 'abandoned', section: { id: 'first' } },
      { type: 'entered', section: { id: 'branch' } },
    ]);
  });
});
