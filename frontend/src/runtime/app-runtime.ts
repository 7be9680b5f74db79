import type {
  DriveStore,
  LocationAccessStore,
  MonitoringStore,
} from '@/features/drive/types/drive.types';
import type { OnboardingStore } from '@/features/onboarding/types/onboarding.types';
import type { PremiumStore } from '@/features/premium/types/premium.types';
import type { RecordsStore } from '@/features/records/types/records.types';
import type { DatabaseStore } from '@/features/sections/types/database.types';
import type {
  LanguageStore,
  SettingsStore,
  ThemeStore,
} from '@/features/settings/types/settings.types';
import type { ScreenService } from '@/services/app-services';

/** The running app without its screens. Voice and the car display need nothing else. */
export interface AppRuntime {
  settings: SettingsStore;
  database: DatabaseStore;
  records: RecordsStore;
  locationAccess: LocationAccessStore;
  monitoring: MonitoringStore;
  drive: DriveStore;
  onboarding: OnboardingStore;
  premium: PremiumStore;
  language: LanguageStore;
  theme: ThemeStore;
  /** Speaks a sample phrase, also with voice off. Resolves to whether speech worked. */
  speakTestPhrase: () => Promise<boolean>;
  screen: ScreenService;
}
