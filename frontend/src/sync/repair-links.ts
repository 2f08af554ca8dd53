import { and, eq, isNotNull, isNull, or, sql } from 'drizzle-orm';

import { RECORD_TABLES } from '@/db/record-tables';
import { findRecord } from '@/db/records';
import { attachments, categories, transactions } from '@/db/schema/ledger';
import type { Writer } from '@/db/writer';

const PHOTO_OWNER_ENTITIES = ['transaction', 'maintenanceRecord', 'documentRecord'] as const;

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
      await writer.updateWhere('transaction', eq(transactions.categoryId, id), { categoryId: target.id });
  }
}

/** Restores a photo whose link a later edit overwrote, and deletes one whose record is deleted or has another. */
async function repairPhotoLinks(writer: Writer, entity: (typeof PHOTO_OWNER_ENTITIES)[number]): Promise<void> {
  const owners = RECORD_TABLES[entity];
  // An owner older than its attachment is not overwritten: the version that links them has not arrived yet.
  const isLinkOverwritten = sql`${owners.attachmentId} is not ${attachments.id} and ${owners.updatedAt} > ${attachments.createdAt}`;
  const unlinkedPhotos = await writer.tx
    .select({ attachmentId: attachments.id, ownerId: attachments.ownerId })
    .from(attachments)
    .innerJoin(owners, eq(owners.id, attachments.ownerId))
    .where(and(isNull(attachments.deletedAt), or(isNotNull(owners.deletedAt), isLinkOverwritten)))
    .orderBy(sql`${attachments.createdAt} desc`, attachments.id);

  for (const { attachmentId, ownerId } of unlinkedPhotos) {
    const owner = await findRecord(writer.tx, entity, ownerId);
    const currentPhoto = await findRecord(writer.tx, 'attachment', owner?.attachmentId);
    if (owner !== null && currentPhoto === null) await writer.update(entity, owner.id, { attachmentId });
    else await writer.delete('attachment', attachmentId);
  }
}

/** Records merge one by one, so concurrent edits can break the links between them. Runs after a complete pull. */
export async function repairLinks(writer: Writer): Promise<void> {
  await moveExpensesOfDeletedCategories(writer);
  for (const entity of PHOTO_OWNER_ENTITIES) await repairPhotoLinks(writer, entity);
}
