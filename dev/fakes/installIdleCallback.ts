/** React Native defines these globals. Safari and Jest do not. */
export function installIdleCallback(): void {
  if ('requestIdleCallback' in globalThis) return;
  Object.assign(globalThis, {
    requestIdleCallback: (callback: () => void) => setTimeout(callback),
    cancelIdleCallback: (handle: ReturnType<typeof setTimeout>) => clearTimeout(handle),
  });
}
