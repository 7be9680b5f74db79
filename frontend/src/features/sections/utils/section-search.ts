import type { Section } from '@tratta/core';
import type { SectionIdentity, UserSectionRecord } from '@/features/records/types/records.types';
import { getSearchTexts, normalizeText, type SearchTexts } from './search-texts';

export type SectionFilter = 'all' | 'favourites' | 'muted';

export interface SearchEntry {
  identity: SectionIdentity;
  /** `null` for a record whose section is no longer listed. */
  section: Section | null;
  record: UserSectionRecord | undefined;
  texts: SearchTexts;
}

const ROAD_CODE_PATTERN = /^[a-z]{1,2}\d+$/;

/** Returns the sections in database order, followed by the delisted records. */
export function createSearchEntries(
  sections: readonly Section[],
  records: ReadonlyMap<string, UserSectionRecord>,
): SearchEntry[] {
  const entries: SearchEntry[] = sections.map((section) => ({
    identity: section,
    section,
    record: records.get(section.id),
    texts: getSearchTexts(section),
  }));

  const listedIds = new Set(sections.map(({ id }) => id));
  for (const [id, record] of records) {
    if (listedIds.has(id)) continue;
    const identity = { ...record, id };
    entries.push({ identity, section: null, record, texts: getSearchTexts(identity) });
  }
  return entries;
}

/** Matches `query` against the most specific field first, so that "milano" does not list the whole A1. */
function findMatches(entries: readonly SearchEntry[], query: string): SearchEntry[] {
  // "a 14" and "A-14" are the road code "a14".
  const words = normalizeText(query)
    .replace(/\b([a-z]{1,2}) (\d+)\b/g, '$1$2')
    .split(' ');
  // A road code matches a whole word, so that "a1" does not match "a14".
  const terms = words.map((word) => (ROAD_CODE_PATTERN.test(word) ? ` ${word} ` : word));
  const hasRoadCode = words.some((word) => ROAD_CODE_PATTERN.test(word));
  const fields: (keyof SearchTexts)[] = hasRoadCode
    ? ['carriageway', 'names', 'all']
    : ['names', 'all'];

  for (const field of fields) {
    const matches = entries.filter(({ texts }) =>
      terms.every((term) => texts[field].includes(term)),
    );
    if (matches.length > 0) return matches;
  }
  return [];
}

function matchesFilter({ record }: SearchEntry, filter: SectionFilter): boolean {
  switch (filter) {
    case 'all':
      return true;
    case 'favourites':
      return record?.favourite ?? false;
    case 'muted':
      return record?.muted ?? false;
  }
}

/** Ignores case, accents, punctuation and word order. */
export function searchEntries(
  entries: readonly SearchEntry[],
  query: string,
  filter: SectionFilter,
): SearchEntry[] {
  return findMatches(entries, query).filter((entry) => matchesFilter(entry, filter));
}
