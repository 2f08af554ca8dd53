import { useNavigation } from '@react-navigation/native';
import { computeTotals } from '@roadtally/domain/totals/totals';
import { isSameDay } from 'date-fns/isSameDay';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { DetailActions } from '@/components/DetailActions';
import { QueryScreen } from '@/components/QueryScreen';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { TotalsCard } from '@/components/TotalsCard';
import { TransactionRow } from '@/components/TransactionRow';
import { RouteCard, useLiveRoute } from '@/features/tracking';
import { useNow } from '@/hooks/use-clock';
import { useFormat } from '@/i18n/use-format';
import type { ScreenProps } from '@/navigation/routes';

import { OpenShiftActions } from '../components/OpenShiftActions';
import { ELAPSED_TIME_REFRESH_MS } from '../components/OpenShiftCards';
import { OpenShiftNotices } from '../components/OpenShiftNotices';
import { ShiftFactsCard } from '../components/ShiftFactsCard';
import type { ShiftDetails } from '../data/shift-queries';
import { deleteShift } from '../data/shift-writes';
import { useShiftDetails } from '../hooks/use-shift-details';

function ShiftDetail({ shift, sums, transactions }: ShiftDetails): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const now = useNow(ELAPSED_TIME_REFRESH_MS);
  const shiftId = shift.id;
  const isOpen = shift.status === 'open';
  const liveRoute = useLiveRoute(shiftId);
  const hasRoute = shift.mode === 'gps' || shift.pointCount > 0;

  return (
    <Screen
      title={isOpen ? t('shifts.openTitle') : format.formatDate(shift.startAt, 'weekdayAndDay')}
      headerActions={
        <DetailActions
          editLabel={t('shifts.edit')}
          onEdit={() => navigation.navigate('ShiftEditor', { shiftId })}
          deleteLabel={t('shifts.detail.delete')}
          confirmation={{
            title: t('shifts.detail.deleteTitle'),
            message: t(hasRoute ? 'shifts.detail.deleteRouteMessage' : 'shifts.detail.deleteMessage'),
          }}
          deleteRecord={(writer) => deleteShift(writer, shiftId)}
          deletedMessage={t('shifts.detail.deleted')}
        />
      }
      footer={
        isOpen ? (
          <OpenShiftActions shiftId={shiftId} />
        ) : (
          <Button
            icon="add-circle-outline"
            label={t('shifts.detail.addTip')}
            onPress={() => navigation.navigate('TransactionEditor', { type: 'income', shiftId })}
          />
        )
      }
    >
      {isOpen && <OpenShiftNotices shift={shift} now={now} />}
      {hasRoute && isOpen && <RouteCard shift={shift} />}
      <TotalsCard totals={computeTotals(sums, [{ ...shift, ...liveRoute }], now)} />
      {hasRoute && !isOpen && <RouteCard shift={shift} />}
      <ShiftFactsCard shift={shift} />
      <Section title={t('shifts.detail.records')}>
        {transactions.length === 0 ? (
          <Text color="secondary">{t('shifts.detail.noRecords')}</Text>
        ) : (
          <ListCard>
            {transactions.map((transaction) => (
              <TransactionRow
                key={transaction.id}
                transaction={transaction}
                showsDate={!isSameDay(transaction.date, shift.startAt)}
              />
            ))}
          </ListCard>
        )}
      </Section>
    </Screen>
  );
}

export function ShiftDetailScreen({ route }: ScreenProps<'ShiftDetail'>): ReactNode {
  const { t } = useTranslation();
  const details = useShiftDetails(route.params.shiftId);
  return (
    <QueryScreen title={t('terms.shift')} query={details}>
      {(data) => <ShiftDetail {...data} />}
    </QueryScreen>
  );
}
