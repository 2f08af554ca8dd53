import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/Icon';
import { Row, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useIsPro } from '@/features/subscription';
import { useUser } from '@/session/use-user';

export function AccountCard(): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const isPro = useIsPro();
  return (
    <Card testID="account-card">
      <Row>
        <IconTile name="person-outline" size={52} />
        <Stack gap="xs" fill>
          <Text variant="strong">{user.email}</Text>
          <Row>
            {isPro ? (
              <Badge icon="star" label={t('settings.plan.pro')} />
            ) : (
              <Badge tone="neutral" label={t('settings.plan.free')} />
            )}
          </Row>
        </Stack>
      </Row>
    </Card>
  );
}
