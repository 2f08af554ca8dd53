import { useNavigation } from '@react-navigation/native';
import { formatReadingInput } from '@roadtally/domain/input/reading';
import { getUncertainty } from '@roadtally/domain/scan/confidence';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ReadingField } from '@/components/NumberFields';
import { QueryScreen } from '@/components/QueryScreen';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useDevice } from '@/device/device';
import { createReadingSchema } from '@/forms/field-schemas';
import { useAction } from '@/hooks/use-action';
import { useCatalog } from '@/hooks/use-catalog';
import { useInitialData } from '@/hooks/use-store-query';
import { useFormat } from '@/i18n/use-format';
import { useAccount } from '@/session/account';

import { getOdometerContext, type OdometerContext } from '../data/odometer-context';
import { describeUncertainty } from '../data/review-warnings';
import { discardDraft, type ScanDraft } from '../data/scan-drafts';
import { useDraftEdits } from '../hooks/use-draft-edits';
import { useReadingDestination } from '../hooks/use-reading-destination';
import type { OdometerRequest } from '../routes';
import { DraftSummaryCard } from './DraftSummaryCard';
import { ReviewFooter } from './ReviewFooter';

interface OdometerReviewProps {
  draft: ScanDraft;
  request: OdometerRequest | undefined;
  autoFocus: boolean;
}

function OdometerReviewForm({
  draft,
  request,
  autoFocus,
  lastOdometer,
  unit,
}: OdometerReviewProps & OdometerContext): ReactNode {
  const { t } = useTranslation();
  const { locale, formatReading, formatDateTime } = useFormat();
  const { haptics } = useDevice();
  const navigation = useNavigation();
  const account = useAccount();
  const destination = useReadingDestination(request);
  const { edits, saveEdits } = useDraftEdits(draft);
  const [isSubmitted, setIsSubmitted] = useState(false);

  const extractedReading = draft.fields?.odometer?.value ?? null;
  const text = edits.reading ?? formatReadingInput(extractedReading, locale);
  const reading = createReadingSchema(locale).safeParse(text);
  const lastReading = { reading: formatReading(lastOdometer, unit) };

  const confirmation = useAction(async () => {
    setIsSubmitted(true);
    if (!reading.success || !navigation.isFocused()) return;
    // A shift has no attachment, so only the reading is kept.
    await discardDraft(account, draft.id);
    haptics.playSuccess();
    destination?.sendReading(reading.data);
  }, 'inline');

  function getWarning(): string | undefined {
    if (reading.success && reading.data < (lastOdometer ?? 0)) return t('scan.odometer.belowLast', lastReading);
    if (draft.fields === null || edits.reading !== undefined) return undefined;
    return describeUncertainty('reading', getUncertainty(draft.fields.odometer));
  }
  const warning = getWarning();

  return (
    <Screen
      title={t('scan.review.title')}
      error={confirmation.errorMessage}
      footer={
        <ReviewFooter draftId={draft.id}>
          {destination === null ? (
            <Button fill label={t('common.done')} onPress={navigation.goBack} />
          ) : (
            <Button
              fill
              icon={destination.icon}
              label={destination.label}
              isBusy={confirmation.isRunning}
              onPress={confirmation.run}
            />
          )}
        </ReviewFooter>
      }
    >
      <DraftSummaryCard
        draft={draft}
        subtitle={formatDateTime(draft.capturedAt)}
        uncertainLabels={warning === undefined ? [] : [t('scan.odometer.label')]}
        odometerRequest={request}
      />
      <ReadingField
        label={t('scan.odometer.label')}
        size="large"
        unit={unit}
        value={text}
        onChange={(typedText) => saveEdits({ reading: typedText })}
        autoFocus={autoFocus}
        hint={lastOdometer === null ? undefined : t('scan.odometer.lastReading', lastReading)}
        warning={warning}
        error={isSubmitted ? reading.error?.issues[0]?.message : undefined}
      />
      {extractedReading !== null && extractedReading !== reading.data && (
        <Text variant="label">{t('scan.review.photoShows', { value: formatReading(extractedReading, unit) })}</Text>
      )}
      {destination === null && <Banner message={t('scan.odometer.notUsable')} />}
    </Screen>
  );
}

export function OdometerReview(props: OdometerReviewProps): ReactNode {
  const { t } = useTranslation();
  const { distanceUnit } = useFormat();
  const { vehicles } = useCatalog();
  const contextQuery = useInitialData(async (db) => props.request ?? getOdometerContext(db, vehicles, distanceUnit));
  return (
    <QueryScreen title={t('scan.review.title')} query={contextQuery}>
      {({ lastOdometer, unit }) => <OdometerReviewForm {...props} lastOdometer={lastOdometer} unit={unit} />}
    </QueryScreen>
  );
}
