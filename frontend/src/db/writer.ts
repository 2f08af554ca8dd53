import { type Entity, type FieldsOf, parseRecord, type RecordOf } from '@roadtally/domain/records/entities';
import { compareRecords, getNextUpdatedAt } from '@roadtally/domain/sync/versions';

import type { Database, Topic } from './database';
import { findRecord, listRecordsWithTombstones, putRecords } from './records';
import { outbox } from './schema/local';

export class RecordDeletedError extends Error {
  constructor(entity: Entity, id: string) {
    super(`${entity} ${id} is deleted or does not exist`);
  }
}

function getAttachmentId(record: RecordOf<Entity>): string | null {
  return 'attachmentId' in record && record.deletedAt === null ? record.attachmentId : null;
}

/** The only write path for synced records: each write also queues its outbox entry, in one transaction. */
export class Writer {
  readonly changedTopics = new Set<Topic>();
  hasQueuedChanges = false;

  constructor(
    /** Use this for reads during a write; `store.db` would wait for the transaction to end. */
    readonly tx: Database,
    readonly now: Date,
    readonly createId: () => string,
  ) {}

  /** Reports a direct write to a local table, so that its queries refetch. */
  markChanged(...topics: Topic[]): void {
    for (const topic of topics) this.changedTopics.add(topic);
  }

  /** Creates the record, or updates it when `id` exists. Saving twice with one `id` yields one record. */
  async save<Name extends Entity>(entity: Name, id: string, fields: FieldsOf<Name>): Promise<RecordOf<Name>> {
    const [previous] = await listRecordsWithTombstones(this.tx, entity, [id]);
    if (previous?.deletedAt) throw new RecordDeletedError(entity, id);
    if (previous) return this.writeNextVersion(entity, previous, fields);
    const timestamp = this.now.toISOString();
    return this.writeVersion(
      entity,
      parseRecord(entity, { ...fields, id, createdAt: timestamp, updatedAt: timestamp }),
    );
  }

  async update<Name extends Entity>(
    entity: Name,
    id: string,
    fields: Partial<FieldsOf<Name>>,
  ): Promise<RecordOf<Name>> {
    const previous = await findRecord(this.tx, entity, id);
    if (previous === null) throw new RecordDeletedError(entity, id);
    return this.writeNextVersion(entity, previous, fields);
  }

  /** Writes a tombstone, and deletes the record's attachment. Does nothing when already deleted. */
  async delete(entity: Entity, id: string): Promise<void> {
    const previous = await findRecord(this.tx, entity, id);
    if (previous !== null) await this.writeNextVersion(entity, previous, { deletedAt: this.now.toISOString() });
  }

  /** Inserts a complete record with its own timestamps. Returns false when the id exists, even as a tombstone. */
  async insertIfAbsent<Name extends Entity>(entity: Name, record: RecordOf<Name>): Promise<boolean> {
    const existingRecords = await listRecordsWithTombstones(this.tx, entity, [record.id]);
    if (existingRecords.length > 0) return false;
    await this.writeVersion(entity, parseRecord(entity, record));
    return true;
  }

  private async writeNextVersion<Name extends Entity>(
    entity: Name,
    previous: RecordOf<Name>,
    fields: object,
  ): Promise<RecordOf<Name>> {
    const { id, createdAt, updatedAt } = previous;
    const definedFields = Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined));
    const next = parseRecord(entity, { ...previous, ...definedFields, id, createdAt, updatedAt });
    // A save without changes must not supersede another phone's edit.
    if (compareRecords(next, previous) === 0) return previous;

    const previousAttachmentId = getAttachmentId(previous);
    if (previousAttachmentId !== null && previousAttachmentId !== getAttachmentId(next)) {
      await this.delete('attachment', previousAttachmentId);
    }
    return this.writeVersion(entity, { ...next, updatedAt: getNextUpdatedAt(updatedAt, this.now) });
  }

  private async writeVersion<Name extends Entity>(entity: Name, record: RecordOf<Name>): Promise<RecordOf<Name>> {
    const changedEntities = await putRecords(this.tx, entity, [record]);
    const version = { updatedAt: record.updatedAt, rejectionReason: null };
    await this.tx
      .insert(outbox)
      .values({ entity, id: record.id, ...version })
      .onConflictDoUpdate({ target: [outbox.entity, outbox.id], set: version });
    this.markChanged('outbox', ...changedEntities);
    this.hasQueuedChanges = true;
    return record;
  }
}
