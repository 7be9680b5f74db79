import { loadSectionsPayload } from '@tratta/backend';
import { waitForState } from '../../fakes/wait-for-state';
import { simulateScenario } from '../../simulation/drive';
import { getSectionById } from '../../simulation/section-chain';
import { launchOnboardedApp } from '../support/launch-app';

test('the app reports the true average when its ticks run ahead of batched fixes', async () => {
  const sectionsPayload = loadSectionsPayload();
  const section = getSectionById(sectionsPayload.sections, 'a1-south-564000');
  const { fixes, trueRuns } = simulateScenario(sectionsPayload.sections, {
    scenarioName: 'batched-fixes',
    section,
    receiverName: 'calibrated',
    seed: 1,
  });
  const { services, runtime } = await launchOnboardedApp({ sectionsPayload });
  const exitedState = waitForState(runtime.drive, ({ snapshot }) => snapshot.state === 'exited');

  let clockTimeMs = fixes[0].deliveryTimeMs;
  for (const fix of fixes) {
    services.clock.advanceTime(fix.deliveryTimeMs - clockTimeMs);
    clockTimeMs = fix.deliveryTimeMs;
    services.location.emitFixes([fix]);
  }

  const { average } = (await exitedState).snapshot.result;
  expect(Math.abs(average.exactKmh - trueRuns[0].averageKmh)).toBeLessThan(0.25);
});
