import { setImmediate } from 'node:timers/promises';
import { loadSectionsPayload } from '@tratta/backend';
import { createAppRuntime } from '@/runtime/create-app-runtime';
import { createFakeServices } from '../../fakes/create-fake-services';
import { findMilanToRomeSections, getSectionById } from '../../simulation/section-chain';
import { startDrive } from '../../simulator/drive/start-drive';
import { createVehicle } from '../../simulator/drive/vehicle';

const PAYLOAD = loadSectionsPayload();
/** Its limit is 130 km/h, and no other section starts where it ends. */
const ISOLATED_SECTION_ID = 'a1-south-622500';

async function launchSimulator() {
  const fakes = createFakeServices({ sectionsPayload: PAYLOAD });
  const vehicle = createVehicle(fakes.clock, fakes.location.emitFixes);
  const runtime = await createAppRuntime(fakes);
  while (runtime.onboarding.getState().step) await runtime.onboarding.completeStep();

  /** Returns one snapshot per second, until `durationS` has passed or the vehicle has stopped. */
  async function recordDrive(plan, durationS = Infinity) {
    const sections = [getSectionById(PAYLOAD.sections, ISOLATED_SECTION_ID)];
    startDrive(runtime, vehicle, { sections, preset: 'withinLimit', ...plan });
    const snapshots = [];
    while (snapshots.length < durationS && vehicle.state.getState().drive.speedKmh > 0) {
      fakes.clock.advanceTime(1000);
      await setImmediate();
      snapshots.push(runtime.drive.getState().snapshot);
    }
    return snapshots;
  }

  return { speech: fakes.speech, recordDrive };
}

function findFinalAverage(snapshots) {
  return snapshots.find((snapshot) => snapshot.state === 'exited').result.average;
}

function removeConsecutiveDuplicates(values) {
  return values.filter((value, index) => value !== values[index - 1]);
}

let simulator;

beforeEach(async () => {
  simulator = await launchSimulator();
});

test.each([
  ['withinLimit', 121],
  ['overLimit', 144],
])('the %s preset ends with an average of %i km/h', async (preset, expectedKmh) => {
  expect(findFinalAverage(await simulator.recordDrive({ preset })).displayedKmh).toBe(expectedKmh);
});

test('speedKmh overrides the speed of the preset', async () => {
  expect(findFinalAverage(await simulator.recordDrive({ speedKmh: 95 })).displayedKmh).toBe(95);
});

test('the recovering preset goes from red through amber to green', async () => {
  const snapshots = await simulator.recordDrive({ preset: 'recovering' });

  const statuses = snapshots.flatMap((snapshot) => snapshot.average?.status ?? []);
  expect(removeConsecutiveDuplicates(statuses)).toEqual(['red', 'amber', 'green']);
});

test('the tunnel preset interrupts the signal once', async () => {
  const snapshots = await simulator.recordDrive({ preset: 'tunnel' });

  const statuses = snapshots
    .filter(({ state }) => state === 'inSection')
    .map(({ gpsStatus }) => gpsStatus);
  expect(removeConsecutiveDuplicates(statuses)).toEqual(['good', 'estimated', 'good']);
});

test.each([
  ['exitRamp', 'abandoned'],
  ['entryRamp', 'joined'],
])('the %s preset reaches the %s state', async (preset, expectedState) => {
  const snapshots = await simulator.recordDrive({ preset });

  expect(snapshots.map((snapshot) => snapshot.state)).toContain(expectedState);
});

test('a drive started during another one has its own average within 30 s', async () => {
  await simulator.recordDrive({ preset: 'overLimit' }, 100);

  const snapshots = await simulator.recordDrive({ preset: 'withinLimit' }, 30);

  expect(snapshots.at(-1).average.status).toBe('green');
});

test('Milan to Rome announces the end of every section once', async () => {
  const sections = findMilanToRomeSections(PAYLOAD.sections);

  await simulator.recordDrive({ sections });

  const exitPhrases = simulator.speech
    .getSpokenTexts()
    .filter((text) => text.includes('Section ended'));
  expect(exitPhrases).toHaveLength(sections.length);
});
