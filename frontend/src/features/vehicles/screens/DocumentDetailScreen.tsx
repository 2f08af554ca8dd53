import { useNavigation } from '@react-navigation/native';
import { getDocumentExpiry } from '@roadtally/domain/documents/expiry';
import type { DocumentRecord } from '@roadtally/domain/records/vehicles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card, Divider } from '@/components/Card';
import { DetailActions } from '@/components/DetailActions';
import { IconTile } from '@/components/Icon';
import { QueryScreen } from '@/components/QueryScreen';
import { Screen } from '@/components/Screen';
import { Row } from '@/components/Stack';
import { DetailRow } from '@/components/Stat';
import { Text } from '@/components/Text';
import { findRecord } from '@/db/records';
import { AttachmentPreview } from '@/features/photos';
import { useCatalog } from '@/hooks/use-catalog';
import { useToday } from '@/hooks/use-clock';
import { useStoreQuery } from '@/hooks/use-store-query';
import { useFormat } from '@/i18n/use-format';
import type { ScreenProps } from '@/navigation/routes';

import { describeDaysLeft, DOCUMENT_KIND_ICONS, EXPIRY_TONES } from '../components/document-display';

function DocumentDetail({ record }: { record: DocumentRecord }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const vehicle = useCatalog().vehicles.find(({ id }) => id === record.vehicleId);
  const { status, daysLeft } = getDocumentExpiry(record, useToday());

  function openEditor(): void {
    navigation.navigate('DocumentEditor', { documentId: record.id });
  }

  const headerActions = (
    <DetailActions
      editLabel={t('documents.edit')}
      onEdit={openEditor}
      deleteLabel={t('documents.delete')}
      confirmation={{
        title: t('documents.deleteTitle', { title: record.title }),
        message: t('documents.deleteMessage'),
      }}
      deleteRecord={(writer) => writer.delete('documentRecord', record.id)}
      deletedMessage={t('documents.deleted')}
    />
  );

  return (
    <Screen
      title={t('documents.name')}
      headerActions={headerActions}
      footer={
        status !== 'valid' && <Button icon="calendar-outline" label={t('documents.renew')} onPress={openEditor} />
      }
    >
      <Banner
        testID="document-status"
        tone={EXPIRY_TONES[status]}
        title={t(`documents.status.${status}`)}
        message={describeDaysLeft(daysLeft)}
      />
      <Card>
        <Row>
          <IconTile name={DOCUMENT_KIND_ICONS[record.kind]} size={44} />
          <Text variant="heading" fill>
            {record.title}
          </Text>
        </Row>
        <Divider />
        <DetailRow label={t('documents.kind')} value={t(`documents.kinds.${record.kind}`)} />
        <DetailRow
          label={t('documents.expiresAt')}
          value={format.formatDate(record.expiresAt)}
          testID="document-expiry"
        />
        <DetailRow label={t('terms.vehicle')} value={vehicle?.name ?? t('common.none')} />
        <DetailRow
          label={t('documents.reminder')}
          value={t('documents.reminderDays', { count: record.remindDaysBefore })}
        />
      </Card>
      {record.attachmentId !== null && <AttachmentPreview attachmentId={record.attachmentId} />}
    </Screen>
  );
}

export function DocumentDetailScreen({ route }: ScreenProps<'DocumentDetail'>): ReactNode {
  const { t } = useTranslation();
  const { documentId } = route.params;
  const query = useStoreQuery({
    key: ['documentRecord', documentId],
    topics: ['documentRecord'],
    read: (db) => findRecord(db, 'documentRecord', documentId),
  });
  return (
    <QueryScreen title={t('documents.name')} query={query}>
      {(record) => <DocumentDetail record={record} />}
    </QueryScreen>
  );
}
