import { createStore } from 'zustand/vanilla';
import type { CarConnectionStore } from '@/features/car-display/services/car-connection.store';
import type { OnboardingStore } from '@/features/onboarding/types/onboarding.types';
import type { LanguageStore } from '@/features/settings/types/settings.types';
import type { AppServices } from '@/services/app-services';
import { createStopwatch } from '@/state/stopwatch';
import { createTickSubscription } from '@/state/tick-subscription';
import type { MonitoringState, MonitoringStore } from '../types/drive.types';
import type { DriveController } from './drive.store';
import type { LocationAccessController } from './location-access.store';
import { createLocationSubscription } from './location-subscription';
import { createLocationWatchdog } from './location-watchdog';
import {
  isBlockedByAccess,
  resolveMonitoringStatus,
  type RequestedStopReason,
} from './monitoring-status';

const STANDSTILL_SPEED_KMH = 20;
/** Monitoring cannot restart from the background, so this must outlast a traffic jam or a meal. */
const STANDSTILL_TIMEOUT_MS = 2 * 60 * 60 * 1000;

interface MonitoringDependencies {
  carConnection: CarConnectionStore;
  drive: DriveController;
  language: LanguageStore;
  locationAccess: LocationAccessController;
  onboarding: OnboardingStore;
}

/** Decides when location updates and ticks run, and passes both to the drive store. */
export function createMonitoringStore(
  services: AppServices,
  { carConnection, drive, language, locationAccess, onboarding }: MonitoringDependencies,
): MonitoringStore {
  const { clock, lifecycle } = services;
  const store = createStore<MonitoringState>(() => ({
    status: 'suspended',
    hasStandstillNotice: false,
  }));
  const subscription = createLocationSubscription(services, {
    onFixes: (fixes) => {
      watchdog.resetTimeouts();
      drive.processFixes(fixes);
    },
    onFailure: updateStatus,
  });
  const watchdog = createLocationWatchdog(clock, locationAccess, subscription);
  const ticks = createTickSubscription(clock, handleTick);
  const standstillStopwatch = createStopwatch(clock);
  let stopReason: RequestedStopReason | null = null;

  function isInUse(): boolean {
    return lifecycle.isForeground() || carConnection.getState().isConnected;
  }

  function updateStatus(): void {
    const access = locationAccess.getState();
    const status = resolveMonitoringStatus({
      isFirstRunFinished: onboarding.getState().step === null,
      access,
      stopReason,
      isInUse: isInUse(),
      hasBackgroundSubscription: subscription.getMode() === 'background',
    });
    const preferredMode = access.permission === 'always' ? 'background' : 'foreground';
    subscription.setRequest(status === 'active' ? { preferredMode, ...language.getState() } : null);
    ticks.setEnabled(status === 'active' || (isBlockedByAccess(status) && isInUse()));
    if (status === store.getState().status) return;
    watchdog.resetTimeouts();
    // In this order no subscriber sees `active` together with the snapshot of a stopped drive.
    if (status === 'active') drive.startDrive();
    store.setState({ status });
    if (status !== 'active') drive.stopDrive(status);
  }

  function setStopReason(reason: RequestedStopReason | null): void {
    stopReason = reason;
    updateStatus();
  }

  function checkStandstill(): void {
    const { state, currentSpeedKmh } = drive.getState().snapshot;
    if (isInUse() || state === 'inSection' || (currentSpeedKmh ?? 0) >= STANDSTILL_SPEED_KMH) {
      standstillStopwatch.restart();
    } else if (standstillStopwatch.getElapsedMs() >= STANDSTILL_TIMEOUT_MS) {
      store.setState({ hasStandstillNotice: true });
      setStopReason('stoppedAtStandstill');
    }
  }

  function handleTick(): void {
    if (store.getState().status === 'active') {
      drive.processTick();
      checkStandstill();
    }
    watchdog.checkTimeouts(drive.getState().snapshot.gpsStatus === 'estimated');
  }

  function handleUsageChange(): void {
    standstillStopwatch.restart();
    if (stopReason === 'stoppedAtStandstill' && isInUse()) stopReason = null;
    updateStatus();
  }

  function dismissStandstillNotice(): void {
    store.setState({ hasStandstillNotice: false });
  }

  lifecycle.subscribeToForeground(handleUsageChange);
  carConnection.subscribe(handleUsageChange);
  language.subscribe(updateStatus);
  locationAccess.subscribe(updateStatus);
  onboarding.subscribe(updateStatus);
  drive.subscribeToRunEvents((event) => {
    if (event.type === 'entered') dismissStandstillNotice();
  });
  updateStatus();

  return {
    ...store,
    pauseMonitoring: () => setStopReason('paused'),
    resumeMonitoring: () => setStopReason(null),
    dismissStandstillNotice,
  };
}
