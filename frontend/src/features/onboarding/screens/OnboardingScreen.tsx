import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/Button';
import { useI18n } from '@/i18n/use-i18n';
import { useRuntime } from '@/runtime/runtime.context';
import { DownloadStep } from '../components/DownloadStep';
import { StepLayout } from '../components/StepLayout';
import type { OnboardingStep } from '../types/onboarding.types';

const STEP_ICONS = {
  disclaimer: 'speedometer',
  foregroundPermission: 'navigate',
  backgroundPermission: 'layers',
} as const;

/** A permission step has one neutral button and no skip, as App Review requires. */
export function OnboardingScreen({ step }: { step: OnboardingStep }): ReactElement {
  const { messages } = useI18n();
  const { onboarding } = useRuntime();
  const isBusy = useStore(onboarding, (state) => state.isBusy);

  if (step === 'download') return <DownloadStep />;

  return (
    <StepLayout step={step} illustration={{ icon: STEP_ICONS[step] }}>
      <Button
        label={step === 'disclaimer' ? messages.onboarding.accept : messages.onboarding.continue}
        isBusy={isBusy}
        onPress={() => void onboarding.completeStep()}
      />
    </StepLayout>
  );
}
