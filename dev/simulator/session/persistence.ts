import AsyncStorage from '@react-native-async-storage/async-storage';
import type { StoreApi } from 'zustand/vanilla';

/**
 * Loads `store` from `key` and saves every later change. Resolves to a function that stops saving
 * and removes the stored value.
 */
export async function persistStore<State>(
  key: string,
  store: StoreApi<State>,
): Promise<() => Promise<void>> {
  const storedJson = await AsyncStorage.getItem(key);
  if (storedJson) store.setState(JSON.parse(storedJson) as Partial<State>);
  const unsubscribe = store.subscribe((state) => {
    void AsyncStorage.setItem(key, JSON.stringify(state));
  });
  return () => {
    unsubscribe();
    return AsyncStorage.removeItem(key);
  };
}
