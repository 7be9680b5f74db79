import type { SectionsPayload } from '@tratta/core';
import type { AxiosInstance } from 'axios';
import type { AppServices, LocationAccess } from '@/services/app-services';
import { createBackingStore, type BackingStore } from './backing-store';
import { createFakeApiClient } from './fake-api-client';
import { createFakeBilling, type FakeBilling } from './fake-billing';
import { createFakeCarDisplay, type FakeCarDisplay } from './fake-car-display';
import { createFakeClock, type FakeClock } from './fake-clock';
import { createFakeConnectivity, type FakeConnectivity } from './fake-connectivity';
import { createFakeFileStorage, type FakeFileStorage } from './fake-file-storage';
import { createFakeKeyValueStorage, type FakeKeyValueStorage } from './fake-key-value-storage';
import { createFakeLifecycle, type FakeLifecycle } from './fake-lifecycle';
import { createFakeLocale, type FakeLocale } from './fake-locale';
import { createFakeLocation, type FakeLocation } from './fake-location';
import { createFakeScreen, type FakeScreen } from './fake-screen';
import { createFakeSpeech, type FakeSpeech } from './fake-speech';

interface FakeServicesOptions {
  /** The `backingStore` of an earlier result relaunches the app on the same phone. */
  backingStore?: BackingStore;
  /** A client for a listening server. Pass a new one for each launch. */
  apiClient?: AxiosInstance;
  /** Served from memory when `apiClient` is omitted. With neither, every request fails. */
  sectionsPayload?: SectionsPayload;
  locationAccess?: Partial<LocationAccess>;
  wallTimeMs?: number;
  isOnline?: boolean;
  isForeground?: boolean;
  languageTags?: string[];
  carRefreshIntervalMs?: number;
}

/** A fake's `state` store holds its switches and its call log: use `setState` and `getState`. */
export interface FakeServices extends AppServices {
  backingStore: BackingStore;
  location: FakeLocation;
  clock: FakeClock;
  speech: FakeSpeech;
  billing: FakeBilling;
  carDisplay: FakeCarDisplay;
  files: FakeFileStorage;
  keyValues: FakeKeyValueStorage;
  connectivity: FakeConnectivity;
  lifecycle: FakeLifecycle;
  locale: FakeLocale;
  screen: FakeScreen;
}

/** By default: a fresh install, online, in English, whose user allows both location prompts. */
export function createFakeServices(options: FakeServicesOptions = {}): FakeServices {
  const backingStore = options.backingStore ?? createBackingStore();
  const apiClient = options.apiClient ?? createFakeApiClient(() => options.sectionsPayload);
  const location = createFakeLocation(backingStore);
  if (options.locationAccess) location.setAccess(options.locationAccess);

  return {
    backingStore,
    apiClient,
    location,
    clock: createFakeClock(options.wallTimeMs),
    speech: createFakeSpeech(),
    billing: createFakeBilling(backingStore),
    carDisplay: createFakeCarDisplay(options.carRefreshIntervalMs),
    files: createFakeFileStorage(backingStore),
    keyValues: createFakeKeyValueStorage(backingStore),
    connectivity: createFakeConnectivity(apiClient, options.isOnline),
    lifecycle: createFakeLifecycle(options.isForeground),
    locale: createFakeLocale(options.languageTags),
    screen: createFakeScreen(),
  };
}
