import type { Shift } from '@roadtally/domain/records/shifts';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Field } from '@/components/Field';
import { SegmentedControl } from '@/components/SegmentedControl';
import { UpgradeSheet } from '@/features/subscription';

interface ShiftModeFieldProps {
  value: Shift['mode'];
  isPro: boolean;
  onChange: (mode: Shift['mode']) => void;
}

/** Without Pro, choosing GPS opens the upgrade sheet and leaves the value unchanged. */
export function ShiftModeField({ value, isPro, onChange }: ShiftModeFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isUpgradeOpen, setIsUpgradeOpen] = useState(false);

  function selectMode(mode: Shift['mode']): void {
    if (mode === 'gps' && !isPro) setIsUpgradeOpen(true);
    else onChange(mode);
  }

  function completeUpgrade(): void {
    setIsUpgradeOpen(false);
    onChange('gps');
  }

  return (
    <Field label={t('shifts.mode.label')}>
      <SegmentedControl<Shift['mode']>
        label={t('shifts.mode.label')}
        options={[
          { value: 'odometer', label: t('shifts.mode.odometer') },
          { value: 'gps', label: t(isPro ? 'shifts.mode.gps' : 'shifts.mode.gpsWithPro') },
        ]}
        value={value}
        onChange={selectMode}
      />
      {isUpgradeOpen && <UpgradeSheet onUpgraded={completeUpgrade} onClose={() => setIsUpgradeOpen(false)} />}
    </Field>
  );
}
