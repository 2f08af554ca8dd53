import { useNavigation } from '@react-navigation/native';
import type { Shift } from '@roadtally/domain/records/shifts';
import { sumDurationMs } from '@roadtally/domain/totals/shift-measures';
import { isSameDay } from 'date-fns/isSameDay';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { formatPlatformNames } from '@/components/catalog-options';
import { Icon } from '@/components/Icon';
import { MoneySumsRow } from '@/components/MoneySumsRow';
import { Row, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { LiveDistance } from '@/features/tracking';
import { useCatalog } from '@/hooks/use-catalog';
import { useNow } from '@/hooks/use-clock';
import { useOpenShifts } from '@/hooks/use-open-shifts';
import { useFormat } from '@/i18n/use-format';

import { useShiftDetails } from '../hooks/use-shift-details';
import { OpenShiftNotices } from './OpenShiftNotices';

export const ELAPSED_TIME_REFRESH_MS = 5000;

function OpenShiftCard({ shift }: { shift: Shift }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const catalog = useCatalog();
  const navigation = useNavigation();
  const now = useNow(ELAPSED_TIME_REFRESH_MS);
  const details = useShiftDetails(shift.id);
  const since = t('shifts.since', {
    time: format.formatDate(shift.startAt, isSameDay(shift.startAt, now) ? 'time' : 'dateTime'),
  });

  return (
    <>
      <OpenShiftNotices shift={shift} now={now} />
      <Card onPress={() => navigation.navigate('ShiftDetail', { shiftId: shift.id })} testID="open-shift">
        <Stack gap="xs">
          <Row gap="sm">
            <Text variant="title" fill testID="elapsed-time">
              {format.formatDuration(sumDurationMs([shift], now))}
            </Text>
            <Badge tone="positive" icon="radio-button-on" label={t('shifts.onShift')} />
            <Icon name="chevron-forward" size={18} />
          </Row>
          <Text variant="caption" color="secondary">
            {[since, formatPlatformNames(catalog, shift.platformIds)].filter(Boolean).join(' · ')}
          </Text>
        </Stack>
        {shift.mode === 'gps' && <LiveDistance shift={shift} />}
        <MoneySumsRow sums={details.data?.sums} />
      </Card>
    </>
  );
}

export function OpenShiftCards(): ReactNode {
  const { t } = useTranslation();
  const openShifts = useOpenShifts() ?? [];
  return (
    <>
      {openShifts.length > 1 && (
        <Banner tone="warning" title={t('shifts.severalOpenTitle')} message={t('shifts.severalOpenMessage')} />
      )}
      {openShifts.map((shift) => (
        <OpenShiftCard key={shift.id} shift={shift} />
      ))}
    </>
  );
}
