import { type BarcodeScanningResult, CameraView, useCameraPermissions } from 'expo-camera';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { LoadingState } from '@/components/QueryView';
import { useOnForeground } from '@/hooks/use-clock';
import { RADII } from '@/theme/metrics';

import type { QrScannerProps } from './qr-scanner';

export function ExpoQrScanner({ onScan }: QrScannerProps): ReactNode {
  const { t } = useTranslation();
  const [permission, requestPermission, refreshPermission] = useCameraPermissions({ request: true });
  const [hasMountError, setHasMountError] = useState(false);
  const hasScannedRef = useRef(false);
  // The user can return from the system settings with the permission granted.
  useOnForeground(() => void refreshPermission());

  // `onBarcodeScanned` repeats for as long as a code is in view.
  function handleBarcode({ data }: BarcodeScanningResult): void {
    if (hasScannedRef.current) return;
    hasScannedRef.current = true;
    onScan(data);
  }

  if (permission === null) return <LoadingState />;
  if (!permission.granted) {
    const action = permission.canAskAgain
      ? { label: t('reports.scanner.allow'), onPress: () => void requestPermission() }
      : { label: t('common.openSettings'), onPress: () => void Linking.openSettings() };
    return <Banner tone="warning" message={t('reports.scanner.denied')} actions={[action]} />;
  }
  if (hasMountError) return <Banner tone="warning" message={t('reports.scanner.unavailable')} />;

  return (
    <View accessible aria-label={t('reports.scanner.label')} style={styles.frame}>
      <CameraView
        style={StyleSheet.absoluteFill}
        barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
        onBarcodeScanned={handleBarcode}
        onMountError={() => setHasMountError(true)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: 1, borderRadius: RADII.card, overflow: 'hidden' },
});
