import { useNavigation } from '@react-navigation/native';
import type { DistanceUnit } from '@roadtally/domain/records/fields';
import type { MaintenanceRecord } from '@roadtally/domain/records/vehicles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, ListCard } from '@/components/Card';
import { IconTile } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { useFormat } from '@/i18n/use-format';

function MaintenanceRow({ record, unit }: { record: MaintenanceRecord; unit: DistanceUnit }): ReactNode {
  const format = useFormat();
  const navigation = useNavigation();
  const date = format.formatDate(record.date);
  return (
    <ListRow
      testID="maintenance-row"
      leading={<IconTile name="construct-outline" />}
      title={record.serviceType}
      subtitle={record.odometer === null ? date : `${date} · ${format.formatReading(record.odometer, unit)}`}
      value={record.costMinor === null ? undefined : format.formatMoney(record.costMinor)}
      onPress={() => navigation.navigate('MaintenanceDetail', { maintenanceId: record.id })}
    />
  );
}

export function MaintenanceSection({ records, unit }: { records: MaintenanceRecord[]; unit: DistanceUnit }): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('maintenance.title')}>
      {records.length === 0 ? (
        <Card>
          <Text color="secondary">{t('maintenance.empty')}</Text>
        </Card>
      ) : (
        <ListCard>
          {records.map((record) => (
            <MaintenanceRow key={record.id} record={record} unit={unit} />
          ))}
        </ListCard>
      )}
    </Section>
  );
}
