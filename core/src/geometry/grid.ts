import type { Position } from '../fixes/fix';
import { calculatePlaneScale } from './planar';

/** Exceeds the column count of any grid, so that each cell has its own key. */
const KEYS_PER_ROW = 100_000;
/** Bounds the cell count near the poles, where a degree of longitude has no length. */
const MAX_LON_RADIUS_DEG = 2;

/** A spatial hash over latitude and longitude. */
export interface Grid<Item> {
  cellSizeDeg: number;
  cells: Map<number, Item[]>;
}

export function createGrid<Item>(cellSizeDeg: number): Grid<Item> {
  return { cellSizeDeg, cells: new Map() };
}

/** Adds `item` to every cell within `radiusM` of `center`. */
export function insertItem<Item>(
  grid: Grid<Item>,
  item: Item,
  center: Position,
  radiusM: number,
): void {
  for (const key of listCellKeys(grid.cellSizeDeg, center, radiusM)) {
    const items = grid.cells.get(key);
    if (!items) grid.cells.set(key, [item]);
    else if (items.at(-1) !== item) items.push(item);
  }
}

/** Returns the items of every cell within `radiusM` of `center`. Some can be further away. */
export function findItems<Item>(grid: Grid<Item>, center: Position, radiusM: number): Item[] {
  const found: Item[] = [];
  for (const key of listCellKeys(grid.cellSizeDeg, center, radiusM)) {
    const items = grid.cells.get(key);
    if (items) found.push(...items);
  }
  return found;
}

function listCellKeys(cellSizeDeg: number, { lat, lon }: Position, radiusM: number): number[] {
  const scale = calculatePlaneScale(lat);
  const latRadiusDeg = radiusM / scale.mPerDegreeLat;
  const lonRadiusDeg = Math.min(radiusM / scale.mPerDegreeLon, MAX_LON_RADIUS_DEG);
  const lastRow = Math.floor((lat + latRadiusDeg) / cellSizeDeg);
  const firstColumn = Math.floor((lon - lonRadiusDeg) / cellSizeDeg);
  const lastColumn = Math.floor((lon + lonRadiusDeg) / cellSizeDeg);

  const keys: number[] = [];
  for (let row = Math.floor((lat - latRadiusDeg) / cellSizeDeg); row <= lastRow; row += 1) {
    for (let column = firstColumn; column <= lastColumn; column += 1) {
      keys.push(row * KEYS_PER_ROW + column);
    }
  }
  return keys;
}
