import { createHttpContentClient } from '../../src/services/content/httpContentClient';
import type { Dependencies } from '../../src/services/dependencies';
import { createHttpRelayClient } from '../../src/services/sync/httpRelayClient';
import type { FakeDependencies } from '../fakes/createFakeDependencies';
import { createBrowserFilePicker } from './createBrowserFilePicker';
import { persistNotificationPermission, persistSecretStore } from './persistDeviceState';
import { readPreviewRelayUrl } from './relayUrl';

/** Replaces the stand-ins for which a browser has something real: a file dialog, and a relay if one is running. */
export function createPreviewDependencies(fakes: FakeDependencies): Dependencies {
  persistSecretStore(fakes.secretStore);
  persistNotificationPermission(fakes.notificationScheduler);
  const relayUrl = readPreviewRelayUrl();
  return {
    ...fakes,
    contentClient: relayUrl ? createHttpContentClient(() => relayUrl) : fakes.contentClient,
    filePicker: createBrowserFilePicker(fakes.filePicker),
    relayClient: relayUrl ? createHttpRelayClient(() => relayUrl) : fakes.relayClient,
    TileMapView: null,
  };
}
