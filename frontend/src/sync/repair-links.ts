import { and, eq, isNotNull, isNull, or, sql } from 'drizzle-orm';

import { RECORD_TABLES } from '@/db/record-tables';
import { findRecord, listRecords } from '@/db/records';
import { attachments, categories, transactions } from '@/db/schema/ledger';
import type { Writer } from '@/db/writer';

const PHOTO_OWNER_ENTITIES = ['transaction', 'maintenanceRecord', 'documentRecord'] as const;
type PhotoOwnerEntity = (typeof PHOTO_OWNER_ENTITIES)[number];

/** Moves the expenses that a phone added to a category while another phone deleted it. */
async function moveExpensesOfDeletedCategories(writer: Writer): Promise<void> {
  const deletedCategories = await writer.tx.select().from(categories).where(isNotNull(categories.deletedAt));
  const replacementIds = new Map(deletedCategories.map(({ id, replacementId }) => [id, replacementId]));

  for (const { id, replacementId } of deletedCategories) {
    // The replacement may have been deleted in turn. The step count is bounded, since two phones can form a cycle.
    let targetId = replacementId;
    for (let step = 0; step < replacementIds.size; step += 1) targetId = replacementIds.get(targetId ?? '') ?? targetId;
    const target = await findRecord(writer.tx, 'category', targetId);
    if (target !== null)
      await writer.updateDerivedWhere('transaction', eq(transactions.categoryId, id), { categoryId: target.id });
  }
}

/** Keeps the newest photo, whichever is linked: phones that see different links would delete each other's. */
async function keepNewestPhoto(writer: Writer, entity: PhotoOwnerEntity, ownerId: string): Promise<void> {
  const owner = await findRecord(writer.tx, entity, ownerId);
  const photos = await listRecords(writer.tx, 'attachment', eq(attachments.ownerId, ownerId));
  const keptPhoto = owner === null ? undefined : photos.at(-1);
  if (keptPhoto !== undefined) await writer.updateDerived(entity, ownerId, { attachmentId: keptPhoto.id });
  for (const photo of photos) {
    if (photo !== keptPhoto) await writer.delete('attachment', photo.id);
  }
}

/** Repairs the records that have a photo but are deleted, or whose link to it a later edit overwrote. */
async function repairPhotoLinks(writer: Writer, entity: PhotoOwnerEntity): Promise<void> {
  const owners = RECORD_TABLES[entity];
  // An owner older than its attachment is not overwritten: the version that links them has not arrived yet.
  const isLinkOverwritten = sql`${owners.attachmentId} is not ${attachments.id} and ${owners.updatedAt} >= ${attachments.createdAt}`;
  const brokenOwners = await writer.tx
    .selectDistinct({ id: owners.id })
    .from(attachments)
    .innerJoin(owners, eq(owners.id, attachments.ownerId))
    .where(and(isNull(attachments.deletedAt), or(isNotNull(owners.deletedAt), isLinkOverwritten)));

  for (const { id } of brokenOwners) await keepNewestPhoto(writer, entity, id);
}

/** Records merge one by one, so concurrent edits can break the links between them. Runs after a complete pull. */
export async function repairLinks(writer: Writer): Promise<void> {
  await moveExpensesOfDeletedCategories(writer);
  for (const entity of PHOTO_OWNER_ENTITIES) await repairPhotoLinks(writer, entity);
}
