import type { CatalogValues } from './catalog-row';

/** Segments that continue the km posts of their motorway under a carriageway id of their own. */
const MAINLINE_SEGMENTS = [
  { road: 'A4', minKm: 400, maxKm: Infinity, name: 'venezia-trieste' },
  { road: 'A7', minKm: 0, maxKm: 84, name: 'milano-serravalle' },
];

type RoadPosition = Pick<CatalogValues, 'road' | 'direction' | 'start_km'>;

/** Returns an id such as `a1-south`, or `a1-variante-south` with the `branchName` "variante". */
export function createCarriagewayId(position: RoadPosition, branchName?: string): string {
  const segment = MAINLINE_SEGMENTS.find(
    ({ road, minKm, maxKm }) =>
      road === position.road && position.start_km >= minKm && position.start_km <= maxKm,
  );
  return [position.road.toLowerCase(), branchName ?? segment?.name, position.direction]
    .filter(Boolean)
    .join('-');
}
