import type { SearchEntry } from './section-search';

/** One direction of one road. */
export interface RoadGroup {
  key: string;
  road: string;
  direction: string;
  data: SearchEntry[];
}

const roadCollator = new Intl.Collator('en', { numeric: true });

/** Orders roads by number (A2 before A10). Entries keep the database's driving order. */
export function groupEntriesByRoad(entries: readonly SearchEntry[]): RoadGroup[] {
  const groups = new Map<string, RoadGroup>();
  for (const entry of entries) {
    const { road, direction } = entry.identity;
    const key = `${road} ${direction}`;
    const group = groups.get(key);
    if (group) group.data.push(entry);
    else groups.set(key, { key, road, direction, data: [entry] });
  }
  return [...groups.values()].sort((first, second) =>
    roadCollator.compare(first.road, second.road),
  );
}
