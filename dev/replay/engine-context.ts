import {
  createSectionIndex,
  DEFAULT_DRIVER_PROFILE,
  DEFAULT_MARGIN_KMH,
  type EngineContext,
  type Section,
} from '@tratta/core';

export function createEngineContext(sections: Section[]): EngineContext {
  return {
    index: createSectionIndex(sections),
    marginKmh: DEFAULT_MARGIN_KMH,
    profile: DEFAULT_DRIVER_PROFILE,
  };
}
