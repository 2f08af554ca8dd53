import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';

import { ENTITIES, type Entity } from '@roadtally/domain/records/entities';
import { type Change, isPullOnlyEntity } from '@roadtally/domain/sync/protocol';

import { createAttachment } from '@/db/record-files';
import { listRecords } from '@/db/records';
import type { Writer } from '@/db/writer';

import type { Random } from './random';
import { createRandomFields } from './random-fields';

const WRITABLE_ENTITIES = ENTITIES.filter((entity) => !isPullOnlyEntity(entity));
const LINKED_ENTITIES = ['transaction', 'shift', 'vehicle'] as const;
// One more than fits in a pull page.
const ROUTE_BATCH_SIZE = 11;
const PHOTO_REMOVAL_PERCENT = 25;

export function isEndedShift(record: object) {
  return 'status' in record && record.status === 'closed';
}

/** Each function acts as a driver would. `removedPhotoIds` collects the photos that one removed or replaced. */
export function createRandomWrites(
  userId: string,
  random: Random,
  history: readonly Change[],
  removedPhotoIds: Set<string>,
) {
  const drawLink = (target: Entity) =>
    random.drawItem(history.filter(({ entity }) => entity === target))?.record.id ?? null;

  async function createRecord(writer: Writer) {
    const entity = random.drawItem(random.drawBoolean() ? LINKED_ENTITIES : WRITABLE_ENTITIES);
    const id = entity === 'profile' ? userId : random.createId();
    await writer.save(entity, id, createRandomFields(entity, random, drawLink));
  }

  async function createRoutes(writer: Writer) {
    for (let index = 0; index < ROUTE_BATCH_SIZE; index += 1) {
      await writer.save('shiftRoute', random.createId(), createRandomFields('shiftRoute', random));
    }
  }

  async function drawLiveRecord(writer: Writer, excludedEntity: Entity) {
    const usedEntities = WRITABLE_ENTITIES.filter((name) => history.some(({ entity }) => entity === name));
    const entity = random.drawItem([...LINKED_ENTITIES, ...usedEntities.filter((name) => name !== excludedEntity)]);
    return { entity, record: random.drawItem(await listRecords(writer.tx, entity)) };
  }

  async function editRecord(writer: Writer) {
    const { entity, record } = await drawLiveRecord(writer, 'report');
    if (record === undefined) return createRecord(writer);
    const fields = createRandomFields(entity, random, drawLink);
    // No screen reopens an ended shift.
    if (isEndedShift(record) && !isEndedShift(fields)) return;
    const edited = await writer.save(entity, record.id, fields);
    if (isDeepStrictEqual(edited, record)) return;
    assert.ok(edited.updatedAt > record.updatedAt, 'An edit is not stamped later than the version it replaces');
  }

  async function deleteRecord(writer: Writer) {
    const { entity, record } = await drawLiveRecord(writer, 'profile');
    if (record === undefined) return;
    if (entity === 'attachment') removedPhotoIds.add(record.id);
    await writer.delete(entity, record.id);
  }

  /** Always picks the first transaction, so that phones often change the same record's photo. */
  async function changePhoto(writer: Writer) {
    const [owner] = await listRecords(writer.tx, 'transaction');
    if (owner === undefined) return;
    if (owner.attachmentId !== null) removedPhotoIds.add(owner.attachmentId);
    const attachmentId = random.drawBoolean(PHOTO_REMOVAL_PERCENT) ? null : random.createId();
    if (attachmentId !== null) await createAttachment(writer, attachmentId, { kind: 'receipt' });
    await writer.update('transaction', owner.id, { attachmentId });
  }

  return { createRecord, createRoutes, editRecord, deleteRecord, changePhoto };
}
