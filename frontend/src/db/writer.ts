import { type Entity, type FieldsOf, parseRecord, type RecordOf } from '@roadtally/domain/records/entities';
import { compareRecords, getNextUpdatedAt } from '@roadtally/domain/sync/versions';
import { eq, type SQL, sql } from 'drizzle-orm';

import type { Database, Topic } from './database';
import { RECORD_TABLES } from './record-tables';
import { findRecord, listRecords, listRecordsWithTombstones, putRecords } from './records';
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
    const record = parseRecord(entity, { ...fields, id, createdAt: timestamp, updatedAt: timestamp });
    await this.replaceAttachment(id, null, getAttachmentId(record));
    await this.writeVersions(entity, [record]);
    return record;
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

  /**
   * For a change that follows from another record and that the user did not make. It is stamped just after the
   * version it replaces, so that any edit from another phone supersedes it.
   */
  async updateDerived<Name extends Entity>(entity: Name, id: string, fields: Partial<FieldsOf<Name>>): Promise<void> {
    await this.updateDerivedWhere(entity, eq(RECORD_TABLES[entity].id, id), fields);
  }

  /** Applies `updateDerived` to every live record that matches `condition`, with a constant number of statements. */
  async updateDerivedWhere<Name extends Entity>(
    entity: Name,
    condition: SQL,
    fields: Partial<FieldsOf<Name>>,
  ): Promise<void> {
    const changedRecords: RecordOf<Name>[] = [];
    for (const previous of await listRecords(this.tx, entity, condition)) {
      const next = await this.prepareNextVersion(entity, previous, fields, new Date(previous.updatedAt));
      if (next !== previous) changedRecords.push(next);
    }
    if (changedRecords.length > 0) await this.writeVersions(entity, changedRecords);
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
    await this.writeVersions(entity, [parseRecord(entity, record)]);
    return true;
  }

  private async replaceAttachment(ownerId: string, previousId: string | null, nextId: string | null): Promise<void> {
    if (previousId === nextId) return;
    if (previousId !== null) await this.delete('attachment', previousId);
    const attachment = await findRecord(this.tx, 'attachment', nextId);
    if (attachment !== null) await this.writeNextVersion('attachment', attachment, { ownerId });
  }

  /** Returns `previous` itself when nothing changes, so that a no-op save cannot supersede another phone's edit. */
  private async prepareNextVersion<Name extends Entity>(
    entity: Name,
    previous: RecordOf<Name>,
    fields: object,
    editedAt: Date,
  ): Promise<RecordOf<Name>> {
    const { id, createdAt, updatedAt } = previous;
    const definedFields = Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined));
    const next = parseRecord(entity, { ...previous, ...definedFields, id, createdAt, updatedAt });
    if (compareRecords(next, previous) === 0) return previous;

    await this.replaceAttachment(id, getAttachmentId(previous), getAttachmentId(next));
    return { ...next, updatedAt: getNextUpdatedAt(updatedAt, editedAt) };
  }

  private async writeNextVersion<Name extends Entity>(
    entity: Name,
    previous: RecordOf<Name>,
    fields: object,
  ): Promise<RecordOf<Name>> {
    const next = await this.prepareNextVersion(entity, previous, fields, this.now);
    if (next !== previous) await this.writeVersions(entity, [next]);
    return next;
  }

  private async writeVersions(entity: Entity, records: RecordOf<Entity>[]): Promise<void> {
    const changedEntities = await putRecords(this.tx, entity, records);
    const versions = JSON.stringify(records.map(({ id, updatedAt }) => [id, updatedAt]));
    await this.tx.run(sql`insert or replace into ${outbox} (entity, id, updated_at)
      select ${entity}, value ->> 0, value ->> 1 from json_each(${versions})`);
    this.markChanged('outbox', ...changedEntities);
    this.hasQueuedChanges = true;
  }
}
