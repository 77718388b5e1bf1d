export type BundleDownload =
  | { status: 'downloaded'; bundleJson: string }
  | { status: 'notModified' }
  /** The server answered with an error status or an oversized body. */
  | { status: 'failed' }
  /** No complete response arrived. */
  | { status: 'unreachable' };

export type ContentClient = { downloadBundle(currentVersion: number): Promise<BundleDownload> };
