import { z } from 'zod';
import { readTextFile } from '../input/files';
import { InputError } from '../input/input-error';
import { parseJson } from '../input/json';

const deviceSchema = z.object({
  id: z.union([z.number(), z.string()]),
  /** The serial number. */
  matricola_dispositivo: z.string().nullable(),
  note: z.string().nullable(),
});

const registerResponseSchema = z.object({
  recordsTotal: z.int().nonnegative(),
  data: z.array(deviceSchema),
});

export type Device = z.infer<typeof deviceSchema>;
export type RegisterResponse = z.infer<typeof registerResponseSchema>;

export function parseRegisterResponse(text: string, sourceName: string): RegisterResponse {
  return parseJson(text, registerResponseSchema, sourceName);
}

/** The sections missing from a truncated register would otherwise be reported as removed. */
export function getAllDevices(
  { recordsTotal, data }: RegisterResponse,
  sourceName: string,
): Device[] {
  if (data.length >= recordsTotal) return data;
  throw new InputError(
    `${sourceName} is truncated: recordsTotal is ${recordsTotal}, received ${data.length} devices`,
  );
}

export function readRegisterFile(filePath: string): Device[] {
  return getAllDevices(parseRegisterResponse(readTextFile(filePath), filePath), filePath);
}
