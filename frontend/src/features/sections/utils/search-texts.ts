import type { SectionIdentity } from '@/features/records/types/records.types';
import { getMessages } from '@/i18n/catalog';
import { LANGUAGES } from '@/i18n/language';
import { ROAD_NAMES } from './road-names';

/** Normalised words, with a space before and after each. */
export interface SearchTexts {
  /** The road code, and the direction in every language. */
  carriageway: string;
  /** The road code and the gantry names. */
  names: string;
  /** The road's name, and both of the above. */
  all: string;
}

/** Entries are rebuilt on every record edit, and normalising is most of their cost. */
const cache = new WeakMap<SectionIdentity, SearchTexts>();

/** Returns lowercase words with no accents or punctuation, separated by one space. */
export function normalizeText(text: string): string {
  const unaccentedText = text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');
  return (unaccentedText.match(/[\p{L}\d]+/gu) ?? []).join(' ');
}

function createSearchTexts({ road, direction, startName, endName }: SectionIdentity): SearchTexts {
  const directionNames = LANGUAGES.map((language) =>
    getMessages(language).common.formatDirection(direction),
  );
  const gantryNames = `${startName} ${endName}`;
  const createText = (...parts: string[]): string => ` ${normalizeText(parts.join(' '))} `;

  const carriageway = createText(road, direction, ...directionNames);
  // "Sant'Elpidio" is found both as "sant elpidio" and as "santelpidio".
  const names = createText(road, gantryNames, gantryNames.replace(/['’.-]/g, ''));
  return { carriageway, names, all: createText(ROAD_NAMES.get(road) ?? '') + carriageway + names };
}

export function getSearchTexts(identity: SectionIdentity): SearchTexts {
  const texts = cache.get(identity) ?? createSearchTexts(identity);
  cache.set(identity, texts);
  return texts;
}
