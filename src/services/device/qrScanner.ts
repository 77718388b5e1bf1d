import type { ComponentType } from 'react';

export type ScannerViewProps = {
  /** Called repeatedly for as long as a QR code is visible. */
  onScan: (qrText: string) => void;
  onCameraError: () => void;
};

export type QrScanner = {
  /** Shows the system prompt if the user can still be asked. Resolves to whether access is granted. */
  requestPermission(): Promise<boolean>;
  /** A camera preview that fills its parent. Mount it only with permission. */
  ScannerView: ComponentType<ScannerViewProps>;
};
