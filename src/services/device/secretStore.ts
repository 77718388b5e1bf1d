/** Small values in the Keychain or Keystore. They never enter a backup, but can outlive a reinstall on iOS. */
export type SecretStore = {
  /** Resolves to null if `key` is absent, and rejects if the store cannot be read. */
  readSecret(key: string): Promise<string | null>;
  writeSecret(key: string, value: string): Promise<void>;
  deleteSecret(key: string): Promise<void>;
};
