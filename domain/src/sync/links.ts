/** References that read as null once their target is deleted. Clearing one is not an edit. */
export const CLEARABLE_LINKS = [
  { entity: 'transaction', field: 'shiftId', target: 'shift' },
  { entity: 'transaction', field: 'vehicleId', target: 'vehicle' },
  { entity: 'shift', field: 'vehicleId', target: 'vehicle' },
] as const;

export type ClearableLink = (typeof CLEARABLE_LINKS)[number];

type FindDeletedIds = (target: ClearableLink['target'], ids: string[]) => Promise<string[]>;
type LinkFields = Partial<Record<ClearableLink['field'], string | null>> & { id: string };

/** Returns `records` with every link to a deleted target set to null. */
export async function clearDeletedLinks<Item extends LinkFields>(
  entity: string,
  records: Item[],
  findDeletedIds: FindDeletedIds,
): Promise<Item[]> {
  let result = records;
  for (const { field, target } of CLEARABLE_LINKS.filter((link) => link.entity === entity)) {
    const linkedIds = new Set(records.flatMap((record) => record[field] ?? []));
    if (linkedIds.size === 0) continue;
    const deletedIds = new Set(await findDeletedIds(target, [...linkedIds]));
    result = result.map((record) => (deletedIds.has(record[field] ?? '') ? { ...record, [field]: null } : record));
  }
  return result;
}
