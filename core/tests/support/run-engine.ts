import {
  createSectionIndex,
  DEFAULT_DRIVER_PROFILE,
  DEFAULT_MARGIN_KMH,
  INITIAL_ENGINE_STATE,
  reduceEngine,
  selectSnapshot,
} from '../../src';
import { createSection } from './road';

const TRANSITION_TYPES = ['entered', 'exited', 'abandoned'];

export function createContext({
  sections = [createSection()],
  marginKmh = DEFAULT_MARGIN_KMH,
  profile = {},
} = {}) {
  return {
    index: createSectionIndex(sections),
    marginKmh,
    profile: { ...DEFAULT_DRIVER_PROFILE, ...profile },
  };
}

/** Interleaves `fixes` with one tick per second, which follows the fixes of that second. */
export function createInputs(fixes, endS = fixes.at(-1).timeMs / 1000) {
  const inputs = [];
  let timeMs = Math.ceil(fixes[0].timeMs / 1000) * 1000;
  for (const fix of fixes) {
    for (; timeMs < fix.timeMs; timeMs += 1000) inputs.push({ type: 'tick', timeMs });
    inputs.push({ type: 'fix', fix });
  }
  for (; timeMs <= endS * 1000; timeMs += 1000) inputs.push({ type: 'tick', timeMs });
  return inputs;
}

/** `snapshots` has one element per tick, and `snapshot` is the one after the last input. */
export function runInputs(inputs, { state = INITIAL_ENGINE_STATE, ...options } = {}) {
  const context = options.context ?? createContext(options);
  const events = [];
  const snapshots = [];
  for (const input of inputs) {
    const update = reduceEngine(state, input, context);
    state = update.state;
    events.push(...update.events);
    if (input.type === 'tick') snapshots.push(selectSnapshot(state, context));
  }
  const transitions = events.filter(({ type }) => TRANSITION_TYPES.includes(type));
  return {
    state,
    context,
    events,
    snapshots,
    transitions,
    snapshot: selectSnapshot(state, context),
    eventTypes: events.map(({ type }) => type),
    transitionTypes: transitions.map(({ type }) => type),
    results: events.flatMap(({ result }) => result ?? []),
    stateNames: removeRepetitions(snapshots.map((snapshot) => snapshot.state)),
  };
}

export function runFixes(fixes, { endS, ...options } = {}) {
  return runInputs(createInputs(fixes, endS), options);
}

export function removeRepetitions(values) {
  return values.filter((value, index) => index === 0 || value !== values[index - 1]);
}
