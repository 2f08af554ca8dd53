import { useNavigation } from '@react-navigation/native';
import { getDocumentExpiry } from '@roadtally/domain/documents/expiry';
import type { DocumentRecord, Vehicle } from '@roadtally/domain/records/vehicles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, ListCard } from '@/components/Card';
import { IconTile } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { useToday } from '@/hooks/use-clock';
import { useFormat } from '@/i18n/use-format';
import { TONES } from '@/theme/colors';

import { describeDaysLeft, DOCUMENT_KIND_ICONS, EXPIRY_TONES } from './document-display';

interface DocumentRowProps {
  record: DocumentRecord;
  vehicle: Vehicle | undefined;
  today: Date;
}

function DocumentRow({ record, vehicle, today }: DocumentRowProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { status, daysLeft } = getDocumentExpiry(record, today);
  const isValid = status === 'valid';
  const tone = isValid ? 'neutral' : EXPIRY_TONES[status];
  return (
    <ListRow
      testID="document-row"
      leading={<IconTile name={DOCUMENT_KIND_ICONS[record.kind]} tone={tone} />}
      title={vehicle ? `${record.title} · ${vehicle.name}` : record.title}
      subtitle={
        isValid
          ? t('documents.expiresOn', { date: format.formatDate(record.expiresAt) })
          : `${t(`documents.status.${status}`)} · ${describeDaysLeft(daysLeft)}`
      }
      subtitleColor={TONES[tone].text}
      onPress={() => navigation.navigate('DocumentDetail', { documentId: record.id })}
    />
  );
}

interface DocumentsSectionProps {
  documents: DocumentRecord[];
  /** A document that belongs to one of these shows its name. */
  vehicles?: Vehicle[];
}

export function DocumentsSection({ documents, vehicles = [] }: DocumentsSectionProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <Section title={t('documents.title')}>
      {documents.length === 0 ? (
        <Card>
          <Text color="secondary">{t('documents.empty')}</Text>
        </Card>
      ) : (
        <ListCard>
          {documents.map((record) => (
            <DocumentRow
              key={record.id}
              record={record}
              vehicle={vehicles.find(({ id }) => id === record.vehicleId)}
              today={today}
            />
          ))}
        </ListCard>
      )}
    </Section>
  );
}
