import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import type { Coordinates } from '../../utils/places/distance';
import type { LocationProvider } from '../device/locationProvider';

const POSITION_TIMEOUT_MS = 15_000;
const MAX_POSITION_AGE_MS = 60_000;

async function readPosition(): Promise<Coordinates | null> {
  try {
    const { coords } =
      (await getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
      (await getCurrentPositionAsync({ accuracy: Accuracy.Balanced, mayShowUserSettingsDialog: false }));
    return { lat: coords.latitude, lon: coords.longitude };
  } catch {
    return null; // expo-location rejects while location services are off.
  }
}

export const nativeLocationProvider: LocationProvider = {
  hasPermission: async () => (await getForegroundPermissionsAsync()).granted,
  async requestPermission() {
    await requestForegroundPermissionsAsync();
  },
  getPosition() {
    // getCurrentPositionAsync has no timeout option.
    const timeout = new Promise<null>((resolve) => setTimeout(() => resolve(null), POSITION_TIMEOUT_MS));
    return Promise.race([readPosition(), timeout]);
  },
};
