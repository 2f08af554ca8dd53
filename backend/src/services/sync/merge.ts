import type { Entity, RecordOf } from '@roadtally/domain/records/entities';
import type { Rejection } from '@roadtally/domain/sync/protocol';
import { compareRecords } from '@roadtally/domain/sync/versions';

type AnyRecord = RecordOf<Entity>;

interface MergeResult {
  /** Includes stored records that won: writing them again makes the losing phone pull them. */
  recordsToWrite: AnyRecord[];
  rejected: Rejection[];
}

export function mergeRecords(entity: Entity, storedRecords: AnyRecord[], incomingRecords: AnyRecord[]): MergeResult {
  const storedById = new Map(storedRecords.map((record) => [record.id, record]));
  const winnersById = new Map<string, AnyRecord>();
  const rejected: Rejection[] = [];

  for (const incoming of incomingRecords) {
    const { id, updatedAt, deletedAt } = incoming;
    const current = winnersById.get(id) ?? storedById.get(id);
    if (current === undefined) {
      winnersById.set(id, incoming);
      continue;
    }

    const order = compareRecords(incoming, current);
    if (order === 0) continue;
    if (entity === 'report' && deletedAt === null && current.deletedAt === null) {
      rejected.push({ entity, id, reason: 'A stored report can be deleted but not changed' });
    } else if (order < 0) {
      winnersById.set(id, current);
    } else {
      winnersById.set(id, entity === 'report' ? { ...current, updatedAt, deletedAt } : incoming);
    }
  }
  return { recordsToWrite: [...winnersById.values()], rejected };
}
