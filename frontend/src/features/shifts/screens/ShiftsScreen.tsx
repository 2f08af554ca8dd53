import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ListSegment } from '@/components/ListSegment';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { VirtualList } from '@/components/VirtualList';
import { useToday } from '@/hooks/use-clock';
import { useOpenShifts } from '@/hooks/use-open-shifts';
import { useStoreQuery } from '@/hooks/use-store-query';
import { useIsSelectedTab } from '@/navigation/use-is-selected-tab';

import { OpenShiftActions } from '../components/OpenShiftActions';
import { OpenShiftCards } from '../components/OpenShiftCards';
import { ShiftRow } from '../components/ShiftRow';
import { listShiftHistory } from '../data/shift-queries';

const PAGE_SIZE = 30;

export function ShiftsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const openShift = useOpenShifts()?.[0];
  const [limit, setLimit] = useState(PAGE_SIZE);
  const history = useStoreQuery({
    key: ['shiftHistory', limit],
    topics: ['shift', 'transaction'],
    read: (db) => listShiftHistory(db, limit),
    keepsPreviousData: true,
    isVisible: useIsSelectedTab(),
  });

  const header = (
    <Stack gap="sm">
      <OpenShiftCards />
      <Section
        title={t('shifts.history')}
        action={{ label: t('shifts.addPast'), onPress: () => navigation.navigate('ShiftEditor') }}
      >
        {history.data?.length === 0 && !openShift && (
          <EmptyState icon="speedometer-outline" title={t('shifts.emptyTitle')} message={t('shifts.emptyMessage')} />
        )}
        {history.data?.length === 0 && openShift && <Text color="secondary">{t('shifts.emptyWhileOpen')}</Text>}
      </Section>
    </Stack>
  );

  return (
    <Screen
      variant="tab"
      title={t('tabs.Shifts')}
      isScrollable={false}
      footer={
        openShift ? (
          <OpenShiftActions shiftId={openShift.id} />
        ) : (
          <Button icon="play" label={t('shifts.start')} onPress={() => navigation.navigate('StartShift')} />
        )
      }
    >
      <QueryView query={history}>
        {(items) => (
          <VirtualList
            data={items}
            keyExtractor={(item) => item.shift.id}
            renderItem={({ item, index }) => (
              <ListSegment isFirst={index === 0} isLast={index === items.length - 1}>
                <ShiftRow {...item} today={today} />
              </ListSegment>
            )}
            ListHeaderComponent={header}
            onEndReached={() => items.length === limit && setLimit(limit * 2)}
          />
        )}
      </QueryView>
    </Screen>
  );
}
