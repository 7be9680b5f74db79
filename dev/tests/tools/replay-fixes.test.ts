import { changeFixes, createSteadyFixes, removeFixes } from '../../../core/tests/support/road';
import { createContext } from '../../../core/tests/support/run-engine';
import { replayFixes } from '../../replay/replay-fixes';

const YEAR_MS = 365 * 24 * 3_600_000;
const context = createContext();

function shiftFixTimes(fromS, toS, shiftMs) {
  return changeFixes(createSteadyFixes(), fromS, toS, ({ timeMs }) => ({
    timeMs: timeMs + shiftMs,
  }));
}

test('there is one snapshot per second from the first fix, also during a gap', () => {
  const fixes = removeFixes(shiftFixTimes(0, 400, 250).slice(0, 4), 1, 3);

  const { snapshots } = replayFixes(fixes, context);

  expect(snapshots.map(({ timeMs }) => timeMs)).toEqual([250, 1250, 2250, 3250]);
});

test('a snapshot is taken after the fixes of its second', () => {
  const { snapshots } = replayFixes(createSteadyFixes(34), context);

  expect(snapshots[34].snapshot.state).toBe('inSection');
});

test.each([YEAR_MS, -YEAR_MS, NaN])('one timestamp that is %d ms off adds no tick', (shiftMs) => {
  expect(replayFixes(shiftFixTimes(300, 300, shiftMs), context).snapshots).toHaveLength(401);
});

test('a gap of a year is ticked for its first six hours', () => {
  const { snapshots } = replayFixes(shiftFixTimes(390, 400, YEAR_MS), context);

  expect(snapshots).toHaveLength(400 + 6 * 3600);
});

test('the ticks follow a clock that was set back', () => {
  const { snapshots } = replayFixes(shiftFixTimes(200, 400, -3_600_000), context);

  expect(snapshots.at(-1).timeMs).toBe(400_000 - 3_600_000);
});

test('ticks run ahead of a fix that is delivered late', () => {
  const fixes = changeFixes(createSteadyFixes(36), 34, 36, () => ({ deliveryTimeMs: 36_000 }));

  const { snapshots } = replayFixes(fixes, context);

  expect(snapshots.findIndex(({ snapshot }) => snapshot.state === 'inSection')).toBe(36);
});

test('an exit that still waits for a fix is emitted when the trace ends', () => {
  const fixes = changeFixes(createSteadyFixes(380), 350, 380, () => ({ accuracyM: 500 }));

  expect(replayFixes(fixes, context).events.at(-1).type).toBe('exited');
});

test('no fixes give an empty replay', () => {
  expect(replayFixes([], context)).toEqual({ events: [], snapshots: [] });
});
