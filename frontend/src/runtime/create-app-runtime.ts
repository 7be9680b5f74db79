import { createCarConnectionStore } from '@/features/car-display/services/car-connection.store';
import { startCarDisplay } from '@/features/car-display/services/car-display.service';
import { createDriveStore } from '@/features/drive/services/drive.store';
import { createLocationAccessStore } from '@/features/drive/services/location-access.store';
import { createMonitoringStore } from '@/features/drive/services/monitoring.store';
import { createOnboardingStore } from '@/features/onboarding/services/onboarding.store';
import { startEntitlementSync } from '@/features/premium/services/entitlement.service';
import { createPremiumStore } from '@/features/premium/services/premium.store';
import { createRecordsStore } from '@/features/records/services/records.store';
import { startAutomaticSync } from '@/features/sections/services/automatic-sync.service';
import { createDatabaseStore } from '@/features/sections/services/database.store';
import { createLanguageStore } from '@/features/settings/services/language.store';
import { createSettingsStore } from '@/features/settings/services/settings.store';
import { createThemeStore } from '@/features/settings/services/theme.store';
import { speakTestPhrase, startVoiceAlerts } from '@/features/voice/services/voice.service';
import type { AppServices } from '@/services/app-services';
import type { AppRuntime } from './app-runtime';

/** Loads stored data and starts the app. Never rejects, and does not wait for the network. */
export async function createAppRuntime(services: AppServices): Promise<AppRuntime> {
  const [settings, database, records, locationAccess] = await Promise.all([
    createSettingsStore(services),
    createDatabaseStore(services),
    createRecordsStore(services),
    createLocationAccessStore(services),
  ]);
  const carConnection = createCarConnectionStore(services.carDisplay);
  const language = createLanguageStore(services, settings);
  const premium = createPremiumStore(services, settings);
  const onboarding = createOnboardingStore({ settings, database, locationAccess });
  const drive = createDriveStore(services.clock, { settings, database });
  const theme = createThemeStore(services, { settings, drive });
  const stores = { settings, database, records, locationAccess, language, onboarding, drive };
  const monitoring = createMonitoringStore(services, { ...stores, carConnection });

  startVoiceAlerts(services.speech, stores);
  startCarDisplay(services, { ...stores, carConnection, monitoring });
  startAutomaticSync(services, stores);
  startEntitlementSync(services, stores);

  return {
    ...stores,
    monitoring,
    premium,
    theme,
    speakTestPhrase: () => speakTestPhrase(services.speech, language.getState().language),
    screen: services.screen,
  };
}
