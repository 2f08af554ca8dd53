import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Divider, ListCard } from '@/components/Card';
import { DetailActions } from '@/components/DetailActions';
import { Figure } from '@/components/Figure';
import { IconTile } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { QueryScreen } from '@/components/QueryScreen';
import { Screen } from '@/components/Screen';
import { Stack } from '@/components/Stack';
import { DetailRow } from '@/components/Stat';
import { Text } from '@/components/Text';
import { AttachmentPreview } from '@/features/photos';
import { useStoreQuery } from '@/hooks/use-store-query';
import { useFormat } from '@/i18n/use-format';
import type { ScreenProps } from '@/navigation/routes';

import { findMaintenanceDetails, type MaintenanceDetails } from '../data/maintenance-queries';
import { deleteMaintenance } from '../data/maintenance-writes';

function MaintenanceDetail({ record, vehicle }: MaintenanceDetails): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { transactionId } = record;
  const cost = format.formatMoney(record.costMinor);
  const deleteMessage =
    transactionId === null
      ? t('maintenance.deleteMessage')
      : t('maintenance.deleteMessageWithExpense', { amount: cost });

  const headerActions = (
    <DetailActions
      editLabel={t('maintenance.edit')}
      onEdit={() => navigation.navigate('MaintenanceEditor', { maintenanceId: record.id })}
      deleteLabel={t('maintenance.delete')}
      confirmation={{ title: t('maintenance.deleteTitle'), message: deleteMessage }}
      deleteRecord={(writer) => deleteMaintenance(writer, record.id)}
      deletedMessage={t('maintenance.deleted')}
    />
  );

  return (
    <Screen title={t('maintenance.name')} headerActions={headerActions}>
      <Card>
        <Stack gap="xs">
          <Text variant="heading">{record.serviceType}</Text>
          {record.costMinor !== null && (
            <Figure variant="hero" testID="maintenance-cost">
              {cost}
            </Figure>
          )}
        </Stack>
        <Divider />
        <DetailRow label={t('maintenance.date')} value={format.formatDate(record.date)} />
        <DetailRow label={t('terms.vehicle')} value={vehicle.name} />
        <DetailRow label={t('vehicles.odometer')} value={format.formatReading(record.odometer, vehicle.odometerUnit)} />
        {record.note !== '' && (
          <>
            <Divider />
            <Text>{record.note}</Text>
          </>
        )}
      </Card>
      {transactionId !== null && (
        <ListCard>
          <ListRow
            leading={<IconTile name="receipt-outline" />}
            title={t('maintenance.openExpense')}
            subtitle={t('maintenance.openExpenseHint')}
            onPress={() => navigation.navigate('TransactionEditor', { transactionId })}
          />
        </ListCard>
      )}
      {record.attachmentId !== null && <AttachmentPreview attachmentId={record.attachmentId} />}
    </Screen>
  );
}

export function MaintenanceDetailScreen({ route }: ScreenProps<'MaintenanceDetail'>): ReactNode {
  const { t } = useTranslation();
  const { maintenanceId } = route.params;
  const details = useStoreQuery({
    key: ['maintenanceDetails', maintenanceId],
    topics: ['maintenanceRecord', 'vehicle', 'transaction'],
    read: (db) => findMaintenanceDetails(db, maintenanceId),
  });
  return (
    <QueryScreen title={t('maintenance.name')} query={details}>
      {(data) => <MaintenanceDetail {...data} />}
    </QueryScreen>
  );
}
