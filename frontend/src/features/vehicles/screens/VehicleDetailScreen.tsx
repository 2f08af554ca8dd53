import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { DetailActions } from '@/components/DetailActions';
import { QueryScreen } from '@/components/QueryScreen';
import { Screen } from '@/components/Screen';
import { Row } from '@/components/Stack';
import { ODOMETER_TOPICS } from '@/db/odometer';
import { useStoreQuery } from '@/hooks/use-store-query';
import { i18n } from '@/i18n/i18n';
import type { ScreenProps } from '@/navigation/routes';

import { DocumentsSection } from '../components/DocumentsSection';
import { MaintenanceSection } from '../components/MaintenanceSection';
import { VehicleCard } from '../components/VehicleCard';
import { findVehicleDetails, type VehicleDetails } from '../data/vehicle-queries';
import { deleteVehicle } from '../data/vehicle-writes';

function describeDeletion(serviceCount: number, documentCount: number): string {
  const items: string[] = [];
  if (serviceCount > 0) items.push(i18n.t('vehicles.deletion.serviceCount', { count: serviceCount }));
  if (documentCount > 0) items.push(i18n.t('vehicles.deletion.documentCount', { count: documentCount }));
  const keptMessage = i18n.t('vehicles.deletion.kept');
  if (items.length === 0) return keptMessage;
  return `${i18n.t('vehicles.deletion.removed', { items: items.join(', ') })} ${keptMessage}`;
}

function VehicleDetail({ documents, maintenance, ...summary }: VehicleDetails): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { vehicle } = summary;
  const vehicleId = vehicle.id;

  const headerActions = (
    <DetailActions
      editLabel={t('vehicles.edit')}
      onEdit={() => navigation.navigate('VehicleEditor', { vehicleId })}
      deleteLabel={t('vehicles.delete')}
      confirmation={{
        title: t('vehicles.deletion.title', { name: vehicle.name }),
        message: describeDeletion(maintenance.length, documents.length),
      }}
      deleteRecord={(writer) => deleteVehicle(writer, vehicleId)}
      deletedMessage={t('vehicles.deleted')}
    />
  );
  const footer = (
    <Row gap="sm" align="stretch">
      <Button
        fill
        variant="secondary"
        label={t('documents.add')}
        onPress={() => navigation.navigate('DocumentEditor', { vehicleId })}
      />
      <Button
        fill
        label={t('maintenance.add')}
        onPress={() => navigation.navigate('MaintenanceEditor', { vehicleId })}
      />
    </Row>
  );

  return (
    <Screen title={t('terms.vehicle')} headerActions={headerActions} footer={footer}>
      <VehicleCard {...summary} />
      <DocumentsSection documents={documents} />
      <MaintenanceSection records={maintenance} unit={vehicle.odometerUnit} />
    </Screen>
  );
}

export function VehicleDetailScreen({ route }: ScreenProps<'VehicleDetail'>): ReactNode {
  const { t } = useTranslation();
  const { vehicleId } = route.params;
  const details = useStoreQuery({
    key: ['vehicleDetails', vehicleId],
    topics: [...ODOMETER_TOPICS, 'documentRecord', 'transaction'],
    read: (db) => findVehicleDetails(db, vehicleId),
  });
  return (
    <QueryScreen title={t('terms.vehicle')} query={details}>
      {(data) => <VehicleDetail {...data} />}
    </QueryScreen>
  );
}
