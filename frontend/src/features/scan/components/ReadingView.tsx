import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, useWindowDimensions } from 'react-native';

import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { Row, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useColors } from '@/theme/use-theme';

import type { ScanDraft } from '../data/scan-drafts';
import { DraftPhoto } from './DraftPhoto';

const PHOTO_HEIGHT_FRACTION = 0.55;

export function ReadingView({ draft, onTypeInstead }: { draft: ScanDraft; onTypeInstead: () => void }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { height } = useWindowDimensions();
  return (
    <Screen
      title={t(`scan.kinds.${draft.kind}.name`)}
      footer={
        <Button variant="secondary" icon="keypad-outline" label={t('scan.typeInstead')} onPress={onTypeInstead} />
      }
    >
      <DraftPhoto draftId={draft.id} height={height * PHOTO_HEIGHT_FRACTION} />
      <Stack gap="sm" align="center" justify="center" fill>
        <Row gap="sm">
          <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} />
          <Text variant="heading" role="heading">
            {t('scan.reading')}
          </Text>
        </Row>
        <Text color="secondary" align="center">
          {t('scan.readingMessage')}
        </Text>
      </Stack>
    </Screen>
  );
}
