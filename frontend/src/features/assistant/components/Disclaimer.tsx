import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/Text';
import { SPACING } from '@/theme/metrics';

export function Disclaimer(): ReactNode {
  const { t } = useTranslation();
  return (
    <Text variant="caption" color="secondary" align="center" style={{ padding: SPACING.sm }}>
      {t('common.disclaimer')}
    </Text>
  );
}
