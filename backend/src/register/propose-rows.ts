import type { CatalogValues } from '../catalog/catalog-row';
import type { DraftRow } from '../catalog/format-catalog-row';
import { convertKmToM } from '../catalog/km-range';
import { selectGantryName } from './gantry-name';
import type { RegisterSection } from './parse-note';

const ID_DIGIT_COUNT = 6;

export interface ProposalContext {
  rows: CatalogValues[];
  /** The ISO date for `updated_at`. */
  currentDate: string;
}

/** Keeps `row.id`, because drivers' records refer to it. */
export function proposeMovedRow(
  row: CatalogValues,
  section: RegisterSection,
  context: ProposalContext,
): DraftRow {
  return { ...row, ...convertSection(section, context) };
}

/** The register has no limits, so `limit_kmh` comes from `nearestRow` or is left empty. */
export function proposeAddedRow(
  section: RegisterSection,
  context: ProposalContext,
): { row: DraftRow; nearestRow?: CatalogValues } {
  const [nearestRow] = selectCarriagewayRows(section, context.rows).sort(
    (first, second) =>
      calculateMidpointDistanceKm(first, section) - calculateMidpointDistanceKm(second, section),
  );
  const row: DraftRow = {
    ...convertSection(section, context),
    id: createSectionId(section, context.rows),
    limit_kmh: nearestRow?.limit_kmh,
    active: true,
    source: 'register',
    // Unverified km calibration affects the whole carriageway.
    flags: nearestRow?.flags.filter((flag) => flag === 'position_unverified') ?? [
      'position_unverified',
    ],
  };
  return { row, nearestRow };
}

function convertSection(
  section: RegisterSection,
  { rows, currentDate }: ProposalContext,
): RegisterSection & { updated_at: string } {
  const carriagewayRows = selectCarriagewayRows(section, rows);
  return {
    ...section,
    start_name: selectGantryName(section.start_name, section.start_km, carriagewayRows),
    end_name: selectGantryName(section.end_name, section.end_km, carriagewayRows),
    updated_at: currentDate,
  };
}

/** Appends a counter when a moved section still holds the id of this km post. */
function createSectionId(section: RegisterSection, rows: CatalogValues[]): string {
  const startM = String(convertKmToM(section.start_km)).padStart(ID_DIGIT_COUNT, '0');
  const baseId = `${section.carriageway}-${startM}`;
  const usedIds = new Set(rows.map((row) => row.id));
  let id = baseId;
  for (let counter = 2; usedIds.has(id); counter += 1) id = `${baseId}-${counter}`;
  return id;
}

function selectCarriagewayRows(section: RegisterSection, rows: CatalogValues[]): CatalogValues[] {
  return rows.filter((row) => row.carriageway === section.carriageway);
}

function calculateMidpointDistanceKm(row: CatalogValues, section: RegisterSection): number {
  return Math.abs(row.start_km + row.end_km - section.start_km - section.end_km) / 2;
}
