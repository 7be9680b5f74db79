import type { DriveSnapshot, Position } from '@tratta/core';
import type { LocationAccess } from '@/services/app-services';
import type { ReadableStore } from '@/state/readable-store';

/** Memory only. */
export interface DriveState {
  snapshot: DriveSnapshot;
  /** The latest position, for the sunset time. */
  position: Position | null;
  isRaining: boolean;
}

export interface DriveStore extends ReadableStore<DriveState> {
  setRaining: (isRaining: boolean) => void;
}

export type MonitoringStatus =
  | 'active'
  /** First run is unfinished, or the app is in the background with no car and no background mode. */
  | 'suspended'
  | 'paused'
  | 'permissionDenied'
  | 'servicesDisabled'
  | 'preciseLocationDisabled'
  | 'stoppedAtStandstill';

export interface MonitoringState {
  status: MonitoringStatus;
  /** True from a standstill stop until the driver dismisses its notice or enters a section. */
  hasStandstillNotice: boolean;
}

export interface MonitoringStore extends ReadableStore<MonitoringState> {
  pauseMonitoring: () => void;
  resumeMonitoring: () => void;
  dismissStandstillNotice: () => void;
}

/** No method rejects. */
export interface LocationAccessStore extends ReadableStore<LocationAccess> {
  requestForegroundPermission: () => Promise<void>;
  openSystemSettings: () => Promise<void>;
}
