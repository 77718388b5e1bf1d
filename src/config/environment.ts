export const DEVELOPMENT_RELAY_PORT = 8787;

type BuildEnvironment = { configuredRelayUrl: string | undefined; isRelease: boolean };

/** Expo replaces both expressions with their values when it bundles the app. */
export const buildEnvironment: BuildEnvironment = {
  configuredRelayUrl: process.env.EXPO_PUBLIC_RELAY_URL,
  isRelease: process.env.NODE_ENV === 'production',
};

/** Returns the relay's base URL without a trailing slash. `devServerHost` is a host with an optional port. */
export function resolveRelayUrl(
  { configuredRelayUrl = '', isRelease }: BuildEnvironment,
  devServerHost = 'localhost',
): string {
  const relayUrl = configuredRelayUrl.trim().replace(/\/+$/, '');
  if (isRelease && !/^https:\/\/[^\s?#]+$/i.test(relayUrl)) {
    throw new Error(`A release build requires an https:// URL in EXPO_PUBLIC_RELAY_URL, got "${relayUrl}"`);
  }
  return relayUrl || `http://${new URL(`http://${devServerHost}`).hostname}:${DEVELOPMENT_RELAY_PORT}`;
}
