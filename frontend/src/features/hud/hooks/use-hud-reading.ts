import type { DriveSnapshot } from '@tratta/core';
import { useSnapshot } from '@/features/drive/hooks/use-snapshot';
import { useStopReason } from '@/features/drive/hooks/use-stop-reason';
import { selectPrimaryReading, type PrimaryReading } from '@/features/drive/utils/primary-reading';
import { useI18n } from '@/i18n/use-i18n';

/** The HUD has no banner, so it shows the previous section's result until the new average exists. */
function selectHudSnapshot(snapshot: DriveSnapshot): DriveSnapshot {
  if (snapshot.state !== 'inSection' || snapshot.average || !snapshot.previousResult)
    return snapshot;
  // The sign must show the limit that applies now.
  const result = { ...snapshot.previousResult, limit: snapshot.limit };
  return { ...snapshot, state: 'exited', result, upcoming: null };
}

/** The HUD has no notices, so the label reports stopped monitoring or a missing GPS signal. */
export function useHudReading(): PrimaryReading {
  const { drive } = useI18n().messages;
  const reading = useSnapshot((snapshot) =>
    selectPrimaryReading(selectHudSnapshot(snapshot), drive),
  );
  const gpsStatus = useSnapshot((snapshot) => snapshot.gpsStatus);
  const stopReason = useStopReason();

  const createWarning = (label: string): PrimaryReading => ({
    ...reading,
    label,
    statusIcon: 'warning-outline',
  });
  if (stopReason) return createWarning(drive.notMonitoring);
  if (gpsStatus === 'waiting') return createWarning(drive.waitingForGps);
  if (gpsStatus === 'lost') return createWarning(drive.signalLost);
  return reading;
}
