import type { ReactElement } from 'react';
import { IconCaption } from '@/components/ui/IconCaption';
import { useI18n } from '@/i18n/use-i18n';
import { usePalette } from '@/theme/theme.context';
import { useSnapshot } from '../hooks/use-snapshot';
import { useStopReason } from '../hooks/use-stop-reason';

export function GpsStatusCaption(): ReactElement {
  const { secondaryText, tones } = usePalette();
  const { drive } = useI18n().messages;
  const gpsStatus = useSnapshot((snapshot) => snapshot.gpsStatus);
  const stopReason = useStopReason();

  if (stopReason)
    return <IconCaption icon="navigate-outline" text={drive.notMonitoring} color={secondaryText} />;

  const texts = {
    good: drive.gpsGood,
    waiting: drive.waitingForGps,
    estimated: drive.noGps,
    lost: drive.signalLost,
  };
  return (
    <IconCaption
      icon="navigate"
      text={texts[gpsStatus]}
      color={secondaryText}
      iconColor={gpsStatus === 'good' ? tones.green.icon : tones.amber.icon}
    />
  );
}
