import type { LocationAccess } from '@/services/app-services';
import type { MonitoringStatus } from '../types/drive.types';

interface MonitoringConditions {
  isFirstRunFinished: boolean;
  access: LocationAccess;
  /** Why monitoring was stopped although location is available, or `null`. */
  stopReason: RequestedStopReason | null;
  /** True in the foreground, and while a car is connected. */
  isInUse: boolean;
  hasBackgroundSubscription: boolean;
}

export type RequestedStopReason = Extract<MonitoringStatus, 'paused' | 'stoppedAtStandstill'>;

export function resolveMonitoringStatus(conditions: MonitoringConditions): MonitoringStatus {
  const { permission, isPrecise, areServicesEnabled } = conditions.access;
  if (!conditions.isFirstRunFinished) return 'suspended';
  // First, because iOS also reports the permission as denied while location services are off.
  if (!areServicesEnabled) return 'servicesDisabled';
  if (permission === 'denied' || permission === 'undetermined') return 'permissionDenied';
  if (!isPrecise) return 'preciseLocationDisabled';
  if (conditions.stopReason) return conditions.stopReason;
  // Monitoring continues in the background, but a launch by the system does not start it there.
  const canContinue = permission === 'always' && conditions.hasBackgroundSubscription;
  return conditions.isInUse || canContinue ? 'active' : 'suspended';
}

export function isBlockedByAccess(status: MonitoringStatus): boolean {
  return (
    status === 'servicesDisabled' ||
    status === 'permissionDenied' ||
    status === 'preciseLocationDisabled'
  );
}
