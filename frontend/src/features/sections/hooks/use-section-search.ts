import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '@/runtime/runtime.context';
import { groupEntriesByRoad, type RoadGroup } from '../utils/road-groups';
import { createSearchEntries, searchEntries, type SectionFilter } from '../utils/section-search';
import { useSections } from './use-sections';

export function useSectionSearch(
  query: string,
  filter: SectionFilter,
): { groups: RoadGroup[]; matchCount: number } {
  const sections = useSections();
  const records = useStore(useRuntime().records, (state) => state.records);
  const entries = useMemo(() => createSearchEntries(sections, records), [sections, records]);

  return useMemo(() => {
    const matches = searchEntries(entries, query, filter);
    return { groups: groupEntriesByRoad(matches), matchCount: matches.length };
  }, [entries, query, filter]);
}
