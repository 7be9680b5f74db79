import type { Average, DriveSnapshot, EffectiveLimit, Section } from '@tratta/core';
import type { Tone } from '@/theme/palettes';

/** The section that the car is in, or has just finished. */
export function selectCurrentSection(snapshot: DriveSnapshot): Section | null {
  switch (snapshot.state) {
    case 'inSection':
    case 'joined':
      return snapshot.section;
    case 'exited':
      return snapshot.result.section;
    default:
      return null;
  }
}

export function selectAverage(snapshot: DriveSnapshot): Average | null {
  switch (snapshot.state) {
    case 'inSection':
      return snapshot.average;
    case 'exited':
      return snapshot.result.average;
    default:
      return null;
  }
}

/** `null` away from a section, where the database has no limit. */
export function selectLimit(snapshot: DriveSnapshot): EffectiveLimit | null {
  switch (snapshot.state) {
    case 'approaching':
      return snapshot.upcoming.limit;
    case 'inSection':
    case 'joined':
      return snapshot.limit;
    case 'exited':
      return snapshot.result.limit;
    default:
      return null;
  }
}

/** A frozen average has no colour: it says nothing about the driving since the signal was lost. */
export function selectTone(snapshot: DriveSnapshot): Tone {
  return snapshot.gpsStatus === 'lost' ? 'neutral' : (selectAverage(snapshot)?.status ?? 'neutral');
}

/** True when the current speed is over the section's limit, whatever the average is. */
export function selectIsSpeeding(snapshot: DriveSnapshot): boolean {
  return 'limit' in snapshot && (snapshot.currentSpeedKmh ?? 0) > snapshot.limit.limitKmh;
}
