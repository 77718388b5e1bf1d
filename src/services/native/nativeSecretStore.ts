import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';
import type { SecretStore } from '../device/secretStore';

const STORE_OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const nativeSecretStore: SecretStore = {
  readSecret: (key) => getItemAsync(key, STORE_OPTIONS),
  writeSecret: (key, value) => setItemAsync(key, value, STORE_OPTIONS),
  deleteSecret: (key) => deleteItemAsync(key, STORE_OPTIONS),
};
