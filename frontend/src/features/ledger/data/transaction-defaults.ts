import type { Transaction, TransactionType } from '@roadtally/domain/records/ledger';
import { getShiftIncomeDate } from '@roadtally/domain/shifts/rules';

import type { Catalog } from '@/db/catalog';
import type { Database } from '@/db/database';
import { defineLocalValue } from '@/db/local-values';
import { findRecord } from '@/db/records';
import { getUsualVehicle, listOpenShifts } from '@/db/shifts';
import type { Writer } from '@/db/writer';

import type { TransactionFormValues } from './transaction-form';

type Choices = Pick<Transaction, 'platformId' | 'categoryId'>;

const lastChoices = defineLocalValue<Choices>('lastTransactionChoices', { platformId: null, categoryId: null });

export async function rememberChoices(writer: Writer, { platformId, categoryId }: Choices): Promise<void> {
  const previous = await lastChoices.read(writer.tx);
  await lastChoices.write(writer, {
    platformId: platformId ?? previous.platformId,
    categoryId: categoryId ?? previous.categoryId,
  });
}

function selectId(candidates: { id: string }[], preferredId: string | null): string | null {
  return (candidates.find((candidate) => candidate.id === preferredId) ?? candidates[0])?.id ?? null;
}

/** Preselects the last platform and category, and links the given shift or else the open one. */
export async function getNewTransactionValues(
  db: Database,
  catalog: Catalog,
  { type, shiftId }: { type: TransactionType; shiftId?: string },
): Promise<TransactionFormValues> {
  const now = new Date();
  const shift = shiftId === undefined ? (await listOpenShifts(db))[0] : await findRecord(db, 'shift', shiftId);
  const choices = await lastChoices.read(db);
  const activePlatforms = catalog.platforms.filter((platform) => !platform.archived);
  const shiftPlatforms = activePlatforms.filter((platform) => shift?.platformIds.includes(platform.id));

  return {
    type,
    amount: '',
    date: shift && type === 'income' ? getShiftIncomeDate(shift, now) : now.toISOString(),
    platformId: selectId(shiftPlatforms.length > 0 ? shiftPlatforms : activePlatforms, choices.platformId),
    categoryId: selectId(catalog.categories, choices.categoryId),
    shiftId: shift?.id ?? null,
    vehicleId: shift ? shift.vehicleId : ((await getUsualVehicle(db, catalog.vehicles, now))?.id ?? null),
    note: '',
    photo: null,
  };
}
