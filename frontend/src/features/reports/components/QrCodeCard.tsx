import { formatVerifyCode } from '@roadtally/domain/reports/verify-code';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { Card } from '@/components/Card';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { RADII } from '@/theme/metrics';

const QR_SIZE = 168;
// Four of the code's 21 modules. The white border keeps it scannable on a dark card.
const QUIET_ZONE = 32;

export function QrCodeCard({ verifyCode }: { verifyCode: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <Stack align="center" gap="sm">
        <View
          accessible
          role="img"
          aria-label={t('reports.detail.qrLabel')}
          style={{ borderRadius: RADII.input, overflow: 'hidden' }}
        >
          <QRCode value={verifyCode} size={QR_SIZE} quietZone={QUIET_ZONE} ecl="Q" />
        </View>
        <Text variant="heading" selectable testID="verify-code">
          {formatVerifyCode(verifyCode)}
        </Text>
      </Stack>
    </Card>
  );
}
