import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import type { ConnectivityService } from '../app-services';

/** An unknown state (`null`) counts as online, so that it never blocks the first download. */
function isOnlineState(state: NetInfoState): boolean {
  return state.isConnected !== false;
}

export function createDeviceConnectivity(): ConnectivityService {
  // By default NetInfo on iOS requests a Google address every 60 s.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    isOnline: async () => isOnlineState(await NetInfo.fetch()),
    subscribeToConnectivity: (listener) =>
      NetInfo.addEventListener((state) => listener(isOnlineState(state))),
  };
}
