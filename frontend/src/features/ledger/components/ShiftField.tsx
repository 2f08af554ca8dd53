import type { Shift } from '@roadtally/domain/records/shifts';
import { endOfDay } from 'date-fns/endOfDay';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { formatPlatformNames } from '@/components/catalog-options';
import { SelectField } from '@/components/SelectField';
import type { Database } from '@/db/database';
import { findRecord } from '@/db/records';
import { listShiftsBefore } from '@/db/shifts';
import { useCatalog } from '@/hooks/use-catalog';
import { useStoreQuery } from '@/hooks/use-store-query';
import { useFormat } from '@/i18n/use-format';

const CANDIDATE_COUNT = 8;

async function listCandidateShifts(db: Database, date: string, selectedId: string | null): Promise<Shift[]> {
  const shifts = await listShiftsBefore(db, endOfDay(date).toISOString(), CANDIDATE_COUNT);
  const selectedShift = shifts.some((shift) => shift.id === selectedId)
    ? null
    : await findRecord(db, 'shift', selectedId);
  return selectedShift === null ? shifts : [selectedShift, ...shifts];
}

interface ShiftFieldProps {
  /** The transaction's date; the shifts nearest before it are offered. */
  date: string;
  value: string | null;
  onChange: (shiftId: string | null) => void;
}

export function ShiftField({ date, value, onChange }: ShiftFieldProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const catalog = useCatalog();
  const shifts = useStoreQuery({
    key: ['candidateShifts', date, value],
    topics: ['shift'],
    read: (db) => listCandidateShifts(db, date, value),
    keepsPreviousData: true,
  });

  // A record moved to a day before its shift must not count in that shift's net.
  const unlinkLaterShift = useEffectEvent((nextDate: string) => {
    const linkedShift = shifts.data?.find((shift) => shift.id === value);
    if (linkedShift && new Date(linkedShift.startAt) > endOfDay(nextDate)) onChange(null);
  });
  useEffect(() => unlinkLaterShift(date), [date]);

  if (!shifts.data?.length) return null;

  const options = shifts.data.map((shift) => ({
    value: shift.id,
    label: shift.status === 'open' ? t('ledger.editor.openShift') : format.formatDateTime(shift.startAt),
    description: formatPlatformNames(catalog, shift.platformIds),
  }));
  return (
    <SelectField
      label={t('terms.shift')}
      icon="speedometer-outline"
      options={[{ value: null, label: t('ledger.editor.noShift') }, ...options]}
      value={value}
      onChange={onChange}
    />
  );
}
