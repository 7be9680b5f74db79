import fc from 'fast-check';
import { createBackingStore } from '../../fakes/backing-store';
import { launchApp, launchOnboardedApp, relaunchApp } from '../support/launch-app';
import { FIRST_SECTION } from '../support/test-sections';

const NEW_PAYLOAD = { version: 2, sections: [FIRST_SECTION] };

/** Kills the process at each file step of `runOperation` in turn, and returns each next launch. */
async function interruptEveryStep(setUpApp, runOperation) {
  const relaunchedApps = [];
  for (let stepIndex = 0; ; stepIndex += 1) {
    const app = await setUpApp();
    app.services.files.interruptAtStep(stepIndex);
    await runOperation(app);
    relaunchedApps.push(await relaunchApp(app, { isOnline: false }));
    if (!app.services.files.state.getState().isInterrupted) return relaunchedApps;
  }
}

function saveNote({ runtime }, note) {
  return runtime.records.updateRecord(FIRST_SECTION, { favourite: true, note });
}

async function launchAppWithNote() {
  const app = await launchOnboardedApp();
  await saveNote(app, 'old note');
  return app;
}

/** Returns the storage error if there is one, and otherwise the note. */
function getNoteOutcome({ runtime }) {
  const { records, storageError } = runtime.records.getState();
  return storageError ?? records.get(FIRST_SECTION.id)?.note;
}

function getDatabaseOutcome({ runtime }) {
  const { database } = runtime.database.getState();
  return database && `etag ${database.meta.etag}, ${database.sections.length} sections`;
}

test('an interrupted first save leaves no record or the new one', async () => {
  const apps = await interruptEveryStep(launchOnboardedApp, (app) => saveNote(app, 'new note'));
  expect(new Set(apps.map(getNoteOutcome))).toEqual(new Set([undefined, 'new note']));
});

test('an interrupted edit leaves the old note or the new one', async () => {
  const apps = await interruptEveryStep(launchAppWithNote, (app) => saveNote(app, 'new note'));
  expect(new Set(apps.map(getNoteOutcome))).toEqual(new Set(['old note', 'new note']));
});

test('an interrupted deletion of all records leaves the old note or no record', async () => {
  const apps = await interruptEveryStep(launchAppWithNote, ({ runtime }) =>
    runtime.records.deleteAllRecords(),
  );
  expect(new Set(apps.map(getNoteOutcome))).toEqual(new Set(['old note', undefined]));
});

test('an interrupted save after deleting all records leaves no record or the new one', async () => {
  const setUpApp = async () => {
    const app = await launchAppWithNote();
    await app.runtime.records.deleteAllRecords();
    return app;
  };
  const apps = await interruptEveryStep(setUpApp, (app) => saveNote(app, 'new note'));
  expect(new Set(apps.map(getNoteOutcome))).toEqual(new Set([undefined, 'new note']));
});

test('a note that the next launch shows as deleted is in no file', async () => {
  const apps = await interruptEveryStep(launchAppWithNote, (app) => saveNote(app, ''));
  const fileSets = apps
    .filter((app) => getNoteOutcome(app) === '')
    .map(({ services }) => services.backingStore.getState().files);
  expect(fileSets.length).toBeGreaterThan(1);
  expect(JSON.stringify(fileSets)).not.toContain('old note');
});

test('an interrupted first download leaves no database or the whole one', async () => {
  const apps = await interruptEveryStep(launchApp, ({ runtime }) =>
    runtime.database.updateDatabase(),
  );
  expect(new Set(apps.map(getDatabaseOutcome))).toEqual(new Set([null, 'etag "1", 2 sections']));
});

test('an interrupted update leaves the whole old database or the whole new one', async () => {
  const { services } = await launchOnboardedApp();
  const setUpApp = () =>
    launchApp({
      backingStore: createBackingStore(services.backingStore.getState()),
      sectionsPayload: NEW_PAYLOAD,
    });
  const apps = await interruptEveryStep(setUpApp, ({ runtime }) =>
    runtime.database.updateDatabase(),
  );
  expect(new Set(apps.map(getDatabaseOutcome))).toEqual(
    new Set(['etag "1", 2 sections', 'etag "2", 1 sections']),
  );
});

test('in any series of interrupted saves, each launch has the previous note or the new one', async () => {
  const stepIndexLists = fc.array(fc.nat({ max: 6 }), { minLength: 2, maxLength: 6 });
  const property = fc.asyncProperty(stepIndexLists, async (stepIndexes) => {
    let app = await launchApp();
    for (const [saveIndex, stepIndex] of stepIndexes.entries()) {
      const previousNote = getNoteOutcome(app);
      app.services.files.interruptAtStep(stepIndex);
      await saveNote(app, `note ${saveIndex}`);
      app = await relaunchApp(app);
      expect([previousNote, `note ${saveIndex}`]).toContain(getNoteOutcome(app));
    }
  });
  await fc.assert(property, { seed: 1, numRuns: 60 });
});

test('files hold only single-byte characters, so every prefix is valid UTF-8', async () => {
  const app = await launchOnboardedApp();
  await saveNote(app, 'Forlì 🚧');
  const content = Object.values(app.services.backingStore.getState().files).join('');
  expect(new TextEncoder().encode(content)).toHaveLength(content.length);
});
