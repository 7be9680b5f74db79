import { createStore } from 'zustand/vanilla';
import type { LocationAccessController } from '@/features/drive/services/location-access.store';
import type { DatabaseStore } from '@/features/sections/types/database.types';
import type { SettingsStore } from '@/features/settings/types/settings.types';
import type { OnboardingState, OnboardingStep, OnboardingStore } from '../types/onboarding.types';

interface OnboardingDependencies {
  settings: SettingsStore;
  database: DatabaseStore;
  locationAccess: LocationAccessController;
}

/** The step is derived from the other stores, so a restart resumes at the same step. */
export function createOnboardingStore({
  settings,
  database,
  locationAccess,
}: OnboardingDependencies): OnboardingStore {
  function resolveStep(): OnboardingStep | null {
    const { disclaimerAccepted, permissionsRequested } = settings.getState();
    const { permission } = locationAccess.getState();
    if (!disclaimerAccepted) return 'disclaimer';
    if (!permissionsRequested && permission !== 'always') {
      return permission === 'whileInUse' ? 'backgroundPermission' : 'foregroundPermission';
    }
    return database.getState().database ? null : 'download';
  }

  const store = createStore<OnboardingState>(() => ({ step: resolveStep(), isBusy: false }));

  function updateStep(): void {
    const step = resolveStep();
    if (step !== store.getState().step) store.setState({ step });
    // Stored also when the steps were skipped, so that a later revocation does not reopen them.
    const isPastPermissionSteps = step === 'download' || step === null;
    if (isPastPermissionSteps && !settings.getState().permissionsRequested) {
      void settings.updateSettings({ permissionsRequested: true });
    }
  }

  async function runPermissionStep(requestPermission: () => Promise<void>): Promise<void> {
    const { step } = store.getState();
    store.setState({ isBusy: true });
    await requestPermission();
    store.setState({ isBusy: false });
    // A grant has advanced the step. A refusal ends the permission steps.
    const isRefused = store.getState().step === step;
    if (isRefused) await settings.updateSettings({ permissionsRequested: true });
  }

  const stepActions: Record<OnboardingStep, () => Promise<void>> = {
    disclaimer: () => settings.updateSettings({ disclaimerAccepted: true }),
    foregroundPermission: () => runPermissionStep(locationAccess.requestForegroundPermission),
    backgroundPermission: () => runPermissionStep(locationAccess.requestBackgroundPermission),
    download: database.updateDatabase,
  };

  async function completeStep(): Promise<void> {
    const { step, isBusy } = store.getState();
    if (step && !isBusy) await stepActions[step]();
  }

  settings.subscribe(updateStep);
  database.subscribe(updateStep);
  locationAccess.subscribe(updateStep);
  updateStep();
  return { ...store, completeStep };
}
