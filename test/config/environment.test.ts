import { resolveRelayUrl } from '../../src/config/environment';

test('uses the configured HTTPS address in a release, without its trailing slash', () => {
  const relayUrl = resolveRelayUrl({ configuredRelayUrl: 'https://relay.example/', isRelease: true });

  expect(relayUrl).toBe('https://relay.example');
});

test.each([undefined, '', 'http://relay.example', 'relay.example', 'https://'])(
  'rejects %p in a release',
  (configuredRelayUrl) => {
    expect(() => resolveRelayUrl({ configuredRelayUrl, isRelease: true }, '192.0.2.7:8081')).toThrow(
      'A release build requires an https:// URL in EXPO_PUBLIC_RELAY_URL',
    );
  },
);

test.each([
  ['192.0.2.7:8081', 'http://192.0.2.7:8787'],
  ['[2001:db8::7]:8081', 'http://[2001:db8::7]:8787'],
  [undefined, 'http://localhost:8787'],
])('finds the development relay on the dev server host %p', (devServerHost, expectedUrl) => {
  expect(resolveRelayUrl({ configuredRelayUrl: undefined, isRelease: false }, devServerHost)).toBe(
    expectedUrl,
  );
});

test('prefers a configured address in development', () => {
  const environment = { configuredRelayUrl: 'http://192.0.2.9:9000', isRelease: false };

  expect(resolveRelayUrl(environment, '192.0.2.7:8081')).toBe('http://192.0.2.9:9000');
});
