export type ListenerRegistry = {
  /** Returns the unsubscribe function. */
  addListener: (key: string, listener: () => void) => () => void;
  notifyListeners: (key: string) => void;
  notifyAllListeners: () => void;
};

/** Does not use node:events, because the in-memory store also runs in a browser. */
export function createListenerRegistry(): ListenerRegistry {
  const listenersByKey = new Map<string, Set<() => void>>();

  function notifyListeners(key: string): void {
    listenersByKey.get(key)?.forEach((listener) => listener());
  }

  return {
    addListener(key, listener) {
      const listeners = listenersByKey.get(key) ?? new Set();
      listenersByKey.set(key, listeners.add(listener));
      return () => {
        if (listeners.delete(listener) && listeners.size === 0) listenersByKey.delete(key);
      };
    },
    notifyListeners,
    notifyAllListeners: () => [...listenersByKey.keys()].forEach(notifyListeners),
  };
}
