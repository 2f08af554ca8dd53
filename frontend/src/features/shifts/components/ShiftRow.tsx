import { useNavigation } from '@react-navigation/native';
import { computeTotals } from '@roadtally/domain/totals/totals';
import { isSameYear } from 'date-fns/isSameYear';
import type { ReactNode } from 'react';

import { formatPlatformNames } from '@/components/catalog-options';
import { IconTile } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { useCatalog } from '@/hooks/use-catalog';
import { useFormat } from '@/i18n/use-format';

import type { ShiftWithSums } from '../data/shift-queries';

export function ShiftRow({ shift, sums, today }: ShiftWithSums & { today: Date }): ReactNode {
  const format = useFormat();
  const catalog = useCatalog();
  const navigation = useNavigation();
  const { netMinor, distanceM, durationMs } = computeTotals(sums, [shift], today);
  return (
    <ListRow
      leading={<IconTile name={shift.mode === 'gps' ? 'navigate-outline' : 'speedometer-outline'} />}
      title={format.formatDate(shift.startAt, isSameYear(shift.startAt, today) ? 'weekdayAndDay' : 'date')}
      subtitle={[format.formatDuration(durationMs), formatPlatformNames(catalog, shift.platformIds)]
        .filter(Boolean)
        .join(' · ')}
      lineCount={1}
      value={format.formatMoney(netMinor)}
      valueColor={netMinor < 0 ? 'danger' : 'text'}
      valueCaption={format.formatDistance(distanceM)}
      onPress={() => navigation.navigate('ShiftDetail', { shiftId: shift.id })}
      testID="shift-row"
    />
  );
}
