import type { Section } from '@tratta/core';
import type { ReadableStore } from '@/state/readable-store';

interface DatabaseMeta {
  version: number;
  downloadedAt: string;
  etag: string;
  sectionCount: number;
}

export interface SectionDatabase {
  meta: DatabaseMeta;
  sections: Section[];
}

export type SyncResult = 'updated' | 'upToDate' | 'networkFailed' | 'storageFailed';

export type SyncState =
  | { status: 'idle' | SyncResult }
  /** `progress` is in [0, 1], or `null` when the total size is unknown. */
  | { status: 'downloading'; progress: number | null };

export interface DatabaseState {
  /** `null` until the first download is stored. */
  database: SectionDatabase | null;
  /** ISO time of the last 200 or 304 response. */
  lastSyncedAt: string | null;
  /** The first download or the latest manual update. An automatic refresh never changes it. */
  sync: SyncState;
}

export interface DatabaseStore extends ReadableStore<DatabaseState> {
  /** Retry and "Update database now": ignores the 6 h limit and reports in `sync`. Never rejects. */
  updateDatabase: () => Promise<void>;
}
