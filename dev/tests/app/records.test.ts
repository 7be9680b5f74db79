import { countNoteCharacters, MAX_NOTE_LENGTH } from '@/features/records/services/note-length';
import { launchOnboardedApp, relaunchApp } from '../support/launch-app';
import { FIRST_SECTION } from '../support/test-sections';
import { MINUTE_MS } from '../support/time-units';

let app;
let records;

beforeEach(async () => {
  app = await launchOnboardedApp();
  ({ records } = app.runtime);
});

function getRecord({ runtime }) {
  return runtime.records.getState().records.get(FIRST_SECTION.id);
}

function readAllFiles() {
  return Object.values(app.services.backingStore.getState().files).join('\n');
}

test('a star, a mute and a note survive a restart', async () => {
  await records.updateRecord(FIRST_SECTION, { favourite: true });
  await records.updateRecord(FIRST_SECTION, { muted: true });
  await records.updateRecord(FIRST_SECTION, { note: 'Lavori a "Forlì"\n🚧' });
  expect(getRecord(await relaunchApp(app))).toMatchObject({
    favourite: true,
    muted: true,
    note: 'Lavori a "Forlì"\n🚧',
  });
});

test('an edit changes updatedAt and keeps createdAt', async () => {
  await records.updateRecord(FIRST_SECTION, { favourite: true });
  app.services.clock.advanceTime(MINUTE_MS);
  await records.updateRecord(FIRST_SECTION, { muted: true });
  expect(getRecord(app)).toMatchObject({
    createdAt: '2027-01-08T11:00:00.000Z',
    updatedAt: '2027-01-08T11:01:00.000Z',
  });
});

test('a record with no star, mute or note is removed', async () => {
  await records.updateRecord(FIRST_SECTION, { favourite: true });
  await records.updateRecord(FIRST_SECTION, { favourite: false });
  expect(getRecord(app)).toBeUndefined();
});

test('isSaving is true from an edit until it is stored', async () => {
  const save = records.updateRecord(FIRST_SECTION, { note: 'a' });
  expect(records.getState().isSaving).toBe(true);
  await save;
  expect(records.getState().isSaving).toBe(false);
});

describe('note length', () => {
  test('500 emoji fit', async () => {
    await records.updateRecord(FIRST_SECTION, { note: '🚗'.repeat(500) });
    expect(countNoteCharacters(getRecord(await relaunchApp(app)).note)).toBe(500);
  });

  test('a longer note is truncated between code points', async () => {
    await records.updateRecord(FIRST_SECTION, { note: `a${'🚗'.repeat(MAX_NOTE_LENGTH)}` });
    expect(getRecord(app).note).toBe(`a${'🚗'.repeat(MAX_NOTE_LENGTH - 1)}`);
  });
});

describe('rapid edits', () => {
  test('the last one is stored when they overlap the writes', async () => {
    const saves = [];
    for (let index = 0; index < 50; index += 1) {
      saves.push(records.updateRecord(FIRST_SECTION, { note: `edit ${index}` }));
      await Promise.resolve();
    }
    await Promise.all(saves);
    expect(getRecord(await relaunchApp(app)).note).toBe('edit 49');
  });

  test('the edits are coalesced into one write per file', async () => {
    const writeFile = jest.spyOn(app.services.files, 'writeFile');
    await Promise.all(
      ['a', 'ab', 'abc'].map((note) => records.updateRecord(FIRST_SECTION, { note })),
    );
    expect(writeFile).toHaveBeenCalledTimes(2);
  });
});

describe('with a full disk', () => {
  beforeEach(async () => {
    await records.updateRecord(FIRST_SECTION, { note: 'stored' });
    app.services.files.state.setState({ isDiskFull: true });
    await records.updateRecord(FIRST_SECTION, { note: 'unsaved' });
  });

  test('the failure is reported and the text stays in memory', () => {
    expect(records.getState().storageError).toBe('writeFailed');
    expect(getRecord(app).note).toBe('unsaved');
  });

  test('repeated failures keep the stored note', async () => {
    await records.retrySave();
    await records.retrySave();
    expect(getRecord(await relaunchApp(app)).note).toBe('stored');
  });

  test('a retry stores the text once there is space', async () => {
    app.services.files.state.setState({ isDiskFull: false });
    await records.retrySave();
    expect(records.getState().storageError).toBeNull();
    expect(getRecord(await relaunchApp(app)).note).toBe('unsaved');
  });

  test('deleting all records succeeds', async () => {
    expect(await records.deleteAllRecords()).toBe(true);
  });
});

describe('deletion', () => {
  beforeEach(() => records.updateRecord(FIRST_SECTION, { favourite: true, note: 'private text' }));

  test('a deleted note is in no file', async () => {
    await records.updateRecord(FIRST_SECTION, { note: '' });
    expect(readAllFiles()).not.toContain('private text');
  });

  test('deleting all records clears memory and every file', async () => {
    await records.deleteAllRecords();
    expect(records.getState().records.size).toBe(0);
    expect(readAllFiles()).not.toContain('private text');
  });

  test('a save that was queued earlier does not restore a record', async () => {
    await Promise.all([
      records.updateRecord(FIRST_SECTION, { muted: true }),
      records.deleteAllRecords(),
    ]);
    expect(getRecord(await relaunchApp(app))).toBeUndefined();
  });

  test('a failed deletion is reported and keeps the records', async () => {
    app.services.files.interruptAtStep(0);
    expect(await records.deleteAllRecords()).toBe(false);
    expect(getRecord(app).note).toBe('private text');
  });
});
