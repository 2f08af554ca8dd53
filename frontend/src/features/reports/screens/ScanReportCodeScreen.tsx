import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useDevice } from '@/device/device';
import type { ScreenProps } from '@/navigation/routes';

export function ScanReportCodeScreen({ navigation }: ScreenProps<'ScanReportCode'>): ReactNode {
  const { t } = useTranslation();
  const { QrScanner } = useDevice();
  return (
    <Screen
      title={t('reports.scanner.title')}
      footer={
        <Button variant="secondary" label={t('reports.scanner.typeInstead')} onPress={() => navigation.goBack()} />
      }
    >
      <Text color="secondary">{t('reports.scanner.instruction')}</Text>
      {/* Replacing this screen unmounts the scanner, which releases the camera. */}
      <QrScanner onScan={(codeText) => navigation.replace('VerificationResult', { codeText })} />
    </Screen>
  );
}
