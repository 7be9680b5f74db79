import type { ReadableStore } from '@/state/readable-store';

export const ONBOARDING_STEPS = [
  'disclaimer',
  'foregroundPermission',
  'backgroundPermission',
  'download',
] as const;

export type OnboardingStep = (typeof ONBOARDING_STEPS)[number];

export interface OnboardingState {
  /** `null` when first run is finished and a database exists. Until then Drive is locked. */
  step: OnboardingStep | null;
  /** True while a permission prompt is open. */
  isBusy: boolean;
}

export interface OnboardingStore extends ReadableStore<OnboardingState> {
  /** Runs the current step's main action: accept, request a permission, or retry. Never rejects. */
  completeStep: () => Promise<void>;
}
