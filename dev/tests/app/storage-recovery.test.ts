import { createBackingStore } from '../../fakes/backing-store';
import { createFakeServices } from '../../fakes/create-fake-services';
import {
  launchApp,
  launchAppWithServices,
  launchOnboardedApp,
  relaunchApp,
  setForeground,
} from '../support/launch-app';
import { FIRST_SECTION, SECOND_SECTION } from '../support/test-sections';

const EMPTY_RECORDS = '{"formatVersion":1,"sequence":3,"data":[]}';
const NEWER_RECORDS = '{"formatVersion":2,"entries":{}}';
const TRUNCATED_RECORDS = '{"formatVersion":1,"sequence":1,"data":[{"sectionId":';

function getNotes({ runtime }) {
  return [...runtime.records.getState().records.values()].map((record) => record.note).sort();
}

describe.each([
  ['text that is not JSON', 'unreadable', { 'records.a.json': 'not JSON' }],
  [
    'two truncated copies',
    'unreadable',
    { 'records.a.json': TRUNCATED_RECORDS, 'records.b.json': TRUNCATED_RECORDS },
  ],
  [
    'only a truncated later save',
    'unreadable',
    { 'records.a.json': '{"formatVersion":1,"sequence":17,"data":[{' },
  ],
  [
    'an invalid record',
    'unreadable',
    { 'records.a.json': '{"formatVersion":1,"sequence":1,"data":[{"note":"text"}]}' },
  ],
  ['a newer format', 'newerFormat', { 'records.a.json': NEWER_RECORDS }],
  [
    'a newer format beside a valid copy',
    'newerFormat',
    { 'records.a.json': EMPTY_RECORDS, 'records.b.json': NEWER_RECORDS },
  ],
])('records files with %s', (_name, expectedError, files) => {
  let app;

  beforeEach(async () => {
    app = await launchApp({ backingStore: createBackingStore({ files }) });
  });

  test(`are reported as ${expectedError}`, () => {
    expect(app.runtime.records.getState().storageError).toBe(expectedError);
  });

  test('are not overwritten by an edit, which stays in memory', async () => {
    await app.runtime.records.updateRecord(FIRST_SECTION, { note: 'new note' });
    expect(app.services.backingStore.getState().files).toEqual(files);
    expect(getNotes(app)).toEqual(['new note']);
  });

  test('are writable again after deleting all records', async () => {
    await app.runtime.records.deleteAllRecords();
    await app.runtime.records.updateRecord(FIRST_SECTION, { note: 'new note' });
    expect(getNotes(await relaunchApp(app))).toEqual(['new note']);
  });
});

describe('with stored data', () => {
  let backingStore;

  beforeEach(async () => {
    const { runtime, services } = await launchOnboardedApp();
    await runtime.records.updateRecord(FIRST_SECTION, { note: 'stored note' });
    ({ backingStore } = services);
  });

  function corruptFile(fileName) {
    backingStore.setState(({ files }) => ({ files: { ...files, [fileName]: '\0\0\0' } }));
  }

  async function launchWithTransientReadError() {
    const services = createFakeServices({ backingStore, isOnline: false });
    services.files.state.setState({ shouldFailReads: true });
    const app = await launchAppWithServices(services);
    services.files.state.setState({ shouldFailReads: false });
    return app;
  }

  test.each(['records.a.json', 'records.b.json'])(
    'a corrupt %s loses no record',
    async (fileName) => {
      corruptFile(fileName);
      expect(getNotes(await launchApp({ backingStore }))).toEqual(['stored note']);
    },
  );

  test('a corrupt database is downloaded again and leaves the records alone', async () => {
    corruptFile('database.a.json');
    corruptFile('database.b.json');
    const app = await launchApp({ backingStore });
    expect(app.runtime.database.getState().sync.status).toBe('updated');
    expect(getNotes(app)).toEqual(['stored note']);
  });

  test('after a read error the records load on return to the foreground', async () => {
    const app = await launchWithTransientReadError();
    await setForeground(app, true);
    expect(getNotes(app)).toEqual(['stored note']);
  });

  test('after a read error the database loads offline on return to the foreground', async () => {
    const app = await launchWithTransientReadError();
    await setForeground(app, true);
    expect(app.runtime.database.getState().database.meta.sectionCount).toBe(2);
  });

  test('after a read error a deletion also removes records that are still loading', async () => {
    const app = await launchWithTransientReadError();
    await Promise.all([app.runtime.records.retrySave(), app.runtime.records.deleteAllRecords()]);
    expect(getNotes(app)).toEqual([]);
  });

  test('after a read error a new record is added to the stored ones', async () => {
    const app = await launchWithTransientReadError();
    await app.runtime.records.updateRecord(SECOND_SECTION, { note: 'new note' });
    expect(getNotes(await relaunchApp(app))).toEqual(['new note', 'stored note']);
  });

  test('after a read error a new note is appended to the note that was not shown', async () => {
    const app = await launchWithTransientReadError();
    await app.runtime.records.updateRecord(FIRST_SECTION, { note: 'new note' });
    expect(getNotes(await relaunchApp(app))).toEqual(['stored note\nnew note']);
  });
});

describe('a valid copy beside an unreadable one', () => {
  let app;

  beforeEach(async () => {
    const firstApp = await launchOnboardedApp();
    await firstApp.runtime.records.updateRecord(FIRST_SECTION, { note: 'stored note' });
    const services = createFakeServices({ backingStore: firstApp.services.backingStore });
    jest
      .spyOn(services.files, 'readFile')
      .mockImplementation((fileName) =>
        fileName === 'records.a.json'
          ? Promise.reject(new Error('EIO'))
          : firstApp.services.files.readFile(fileName),
      );
    app = await launchAppWithServices(services);
  });

  test('is shown', () => {
    expect(getNotes(app)).toEqual(['stored note']);
  });

  test('is not merged a second time once both are readable', async () => {
    app.services.files.readFile.mockRestore();
    await app.runtime.records.updateRecord(FIRST_SECTION, { note: 'edited note' });
    expect(getNotes(await relaunchApp(app))).toEqual(['edited note']);
  });
});
