import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useId } from 'react';
import { useTranslation } from 'react-i18next';

import { ConnectionError } from '@/api/client';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { LoadingState } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { describeError } from '@/i18n/describe-error';
import type { ScreenProps } from '@/navigation/routes';
import { useAccount } from '@/session/account';

import { VerificationView } from '../components/VerificationView';
import { syncAndVerifyReport } from '../data/verify-report';

function FailureState({ error, onRetry }: { error: Error; onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  const isOffline = error instanceof ConnectionError;
  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone={isOffline ? 'warning' : 'danger'}
      title={t(isOffline ? 'common.needsConnection' : 'reports.verify.failedTitle')}
      message={isOffline ? t('reports.verify.offline') : describeError(error)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

export function VerificationResultScreen({ route, navigation }: ScreenProps<'VerificationResult'>): ReactNode {
  const { t } = useTranslation();
  const { api, sync } = useAccount();
  const { codeText } = route.params;
  // The id makes the key unique to this mount, so that an earlier result is never reused.
  const query = useQuery({
    queryKey: ['reportVerification', codeText, useId()],
    queryFn: () => syncAndVerifyReport(api, sync, codeText),
  });

  return (
    <Screen
      title={t('reports.verify.title')}
      footer={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}
    >
      {query.isPending && (
        <>
          <Text color="secondary" align="center">
            {t('reports.verify.checking')}
          </Text>
          <LoadingState />
        </>
      )}
      {query.isError && <FailureState error={query.error} onRetry={() => void query.refetch()} />}
      {query.isSuccess && <VerificationView verification={query.data} />}
    </Screen>
  );
}
