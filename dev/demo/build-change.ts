import { randomUUID } from 'node:crypto';

import { type Entity, type FieldsOf, parseRecord, type RecordOf } from '@roadtally/domain/records/entities';
import type { BaseRecord } from '@roadtally/domain/records/fields';

/** Builds a valid change, with a random id and current timestamps unless `fields` sets them. */
export function buildChange<Name extends Entity>(
  entity: Name,
  fields: FieldsOf<Name> & Partial<BaseRecord>,
): { entity: Name; record: RecordOf<Name> } {
  const timestamp = new Date().toISOString();
  return {
    entity,
    record: parseRecord(entity, { id: randomUUID(), createdAt: timestamp, updatedAt: timestamp, ...fields }),
  };
}
