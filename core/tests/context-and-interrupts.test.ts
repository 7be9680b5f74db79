import { selectSnapshot } from '../src';
import { createSection, createSteadyFixes } from './support/road';
import { createContext, runFixes, runInputs } from './support/run-engine';

const FIXES = createSteadyFixes();
const { state: midRunState } = runFixes(FIXES.slice(0, 100));

function interruptRun(reason) {
  return runInputs([{ type: 'interrupt', reason }], { state: midRunState });
}

describe('a limit that changes during a run', () => {
  const profile = { isNewDriver: true };

  test('applies to the snapshot with no further input', () => {
    expect(selectSnapshot(midRunState, createContext({ profile }))).toMatchObject({
      limit: { limitKmh: 100, reason: 'newDriver' },
      average: { status: 'red' },
      targetKmh: 95,
    });
  });

  test('gives the red alert on the next fix', () => {
    const { events } = runFixes([FIXES[100]], { state: midRunState, profile });

    expect(events).toMatchObject([{ type: 'red', limitKmh: 100 }]);
  });

  test('raises the target at once when it rises', () => {
    const { state } = runFixes(FIXES.slice(0, 100), { profile });

    expect(selectSnapshot(state, createContext()).targetKmh).toBe(130);
  });
});

describe('a replaced database', () => {
  const sections = [createSection({ active: false })];

  test('does not affect the current run', () => {
    const { results } = runFixes(FIXES.slice(100), { state: midRunState, sections });

    expect(results).toMatchObject([{ section: { active: true }, average: { displayedKmh: 108 } }]);
  });

  test('removes a section that is being approached', () => {
    const { state } = runFixes(FIXES.slice(0, 10));

    expect(runFixes(FIXES.slice(10), { state, sections }).stateNames).toEqual(['idle']);
  });
});

describe('an interrupt', () => {
  test.each(['paused', 'permissionLost'])('abandons the run with reason %s', (reason) => {
    expect(interruptRun(reason)).toMatchObject({
      events: [{ type: 'abandoned', reason }],
      snapshot: { state: 'abandoned', reason, gpsStatus: 'waiting' },
    });
  });

  test('emits nothing outside a run', () => {
    const { state } = runFixes(FIXES);

    expect(runInputs([{ type: 'interrupt', reason: 'paused' }], { state }).events).toEqual([]);
  });

  test('is followed by a join when fixes resume inside the section', () => {
    const run = runFixes(FIXES.slice(200), { state: interruptRun('paused').state });

    expect(run).toMatchObject({ events: [], stateNames: ['joined', 'idle'] });
  });

  test('does not affect a drive hours later', () => {
    const laterFixes = FIXES.map((fix) => ({ ...fix, timeMs: fix.timeMs + 5 * 3_600_000 }));

    const { snapshots } = runFixes(laterFixes, { state: interruptRun('paused').state });

    expect(snapshots).toEqual(runFixes(FIXES).snapshots);
  });
});
