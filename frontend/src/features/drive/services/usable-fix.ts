import {
  createSectionIndex,
  DEFAULT_DRIVER_PROFILE,
  DEFAULT_MARGIN_KMH,
  INITIAL_ENGINE_STATE,
  reduceEngine,
  selectSnapshot,
  type EngineContext,
  type Fix,
} from '@tratta/core';

const EMPTY_CONTEXT: EngineContext = {
  index: createSectionIndex([]),
  marginKmh: DEFAULT_MARGIN_KMH,
  profile: DEFAULT_DRIVER_PROFILE,
};

/** Returns whether the engine would accept `fix` as its first: it is valid and accurate enough. */
export function isUsableFix(fix: Fix): boolean {
  const { state } = reduceEngine(INITIAL_ENGINE_STATE, { type: 'fix', fix }, EMPTY_CONTEXT);
  return selectSnapshot(state, EMPTY_CONTEXT).gpsStatus === 'good';
}
