import { useEffect } from 'react';
import type { QrScanner, ScannerViewProps } from '../../src/services/device/qrScanner';

export type FakeQrScanner = QrScanner & {
  isPermissionGranted: boolean;
  /** The callbacks of the mounted view, or null while the camera is off. */
  mountedView: ScannerViewProps | null;
};

export function createFakeQrScanner(): FakeQrScanner {
  function registerView(viewProps: ScannerViewProps): () => void {
    qrScanner.mountedView = viewProps;
    return () => void (qrScanner.mountedView = null);
  }

  const qrScanner: FakeQrScanner = {
    isPermissionGranted: true,
    mountedView: null,
    requestPermission: async () => qrScanner.isPermissionGranted,
    ScannerView: function FakeScannerView(viewProps) {
      useEffect(() => registerView(viewProps), [viewProps]);
      return null;
    },
  };
  return qrScanner;
}
