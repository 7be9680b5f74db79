import { createFixes, createSection, createSteadyFixes, removeFixes } from './support/road';
import { runFixes, runInputs } from './support/run-engine';

/** Drives at 108 km/h into a tunnel, and at `speedKmh` from there. The run starts at 10 s. */
function createTunnelFixes({ fromS, toS, speedKmh }) {
  const fixes = createFixes(
    { northM: -300 },
    { speedKmh: 108, durationS: fromS },
    { speedKmh, durationS: toS - fromS + 1 },
  );
  return removeFixes(fixes, fromS, toS);
}

test('a fix shortly after the 300 m overrun gives the announced average', () => {
  const { events } = runFixes(createTunnelFixes({ fromS: 310, toS: 358, speedKmh: 90 }));

  expect(events.at(-1)).toMatchObject({
    type: 'exited',
    isStale: false,
    result: { average: { displayedKmh: 106 } },
  });
});

test('an exit with no further fix is announced 18 s after the gantry', () => {
  const { events } = runFixes(createSteadyFixes(350), { endS: 385 });

  expect(events.at(-1)).toMatchObject({ type: 'exited', timeMs: 366_667, isStale: false });
});

test('an exit that is extrapolated over a quarter of the section waits for a fix', () => {
  const { results } = runFixes(createTunnelFixes({ fromS: 260, toS: 386, speedKmh: 72 }));

  expect(results).toMatchObject([{ average: { displayedKmh: 96 } }]);
});

test('the entry of the next section waits with the exit', () => {
  const sections = [createSection(), createSection({ id: 'second', startM: 10_000, endM: 15_000 })];

  const run = runFixes(createSteadyFixes(350), { sections, endS: 380 });

  expect(run).toMatchObject({
    transitionTypes: ['entered'],
    snapshot: { section: { id: 'second' } },
  });
});

test('an interrupt emits a deferred exit', () => {
  const run = runFixes(createSteadyFixes(350), { endS: 380 });

  expect(runInputs([{ type: 'interrupt', reason: 'paused' }], run).eventTypes).toEqual(['exited']);
});

describe('an announced exit that a later fix corrects', () => {
  const run = runFixes(createTunnelFixes({ fromS: 310, toS: 411, speedKmh: 36 }));

  test('shows the measured result', () => {
    expect(run.snapshot.result.average.exactKmh).toBeCloseTo(90, 1);
  });

  test('is not emitted again', () => {
    expect(run.transitionTypes).toEqual(['entered', 'exited']);
  });
});
