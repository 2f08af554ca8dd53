import { useNavigation, useRoute } from '@react-navigation/native';
import { formatReadingInput } from '@roadtally/domain/input/reading';
import { type ComponentProps, type ReactNode, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ReadingField } from '@/components/NumberFields';
import { useFormat } from '@/i18n/use-format';
import type { ScreenProps, StackNavigation } from '@/navigation/routes';

interface ScannableReadingFieldProps extends ComponentProps<typeof ReadingField> {
  lastOdometer: number | null;
  /** Shown between the field and the scan button. */
  children?: ReactNode;
}

/** An odometer field that opens Scan and takes its result from the route's `scannedReading`. */
export function ScannableReadingField({ lastOdometer, children, ...field }: ScannableReadingFieldProps): ReactNode {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const navigation = useNavigation<StackNavigation>();
  const route = useRoute<ScreenProps<'StartShift' | 'EndShift'>['route']>();
  const scannedReading = route.params?.scannedReading;

  const applyReading = useEffectEvent((reading: number) => {
    field.onChange(formatReadingInput(reading, locale));
    navigation.setParams({ scannedReading: undefined });
  });
  useEffect(() => {
    if (scannedReading !== undefined) applyReading(scannedReading);
  }, [scannedReading]);

  return (
    <>
      <ReadingField size="large" {...field} />
      {children}
      <Button
        variant="secondary"
        size="small"
        icon="scan-outline"
        label={t('shifts.scanOdometer')}
        onPress={() =>
          navigation.navigate('Scan', { odometerRequest: { returnTo: route.name, lastOdometer, unit: field.unit } })
        }
      />
    </>
  );
}
