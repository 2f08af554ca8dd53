import { useLocales } from 'expo-localization';
import type { ReactNode } from 'react';

import { CATALOG_TOPICS, readCatalog } from '@/db/catalog';
import { PasswordPromptGate } from '@/features/auth';
import { OnboardingGate } from '@/features/onboarding';
import { ReminderRunner } from '@/features/reminders';
import { ScanQueueRunner } from '@/features/scan';
import { TrackingRunner } from '@/features/tracking';
import { CatalogContext } from '@/hooks/use-catalog';
import { useStoreQuery } from '@/hooks/use-store-query';
import { createFormat } from '@/i18n/format';
import { FormatContext } from '@/i18n/use-format';
import { useUser } from '@/session/use-user';

import { SIGNED_IN_SCREENS } from './screens';
import { StackNavigator } from './StackNavigator';
import { StartupErrorScreen } from './StartupErrorScreen';

export function AccountShell(): ReactNode {
  const user = useUser();
  const [{ languageTag }] = useLocales();
  const catalog = useStoreQuery({ key: ['catalog'], topics: CATALOG_TOPICS, read: readCatalog });
  const { currency, distanceUnit } = catalog.data?.profile ?? user;
  const format = createFormat(languageTag, { currency, distanceUnit });

  if (catalog.data === undefined)
    return catalog.isError && <StartupErrorScreen onRetry={() => void catalog.refetch()} />;
  return (
    <CatalogContext value={catalog.data}>
      <FormatContext value={format}>
        <PasswordPromptGate>
          <OnboardingGate>
            <StackNavigator screens={SIGNED_IN_SCREENS}>
              <ReminderRunner />
              <ScanQueueRunner />
              <TrackingRunner />
            </StackNavigator>
          </OnboardingGate>
        </PasswordPromptGate>
      </FormatContext>
    </CatalogContext>
  );
}
