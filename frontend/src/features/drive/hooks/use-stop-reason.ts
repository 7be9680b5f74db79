import { useStore } from 'zustand';
import { useRuntime } from '@/runtime/runtime.context';
import type { MonitoringStatus } from '../types/drive.types';

/** Excludes `suspended`, which ends as soon as Drive is visible. */
export type StopReason = Exclude<MonitoringStatus, 'active' | 'suspended'>;

/** Returns why monitoring waits for the driver, or `null` when it does not. */
export function useStopReason(): StopReason | null {
  return useStore(useRuntime().monitoring, ({ status }) =>
    status === 'active' || status === 'suspended' ? null : status,
  );
}
