import type { Section } from '@tratta/core';
import type { SectionIdentity, UserSectionRecord } from '@/features/records/types/records.types';

export type SectionFilter = 'all' | 'favourites' | 'muted';

export interface SearchEntry {
  identity: SectionIdentity;
  /** `null` for a record whose section is no longer listed. */
  section: Section | null;
  record: UserSectionRecord | undefined;
  /** The normalised road code and names, with a space before and after each word. */
  searchText: string;
}

const ROAD_CODE_PATTERN = /^[a-z]{1,2}\d+$/;

/** Entries are rebuilt on every record edit, and normalising is most of their cost. */
const searchTextCache = new WeakMap<SectionIdentity, string>();

function removeAccents(text: string): string {
  return text.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
}

function splitWords(text: string): string[] {
  return removeAccents(text.toLowerCase()).match(/[\p{L}\d]+/gu) ?? [];
}

function getSearchText(identity: SectionIdentity): string {
  let searchText = searchTextCache.get(identity);
  if (searchText === undefined) {
    const names = `${identity.startName} ${identity.endName}`;
    // "Sant'Elpidio" is found both as "sant elpidio" and as "santelpidio".
    const words = splitWords(`${identity.road} ${names} ${names.replace(/['’.-]/g, '')}`);
    searchText = ` ${words.join(' ')} `;
    searchTextCache.set(identity, searchText);
  }
  return searchText;
}

/** Returns the sections in database order, followed by the delisted records. */
export function createSearchEntries(
  sections: readonly Section[],
  records: ReadonlyMap<string, UserSectionRecord>,
): SearchEntry[] {
  const entries: SearchEntry[] = sections.map((section) => ({
    identity: section,
    section,
    record: records.get(section.id),
    searchText: getSearchText(section),
  }));

  const listedIds = new Set(sections.map(({ id }) => id));
  for (const [id, record] of records) {
    if (listedIds.has(id)) continue;
    const identity = { ...record, id };
    entries.push({ identity, section: null, record, searchText: getSearchText(identity) });
  }
  return entries;
}

function createQueryMatcher(query: string): (searchText: string) => boolean {
  // "a 14" and "A-14" are the road code "a14".
  const text = splitWords(query)
    .join(' ')
    .replace(/\b([a-z]{1,2}) (\d+)\b/g, '$1$2');

  // A road code alone lists that road, and not other roads' junctions with it.
  if (ROAD_CODE_PATTERN.test(text)) return (searchText) => searchText.startsWith(` ${text} `);

  // A road code matches a whole word, so that "a1" does not match "a14".
  const terms = text.split(' ').map((word) => (ROAD_CODE_PATTERN.test(word) ? ` ${word} ` : word));
  return (searchText) => terms.every((term) => searchText.includes(term));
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
  const matchesQuery = createQueryMatcher(query);
  return entries.filter((entry) => matchesFilter(entry, filter) && matchesQuery(entry.searchText));
}
