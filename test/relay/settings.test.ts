import { readBundleFile } from '../../relay/src/readBundleFile';
import { parseSettings } from '../../relay/src/settings';
import { startRelayProcess } from './support/relayProcess';

test('defaults to 6,000 requests and 32 MiB a minute, and trusts no proxy', () => {
  const settings = parseSettings({});

  expect(settings).toMatchObject({ MAX_REQUESTS_PER_MINUTE: 6000, MAX_POSTED_BYTES_PER_MINUTE: 33_554_432 });
  expect(settings.TRUSTED_PROXIES).toBeUndefined();
});

test('treats an empty variable as unset', () => {
  expect(parseSettings({ PORT: '' }).PORT).toBe(8787);
});

test('splits TRUSTED_PROXIES at commas', () => {
  const settings = parseSettings({ TRUSTED_PROXIES: '127.0.0.1, 192.0.2.0/24' });

  expect(settings.TRUSTED_PROXIES).toEqual(['127.0.0.1', '192.0.2.0/24']);
});

test('names an invalid variable', () => {
  expect(() => parseSettings({ PORT: 'http' })).toThrow('PORT: expected an integer from 0 to 65535');
});

test('omits an invalid DATABASE_URL from the error', () => {
  expect(() => parseSettings({ DATABASE_URL: 'mysql://relay:secret@localhost' })).toThrow(
    new Error('DATABASE_URL: expected a URL such as postgres://user:password@host:5432/database'),
  );
});

test('names a file that is not a content bundle', () => {
  expect(() => readBundleFile('tsconfig.json')).toThrow(
    'Cannot read a content bundle from bundleFile=tsconfig.json',
  );
});

test('exits with a message when DATABASE_URL is not set', async () => {
  await expect(startRelayProcess({})).rejects.toThrow('exitCode=1 relay: DATABASE_URL is not set');
});
