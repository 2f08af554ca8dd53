import type { FieldsOf } from '@roadtally/domain/records/entities';
import type { Shift } from '@roadtally/domain/records/shifts';
import {
  deriveStartReading,
  getDefaultShiftEnd,
  getShiftIncomeDate,
  type ShiftReadings,
} from '@roadtally/domain/shifts/rules';
import { isSameDay } from 'date-fns/isSameDay';
import { eq } from 'drizzle-orm';

import { findRecord, listRecords } from '@/db/records';
import { reconcileRoutes } from '@/db/route-reconciliation';
import { startRecording } from '@/db/route-recording';
import { transactions } from '@/db/schema/ledger';
import { listOpenShifts } from '@/db/shifts';
import type { Writer } from '@/db/writer';

type StartFields = Pick<Shift, 'mode' | 'platformIds' | 'vehicleId' | 'odometerUnit' | 'startOdometer'>;

/** Returns null, and writes nothing, when a shift is already open. */
export async function startShift(writer: Writer, fields: StartFields): Promise<Shift | null> {
  if ((await listOpenShifts(writer.tx)).length > 0) return null;
  const shift = await writer.save('shift', writer.createId(), {
    ...fields,
    startOdometer: fields.mode === 'gps' ? null : fields.startOdometer,
    status: 'open',
    startAt: writer.now.toISOString(),
  });
  if (shift.mode === 'gps') await startRecording(writer, shift.id);
  return shift;
}

/** A null `endAt` means now. The route of a GPS shift is saved in the same transaction. */
export async function endShift(
  writer: Writer,
  shift: Shift,
  fields: Partial<ShiftReadings & Pick<Shift, 'endAt'>>,
): Promise<void> {
  const endAt = fields.endAt ?? getDefaultShiftEnd(shift, writer.now).toISOString();
  await writer.update('shift', shift.id, { ...fields, endAt, status: 'closed' });
  await reconcileRoutes(writer);
}

/** Stops GPS recording. The distance recorded so far stays in the shift, as part of its start reading. */
export async function switchToOdometer(writer: Writer, id: string, currentReading: number): Promise<void> {
  const { odometerUnit } = await writer.update('shift', id, { mode: 'odometer' });
  await reconcileRoutes(writer);
  const gpsDistanceM = (await findRecord(writer.tx, 'shift', id))?.gpsDistanceM ?? 0;
  await writer.update('shift', id, { startOdometer: deriveStartReading(currentReading, gpsDistanceM, odometerUnit) });
}

/** Linked transactions that took their vehicle or date from the shift follow its changes. */
export async function updateShift(writer: Writer, id: string, fields: Partial<FieldsOf<'shift'>>): Promise<void> {
  const previous = await findRecord(writer.tx, 'shift', id);
  const shift = await writer.update('shift', id, fields);
  const previousIncomeDate = previous && getShiftIncomeDate(previous, writer.now);
  for (const transaction of await listRecords(writer.tx, 'transaction', eq(transactions.shiftId, id))) {
    const changes = {
      vehicleId: transaction.vehicleId === previous?.vehicleId ? shift.vehicleId : transaction.vehicleId,
      date: transaction.date === previousIncomeDate ? getShiftIncomeDate(shift, writer.now) : transaction.date,
    };
    // Moving money to another day changes totals, so it counts as the user's own edit.
    if (isSameDay(changes.date, transaction.date)) await writer.updateDerived('transaction', transaction.id, changes);
    else await writer.update('transaction', transaction.id, changes);
  }
}

/** Erases the route too. Linked transactions are kept; their link reads as cleared. */
export async function deleteShift(writer: Writer, id: string): Promise<void> {
  await writer.delete('shift', id);
  await reconcileRoutes(writer);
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
