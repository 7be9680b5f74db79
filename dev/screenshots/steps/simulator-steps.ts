import type { RecordChanges } from '@/features/records/types/records.types';
import type { LocationAccess } from '@/services/app-services';
import { evaluateSession } from '../../browser/evaluate-session';
import type { FakeBillingState } from '../../fakes/fake-billing';
import { findSectionChain, getSectionById } from '../../simulation/section-chain';
import type { DrivePlan } from '../../simulator/drive/simulated-drive';
import { DEFAULT_SECTION_ID } from '../../simulator/drive/start-drive';
import type { SimulatorSession } from '../../simulator/session/simulator-session';
import type { Step } from '../screen-state';
import { PAYLOAD } from './server-steps';

/** `callback` runs inside the page: see `evaluateSession`. */
export function runInSession<Argument = undefined>(
  callback: (session: SimulatorSession, argument: Argument) => unknown,
  argument?: Argument,
): Step {
  return (page) => evaluateSession(page, callback, argument);
}

export function finishFirstRun(): Step {
  return runInSession(async ({ runtime: { onboarding, database } }) => {
    await database.updateDatabase();
    if (!database.getState().database) {
      throw new Error(
        `updateDatabase stored no database: sync.status is "${database.getState().sync.status}"`,
      );
    }
    while (onboarding.getState().step) await onboarding.completeStep();
  });
}

export function startDrive(plan: Partial<DrivePlan>, sectionId = DEFAULT_SECTION_ID): Step {
  const sections = findSectionChain(PAYLOAD.sections, sectionId);
  const fullPlan: DrivePlan = { sections, preset: 'withinLimit', ...plan };
  return runInSession((session, argument) => session.startDrive(argument), fullPlan);
}

export function advanceTime(durationS: number): Step {
  return runInSession(({ fakes }, seconds) => fakes.clock.advanceTime(seconds * 1000), durationS);
}

/** Advances until the vehicle has driven `fraction` of the route's first section. */
export function driveToFraction(fraction: number): Step {
  return runInSession(({ fakes, vehicle }, argument) => {
    const { startM, endM } = vehicle.state.getState().drive!.route.sections[0]!;
    const destinationM = startM + (endM - startM) * argument;
    for (;;) {
      const { distanceM, speedKmh } = vehicle.state.getState().drive!;
      if (distanceM >= destinationM || speedKmh === 0) return;
      fakes.clock.advanceTime(1000);
    }
  }, fraction);
}

export function setSpeed(speedKmh: number): Step {
  return runInSession(({ vehicle }, argument) => vehicle.setSpeedKmh(argument), speedKmh);
}

export function disableGps(): Step {
  return runInSession(({ vehicle }) => vehicle.state.setState({ hasGpsSignal: false }));
}

export function disableNetwork(): Step {
  return runInSession(({ systemSettings }) => systemSettings.setState({ isOnline: false }));
}

export function fillDisk(): Step {
  return runInSession(({ fakes }) => fakes.files.state.setState({ isDiskFull: true }));
}

export function setLocationAccess(changes: Partial<LocationAccess>): Step {
  return runInSession(({ fakes }, argument) => fakes.location.setAccess(argument), changes);
}

export function setBilling(changes: Partial<FakeBillingState>): Step {
  return runInSession(({ fakes }, argument) => fakes.billing.state.setState(argument), changes);
}

export function updateRecord(changes: RecordChanges, sectionId = DEFAULT_SECTION_ID): Step {
  return runInSession(
    ({ runtime }, argument) => runtime.records.updateRecord(argument.section, argument.changes),
    { section: getSectionById(PAYLOAD.sections, sectionId), changes },
  );
}
