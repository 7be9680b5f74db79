import type { CatalogValues } from '../catalog/catalog-row';

const MAX_GANTRY_DISPLACEMENT_KM = 1;

const nameCollator = new Intl.Collator('it', { sensitivity: 'base', ignorePunctuation: true });

/** Ignores case, accents, spaces and punctuation. */
export function isSameName(first: string, second: string): boolean {
  return nameCollator.compare(first, second) === 0;
}

/** Prefers the catalog's spelling ("Casalpusterlengo") to the register's ("CASALE"). */
export function selectGantryName(
  registerName: string,
  km: number,
  carriagewayRows: CatalogValues[],
): string {
  const gantries = carriagewayRows
    .flatMap((row) => [
      { name: row.start_name, distanceKm: Math.abs(row.start_km - km) },
      { name: row.end_name, distanceKm: Math.abs(row.end_km - km) },
    ])
    .sort((first, second) => first.distanceKm - second.distanceKm);
  const gantry =
    gantries.find(({ name }) => isSameName(name, registerName)) ??
    gantries.find(({ distanceKm }) => distanceKm <= MAX_GANTRY_DISPLACEMENT_KM);
  return gantry?.name ?? convertToTitleCase(registerName);
}

function convertToTitleCase(upperCaseText: string): string {
  return upperCaseText.replace(/(?<=\p{L})\p{L}+/gu, (letters) => letters.toLowerCase());
}
