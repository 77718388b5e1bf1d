/** The operating system's own backup of app data: iCloud, or Android's Auto Backup. */
export type SystemBackup = {
  /** Excludes the documents directory, which holds the database and the photos. */
  excludeDocuments(): Promise<void>;
};
