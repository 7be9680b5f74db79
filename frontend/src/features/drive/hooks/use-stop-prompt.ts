import { useStore } from 'zustand';
import type { NoticeProps } from '@/components/ui/Notice';
import { useI18n } from '@/i18n/use-i18n';
import { useRuntime } from '@/runtime/runtime.context';
import type { StopReason } from './use-stop-reason';

export function useStopPrompt(reason: StopReason): Required<NoticeProps> {
  const { drive } = useI18n().messages;
  const { monitoring, locationAccess } = useRuntime();
  // After a one-time permission expires, the system prompt is available again.
  const canRequestPermission = useStore(
    locationAccess,
    ({ permission }) => permission === 'undetermined',
  );

  const resume = { label: drive.resume, onPress: monitoring.resumeMonitoring };
  const openSettings = {
    label: drive.openSettings,
    onPress: (): void => void locationAccess.openSystemSettings(),
  };
  const requestPermission = {
    label: drive.allowLocation,
    onPress: (): void => void locationAccess.requestForegroundPermission(),
  };
  const locationOff = {
    icon: 'location-outline',
    tone: 'amber',
    title: drive.locationOff,
  } as const;

  switch (reason) {
    case 'paused':
      return {
        icon: 'pause',
        tone: 'neutral',
        title: drive.paused,
        body: drive.pausedDetail,
        action: resume,
      };
    case 'stoppedAtStandstill':
      return {
        icon: 'battery-half-outline',
        tone: 'neutral',
        title: drive.standstillStop,
        body: drive.standstillStopDetail,
        action: resume,
      };
    case 'permissionDenied':
      return {
        ...locationOff,
        body: drive.permissionDeniedDetail,
        action: canRequestPermission ? requestPermission : openSettings,
      };
    case 'servicesDisabled':
      return { ...locationOff, body: drive.servicesDisabledDetail, action: openSettings };
    case 'preciseLocationDisabled':
      return {
        icon: 'locate-outline',
        tone: 'amber',
        title: drive.preciseLocationOff,
        body: drive.preciseLocationOffDetail,
        action: openSettings,
      };
  }
}
