import type { CatalogRow } from '../catalog/catalog-row';
import { calculateOverlapM, calculateRangeLengthM, getKmSign } from '../catalog/km-range';
import { isSameName } from './gantry-name';
import type { RegisterSection } from './parse-note';
import { createSectionKey } from './register-sections';

/** The fraction of the shorter km range that two ranges must share to be the same section. */
const MIN_OVERLAP_RATIO = 0.5;

interface Move {
  row: CatalogRow;
  section: RegisterSection;
}

export interface RegisterDiff {
  added: RegisterSection[];
  moved: Move[];
  removed: CatalogRow[];
  /** Registered, but with `active` false in the catalog. Not a difference. */
  inactive: CatalogRow[];
}

export function compareRegister(rows: CatalogRow[], sections: RegisterSection[]): RegisterDiff {
  const catalogKeys = new Set(rows.map(createSectionKey));
  const registerKeys = new Set(sections.map(createSectionKey));
  const unmatchedSections = sections.filter(
    (section) => !catalogKeys.has(createSectionKey(section)),
  );
  const unmatchedRows = rows.filter(
    (row) => row.source === 'register' && row.active && !registerKeys.has(createSectionKey(row)),
  );

  const moved = findMoves(unmatchedRows, unmatchedSections);
  return {
    added: unmatchedSections.filter((section) => !moved.some((move) => move.section === section)),
    moved,
    removed: unmatchedRows.filter((row) => !moved.some((move) => move.row === row)),
    inactive: rows.filter((row) => !row.active && registerKeys.has(createSectionKey(row))),
  };
}

export function hasDifferences({ added, moved, removed }: RegisterDiff): boolean {
  return added.length + moved.length + removed.length > 0;
}

/** Pairs one to one, largest overlap first: of a split section, the longer part keeps the id. */
function findMoves(rows: CatalogRow[], sections: RegisterSection[]): Move[] {
  const candidates = rows
    .flatMap((row) =>
      sections
        .filter((section) => isSameSection(row, section))
        .map((section) => ({ row, section, overlapM: calculateOverlapM(row, section) })),
    )
    .sort((first, second) => second.overlapM - first.overlapM);

  const moves: Move[] = [];
  for (const { row, section } of candidates) {
    const isPaired = moves.some((move) => move.row === row || move.section === section);
    if (!isPaired) moves.push({ row, section });
  }
  return moves;
}

function isSameSection(row: CatalogRow, section: RegisterSection): boolean {
  if (row.carriageway !== section.carriageway || getKmSign(row) !== getKmSign(section)) {
    return false;
  }
  const shorterLengthM = Math.min(calculateRangeLengthM(row), calculateRangeLengthM(section));
  return (
    calculateOverlapM(row, section) >= MIN_OVERLAP_RATIO * shorterLengthM ||
    (isSameName(row.start_name, section.start_name) && isSameName(row.end_name, section.end_name))
  );
}
