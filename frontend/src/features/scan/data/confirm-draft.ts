import type { FieldsOf } from '@roadtally/domain/records/entities';

import { createAttachment } from '@/db/record-files';
import { saveTransaction } from '@/db/transactions';
import type { Writer } from '@/db/writer';

import { deleteDraftRow, findDraft } from './scan-drafts';

/** Replaces the draft with an attachment of the same id. Returns false when the draft no longer exists. */
async function convertDraftToAttachment(writer: Writer, draftId: string): Promise<boolean> {
  const draft = await findDraft(writer.tx, draftId);
  if (draft === null) return false;
  await createAttachment(writer, draftId, { kind: draft.kind, extractStatus: draft.status, extracted: draft.fields });
  await deleteDraftRow(writer, draftId);
  return true;
}

/** Saves the draft as a transaction with its photo. A second call for `draftId` does nothing. */
export async function confirmDraft(writer: Writer, draftId: string, fields: FieldsOf<'transaction'>): Promise<void> {
  if (!(await convertDraftToAttachment(writer, draftId))) return;
  await saveTransaction(writer, writer.createId(), { ...fields, attachmentId: draftId, source: 'scan' });
}

/** Makes the draft's photo that of an existing transaction, and creates no new one. */
export async function attachDraft(writer: Writer, draftId: string, transactionId: string): Promise<void> {
  if (!(await convertDraftToAttachment(writer, draftId))) return;
  await writer.update('transaction', transactionId, { attachmentId: draftId });
}
