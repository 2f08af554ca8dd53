import type { UseQueryResult } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { SPACING } from '@/theme/metrics';
import { useColors } from '@/theme/use-theme';

import { EmptyState } from './EmptyState';

// Local reads finish sooner than this, so they show no flash of a spinner.
const SPINNER_DELAY_MS = 200;

export function LoadingState(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    isVisible && (
      <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} style={{ padding: SPACING.xxl }} />
    )
  );
}

export function ReadErrorState({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={t('errors.readTitle')}
      message={t('errors.readMessage')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

export interface QueryViewProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: NonNullable<Data>) => ReactNode;
}

/** Renders a query's loading, error and deleted (null) states, and `children` once there is data. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  const { t } = useTranslation();
  if (query.isError) return <ReadErrorState onRetry={() => void query.refetch()} />;
  if (query.data === undefined) return <LoadingState />;
  if (query.data === null)
    return (
      <EmptyState icon="trash-outline" tone="neutral" title={t('errors.deletedTitle')} message={t('errors.deleted')} />
    );
  return children(query.data);
}
