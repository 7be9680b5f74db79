import type { FeatureItem } from '@/components/ui/FeatureList';
import type { Messages } from '@/i18n/catalog';
import type { OnboardingStep } from '../types/onboarding.types';

export function getStepItems(step: OnboardingStep, { about, onboarding }: Messages): FeatureItem[] {
  const privacy: FeatureItem = { icon: 'lock-closed-outline', ...about.onDevice };
  switch (step) {
    case 'disclaimer':
      return [
        { icon: 'shield-checkmark-outline', ...about.drivingAid },
        { icon: 'volume-high-outline', ...about.eyesOnRoad },
        privacy,
      ];
    case 'foregroundPermission':
      return [
        { icon: 'flag-outline', ...onboarding.automatic },
        { icon: 'locate-outline', ...onboarding.precise },
        privacy,
      ];
    case 'backgroundPermission':
      return [
        { icon: 'phone-portrait-outline', ...onboarding.screenLocked },
        { icon: 'options-outline', ...onboarding.foregroundOnly },
        { icon: 'battery-half-outline', ...onboarding.battery },
      ];
    case 'download':
      return [
        { icon: 'cloud-offline-outline', ...onboarding.offline },
        { icon: 'refresh-outline', ...onboarding.updates },
      ];
  }
}
