const STORAGE_KEY = 'relay';

/**
 * Returns this tab's `relay` query parameter, otherwise the address that `npm run dev` passes in. On null
 * the preview keeps its stand-ins and makes no request.
 */
export function readPreviewRelayUrl(): string | null {
  const queryUrl = new URLSearchParams(location.search).get('relay');
  if (queryUrl) sessionStorage.setItem(STORAGE_KEY, queryUrl);
  return sessionStorage.getItem(STORAGE_KEY) ?? process.env.EXPO_PUBLIC_PREVIEW_RELAY_URL ?? null;
}
