import { reloadAppAsync } from 'expo';
import type { StoreApi } from 'zustand/vanilla';
import { createApiClient } from '@/api/client';
import { getApiUrl } from '@/config/env';
import type { AppRuntime } from '@/runtime/app-runtime';
import { createAppRuntime } from '@/runtime/create-app-runtime';
import type { AppServices } from '@/services/app-services';
import { createFakeServices, type FakeServices } from '../../fakes/create-fake-services';
import { startDefaultDrive, startDrive } from '../drive/start-drive';
import type { DrivePlan } from '../drive/simulated-drive';
import { createTimeControl, type TimeControl } from '../drive/time-control';
import { createVehicle, type Vehicle } from '../drive/vehicle';
import { persistStore } from './persistence';
import {
  connectSystemSettings,
  createSystemSettingsStore,
  type SystemSettings,
} from './system-settings';

const BACKING_STORE_KEY = 'simulator.backingStore';
const SYSTEM_SETTINGS_KEY = 'simulator.systemSettings';

/** One launch of the app, with everything that the simulator controls around it. */
export interface SimulatorSession {
  runtime: AppRuntime;
  runtimePromise: Promise<AppRuntime>;
  fakes: FakeServices;
  /** When true, the app uses `fakes.location` and `fakes.billing` and no other fake. */
  hasDeviceAdapters: boolean;
  systemSettings: StoreApi<SystemSettings>;
  timeControl: TimeControl;
  vehicle: Vehicle;
  startDrive: (plan: DrivePlan) => void;
  /** Clears fake storage, the permission and the purchase, then relaunches. */
  resetApp: () => Promise<void>;
}

async function loadDeviceServices({ location, billing }: FakeServices): Promise<AppServices> {
  // Imported on demand, because the native modules throw when a browser evaluates them.
  const { createDeviceServices } = await import('@/services/device/create-device-services');
  return { ...createDeviceServices(), location, billing };
}

export async function createSimulatorSession(
  hasDeviceAdapters: boolean,
): Promise<SimulatorSession> {
  const fakes = createFakeServices({ apiClient: createApiClient(getApiUrl()) });
  const systemSettings = createSystemSettingsStore();
  const clearBackingStore = await persistStore(BACKING_STORE_KEY, fakes.backingStore);
  await persistStore(SYSTEM_SETTINGS_KEY, systemSettings);
  connectSystemSettings(systemSettings, fakes);
  fakes.carDisplay.setConnected(true);

  const services = hasDeviceAdapters ? await loadDeviceServices(fakes) : fakes;
  // The vehicle subscribes to the clock first, so each fix precedes the app's tick of that second.
  const vehicle = createVehicle(services.clock, fakes.location.emitFixes);
  const runtimePromise = createAppRuntime(services);
  const runtime = await runtimePromise;
  void startDefaultDrive(runtime, vehicle);

  return {
    runtime,
    runtimePromise,
    fakes,
    hasDeviceAdapters,
    systemSettings,
    timeControl: createTimeControl(fakes.clock),
    vehicle,
    startDrive: (plan) => startDrive(runtime, vehicle, plan),
    resetApp: async () => {
      await clearBackingStore();
      await reloadAppAsync();
    },
  };
}
