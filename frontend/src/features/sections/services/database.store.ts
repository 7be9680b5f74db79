import type { SectionsPayload } from '@tratta/core';
import { createStore } from 'zustand/vanilla';
import { fetchSections } from '@/api/sections.api';
import type { AppServices } from '@/services/app-services';
import { getIsoTime, isWithinPeriod } from '@/state/wall-time';
import type { DatabaseState, DatabaseStore, SyncResult } from '../types/database.types';
import { createDatabaseStorage } from './database.storage';
import { readSyncTimes, writeSyncTimes } from './sync-times.storage';

const MIN_REFRESH_INTERVAL_MS = 6 * 60 * 60 * 1000;

export interface RefreshableDatabaseStore extends DatabaseStore {
  /** Updates without reporting in `sync`, at most once per 6 h. Never rejects. */
  refreshDatabase: () => Promise<void>;
}

export async function createDatabaseStore({
  apiClient,
  clock,
  files,
  keyValues,
}: AppServices): Promise<RefreshableDatabaseStore> {
  const storage = createDatabaseStorage(files);
  const [stored, syncTimes] = await Promise.all([storage.loadDocument(), readSyncTimes(keyValues)]);
  const store = createStore<DatabaseState>(() => ({
    database: stored.data,
    lastSyncedAt: syncTimes.lastSyncedAt ?? stored.data?.meta.downloadedAt ?? null,
    sync: { status: 'idle' },
  }));
  let { lastAttemptedAt } = syncTimes;
  let pendingSync: Promise<SyncResult> | null = null;

  function saveSyncTimes(): Promise<void> {
    const { lastSyncedAt } = store.getState();
    return writeSyncTimes(keyValues, { lastAttemptedAt, lastSyncedAt });
  }

  function reportProgress(progress: number | null): void {
    if (store.getState().sync.status !== 'downloading') return;
    store.setState({ sync: { status: 'downloading', progress } });
  }

  async function replaceDatabase(
    { version, sections }: SectionsPayload,
    etag: string,
  ): Promise<void> {
    const meta = { version, downloadedAt: getIsoTime(clock), etag, sectionCount: sections.length };
    await storage.saveDocument({ meta, sections });
    store.setState({ database: { meta, sections } });
  }

  async function runSync(): Promise<SyncResult> {
    if (stored.error && !store.getState().database) {
      // The read error at launch can be transient, and the phone can be offline.
      store.setState({ database: (await storage.loadDocument()).data });
    }
    const previousMeta = store.getState().database?.meta;
    const request = { etag: previousMeta?.etag ?? '', onProgress: reportProgress };
    const response = await fetchSections(apiClient, request).catch(() => null);
    if (!response) return 'networkFailed';
    try {
      if (response.status === 'modified') await replaceDatabase(response.payload, response.etag);
    } catch {
      return 'storageFailed';
    }
    store.setState({ lastSyncedAt: getIsoTime(clock) });
    await saveSyncTimes();
    const version = store.getState().database?.meta.version;
    return version === previousMeta?.version ? 'upToDate' : 'updated';
  }

  /** Concurrent callers share one request. */
  function syncDatabase(): Promise<SyncResult> {
    pendingSync ??= runSync().finally(() => {
      pendingSync = null;
    });
    return pendingSync;
  }

  async function updateDatabase(): Promise<void> {
    if (store.getState().sync.status !== 'downloading') {
      store.setState({ sync: { status: 'downloading', progress: null } });
    }
    store.setState({ sync: { status: await syncDatabase() } });
  }

  async function refreshDatabase(): Promise<void> {
    const isRateLimited = [lastAttemptedAt, store.getState().lastSyncedAt].some((isoTime) =>
      isWithinPeriod(clock, isoTime, MIN_REFRESH_INTERVAL_MS),
    );
    if (isRateLimited) return;
    // Stored before the request, so that the attempt counts even if the process is killed.
    lastAttemptedAt = getIsoTime(clock);
    await saveSyncTimes();
    await syncDatabase();
  }

  return { ...store, updateDatabase, refreshDatabase };
}
