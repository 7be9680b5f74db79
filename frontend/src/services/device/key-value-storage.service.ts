import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../app-services';

export function createDeviceKeyValueStorage(): KeyValueStorage {
  return {
    getItem: (key) => AsyncStorage.getItem(key),
    setItem: (key, value) => AsyncStorage.setItem(key, value),
  };
}
