import type { FieldsOf } from '@roadtally/domain/records/entities';
import type { Shift } from '@roadtally/domain/records/shifts';
import { getShiftIncomeDate, type ShiftReadings } from '@roadtally/domain/shifts/rules';
import { eq } from 'drizzle-orm';

import { findRecord, listRecords } from '@/db/records';
import { transactions } from '@/db/schema/ledger';
import { listOpenShifts } from '@/db/shifts';
import type { Writer } from '@/db/writer';

type StartFields = Pick<Shift, 'mode' | 'platformIds' | 'vehicleId' | 'odometerUnit' | 'startOdometer'>;

/** Returns null, and writes nothing, when a shift is already open. */
export async function startShift(writer: Writer, fields: StartFields): Promise<Shift | null> {
  if ((await listOpenShifts(writer.tx)).length > 0) return null;
  return writer.save('shift', writer.createId(), { ...fields, status: 'open', startAt: writer.now.toISOString() });
}

export function endShift(writer: Writer, id: string, fields: ShiftReadings & { endAt: string }): Promise<Shift> {
  return writer.update('shift', id, { ...fields, status: 'closed' });
}

/** Linked transactions that had the shift's previous vehicle move to the new one. */
export async function updateShift(writer: Writer, id: string, fields: Partial<FieldsOf<'shift'>>): Promise<void> {
  const previous = await findRecord(writer.tx, 'shift', id);
  const { vehicleId } = await writer.update('shift', id, fields);
  for (const transaction of await listRecords(writer.tx, 'transaction', eq(transactions.shiftId, id))) {
    if (transaction.vehicleId === previous?.vehicleId)
      await writer.update('transaction', transaction.id, { vehicleId });
  }
}

/** Linked transactions are kept; their link reads as cleared. */
export async function deleteShift(writer: Writer, id: string): Promise<void> {
  await writer.delete('shift', id);
}

export async function addShiftIncome(
  writer: Writer,
  shift: Shift,
  entries: { platformId: string | null; amountMinor: number | null }[],
): Promise<void> {
  const shared = {
    type: 'income',
    date: getShiftIncomeDate(shift, writer.now),
    shiftId: shift.id,
    vehicleId: shift.vehicleId,
  } as const;
  for (const { platformId, amountMinor } of entries) {
    if (amountMinor !== null)
      await writer.save('transaction', writer.createId(), { ...shared, platformId, amountMinor });
  }
}
