import { createFixes, createSection, createSteadyFixes, removeFixes } from './support/road';
import { runFixes } from './support/run-engine';

function createSectionPair(secondStartM = 4000) {
  return [createSection({ endM: 4000 }), createSection({ id: 'second', startM: secondStartM })];
}

test('the next run starts at the crossing that ends the previous one', () => {
  const { transitions } = runFixes(createSteadyFixes(), { sections: createSectionPair() });

  expect(transitions.slice(1, 3)).toMatchObject([
    { type: 'exited', timeMs: 166_667 },
    { type: 'entered', timeMs: 166_667 },
  ]);
});

test('the previous result shows for 10 s during the next run', () => {
  const { snapshots } = runFixes(createSteadyFixes(), { sections: createSectionPair() });

  expect(
    snapshots.filter(({ previousResult }) => previousResult?.section.id === 'first'),
  ).toHaveLength(10);
});

test('a joined section leads into a timed run of the next', () => {
  const fixes = createFixes({ northM: 3000 }, { speedKmh: 108, durationS: 60 });

  expect(runFixes(fixes, { sections: createSectionPair() }).stateNames).toEqual([
    'joined',
    'inSection',
  ]);
});

test.each([-200, -10, 10, 186])(
  'sections separated by %i m are both timed exactly',
  (separationM) => {
    const { results } = runFixes(createSteadyFixes(), {
      sections: createSectionPair(4000 + separationM),
    });

    const expectedKmh = expect.closeTo(108, 2);
    expect(results.map(({ average }) => average.exactKmh)).toEqual([expectedKmh, expectedKmh]);
  },
);

test.each([
  ['the shared gantry', 150, 200],
  ['all three gantries', 20, 380],
])('a tunnel over %s gives each section one estimated result', (_, fromS, toS) => {
  const fixes = removeFixes(createSteadyFixes(), fromS, toS);

  const { transitions } = runFixes(fixes, { sections: createSectionPair() });

  const exit = { result: { isEstimated: true, average: { exactKmh: expect.closeTo(108, 2) } } };
  expect(transitions).toMatchObject([{ type: 'entered' }, exit, { type: 'entered' }, exit]);
});
