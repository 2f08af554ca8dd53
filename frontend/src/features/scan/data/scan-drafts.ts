import type { ScanKind } from '@roadtally/domain/scan/extraction';
import { desc, eq } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { getRecordFileName, importRecordFile } from '@/db/record-files';
import { type DraftEdits, scanDrafts } from '@/db/schema/scan';
import type { Writer } from '@/db/writer';
import type { Account } from '@/session/account';

export type ScanDraft = typeof scanDrafts.$inferSelect;
export type ScanFailure = NonNullable<ScanDraft['failure']>;
export type DraftState = 'reading' | 'done' | ScanFailure;
export type DraftStorage = Pick<Account, 'store' | 'directory'>;

export interface NewDraft {
  /** Becomes the attachment's id, so confirming does not move the photo. */
  id: string;
  kind: ScanKind;
  temporaryUri: string;
  lastOdometer?: number | null;
  /** The draft that is being retaken; the new one inherits its edits. */
  replacedId?: string;
}

export function getDraftState({ status, failure }: ScanDraft): DraftState {
  return status === 'done' ? 'done' : (failure ?? 'reading');
}

/** Newest first. */
export function listDrafts(db: Database, status?: ScanDraft['status']): Promise<ScanDraft[]> {
  return db
    .select()
    .from(scanDrafts)
    .where(status && eq(scanDrafts.status, status))
    .orderBy(desc(scanDrafts.capturedAt));
}

export async function findDraft(db: Database, id: string): Promise<ScanDraft | null> {
  const [draft] = await db.select().from(scanDrafts).where(eq(scanDrafts.id, id));
  return draft ?? null;
}

/** Does nothing when the draft has been confirmed or discarded. */
export async function updateDraft(writer: Writer, id: string, values: Partial<Omit<ScanDraft, 'id'>>): Promise<void> {
  await writer.tx.update(scanDrafts).set(values).where(eq(scanDrafts.id, id));
  writer.markChanged('scanDraft');
}

export async function mergeDraftEdits(writer: Writer, id: string, edits: DraftEdits): Promise<void> {
  const draft = await findDraft(writer.tx, id);
  await updateDraft(writer, id, { edits: { ...draft?.edits, ...edits } });
}

export function requeueDraft(writer: Writer, id: string): Promise<void> {
  return updateDraft(writer, id, { status: 'pending', failure: null });
}

/** Leaves the photo in the directory. */
export async function deleteDraftRow(writer: Writer, id: string): Promise<void> {
  await writer.tx.delete(scanDrafts).where(eq(scanDrafts.id, id));
  writer.markChanged('scanDraft');
}

export async function discardDraft({ store, directory }: DraftStorage, id: string): Promise<void> {
  const isDeleted = await store.write(async (writer) => {
    if ((await findDraft(writer.tx, id)) === null) return false;
    await deleteDraftRow(writer, id);
    return true;
  });
  // Once a draft is confirmed, its photo belongs to the attachment.
  if (isDeleted) await directory.removeFile(getRecordFileName('attachment', id));
}

export async function createDraft(
  { store, directory }: DraftStorage,
  { temporaryUri, replacedId, ...columns }: NewDraft,
): Promise<void> {
  const replacedDraft = replacedId === undefined ? null : await findDraft(store.db, replacedId);
  await importRecordFile(directory, temporaryUri, 'attachment', columns.id, () =>
    store.write(async (writer) => {
      await writer.tx.insert(scanDrafts).values({
        ...columns,
        status: 'pending',
        capturedAt: writer.now.toISOString(),
        edits: replacedDraft?.kind === columns.kind ? replacedDraft.edits : null,
      });
      writer.markChanged('scanDraft');
    }),
  );
}
