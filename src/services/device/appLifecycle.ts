export type AppLifecycle = {
  isForeground(): boolean;
  /** Calls `listener` when the app enters or leaves the foreground. Returns the unsubscribe function. */
  addForegroundListener(listener: (isForeground: boolean) => void): () => void;
};
