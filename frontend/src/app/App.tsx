import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ConfirmationHost } from '@/components/ConfirmationHost';
import { CrashBoundary } from '@/components/CrashBoundary';
import { ToastHost } from '@/components/ToastHost';
import { DeviceContext } from '@/device/device';
import { i18n } from '@/i18n/i18n';
import { type Services, ServicesContext } from '@/session/services';
import { useColors } from '@/theme/use-theme';

import { createQueryClient } from './query-client';
import { SessionGate } from './SessionGate';

export function App({ services }: { services: Services }): ReactNode {
  const [queryClient] = useState(createQueryClient);
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: useColors().page }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <I18nextProvider i18n={i18n}>
          <ServicesContext value={services}>
            <DeviceContext value={services.device}>
              <QueryClientProvider client={queryClient}>
                <StatusBar style="auto" />
                <CrashBoundary variant="root">
                  <SessionGate />
                </CrashBoundary>
                <ConfirmationHost />
                <ToastHost />
              </QueryClientProvider>
            </DeviceContext>
          </ServicesContext>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
