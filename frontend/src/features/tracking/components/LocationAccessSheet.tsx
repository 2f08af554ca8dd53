import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { useDevice } from '@/device/device';
import type { LocationAccess, LocationProblem } from '@/device/location';
import { useAction } from '@/hooks/use-action';
import { useOnForeground } from '@/hooks/use-clock';

interface LocationAccessSheetProps {
  onGranted: () => void;
  onUseOdometer: () => void;
  onClose: () => void;
}

/** Explains background location, requests it, and says what is missing after a refusal. */
export function LocationAccessSheet({ onGranted, onUseOdometer, onClose }: LocationAccessSheetProps): ReactNode {
  const { t } = useTranslation();
  const { location } = useDevice();
  const [problem, setProblem] = useState<LocationProblem | null>(null);

  function handleAccess(access: LocationAccess): void {
    if (access === 'granted') onGranted();
    else setProblem(access);
  }

  const request = useAction(() => location.requestAccess().then(handleAccess), 'inline');
  // The user may be returning from the phone's settings.
  useOnForeground(() => {
    if (problem !== null) location.getAccess().then(handleAccess, console.error);
  });

  const textKey = problem === null ? 'tracking.explanation' : (`tracking.problems.${problem}` as const);
  return (
    <Sheet
      title={t(`${textKey}.title`)}
      message={t(`${textKey}.message`)}
      onClose={onClose}
      footer={
        <>
          {problem === null ? (
            <Button label={t('common.continue')} isBusy={request.isRunning} onPress={request.run} />
          ) : (
            <Button label={t('common.openSettings')} onPress={() => void location.openSettings()} />
          )}
          <Button variant="text" label={t('tracking.useOdometer')} onPress={onUseOdometer} />
        </>
      }
    >
      {problem === null && <Banner icon="location-outline" message={t('tracking.explanation.instruction')} />}
      {request.errorMessage !== null && <Banner tone="danger" message={t('tracking.requestFailed')} />}
    </Sheet>
  );
}
