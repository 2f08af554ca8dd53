import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';

import { ENTITIES, type Entity } from '@roadtally/domain/records/entities';
import { type Change, isPullOnlyEntity } from '@roadtally/domain/sync/protocol';

import { listRecords, listRecordsWithTombstones } from '@/db/records';
import type { Writer } from '@/db/writer';

import type { Random } from './random';
import { createRandomFields } from './random-fields';

const WRITABLE_ENTITIES = ENTITIES.filter((entity) => !isPullOnlyEntity(entity));
const LINKED_ENTITIES = ['transaction', 'shift', 'vehicle'] as const;
// One more than fits in a pull page.
const ROUTE_BATCH_SIZE = 11;

/** Each function writes through `writer` and returns the versions it wrote. `history` holds all earlier ones. */
export function createRandomWrites(userId: string, random: Random, history: readonly Change[]) {
  const drawLink = (target: Entity) =>
    random.drawItem(history.filter(({ entity }) => entity === target))?.record.id ?? null;

  async function saveRecord(writer: Writer, entity: Entity, id: string) {
    const record = await writer.save(entity, id, createRandomFields(entity, random, drawLink));
    return { entity, record } as Change;
  }

  async function createRecord(writer: Writer) {
    const entity = random.drawItem(random.drawBoolean() ? LINKED_ENTITIES : WRITABLE_ENTITIES);
    return [await saveRecord(writer, entity, entity === 'profile' ? userId : random.createId())];
  }

  async function createRoutes(writer: Writer) {
    const changes = [];
    while (changes.length < ROUTE_BATCH_SIZE) changes.push(await saveRecord(writer, 'shiftRoute', random.createId()));
    return changes;
  }

  async function drawLiveRecord(writer: Writer, excludedEntity: Entity) {
    const usedEntities = WRITABLE_ENTITIES.filter((name) => history.some(({ entity }) => entity === name));
    const entity = random.drawItem([...LINKED_ENTITIES, ...usedEntities.filter((name) => name !== excludedEntity)]);
    return { entity, record: random.drawItem(await listRecords(writer.tx, entity)) };
  }

  async function editRecord(writer: Writer) {
    const { entity, record } = await drawLiveRecord(writer, 'report');
    if (record === undefined) return createRecord(writer);
    const change = await saveRecord(writer, entity, record.id);
    if (isDeepStrictEqual(change.record, record)) return [];
    assert.ok(change.record.updatedAt > record.updatedAt, 'An edit is not stamped later than the version it replaces');
    return [change];
  }

  async function deleteRecord(writer: Writer) {
    const { entity, record } = await drawLiveRecord(writer, 'profile');
    if (record === undefined) return [];
    await writer.delete(entity, record.id);
    const [tombstone] = await listRecordsWithTombstones(writer.tx, entity, [record.id]);
    return [{ entity, record: tombstone } as Change];
  }

  return { createRecord, createRoutes, editRecord, deleteRecord };
}
