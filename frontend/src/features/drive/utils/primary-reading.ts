import type { Average, DriveSnapshot } from '@tratta/core';
import type { IconName } from '@/components/ui/Icon';
import type { Messages } from '@/i18n/catalog';
import type { Tone } from '@/theme/palettes';
import { selectAverage, selectIsSpeeding, selectLimit, selectTone } from './snapshot-selectors';

export const STATUS_ICONS = {
  green: 'checkmark-circle',
  amber: 'alert-circle',
  red: 'warning',
} as const;

interface StatusLine {
  statusIcon: IconName;
  statusText: string;
}

/** The largest figure on Drive and on the HUD. */
export interface PrimaryReading extends Partial<StatusLine> {
  /** The figure is the average during a run and after it, and the current speed otherwise. */
  isAverage: boolean;
  label: string;
  speedKmh: number | null;
  limitKmh: number | null;
  tone: Tone;
  /** The tone of the digits: `tone`, or red for a current speed over the limit. */
  figureTone: Tone;
}

type DriveMessages = Messages['drive'];

function getAverageLabel(snapshot: DriveSnapshot, messages: DriveMessages): string {
  if (snapshot.state === 'exited') {
    return snapshot.result.isEstimated ? messages.estimatedAverage : messages.finalAverage;
  }
  return snapshot.gpsStatus === 'good' ? messages.average : messages.estimatedAverage;
}

function createAverageStatusLine(
  { status, displayedKmh }: Average,
  limitKmh: number,
  messages: DriveMessages,
): StatusLine {
  const texts = {
    green: messages.withinLimit,
    amber: messages.closeToLimit,
    red: messages.formatExcess(displayedKmh - limitKmh),
  };
  return { statusIcon: STATUS_ICONS[status], statusText: texts[status] };
}

function createStateStatusLine(
  { state, gpsStatus }: DriveSnapshot,
  messages: DriveMessages,
): StatusLine | null {
  if (gpsStatus === 'lost') return null;
  switch (state) {
    case 'approaching':
      return { statusIcon: 'flag', statusText: messages.approaching };
    case 'inSection':
      return { statusIcon: 'hourglass-outline', statusText: messages.measuring };
    case 'joined':
      return { statusIcon: 'git-merge-outline', statusText: messages.joined };
    default:
      return null;
  }
}

export function selectPrimaryReading(
  snapshot: DriveSnapshot,
  messages: DriveMessages,
): PrimaryReading {
  const isAverage = snapshot.state === 'inSection' || snapshot.state === 'exited';
  const average = selectAverage(snapshot);
  const limit = selectLimit(snapshot);
  const tone = selectTone(snapshot);

  return {
    isAverage,
    label: isAverage ? getAverageLabel(snapshot, messages) : messages.currentSpeed,
    speedKmh: isAverage ? (average?.displayedKmh ?? null) : snapshot.currentSpeedKmh,
    limitKmh: limit?.limitKmh ?? null,
    tone,
    figureTone: !isAverage && selectIsSpeeding(snapshot) ? 'red' : tone,
    ...(average && limit && tone !== 'neutral'
      ? createAverageStatusLine(average, limit.limitKmh, messages)
      : createStateStatusLine(snapshot, messages)),
  };
}
