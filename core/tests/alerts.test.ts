import { createFixes, createSteadyFixes, removeFixes } from './support/road';
import { runFixes } from './support/run-engine';

function drivePhases(...speedsKmh) {
  const phases = speedsKmh.map((speedKmh) => ({ speedKmh, durationS: 25 }));
  return runFixes(createFixes({ northM: -30 }, ...phases));
}

test('an amber alert does not suppress the red one', () => {
  expect(drivePhases(129, 140).eventTypes).toEqual(['entered', 'amber', 'red']);
});

test('amber and red each occur once per run', () => {
  expect(drivePhases(129, 140, 100, 140, 160).eventTypes).toEqual(['entered', 'amber', 'red']);
});

test('falling from red to amber is not an alert', () => {
  expect(drivePhases(140, 110).eventTypes).toEqual(['entered', 'red']);
});

test('the halfway alert carries the average and the target', () => {
  const { events } = runFixes(createFixes({ northM: -20 }, { speedKmh: 144, durationS: 130 }));

  expect(events.at(-1)).toMatchObject({
    type: 'halfway',
    average: { displayedKmh: 144 },
    targetKmh: 115,
    isStale: false,
  });
});

test('a midpoint that was passed long before the signal returned is stale', () => {
  const { events } = runFixes(removeFixes(createSteadyFixes(301), 50, 300));

  expect(events.at(-1)).toMatchObject({ type: 'halfway', isStale: true });
});

test('a section that is driven again alerts again', () => {
  const northbound = { speedKmh: 108, durationS: 400 };
  const fixes = createFixes(
    { northM: -1000 },
    northbound,
    { ...northbound, headingDeg: 180 },
    northbound,
  );

  expect(runFixes(fixes).eventTypes).toEqual([
    'entered',
    'halfway',
    'exited',
    'entered',
    'halfway',
    'exited',
  ]);
});
