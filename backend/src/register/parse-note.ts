import { decodeHTML } from 'entities';
import { createCarriagewayId } from '../catalog/carriageway-id';
import type { CatalogValues, Direction } from '../catalog/catalog-row';

/** A section as the register states it, with upper-case names. */
export type RegisterSection = Pick<
  CatalogValues,
  'road' | 'direction' | 'carriageway' | 'start_name' | 'end_name' | 'start_km' | 'end_km'
>;

/** Bounds the backtracking of NOTE_PATTERN. Real notes are under 200 characters. */
const MAX_REGISTER_NOTE_LENGTH = 500;

/** `A1, DESCRIPTION TRATTA NAME DIR SUD (km12+300) - NAME DIR SUD (km 21+200) DIREZIONE SUD` */
const NOTE_PATTERN = new RegExp(
  [
    String.raw`^(?<road>(?:A|RA|TR?)\d{1,2})(?: (?<branchCode>[A-Z0-9 ]+))?,[^+]*\bTRATTA `,
    createGantryPattern('start'),
    ' ?[-–] ?',
    createGantryPattern('end'),
    ' ?DIREZIONE (?<direction>NORD|SUD|EST|OVEST)$',
  ].join(''),
);

/** State, regional and provincial roads. */
const NON_MOTORWAY_PATTERN = /^S[SRP] ?\d/;

const DIRECTIONS_BY_ITALIAN_NAME = {
  NORD: 'north',
  SUD: 'south',
  EST: 'east',
  OVEST: 'west',
} satisfies Record<string, Direction>;

const BRANCH_NAMES: Record<string, string> = {
  VAR: 'variante',
  D18NRD: 'roma-nord',
  D19SUD: 'roma-sud',
};

interface NoteFields {
  road: string;
  branchCode?: string;
  startName: string;
  startPost: string;
  endName: string;
  endPost: string;
  direction: keyof typeof DIRECTIONS_BY_ITALIAN_NAME;
}

export function normalizeNote(note: string): string {
  return decodeHTML(note)
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .toUpperCase();
}

export function isNonMotorwayNote(normalizedNote: string): boolean {
  return NON_MOTORWAY_PATTERN.test(normalizedNote);
}

/** Returns `undefined` unless the whole note describes one motorway section. */
export function parseNote(normalizedNote: string): RegisterSection | undefined {
  if (normalizedNote.length > MAX_REGISTER_NOTE_LENGTH) return undefined;
  const fields = NOTE_PATTERN.exec(normalizedNote)?.groups as NoteFields | undefined;
  if (!fields) return undefined;

  const section = {
    road: fields.road.replace(/^TR/, 'T'),
    direction: DIRECTIONS_BY_ITALIAN_NAME[fields.direction],
    start_name: fields.startName,
    end_name: fields.endName,
    start_km: parseKmPost(fields.startPost),
    end_km: parseKmPost(fields.endPost),
  };
  if (section.start_km === section.end_km) return undefined;
  const branchName = fields.branchCode && getBranchName(fields.branchCode.trim());
  return { ...section, carriageway: createCarriagewayId(section, branchName) };
}

/** The "DIR SUD" suffix of a name is optional, and is sometimes followed by "-M". */
function createGantryPattern(groupPrefix: string): string {
  return String.raw`(?<${groupPrefix}Name>[^+]+?)(?: DIR (?:NORD|SUD|EST|OVEST)(?: -M)?)? ?\(KM ?(?<${groupPrefix}Post>\d{1,3}\+\d{3})\)`;
}

function parseKmPost(post: string): number {
  return Number(post.replace('+', '.'));
}

function getBranchName(branchCode: string): string {
  return BRANCH_NAMES[branchCode] ?? branchCode.toLowerCase().replaceAll(' ', '-');
}
