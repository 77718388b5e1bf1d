import { Camera, CameraView } from 'expo-camera';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { QrScanner, ScannerViewProps } from '../device/qrScanner';

function NativeScannerView({ onScan, onCameraError }: ScannerViewProps): ReactNode {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onCameraError}
    />
  );
}

export const nativeQrScanner: QrScanner = {
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  ScannerView: NativeScannerView,
};
