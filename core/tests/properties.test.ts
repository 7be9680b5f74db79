import fc from 'fast-check';
import { fixesArbitrary, SECTIONS } from './support/arbitraries';
import { createFixes, createSection } from './support/road';
import { createContext, runFixes, runInputs } from './support/run-engine';

const PARAMETERS = { seed: 1, numRuns: 60 };
const context = createContext({ sections: SECTIONS });

function assertForEveryDrive(assertRun) {
  fc.assert(
    fc.property(fixesArbitrary, (fixes) => assertRun(runFixes(fixes, { context }))),
    PARAMETERS,
  );
}

function listNumbers(value) {
  if (typeof value === 'number') return [value];
  if (typeof value !== 'object' || value === null || SECTIONS.includes(value)) return [];
  return Object.values(value).flatMap(listNumbers);
}

test('no figure is NaN or infinite', () => {
  assertForEveryDrive(({ snapshots, events }) => {
    expect(listNumbers([snapshots, events]).filter((value) => !Number.isFinite(value))).toEqual([]);
  });
});

test('no displayed figure is negative', () => {
  assertForEveryDrive(({ snapshots }) => {
    expect(listNumbers(snapshots).filter((value) => value < 0)).toEqual([]);
  });
});

test('no average exceeds 300 km/h', () => {
  assertForEveryDrive(({ snapshots, events }) => {
    const averages = [...snapshots, ...events].flatMap(
      ({ average, result }) => average ?? result?.average ?? [],
    );

    expect(averages.filter(({ exactKmh }) => exactKmh > 300)).toEqual([]);
  });
});

test('a displayed target is never above the limit or below 60 km/h', () => {
  assertForEveryDrive(({ snapshots }) => {
    const withTarget = snapshots.filter(({ targetKmh }) => typeof targetKmh === 'number');

    expect(
      withTarget.filter(({ targetKmh, limit }) => targetKmh > limit.limitKmh || targetKmh < 60),
    ).toEqual([]);
  });
});

test('the remaining distance stays in [0, lengthM]', () => {
  assertForEveryDrive(({ snapshots }) => {
    const onPath = snapshots.filter((snapshot) => 'remainingM' in snapshot);

    expect(
      onPath.filter(({ remainingM, section }) => remainingM < 0 || remainingM > section.lengthM),
    ).toEqual([]);
  });
});

test('every entry has exactly one end, which precedes the next entry', () => {
  assertForEveryDrive((run) => {
    const interruption = runInputs([{ type: 'interrupt', reason: 'paused' }], run);
    const transitions = [...run.transitions, ...interruption.transitions].map(
      ({ type, section }) => ({
        isEntry: type === 'entered',
        id: section.id,
      }),
    );

    const expectedTransitions = transitions
      .filter(({ isEntry }) => isEntry)
      .flatMap((entry) => [entry, { ...entry, isEntry: false }]);
    expect(transitions).toEqual(expectedTransitions);
  });
});

test('one late tick gives the same state and event types as many ticks', () => {
  const intervalsArbitrary = fc.array(fc.integer({ min: 1, max: 4000 }), {
    minLength: 1,
    maxLength: 100,
    size: 'max',
  });
  const property = fc.property(
    fixesArbitrary,
    fc.integer({ min: 1, max: 100 }),
    intervalsArbitrary,
    (fixes, fixCount, intervalsMs) => {
      const drivenFixes = fixes.slice(0, fixCount);
      const run = runFixes(drivenFixes, { context });
      let { timeMs } = drivenFixes.at(-1);
      const ticks = intervalsMs.map((intervalMs) => ({
        type: 'tick',
        timeMs: (timeMs += intervalMs),
      }));

      const { state, eventTypes } = runInputs(ticks.slice(-1), run);

      const expected = runInputs(ticks, run);
      expect({ state, eventTypes }).toEqual({
        state: expected.state,
        eventTypes: expected.eventTypes,
      });
    },
  );
  fc.assert(property, PARAMETERS);
});

test('holding the displayed target ends with a displayed average at or under the limit', () => {
  const driveArbitrary = fc.record({
    lengthM: fc.integer({ min: 1400, max: 8000 }),
    limitKmh: fc.constantFrom(70, 80, 100, 110, 130),
    excessKmh: fc.integer({ min: -20, max: 40 }),
    drivenPercent: fc.integer({ min: 1, max: 99 }),
  });
  const property = fc.property(
    driveArbitrary,
    ({ lengthM, limitKmh, excessKmh, drivenPercent }) => {
      const sections = [createSection({ endM: lengthM, limitKmh })];
      const speedKmh = limitKmh + excessKmh;
      const drivenM = (lengthM * drivenPercent) / 100;
      const firstPhase = { speedKmh, durationS: Math.floor(drivenM / (speedKmh / 3.6)) };
      const { targetKmh } = runFixes(createFixes({ northM: 0 }, firstPhase), { sections }).snapshot;
      fc.pre(targetKmh !== null);
      const secondPhase = {
        speedKmh: targetKmh,
        durationS: (lengthM - drivenM) / (targetKmh / 3.6) + 10,
      };

      const { results } = runFixes(createFixes({ northM: 0 }, firstPhase, secondPhase), {
        sections,
      });

      expect(results[0].average.displayedKmh).toBeLessThanOrEqual(limitKmh);
    },
  );
  fc.assert(property, PARAMETERS);
});
