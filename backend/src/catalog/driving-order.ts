import { createCarriagewayId } from './carriageway-id';
import type { CatalogValues } from './catalog-row';
import { getKmSign } from './km-range';

const collator = new Intl.Collator('en', { numeric: true });

/** Orders by road and direction, then the mainline before its branches, each in driving order. */
export function compareDrivingOrder(first: CatalogValues, second: CatalogValues): number {
  return (
    collator.compare(first.road, second.road) ||
    collator.compare(first.direction, second.direction) ||
    collator.compare(getBranchKey(first), getBranchKey(second)) ||
    getKmSign(first) * first.start_km - getKmSign(second) * second.start_km ||
    collator.compare(first.id, second.id)
  );
}

function getBranchKey(row: CatalogValues): string {
  const isMainline = row.carriageway === createCarriagewayId(row);
  return isMainline ? '' : row.carriageway;
}
