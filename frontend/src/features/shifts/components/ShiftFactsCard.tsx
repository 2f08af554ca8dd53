import type { Shift } from '@roadtally/domain/records/shifts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { formatPlatformNames } from '@/components/catalog-options';
import { DetailRow } from '@/components/Stat';
import { useCatalog } from '@/hooks/use-catalog';
import { useFormat } from '@/i18n/use-format';

export function ShiftFactsCard({ shift }: { shift: Shift }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime, formatDistance, formatReading } = useFormat();
  const catalog = useCatalog();
  const vehicle = catalog.vehicles.find(({ id }) => id === shift.vehicleId);
  const hasReadings = shift.startOdometer !== null;
  return (
    <Card>
      <DetailRow label={t('shifts.startedAt')} value={formatDateTime(shift.startAt)} />
      {shift.endAt !== null && <DetailRow label={t('shifts.endedAt')} value={formatDateTime(shift.endAt)} />}
      {hasReadings && (
        <DetailRow label={t('shifts.startReading')} value={formatReading(shift.startOdometer, shift.odometerUnit)} />
      )}
      {hasReadings && shift.status === 'closed' && (
        <DetailRow label={t('shifts.endReading')} value={formatReading(shift.endOdometer, shift.odometerUnit)} />
      )}
      {shift.pointCount > 0 && <DetailRow label={t('shifts.gpsDistance')} value={formatDistance(shift.gpsDistanceM)} />}
      <DetailRow
        label={t('terms.platforms')}
        value={formatPlatformNames(catalog, shift.platformIds) || t('common.none')}
      />
      {vehicle && <DetailRow label={t('terms.vehicle')} value={vehicle.name} />}
    </Card>
  );
}
