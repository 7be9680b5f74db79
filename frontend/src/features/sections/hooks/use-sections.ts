import type { Section } from '@tratta/core';
import { useStore } from 'zustand';
import { useRuntime } from '@/runtime/runtime.context';

const NO_SECTIONS: Section[] = [];

export function useSections(): Section[] {
  return useStore(useRuntime().database, (state) => state.database?.sections ?? NO_SECTIONS);
}
