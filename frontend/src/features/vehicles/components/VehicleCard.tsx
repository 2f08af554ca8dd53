import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Divider } from '@/components/Card';
import { Icon, IconTile } from '@/components/Icon';
import { Row, Stack } from '@/components/Stack';
import { StatRow } from '@/components/Stat';
import { Text } from '@/components/Text';
import { useFormat } from '@/i18n/use-format';

import type { VehicleSummary } from '../data/vehicle-queries';

export function VehicleCard({ vehicle, odometer, onPress }: VehicleSummary & { onPress?: () => void }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const description = [vehicle.year, vehicle.make, vehicle.model].filter(Boolean).join(' ');
  const odometerStat = {
    label: t('vehicles.odometer'),
    value: format.formatReading(odometer, vehicle.odometerUnit),
    testID: 'vehicle-odometer',
  };
  const plateStats = vehicle.plate ? [{ label: t('vehicles.plate'), value: vehicle.plate }] : [];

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
      <Divider />
      <StatRow stats={[odometerStat, ...plateStats]} />
    </Card>
  );
}
