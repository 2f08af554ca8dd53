import { MAX_QUESTION_LENGTH } from '@roadtally/domain/records/chat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Banner } from '@/components/Banner';
import { IconButton } from '@/components/IconButton';
import { Row, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { TextBox } from '@/components/TextField';
import { useSyncStatus } from '@/features/sync-status';
import { useColors } from '@/theme/use-theme';

import type { ComposerState } from '../hooks/use-composer';

function ComposerStatus({ isSending, errorMessage }: Pick<ComposerState, 'isSending' | 'errorMessage'>): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const isOffline = useSyncStatus('failure') === 'offline';
  if (isSending)
    return (
      <Row gap="sm">
        <ActivityIndicator aria-hidden color={colors.accent} />
        <Text variant="label" color="secondary">
          {t('assistant.pending')}
        </Text>
      </Row>
    );
  if (isOffline)
    return (
      <Banner
        tone="warning"
        icon="cloud-offline-outline"
        title={t('common.needsConnection')}
        message={t('assistant.offline')}
      />
    );
  return errorMessage !== null && <Banner tone="danger" message={errorMessage} />;
}

export function Composer({ draft, changeDraft, sendQuestion, isSending, errorMessage }: ComposerState): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ComposerStatus isSending={isSending} errorMessage={errorMessage} />
      <Row gap="xs">
        <Stack fill>
          <TextBox
            label={t('assistant.question')}
            placeholder={t('assistant.placeholder')}
            value={draft}
            onChange={changeDraft}
            maxLength={MAX_QUESTION_LENGTH}
            enterKeyHint="send"
            submitBehavior="submit"
            onSubmitEditing={() => sendQuestion(draft)}
          />
        </Stack>
        <IconButton
          icon="send"
          color="accent"
          label={t('assistant.send')}
          isDisabled={isSending || draft.trim() === ''}
          onPress={() => sendQuestion(draft)}
        />
      </Row>
    </>
  );
}
