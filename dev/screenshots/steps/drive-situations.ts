import type { Step } from '../screen-state';
import { advanceTime, disableGps, driveToFraction, setSpeed, startDrive } from './simulator-steps';

/** The situations that Drive, the HUD and the car display all show. Each follows first run. */
export const DRIVE_SITUATIONS = {
  idle: [startDrive({ leadInM: 4000, speedKmh: 124 }), advanceTime(15)],
  green: [driveToFraction(0.33), setSpeed(123), advanceTime(3)],
  amber: [startDrive({ speedKmh: 129 }), driveToFraction(0.62)],
  red: [startDrive({ preset: 'overLimit' }), driveToFraction(0.49), setSpeed(131), advanceTime(3)],
  targetBelow60: [startDrive({ speedKmh: 151 }), driveToFraction(0.92)],
  signalLost: [driveToFraction(0.2), disableGps(), advanceTime(130)],
} satisfies Record<string, Step[]>;
