import type { SectionsPayload } from '@tratta/core';
import { createBackingStore } from '../../../fakes/backing-store';
import { createFakeServices } from '../../../fakes/create-fake-services';
import { createFakeApiClient } from '../../../fakes/fake-api-client';
import { launchApp, launchAppWithServices, launchOnboardedApp } from '../launch-app';
import { createTestSection } from '../test-sections';

/** The vehicle never changes speed, so every average has one correct value. */
export const WALK_SPEED_KMH = 120;

/** Two consecutive sections of 2 km, every 6 km. */
export const WALK_SECTIONS = [0, 2, 6, 8, 12, 14, 18, 20].map((startKm) =>
  createTestSection(startKm * 1000, (startKm + 2) * 1000),
);

export type Walk = Awaited<ReturnType<typeof startWalk>>;

/** One phone and its server. `killAndRelaunch` replaces `runtime`, `services` and `vehicle`. */
export async function startWalk(isOnboarded: boolean) {
  const server: { payload: SectionsPayload } = { payload: { version: 1, sections: WALK_SECTIONS } };
  const launch = isOnboarded ? launchOnboardedApp : launchApp;
  const app = await launch({ apiClient: createFakeApiClient(() => server.payload) });
  return { ...app, server };
}

/** Returns services over a copy of the phone's storage, which the running app can no longer change. */
export function copyPhone({ services, server }: Walk) {
  return createFakeServices({
    backingStore: createBackingStore(services.backingStore.getState()),
    apiClient: createFakeApiClient(() => server.payload),
    wallTimeMs: services.clock.getWallTimeMs(),
    isOnline: services.connectivity.state.getState().isOnline,
    isForeground: services.lifecycle.isForeground(),
  });
}

/** A write in progress stays incomplete, and storage faults continue. */
export async function killAndRelaunch(walk: Walk): Promise<void> {
  const services = copyPhone(walk);
  const { isDiskFull, shouldFailReads } = walk.services.files.state.getState();
  setStorageFaults({ services }, { isDiskFull, shouldFailReads });
  Object.assign(walk, await launchAppWithServices(services));
}

export function setStorageFaults(
  { services }: Pick<Walk, 'services'>,
  faults: { isDiskFull?: boolean; shouldFailReads?: boolean },
): void {
  services.files.state.setState(faults);
  services.keyValues.state.setState(faults);
}
