import type { Section } from '@tratta/core';
import { calculateDistanceM } from './geodesy';

const SHARED_GANTRY_TOLERANCE_M = 1;

/** First and last section id of each leg: the A1, the Variante di Valico, and the Roma Nord branch. */
const MILAN_TO_ROME_LEGS = [
  ['a1-south-012300', 'a1-south-169050'],
  ['a1-variante-south-019000', 'a1-variante-south-019000'],
  ['a1-south-264940', 'a1-south-512900'],
  ['a1-roma-nord-south-007800', 'a1-roma-nord-south-007800'],
] as const;

export function getSectionById(sections: Section[], sectionId: string): Section {
  const section = sections.find(({ id }) => id === sectionId);
  if (!section) throw new Error(`sectionId "${sectionId}" is not in the section database`);
  return section;
}

function calculateGapM(from: Section, to: Section): number {
  return calculateDistanceM(
    { lat: from.endLat, lon: from.endLon },
    { lat: to.startLat, lon: to.startLon },
  );
}

/** An id is the carriageway followed by the zero-padded km post, as in `a1-south-012300`. */
function getCarriagewayId(section: Section): string {
  return section.id.replace(/-\d+$/, '');
}

/** Returns the section `firstSectionId`, then each one that starts where the previous one ends. */
export function findSectionChain(sections: Section[], firstSectionId: string): Section[] {
  const first = getSectionById(sections, firstSectionId);
  const others = sections.filter((section) => section !== first);
  const next = others.find((other) => calculateGapM(first, other) <= SHARED_GANTRY_TOLERANCE_M);
  return next ? [first, ...findSectionChain(others, next.id)] : [first];
}

/** Returns every section on the carriageway of `sectionId`, in driving order. Branches are separate. */
export function findCarriagewaySections(sections: Section[], sectionId: string): Section[] {
  const carriagewayId = getCarriagewayId(getSectionById(sections, sectionId));
  const sortedByKm = sections
    .filter((section) => getCarriagewayId(section) === carriagewayId)
    .sort((left, right) => left.id.localeCompare(right.id));
  const first = sortedByKm[0]!;
  const last = sortedByKm.at(-1)!;
  const isKmAscending = calculateGapM(first, last) <= calculateGapM(last, first);
  return isKmAscending ? sortedByKm : sortedByKm.reverse();
}

/** Returns the sections on the other carriageway of the road or branch that `section` is on. */
export function findOncomingSections(sections: Section[], section: Section): Section[] {
  return sections.filter(
    (other) =>
      other.direction !== section.direction &&
      getCarriagewayId(other).replace(other.direction, section.direction) ===
        getCarriagewayId(section),
  );
}

/** Returns the sections of a drive from Milan to Rome, in driving order. */
export function findMilanToRomeSections(sections: Section[]): Section[] {
  return MILAN_TO_ROME_LEGS.flatMap(([firstId, lastId]) =>
    findCarriagewaySections(sections, firstId).filter(({ id }) => id >= firstId && id <= lastId),
  );
}
