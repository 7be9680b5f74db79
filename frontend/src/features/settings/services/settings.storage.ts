import { DEFAULT_DRIVER_PROFILE, DEFAULT_MARGIN_KMH, VEHICLE_CLASSES } from '@tratta/core';
import { z } from 'zod';
import { LANGUAGES } from '@/i18n/language';
import type { KeyValueStorage } from '@/services/app-services';
import { parseJson } from '@/storage/parse-json';
import { MARGIN_RANGE_KMH, type Settings } from '../types/settings.types';

const STORAGE_KEY = 'tratta.settings';
const FORMAT_VERSION = 1;

/** Each field has its own fallback, so a missing or invalid one does not reset the others. */
const settingsSchema = z.object({
  voiceOn: z.boolean().catch(true),
  marginKmh: z.int().min(MARGIN_RANGE_KMH.min).max(MARGIN_RANGE_KMH.max).catch(DEFAULT_MARGIN_KMH),
  theme: z.enum(['auto', 'day', 'night']).catch('auto'),
  language: z.enum(['auto', ...LANGUAGES]).catch('auto'),
  vehicleClass: z.enum(VEHICLE_CLASSES).catch(DEFAULT_DRIVER_PROFILE.vehicleClass),
  isNewDriver: z.boolean().catch(DEFAULT_DRIVER_PROFILE.isNewDriver),
  disclaimerAccepted: z.boolean().catch(false),
  permissionsRequested: z.boolean().catch(false),
  premium: z.boolean().catch(false),
  purchaseStartedAt: z.iso.datetime().nullable().catch(null),
});

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});

/** Rejects only when `keyValues` fails. */
export async function readSettings(keyValues: KeyValueStorage): Promise<Settings> {
  const json = parseJson(await keyValues.getItem(STORAGE_KEY));
  return settingsSchema.safeParse(json).data ?? DEFAULT_SETTINGS;
}

export function writeSettings(keyValues: KeyValueStorage, settings: Settings): Promise<void> {
  const content = JSON.stringify({ formatVersion: FORMAT_VERSION, ...settings });
  return keyValues.setItem(STORAGE_KEY, content);
}
