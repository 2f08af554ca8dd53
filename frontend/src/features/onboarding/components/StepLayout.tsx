import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform } from 'react-native';

import { Button } from '@/components/Button';
import { ProgressBar } from '@/components/ProgressBar';
import { Screen } from '@/components/Screen';
import { Row, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { SPACING } from '@/theme/metrics';

const STEPS = ['units', 'platforms', 'vehicle'] as const;
export type Step = (typeof STEPS)[number];

interface StepLayoutProps {
  step: Step;
  onContinue: () => void;
  onBack?: () => void;
  isBusy?: boolean;
  error?: string | null;
  children: ReactNode;
}

export function StepLayout({ step, onContinue, onBack, isBusy, error, children }: StepLayoutProps): ReactNode {
  const { t } = useTranslation();
  const stepNumber = STEPS.indexOf(step) + 1;
  const progressLabel = t('onboarding.step', { number: String(stepNumber), total: String(STEPS.length) });

  // The steps are not routes, so Android's back button would otherwise leave the app.
  useEffect(() => {
    if (Platform.OS !== 'android' || onBack === undefined) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);

  return (
    <Screen
      variant="root"
      error={error}
      footer={
        <Row gap="sm">
          {onBack && <Button fill variant="secondary" label={t('common.back')} onPress={onBack} />}
          <Button
            fill
            label={t(stepNumber === STEPS.length ? 'onboarding.vehicle.finish' : 'common.continue')}
            isBusy={isBusy}
            onPress={onContinue}
          />
        </Row>
      }
    >
      <Stack gap="sm" style={{ paddingTop: SPACING.xl, paddingBottom: SPACING.xs }}>
        <Text variant="overline" color="accent">
          {progressLabel}
        </Text>
        <ProgressBar label={progressLabel} fraction={stepNumber / STEPS.length} />
        <Text variant="title" role="heading" style={{ marginTop: SPACING.md }}>
          {t(`onboarding.${step}.title`)}
        </Text>
        <Text color="secondary">{t(`onboarding.${step}.message`)}</Text>
      </Stack>
      {children}
    </Screen>
  );
}
