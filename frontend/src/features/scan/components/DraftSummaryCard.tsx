import { useNavigation } from '@react-navigation/native';
import { getUncertainty } from '@roadtally/domain/scan/confidence';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { Row, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useAction } from '@/hooks/use-action';
import type { StackNavigation } from '@/navigation/routes';
import { useAccount } from '@/session/account';
import type { ColorName } from '@/theme/colors';
import { useColors, useLayout } from '@/theme/use-theme';

import { type DraftState, getDraftState, requeueDraft, type ScanDraft } from '../data/scan-drafts';
import type { OdometerRequest } from '../routes';
import { getDraftTitle } from './draft-labels';
import { DraftPhoto } from './DraftPhoto';

interface StatusAppearance {
  /** Null shows a spinner. */
  icon: IconName | null;
  color: ColorName;
}

const WARNING_APPEARANCE: StatusAppearance = { icon: 'warning', color: 'warning' };
const STATE_APPEARANCES: Record<DraftState, StatusAppearance> = {
  reading: { icon: null, color: 'accent' },
  done: { icon: 'checkmark-circle', color: 'positive' },
  offline: { icon: 'cloud-offline-outline', color: 'accent' },
  busy: { icon: 'time-outline', color: 'accent' },
  sessionExpired: WARNING_APPEARANCE,
  unreadable: WARNING_APPEARANCE,
  unavailable: WARNING_APPEARANCE,
};
// An odometer's form has one field, which leaves room for a photo with legible digits.
const ODOMETER_PHOTO_HEIGHTS = { regular: 220, compact: 104 };
const THUMBNAIL_SIZES = { regular: { width: 112, height: 148 }, compact: { width: 76, height: 100 } };

interface DraftSummaryCardProps {
  draft: ScanDraft;
  subtitle: string;
  /** The labels of the highlighted fields, which may be scrolled out of view. */
  uncertainLabels: string[];
  odometerRequest?: OdometerRequest;
}

/** The photo and the state of its extraction. */
export function DraftSummaryCard({
  draft,
  subtitle,
  uncertainLabels,
  odometerRequest,
}: DraftSummaryCardProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { isCompact } = useLayout();
  const navigation = useNavigation<StackNavigation>();
  const { store } = useAccount();
  const retry = useAction(() => store.write((writer) => requeueDraft(writer, draft.id)));

  const layout = isCompact ? 'compact' : 'regular';
  const isOdometer = draft.kind === 'odometer';
  const state = getDraftState(draft);
  const hasUncertainFields = state === 'done' && uncertainLabels.length > 0;
  // Ignores the user's edits, so that the form does not move while they type.
  const mainField = isOdometer ? draft.fields?.odometer : draft.fields?.amountMinor;
  const canRetake = state === 'unreadable' || (state === 'done' && getUncertainty(mainField) !== null);
  const { icon, color } = hasUncertainFields ? WARNING_APPEARANCE : STATE_APPEARANCES[state];
  const statusText = hasUncertainFields
    ? t('scan.review.checkFields', { fields: uncertainLabels.join(', ') })
    : t(`scan.states.${state}.title`);

  function retakePhoto(): void {
    navigation.push('Scan', { odometerRequest, replacedDraft: { id: draft.id, kind: draft.kind } });
  }

  return (
    <Card>
      {isOdometer && <DraftPhoto draftId={draft.id} height={ODOMETER_PHOTO_HEIGHTS[layout]} />}
      <Row gap={isCompact ? 'md' : 'lg'}>
        {!isOdometer && <DraftPhoto draftId={draft.id} {...THUMBNAIL_SIZES[layout]} />}
        <Stack gap="sm" fill>
          <Stack gap="none">
            <Text variant="heading" numberOfLines={2}>
              {getDraftTitle(draft)}
            </Text>
            <Text color="secondary">{subtitle}</Text>
          </Stack>
          <Stack gap="xs" aria-live="polite">
            <Row gap="xs" align="flex-start">
              {icon === null ? (
                <ActivityIndicator aria-hidden color={colors[color]} />
              ) : (
                <Icon name={icon} size={16} color={color} />
              )}
              <Text variant="label" color={color} fill>
                {statusText}
              </Text>
            </Row>
            <Text variant="caption" color="secondary">
              {t(`scan.states.${state}.message`)}
            </Text>
          </Stack>
          {canRetake && (
            <Button
              variant="secondary"
              size="small"
              icon="camera-outline"
              label={t('photos.retake')}
              onPress={retakePhoto}
            />
          )}
          {state === 'unavailable' && (
            <Button variant="secondary" size="small" icon="refresh" label={t('common.retry')} onPress={retry.run} />
          )}
        </Stack>
      </Row>
    </Card>
  );
}
