import {
  createSectionIndex,
  sanitizeFix,
  type EngineContext,
  type Fix,
  type RunEvent,
} from '@tratta/core';
import { createStore } from 'zustand/vanilla';
import type { DatabaseStore } from '@/features/sections/types/database.types';
import type { SettingsStore } from '@/features/settings/types/settings.types';
import type { ClockService } from '@/services/app-services';
import { createStopwatch } from '@/state/stopwatch';
import type { DriveState, DriveStore, MonitoringStatus } from '../types/drive.types';
import { createEngineSession } from './engine-session';
import { isBlockedByAccess } from './monitoring-status';

/** A shorter suspension is a GPS gap, so a switch to another app keeps the run and the rain limit. */
const MAX_SUSPENSION_MS = 15 * 60 * 1000;

type InactiveStatus = Exclude<MonitoringStatus, 'active'>;

/** Adds the methods that only other stores call. */
export interface DriveController extends DriveStore {
  processFixes: (fixes: Fix[]) => void;
  processTick: () => void;
  startDrive: () => void;
  stopDrive: (status: InactiveStatus) => void;
  subscribeToRunEvents: (listener: (event: RunEvent) => void) => void;
}

export function createDriveStore(
  clock: ClockService,
  { settings, database }: { settings: SettingsStore; database: DatabaseStore },
): DriveController {
  const eventListeners: ((event: RunEvent) => void)[] = [];
  const suspensionStopwatch = createStopwatch(clock);
  let index = createSectionIndex(database.getState().database?.sections ?? []);
  let isRaining = false;
  let position: DriveState['position'] = null;
  let isSuspended = false;
  let session = createEngineSession(clock, getContext);
  const store = createStore<DriveState>(selectState);

  function getContext(): EngineContext {
    const { marginKmh, vehicleClass, isNewDriver } = settings.getState();
    return { index, marginKmh, profile: { vehicleClass, isNewDriver, isRaining } };
  }

  function selectState(): DriveState {
    return { snapshot: session.getSnapshot(), position, isRaining };
  }

  function publishState(events: RunEvent[]): void {
    store.setState(selectState());
    for (const event of events) eventListeners.forEach((listener) => listener(event));
  }

  function processFixes(fixes: Fix[]): void {
    // A coarse network fix carries the phone's time, and an invalid one would move the sunset.
    const usableFixes = fixes.filter((fix) => sanitizeFix(fix) !== null);
    const lastFix = usableFixes.at(-1);
    if (lastFix) position = { lat: lastFix.lat, lon: lastFix.lon };
    publishState(session.processFixes(usableFixes));
  }

  function processTick(): void {
    publishState(session.processTick());
  }

  function startDrive(): void {
    const hasExpired = isSuspended && suspensionStopwatch.getElapsedMs() >= MAX_SUSPENSION_MS;
    if (hasExpired) isRaining = false;
    if (hasExpired || !isSuspended) session = createEngineSession(clock, getContext);
    publishState(session.resumeSession());
  }

  function stopDrive(status: InactiveStatus): void {
    isSuspended = status === 'suspended';
    if (isSuspended) return suspensionStopwatch.restart();
    isRaining = false;
    publishState(session.interruptRun(isBlockedByAccess(status) ? 'permissionLost' : 'paused'));
  }

  function setRaining(nextIsRaining: boolean): void {
    isRaining = nextIsRaining;
    publishState([]);
  }

  settings.subscribe(() => publishState([]));
  database.subscribe((state, previousState) => {
    if (state.database === previousState.database) return;
    index = createSectionIndex(state.database?.sections ?? []);
  });

  return {
    ...store,
    setRaining,
    processFixes,
    processTick,
    startDrive,
    stopDrive,
    subscribeToRunEvents: (listener) => void eventListeners.push(listener),
  };
}
