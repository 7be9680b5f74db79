import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import type { AppServices } from '@/services/app-services';
import { getIsoTime } from '@/state/wall-time';
import type {
  RecordChanges,
  RecordsState,
  RecordsStore,
  SectionIdentity,
} from '../types/records.types';
import { applyRecordChanges, mergeRecords } from './record-changes';
import { createRecordsStorage } from './records.storage';

export async function createRecordsStore(services: AppServices): Promise<RecordsStore> {
  const storage = createRecordsStorage(services.files);
  const storageMutex = new Mutex();
  const store = createStore<RecordsState>(() => ({
    records: new Map(),
    isSaving: false,
    storageError: null,
  }));
  let hasMergedStoredRecords = false;
  /** False while a file can hold records that were not loaded. */
  let isWritable = false;
  let hasUnsavedChanges = false;

  async function loadRecords(): Promise<void> {
    const { data, error, hasOutdatedCopy } = await storage.loadDocument();
    isWritable = error === null;
    // An outdated copy can still hold a deleted note.
    hasUnsavedChanges ||= hasOutdatedCopy;
    // One valid copy holds every finished save, so it is shown also while the other is unreadable.
    if (data && !hasMergedStoredRecords) {
      hasMergedStoredRecords = true;
      store.setState(({ records }) => ({ records: mergeRecords(data, records) }));
    }
    store.setState({ storageError: error });
  }

  async function saveRecords(): Promise<void> {
    hasUnsavedChanges = false;
    try {
      await storage.saveDocument([...store.getState().records.values()]);
      store.setState({ storageError: null });
    } catch {
      hasUnsavedChanges = true;
      store.setState({ storageError: 'writeFailed' });
    }
  }

  /** The first queued call saves every edit made so far, which leaves the others nothing to write. */
  async function synchronizeStorage(): Promise<void> {
    store.setState({ isSaving: true });
    await storageMutex.runExclusive(async () => {
      if (!isWritable) await loadRecords();
      if (isWritable && hasUnsavedChanges) await saveRecords();
    });
    store.setState({ isSaving: storageMutex.isLocked() });
  }

  function updateRecord(section: SectionIdentity, changes: RecordChanges): Promise<void> {
    const isoTime = getIsoTime(services.clock);
    hasUnsavedChanges = true;
    store.setState(({ records }) => ({
      records: applyRecordChanges(records, section, changes, isoTime),
      isSaving: true,
    }));
    return synchronizeStorage();
  }

  async function deleteRecords(): Promise<void> {
    await storage.deleteDocument();
    isWritable = true;
    hasUnsavedChanges = false;
    store.setState({ records: new Map(), storageError: null });
  }

  async function deleteAllRecords(): Promise<boolean> {
    try {
      await storageMutex.runExclusive(deleteRecords);
      return true;
    } catch {
      return false;
    } finally {
      store.setState({ isSaving: storageMutex.isLocked() });
    }
  }

  await synchronizeStorage();
  services.lifecycle.subscribeToForeground(() => {
    if (store.getState().storageError) void synchronizeStorage();
  });
  return { ...store, updateRecord, retrySave: synchronizeStorage, deleteAllRecords };
}
