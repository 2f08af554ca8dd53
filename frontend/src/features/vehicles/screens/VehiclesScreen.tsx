import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { Row } from '@/components/Stack';
import { ODOMETER_TOPICS } from '@/db/odometer';
import { useCatalog } from '@/hooks/use-catalog';
import { useStoreQuery } from '@/hooks/use-store-query';

import { DocumentsSection } from '../components/DocumentsSection';
import { VehicleCard } from '../components/VehicleCard';
import { readVehicleOverview } from '../data/vehicle-queries';

export function VehiclesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { vehicles } = useCatalog();
  const overview = useStoreQuery({
    key: ['vehicleOverview'],
    topics: [...ODOMETER_TOPICS, 'documentRecord'],
    read: readVehicleOverview,
    isPaused: !isFocused,
  });

  const footer = (
    <Row gap="sm" align="stretch">
      <Button
        fill
        variant="secondary"
        label={t('documents.add')}
        onPress={() => navigation.navigate('DocumentEditor', { vehicleId: vehicles[0]?.id ?? null })}
      />
      <Button fill label={t('vehicles.add')} onPress={() => navigation.navigate('VehicleEditor')} />
    </Row>
  );

  return (
    <Screen variant="tab" title={t('tabs.Vehicle')} footer={footer}>
      <QueryView query={overview}>
        {({ summaries, documents }) => (
          <>
            {summaries.length === 0 && (
              <EmptyState icon="car-outline" title={t('vehicles.emptyTitle')} message={t('vehicles.emptyMessage')} />
            )}
            {summaries.map((summary) => (
              <VehicleCard
                key={summary.vehicle.id}
                {...summary}
                onPress={() => navigation.navigate('VehicleDetail', { vehicleId: summary.vehicle.id })}
              />
            ))}
            <DocumentsSection documents={documents} vehicles={vehicles} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
