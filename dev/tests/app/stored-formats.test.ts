import { createBackingStore } from '../../fakes/backing-store';
import { launchApp } from '../support/launch-app';
import databaseSample from './samples/version-1/database.json';
import recordsSample from './samples/version-1/records.json';
import settingsSample from './samples/version-1/settings.json';
import syncSample from './samples/version-1/sync.json';

// The samples are what released versions store. A new format gets new samples; these never change.
describe('format version 1', () => {
  let runtime;

  beforeEach(async () => {
    const backingStore = createBackingStore({
      files: {
        'database.a.json': JSON.stringify(databaseSample),
        'database.b.json': JSON.stringify(databaseSample),
        'records.a.json': JSON.stringify(recordsSample),
        'records.b.json': JSON.stringify(recordsSample),
      },
      keyValues: {
        'tratta.settings': JSON.stringify(settingsSample),
        'tratta.sync': JSON.stringify(syncSample),
      },
      isPurchased: true,
    });
    ({ runtime } = await launchApp({
      backingStore,
      wallTimeMs: Date.parse(syncSample.lastAttemptedAt),
    }));
  });

  test('the database opens', () => {
    expect(runtime.database.getState().database).toEqual(databaseSample.data);
  });

  test('the records open', () => {
    expect([...runtime.records.getState().records.values()]).toEqual(recordsSample.data);
  });

  test('the settings open', () => {
    expect({ formatVersion: 1, ...runtime.settings.getState() }).toMatchObject(settingsSample);
  });

  test('the sync times open', () => {
    expect(runtime.database.getState().lastSyncedAt).toBe(syncSample.lastSyncedAt);
  });
});
