import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Divider } from '@/components/Card';
import { Figure } from '@/components/Figure';
import { Icon, IconTile } from '@/components/Icon';
import { Row, Stack } from '@/components/Stack';
import { DetailRow } from '@/components/Stat';
import { Text } from '@/components/Text';
import { useFormat } from '@/i18n/use-format';

import type { VehicleSummary } from '../data/vehicle-queries';

type VehicleCardProps = VehicleSummary & { onPress?: () => void };

export function VehicleCard({ vehicle, odometer, lastServiceAt, onPress }: VehicleCardProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const modelName = [vehicle.year, vehicle.make, vehicle.model].filter(Boolean).join(' ');
  const description = [modelName, vehicle.plate].filter(Boolean).join(' · ');

  return (
    <Card onPress={onPress} testID="vehicle-card">
      <Row>
        <IconTile name="car-outline" size={44} />
        <Stack gap="none" fill>
          <Text variant="heading">{vehicle.name}</Text>
          {description !== '' && <Text color="secondary">{description}</Text>}
        </Stack>
        {onPress && <Icon name="chevron-forward" size={18} />}
      </Row>
      {odometer !== null && (
        <Stack gap="none">
          <Text variant="overline" color="secondary">
            {t('vehicles.odometer')}
          </Text>
          <Figure variant="title" testID="vehicle-odometer">
            {format.formatReading(odometer, vehicle.odometerUnit)}
          </Figure>
        </Stack>
      )}
      <Divider />
      <DetailRow
        label={t('vehicles.lastService')}
        value={lastServiceAt === null ? t('vehicles.noService') : format.formatDate(lastServiceAt)}
      />
    </Card>
  );
}
