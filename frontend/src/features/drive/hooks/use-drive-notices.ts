import type { DriveSnapshot, RunResult } from '@tratta/core';
import { useStore } from 'zustand';
import type { NoticeProps } from '@/components/ui/Notice';
import type { Messages } from '@/i18n/catalog';
import { useI18n } from '@/i18n/use-i18n';
import { useRuntime } from '@/runtime/runtime.context';
import { STATUS_ICONS } from '../utils/primary-reading';
import { selectCurrentSection } from '../utils/snapshot-selectors';
import { useSnapshot } from './use-snapshot';

function createResultNotice({ average, isEstimated }: RunResult, { drive }: Messages): NoticeProps {
  const formatAverage = isEstimated ? drive.formatEstimatedResult : drive.formatResult;
  return {
    icon: STATUS_ICONS[average.status],
    tone: average.status,
    title: `${drive.sectionEnded} · ${formatAverage(average.displayedKmh)}`,
  };
}

function selectRunNotice(snapshot: DriveSnapshot, messages: Messages): NoticeProps | null {
  switch (snapshot.state) {
    case 'inSection':
      return snapshot.previousResult && createResultNotice(snapshot.previousResult, messages);
    case 'exited':
      return { icon: 'flag', title: messages.drive.sectionEnded };
    case 'abandoned':
      return {
        icon: 'exit-outline',
        title: messages.drive.abandoned[snapshot.reason],
        body: messages.drive.abandonedDetail,
      };
    default:
      return null;
  }
}

/** Outside a section, the header shows the GPS status. */
function selectGpsNotice(
  { state, gpsStatus }: DriveSnapshot,
  { drive }: Messages,
): NoticeProps | null {
  if (state !== 'inSection' && state !== 'joined') return null;
  if (gpsStatus === 'lost')
    return {
      icon: 'warning-outline',
      tone: 'amber',
      title: drive.signalLost,
      body: drive.signalLostDetail,
    };
  if (gpsStatus === 'estimated')
    return { icon: 'radio-outline', title: drive.noGps, body: drive.estimating };
  return null;
}

function selectDataQualityNotice(
  snapshot: DriveSnapshot,
  { common }: Messages,
): NoticeProps | null {
  const section =
    snapshot.state === 'approaching' ? snapshot.upcoming.section : selectCurrentSection(snapshot);
  if (section?.positionUnverified)
    return {
      icon: 'help-circle-outline',
      title: common.positionUnverified,
      body: common.followSigns,
    };
  return section?.lengthUncertain
    ? { icon: 'help-circle-outline', title: common.lengthUncertain }
    : null;
}

/** Returns the notices that apply now, most urgent first. */
export function useDriveNotices(): NoticeProps[] {
  const { messages } = useI18n();
  const { monitoring, locationAccess } = useRuntime();
  const { status, hasStandstillNotice } = useStore(monitoring);
  const isForegroundOnly = useStore(
    locationAccess,
    ({ permission }) => permission === 'whileInUse',
  );
  const runNotice = useSnapshot((snapshot) => selectRunNotice(snapshot, messages));
  const gpsNotice = useSnapshot((snapshot) => selectGpsNotice(snapshot, messages));
  const dataQualityNotice = useSnapshot((snapshot) => selectDataQualityNotice(snapshot, messages));

  const notices = [runNotice, gpsNotice, dataQualityNotice].filter((notice) => notice !== null);
  if (status !== 'active') return notices;

  if (hasStandstillNotice) {
    notices.push({
      icon: 'battery-half-outline',
      title: messages.drive.standstillStop,
      body: messages.drive.standstillResumed,
      action: { label: messages.drive.dismiss, onPress: monitoring.dismissStandstillNotice },
    });
  }
  if (isForegroundOnly) {
    notices.push({
      icon: 'phone-portrait-outline',
      title: messages.drive.foregroundOnly,
      action: {
        label: messages.drive.changePermission,
        onPress: () => void locationAccess.openSystemSettings(),
      },
    });
  }
  return notices;
}
