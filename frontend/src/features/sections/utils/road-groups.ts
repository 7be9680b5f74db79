import type { SearchEntry } from './section-search';

export interface RoadGroup {
  /** The road code. */
  key: string;
  data: SearchEntry[];
}

const roadCollator = new Intl.Collator('en', { numeric: true });

/** Orders roads by number (A2 before A10). Entries keep the database's driving order. */
export function groupEntriesByRoad(entries: readonly SearchEntry[]): RoadGroup[] {
  const groups = new Map<string, RoadGroup>();
  for (const entry of entries) {
    const { road } = entry.identity;
    const group = groups.get(road) ?? { key: road, data: [] };
    group.data.push(entry);
    groups.set(road, group);
  }
  return [...groups.values()].sort((first, second) => roadCollator.compare(first.key, second.key));
}
