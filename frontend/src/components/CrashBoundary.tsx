import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

/** Contains a render error to one screen; the back button or tab bar still works. */
export function CrashBoundary({
  variant,
  children,
}: {
  variant: 'stack' | 'tab' | 'root';
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <ErrorBoundary
      fallbackRender={({ resetErrorBoundary }) => (
        <Screen variant={variant} title={t('common.appName')}>
          <EmptyState
            icon="construct-outline"
            tone="danger"
            title={t('errors.crashTitle')}
            message={t('errors.crashMessage')}
            action={{ label: t('common.retry'), onPress: resetErrorBoundary }}
          />
        </Screen>
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
