import { createApiClient } from '@/api/client';
import { getApiUrl } from '@/config/env';
import type { AppServices } from '../app-services';
import { createDeviceBilling } from './billing.service';
import { createDeviceCarDisplay } from './car-display.service';
import { createDeviceClock } from './clock.service';
import { createDeviceConnectivity } from './connectivity.service';
import { createDeviceFileStorage } from './file-storage.service';
import { createDeviceKeyValueStorage } from './key-value-storage.service';
import { createDeviceLifecycle } from './lifecycle.service';
import { createDeviceLocale } from './locale.service';
import { createDeviceLocation } from './location.service';
import { createDeviceScreen } from './screen.service';
import { createDeviceSpeech } from './speech.service';

/** Call once, at module scope of the entry point: the splash screen stays until `hideSplashScreen`. */
export function createDeviceServices(apiUrl: string = getApiUrl()): AppServices {
  return {
    location: createDeviceLocation(),
    clock: createDeviceClock(),
    speech: createDeviceSpeech(),
    billing: createDeviceBilling(),
    carDisplay: createDeviceCarDisplay(),
    files: createDeviceFileStorage(),
    keyValues: createDeviceKeyValueStorage(),
    connectivity: createDeviceConnectivity(),
    lifecycle: createDeviceLifecycle(),
    locale: createDeviceLocale(),
    screen: createDeviceScreen(),
    apiClient: createApiClient(apiUrl),
  };
}
