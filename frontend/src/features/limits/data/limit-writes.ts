import { getPreviousLimitsAfterEdit } from '@roadtally/domain/limits/history';
import type { Budget } from '@roadtally/domain/records/planning';

import { findRecord } from '@/db/records';
import type { Writer } from '@/db/writer';

export type LimitFields = Pick<Budget, 'categoryId' | 'period' | 'limitMinor' | 'alertAtPct'>;

export async function saveLimit(writer: Writer, id: string, fields: LimitFields): Promise<void> {
  const budget = await findRecord(writer.tx, 'budget', id);
  const previousLimits = budget === null ? [] : getPreviousLimitsAfterEdit(budget, fields, writer.now);
  await writer.save('budget', id, { ...fields, previousLimits });
}
