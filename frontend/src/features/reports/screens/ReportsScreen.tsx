import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ListSegment } from '@/components/ListSegment';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { VirtualList } from '@/components/VirtualList';
import { listRecords } from '@/db/records';
import { useStoreQuery } from '@/hooks/use-store-query';
import type { ScreenProps } from '@/navigation/routes';

import { ReportRow } from '../components/ReportRow';

export function ReportsScreen({ navigation }: ScreenProps<'Reports'>): ReactNode {
  const { t } = useTranslation();
  const query = useStoreQuery({
    key: ['reports'],
    topics: ['report'],
    read: async (db) => (await listRecords(db, 'report')).toReversed(),
  });

  return (
    <Screen
      title={t('reports.title')}
      isScrollable={false}
      footer={<Button icon="add" label={t('reports.create.title')} onPress={() => navigation.navigate('NewReport')} />}
    >
      <QueryView query={query}>
        {(reports) => (
          <VirtualList
            data={reports}
            keyExtractor={(report) => report.id}
            renderItem={({ item, index }) => (
              <ListSegment isFirst={index === 0} isLast={index === reports.length - 1}>
                <ReportRow report={item} />
              </ListSegment>
            )}
            ListEmptyComponent={
              <EmptyState
                icon="document-text-outline"
                title={t('reports.emptyTitle')}
                message={t('reports.emptyMessage')}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
