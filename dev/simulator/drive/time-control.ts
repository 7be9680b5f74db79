import { createStore } from 'zustand/vanilla';
import type { ReadableStore } from '@/state/readable-store';
import type { FakeClock } from '../../fakes/fake-clock';

const STEP_MS = 1000;

export interface TimeControl {
  state: ReadableStore<{ timeScale: number }>;
  /** Simulated seconds per real second. 0 pauses the clock. */
  setTimeScale: (timeScale: number) => void;
}

/** Runs `clock` from a real timer, at first in real time. */
export function createTimeControl(clock: FakeClock): TimeControl {
  const state = createStore(() => ({ timeScale: 0 }));
  let timer: ReturnType<typeof setInterval> | undefined;

  function setTimeScale(timeScale: number): void {
    clearInterval(timer);
    if (timeScale > 0) timer = setInterval(() => clock.advanceTime(STEP_MS), STEP_MS / timeScale);
    state.setState({ timeScale });
  }

  setTimeScale(1);
  return { state, setTimeScale };
}
