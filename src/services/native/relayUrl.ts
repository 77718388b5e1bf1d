import Constants from 'expo-constants';
import { buildEnvironment, resolveRelayUrl } from '../../config/environment';

/** Throws in a release without an HTTPS address. Call it per request, so that the app still works offline. */
export function getRelayUrl(): string {
  return resolveRelayUrl(buildEnvironment, Constants.expoConfig?.hostUri);
}
