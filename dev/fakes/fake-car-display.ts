import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CarDisplayService, CarPanel } from '@/services/app-services';
import { createEmitter } from './emitter';

const ANDROID_AUTO_REFRESH_INTERVAL_MS = 1000;

/** Keeps memory flat over a long simulated drive. */
const MAX_PANEL_COUNT = 2000;

interface FakeCarDisplayState {
  isConnected: boolean;
  /** The panels passed to `showPanel`, oldest first. */
  panels: CarPanel[];
}

export interface FakeCarDisplay extends CarDisplayService {
  state: StoreApi<FakeCarDisplayState>;
  setConnected: (isConnected: boolean) => void;
  pressMuteAction: () => void;
  getLatestPanel: () => CarPanel | undefined;
}

export function createFakeCarDisplay(
  minRefreshIntervalMs = ANDROID_AUTO_REFRESH_INTERVAL_MS,
): FakeCarDisplay {
  const state = createStore<FakeCarDisplayState>(() => ({ isConnected: false, panels: [] }));
  const muteActions = createEmitter();

  return {
    state,
    minRefreshIntervalMs,
    setConnected: (isConnected) => state.setState({ isConnected }),
    pressMuteAction: () => muteActions.emit(),
    getLatestPanel: () => state.getState().panels.at(-1),
    subscribeToConnection: (listener) => {
      if (state.getState().isConnected) listener(true);
      return state.subscribe(({ isConnected }, previous) => {
        if (isConnected !== previous.isConnected) listener(isConnected);
      });
    },
    subscribeToMuteAction: muteActions.subscribe,
    showPanel: (panel) =>
      state.setState({ panels: [...state.getState().panels, panel].slice(-MAX_PANEL_COUNT) }),
  };
}
