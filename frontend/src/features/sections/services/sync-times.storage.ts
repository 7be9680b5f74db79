import { z } from 'zod';
import type { KeyValueStorage } from '@/services/app-services';
import { ignoreError } from '@/services/ignore-error';
import { parseJson } from '@/storage/parse-json';

const STORAGE_KEY = 'tratta.sync';
const FORMAT_VERSION = 1;

const syncTimesSchema = z
  .object({
    /** ISO time of the last automatic refresh, whatever its result. */
    lastAttemptedAt: z.iso.datetime().nullable(),
    lastSyncedAt: z.iso.datetime().nullable(),
  })
  .catch({ lastAttemptedAt: null, lastSyncedAt: null });

type SyncTimes = z.infer<typeof syncTimesSchema>;

/** Never rejects. */
export async function readSyncTimes(keyValues: KeyValueStorage): Promise<SyncTimes> {
  const content = await keyValues.getItem(STORAGE_KEY).catch(() => null);
  return syncTimesSchema.parse(parseJson(content));
}

/** Never rejects: a failed write only causes one early refresh after a restart. */
export async function writeSyncTimes(keyValues: KeyValueStorage, times: SyncTimes): Promise<void> {
  const content = JSON.stringify({ formatVersion: FORMAT_VERSION, ...times });
  await keyValues.setItem(STORAGE_KEY, content).catch(ignoreError);
}
