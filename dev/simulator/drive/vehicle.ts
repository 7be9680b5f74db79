import { convertKmhToMps, MS_PER_S, type Fix } from '@tratta/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ClockService } from '@/services/app-services';
import { createReceiver } from '../../simulation/receiver';
import { getRoutePose, isInInterval } from '../../simulation/route';
import { advanceDrive, type SimulatedDrive } from './simulated-drive';

const RECEIVER_SEED = 1;

interface VehicleState {
  drive: SimulatedDrive | null;
  hasGpsSignal: boolean;
}

export interface Vehicle {
  state: StoreApi<VehicleState>;
  setSpeedKmh: (speedKmh: number) => void;
}

/** Advances its drive at every tick of `clock`, and reports the position as a phone's GPS would. */
export function createVehicle(clock: ClockService, emitFixes: (fixes: Fix[]) => void): Vehicle {
  const state = createStore<VehicleState>(() => ({ drive: null, hasGpsSignal: true }));
  const receiver = createReceiver(RECEIVER_SEED);
  // The receiver's clock does not follow later changes to the phone's.
  const receiverEpochMs = clock.getWallTimeMs() - clock.getMonotonicTimeMs();
  let previousTimeMs = clock.getMonotonicTimeMs();

  function readFix(drive: SimulatedDrive, monotonicTimeMs: number): Fix | null {
    return receiver.readFix({
      ...getRoutePose(drive.route, drive.distanceM),
      timeMs: receiverEpochMs + monotonicTimeMs,
      speedMps: convertKmhToMps(drive.speedKmh),
      isInTunnel: drive.tunnels.some((tunnel) => isInInterval(tunnel, drive.distanceM)),
    });
  }

  clock.subscribeToTicks(() => {
    const timeMs = clock.getMonotonicTimeMs();
    const durationS = (timeMs - previousTimeMs) / MS_PER_S;
    previousTimeMs = timeMs;

    const { drive, hasGpsSignal } = state.getState();
    if (!drive || durationS === 0) return;
    const advancedDrive = advanceDrive(drive, durationS);
    state.setState({ drive: advancedDrive });

    const fix = readFix(advancedDrive, timeMs);
    if (fix && hasGpsSignal) emitFixes([fix]);
  });

  return {
    state,
    setSpeedKmh: (speedKmh) => {
      const { drive } = state.getState();
      if (drive) state.setState({ drive: { ...drive, plan: { ...drive.plan, speedKmh } } });
    },
  };
}
