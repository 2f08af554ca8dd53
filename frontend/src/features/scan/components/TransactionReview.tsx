import { parseAmount } from '@roadtally/domain/input/amount';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Field } from '@/components/Field';
import { QueryScreen } from '@/components/QueryScreen';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { getNewTransactionValues, TransactionFields } from '@/features/ledger';
import { FormField } from '@/forms/FormField';
import { useCatalog } from '@/hooks/use-catalog';
import { useInitialData } from '@/hooks/use-store-query';
import { useFormat } from '@/i18n/use-format';

import { findCaptureShift, type ReviewDefaults, suggestReviewValues } from '../data/review-values';
import { listUncertainLabels, selectActiveWarnings } from '../data/review-warnings';
import type { ScanDraft } from '../data/scan-drafts';
import { getStatementReview } from '../data/statement-review';
import { useConfirmTransaction } from '../hooks/use-confirm-transaction';
import { useDraftEdits } from '../hooks/use-draft-edits';
import { useReviewForm } from '../hooks/use-review-form';
import { DraftSummaryCard } from './DraftSummaryCard';
import { DuplicateBanner } from './DuplicateBanner';
import { NewPlatformBanner } from './NewPlatformBanner';
import { ReviewFooter } from './ReviewFooter';
import { StatementCard } from './StatementCard';

interface TransactionReviewProps {
  draft: ScanDraft;
  autoFocus: boolean;
}

function TransactionReviewForm({
  draft,
  autoFocus,
  defaults,
}: TransactionReviewProps & { defaults: ReviewDefaults }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const catalog = useCatalog();
  const editor = useDraftEdits(draft);

  const suggested = suggestReviewValues(draft, defaults, catalog, format);
  const { type, amount, date, platformId } = { ...suggested.values, ...editor.edits };
  const warnings = selectActiveWarnings(suggested.warnings, editor.edits, type);
  const isStatement = draft.kind === 'statement' && type === 'income';
  const statement = isStatement ? getStatementReview(draft, editor.edits, date, warnings) : null;
  const confirmTransaction = useConfirmTransaction(draft.id, statement);
  const { control, submit, isSubmitting, errorMessage } = useReviewForm(suggested.values, editor, confirmTransaction);

  const parsedAmount = parseAmount(amount, format);
  const amountMinor = parsedAmount.ok ? parsedAmount.value : null;
  const extractedMinor = draft.fields?.amountMinor?.value ?? amountMinor;
  const amountHint =
    extractedMinor === amountMinor
      ? undefined
      : t('scan.review.photoShows', { value: format.formatMoney(extractedMinor) });
  const uncertainLabels = [
    ...(statement?.periodWarning ? [t('scan.statement.periodStart')] : []),
    ...listUncertainLabels(warnings),
  ];
  const summary = [amountMinor && format.formatMoney(amountMinor), format.formatDate(date)].filter(Boolean).join(' · ');
  const typeOptions = (['income', 'expense'] as const).map((value) => ({ value, label: t(`terms.${value}`) }));

  return (
    <Screen
      title={t('scan.review.title')}
      error={errorMessage}
      footer={
        <ReviewFooter draftId={draft.id}>
          <Button fill icon="checkmark" label={t('scan.review.confirm')} isBusy={isSubmitting} onPress={submit} />
        </ReviewFooter>
      }
    >
      <DraftSummaryCard draft={draft} subtitle={summary} uncertainLabels={uncertainLabels} />
      {isStatement && platformId === null && draft.fields?.platform && (
        <NewPlatformBanner name={draft.fields.platform.value} />
      )}
      {statement !== null && (
        <StatementCard
          statement={statement}
          amountMinor={amountMinor}
          platformId={platformId}
          date={date}
          onEdit={editor.saveEdits}
        />
      )}
      {statement === null && amountMinor !== null && (
        <DuplicateBanner draftId={draft.id} scanned={{ type, amountMinor, date }} />
      )}
      <TransactionFields
        control={control}
        transactionId={draft.id}
        autoFocus={autoFocus}
        messages={{
          amount: { warning: warnings.amount, hint: amountHint },
          date: { warning: warnings.date, hint: isStatement ? t('scan.statement.dateHint') : undefined },
          categoryId: { warning: warnings.categoryId },
          platformId: { warning: warnings.platformId },
          note: { warning: warnings.note },
        }}
      />
      <Field label={t('ledger.type')}>
        <FormField control={control} name="type">
          {(field) => <SegmentedControl {...field} label={t('ledger.type')} options={typeOptions} />}
        </FormField>
      </Field>
    </Screen>
  );
}

/** Review for a receipt, fuel display or income statement. */
export function TransactionReview({ draft, autoFocus }: TransactionReviewProps): ReactNode {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const defaultsQuery = useInitialData(async (db): Promise<ReviewDefaults> => {
    const shift = await findCaptureShift(db, draft);
    const type = draft.kind === 'statement' ? 'income' : 'expense';
    return { shift, values: await getNewTransactionValues(db, catalog, { type, shiftId: shift?.id }) };
  });
  return (
    <QueryScreen title={t('scan.review.title')} query={defaultsQuery}>
      {(defaults) => <TransactionReviewForm draft={draft} autoFocus={autoFocus} defaults={defaults} />}
    </QueryScreen>
  );
}
