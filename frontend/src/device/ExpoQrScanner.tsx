import { CameraView } from 'expo-camera';
import type { ReactNode } from 'react';

import type { QrScannerProps } from './qr-scanner';

export function ExpoQrScanner({ onScan }: QrScannerProps): ReactNode {
  return <CameraView barcodeScannerSettings={{ barcodeTypes: ['qr'] }} onBarcodeScanned={({ data }) => onScan(data)} />;
}
