import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ReadErrorState } from '@/components/QueryView';
import { Screen } from '@/components/Screen';

export function StartupErrorScreen({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen variant="root" title={t('common.appName')}>
      <ReadErrorState onRetry={onRetry} />
    </Screen>
  );
}
