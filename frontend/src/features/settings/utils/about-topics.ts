import type { FeatureItem } from '@/components/ui/FeatureList';
import type { Messages } from '@/i18n/catalog';

export const ABOUT_TOPICS = ['disclaimer', 'privacy', 'credits'] as const;

export type AboutTopic = (typeof ABOUT_TOPICS)[number];

export const ABOUT_TOPIC_ICONS = {
  disclaimer: 'shield-checkmark',
  privacy: 'lock-closed',
  credits: 'map',
} as const;

export function getAboutItems(topic: AboutTopic, about: Messages['about']): FeatureItem[] {
  switch (topic) {
    case 'disclaimer':
      return [
        { icon: 'shield-checkmark-outline', ...about.drivingAid },
        { icon: 'volume-high-outline', ...about.eyesOnRoad },
        { icon: 'navigate-outline', ...about.estimates },
        { icon: 'list-outline', ...about.listed },
      ];
    case 'privacy':
      return [
        { icon: 'lock-closed-outline', ...about.onDevice },
        { icon: 'eye-off-outline', ...about.noAccount },
        { icon: 'phone-portrait-outline', ...about.storedData },
        { icon: 'cloud-download-outline', ...about.network },
      ];
    case 'credits':
      return [
        { icon: 'business-outline', ...about.ministry },
        { icon: 'map-outline', ...about.openStreetMap },
        { icon: 'locate-outline', ...about.calibration },
      ];
  }
}
