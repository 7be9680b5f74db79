import { assertNoErrors, InputError, quoteValue } from '../input/input-error';
import { isNonMotorwayNote, normalizeNote, parseNote, type RegisterSection } from './parse-note';
import type { Device } from './register-response';

const SECTION_SERIAL_PREFIX = 'PS_TUTOR';
const NOTE_FORMAT = 'ROAD, … TRATTA NAME (km 0+000) - NAME (km 0+000) DIREZIONE …';

/** Returns the distinct motorway sections. Several devices can describe the same one. */
export function extractRegisterSections(devices: Device[]): RegisterSection[] {
  const sectionsByKey = new Map<string, RegisterSection>();
  const errors: string[] = [];
  for (const device of devices.filter(isSectionDevice)) {
    const note = normalizeNote(device.note ?? '');
    if (isNonMotorwayNote(note)) continue;
    const section = parseNote(note);
    if (section) {
      sectionsByKey.set(createSectionKey(section), section);
    } else {
      errors.push(
        `note must have the form "${NOTE_FORMAT}", received ${quoteValue(device.note)} (register device ${quoteValue(device.id)})`,
      );
    }
  }
  assertNoErrors(errors);

  if (sectionsByKey.size === 0) {
    throw new InputError(
      `The register has no motorway device whose matricola_dispositivo starts with ${SECTION_SERIAL_PREFIX}`,
    );
  }
  return [...sectionsByKey.values()];
}

/** Omits the names: the register abbreviates them. */
export function createSectionKey({ road, direction, start_km, end_km }: RegisterSection): string {
  return [road, direction, start_km, end_km].join(' ');
}

function isSectionDevice({ matricola_dispositivo: serialNumber }: Device): boolean {
  return (serialNumber ?? '').trim().toUpperCase().startsWith(SECTION_SERIAL_PREFIX);
}
