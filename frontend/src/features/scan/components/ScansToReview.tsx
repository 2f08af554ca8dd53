import { useIsFocused, useNavigation } from '@react-navigation/native';
import { parseAmount } from '@roadtally/domain/input/amount';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/Card';
import { IconTile } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { useStoreQuery } from '@/hooks/use-store-query';
import type { Format } from '@/i18n/format';
import { useFormat } from '@/i18n/use-format';

import { getDraftState, listDrafts, type ScanDraft } from '../data/scan-drafts';
import { getDraftTitle, SCAN_KIND_ICONS } from './draft-labels';

/** The amount or reading: the typed one when there is one, otherwise the extracted one. */
function formatDraftValue({ kind, fields, edits }: ScanDraft, format: Format): string | undefined {
  if (kind === 'odometer') return edits?.reading ?? (fields?.odometer && format.formatNumber(fields.odometer.value));
  if (edits?.amount === undefined) return fields?.amountMinor && format.formatMoney(fields.amountMinor.value);
  const typedAmount = parseAmount(edits.amount, format);
  return typedAmount.ok ? format.formatMoney(typedAmount.value) : undefined;
}

export function ScansToReview(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const drafts = useStoreQuery({
    key: ['scanDrafts'],
    topics: ['scanDraft'],
    read: listDrafts,
    isPaused: !isFocused,
  }).data;
  if (!drafts?.length) return null;

  return (
    <Section title={t('scan.toReview')}>
      <ListCard>
        {drafts.map((draft) => (
          <ListRow
            key={draft.id}
            testID="scan-draft-row"
            leading={
              <IconTile name={SCAN_KIND_ICONS[draft.kind]} tone={draft.status === 'done' ? 'accent' : 'neutral'} />
            }
            title={getDraftTitle(draft)}
            subtitle={[
              t(`scan.states.${getDraftState(draft)}.title`),
              format.formatDate(draft.capturedAt, 'dayAndMonth'),
            ].join(' · ')}
            value={formatDraftValue(draft, format)}
            onPress={() => navigation.navigate('ScanReview', { draftId: draft.id })}
          />
        ))}
      </ListCard>
    </Section>
  );
}
