export type LinkOpener = {
  /** Resolves to `unavailable` if no installed app handles `url`. */
  openUrl(url: string): Promise<'opened' | 'unavailable'>;
  /** Opens this app's page in the system settings. */
  openSystemSettings(): Promise<void>;
};
