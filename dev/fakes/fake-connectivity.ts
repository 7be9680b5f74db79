import { AxiosError, type AxiosInstance } from 'axios';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ConnectivityService } from '@/services/app-services';

export interface FakeConnectivity extends ConnectivityService {
  state: StoreApi<{ isOnline: boolean }>;
  setOnline: (isOnline: boolean) => void;
}

/** Adds an interceptor to `apiClient` that rejects its requests while offline. */
export function createFakeConnectivity(
  apiClient: AxiosInstance,
  isInitiallyOnline = true,
): FakeConnectivity {
  const state = createStore(() => ({ isOnline: isInitiallyOnline }));

  apiClient.interceptors.request.use((config) => {
    if (state.getState().isOnline) return config;
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  });

  return {
    state,
    setOnline: (isOnline) => state.setState({ isOnline }),
    isOnline: () => Promise.resolve(state.getState().isOnline),
    subscribeToConnectivity: (listener) => state.subscribe(({ isOnline }) => listener(isOnline)),
  };
}
