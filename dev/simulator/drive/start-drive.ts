import type { AppRuntime } from '@/runtime/app-runtime';
import { waitForState } from '../../fakes/wait-for-state';
import { findSectionChain } from '../../simulation/section-chain';
import { createDrive, type DrivePlan } from './simulated-drive';
import type { Vehicle } from './vehicle';

/** Milano Sud → Lodi, the first of four consecutive sections on the southbound A1. */
export const DEFAULT_SECTION_ID = 'a1-south-012300';

export function startDrive({ monitoring }: AppRuntime, vehicle: Vehicle, plan: DrivePlan): void {
  // Restarting monitoring resets the engine, which would reject the new position as a jump.
  monitoring.pauseMonitoring();
  vehicle.state.setState({ drive: createDrive(plan) });
  monitoring.resumeMonitoring();
}

/** Waits for the end of first run, then drives south from Milan. */
export async function startDefaultDrive(runtime: AppRuntime, vehicle: Vehicle): Promise<void> {
  await waitForState(runtime.onboarding, ({ step }) => step === null);
  const sections = runtime.database.getState().database?.sections ?? [];
  startDrive(runtime, vehicle, {
    sections: findSectionChain(sections, DEFAULT_SECTION_ID),
    preset: 'withinLimit',
  });
}
