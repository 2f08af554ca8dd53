import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';

import type { Database } from '@roadtally/backend/db/client';
import { selectRecords } from '@roadtally/backend/db/record-queries';
import { getTotals } from '@roadtally/backend/db/totals-queries';
import { ENTITIES, type Entity, type RecordOf } from '@roadtally/domain/records/entities';
import { clearDeletedLinks } from '@roadtally/domain/sync/links';
import type { Change } from '@roadtally/domain/sync/protocol';

import { RECORD_TABLES } from '@/db/record-tables';
import { outbox } from '@/db/schema/local';
import type { Store } from '@/db/store';
import { getRangeSummary } from '@/db/totals';

import { isEndedShift } from './random-writes';

type AnyRecord = RecordOf<Entity>;

const ALL_TIME = { startAt: '2000-01-01T00:00:00.000Z', endAt: '2100-01-01T00:00:00.000Z' };

function indexById(records: AnyRecord[]) {
  return Object.fromEntries(records.map((record) => [record.id, record]));
}

function assertEqual(actual: unknown, expected: unknown, subject: string) {
  if (isDeepStrictEqual(actual, expected)) return;
  const { message } = new assert.AssertionError({ actual, expected, operator: 'deepStrictEqual' });
  assert.fail(`${subject} differ. ${message}`);
}

/** Restates the conflict rule without the code under test. It returns several versions when they tie. */
function listWinningVersions(versions: AnyRecord[]) {
  const tombstones = versions.filter((version) => version.deletedAt !== null);
  const candidates = [tombstones, versions.filter(isEndedShift), versions].find((group) => group.length > 0)!;
  const latestTime = Math.max(...candidates.map((version) => Date.parse(version.updatedAt)));
  return candidates.filter((version) => Date.parse(version.updatedAt) === latestTime);
}

function assertNothingLost(entity: Entity, serverRecords: AnyRecord[], savedVersions: AnyRecord[]) {
  const serverById = indexById(serverRecords);
  const expectedRecords = Object.keys(indexById(savedVersions)).map((id) => {
    const winners = listWinningVersions(savedVersions.filter((version) => version.id === id));
    return winners.find((winner) => isDeepStrictEqual(winner, serverById[id])) ?? winners[0]!;
  });
  assertEqual(serverById, indexById(expectedRecords), `Server and saved ${entity} rows`);
}

/** Asserts that the server holds the winning version of everything in `history`, and each store the same. */
export async function assertConverged(db: Database, userId: string, stores: Store[], history: Change[]) {
  const deletedIds = history.filter(({ record }) => record.deletedAt !== null).map(({ record }) => record.id);

  for (const entity of ENTITIES) {
    const clearLinks = (records: AnyRecord[]) => clearDeletedLinks(entity, records, async () => deletedIds);
    const savedVersions = history.filter((change) => change.entity === entity).map((change) => change.record);
    const serverRecords = await clearLinks(await selectRecords(db, entity, userId));
    assertNothingLost(entity, serverRecords, await clearLinks(savedVersions));
    for (const store of stores) {
      const phoneRecords = await store.db.select().from(RECORD_TABLES[entity]);
      assertEqual(indexById(phoneRecords), indexById(serverRecords), `Phone and server ${entity} rows`);
    }
  }

  const now = new Date(ALL_TIME.endAt);
  const serverTotals = await getTotals(db, userId, ALL_TIME, now);
  for (const store of stores) {
    assertEqual((await getRangeSummary(store.db, ALL_TIME, now)).totals, serverTotals, 'Phone and server totals');
    assert.deepEqual(await store.db.select().from(outbox), []);
  }
}

/** Asserts that a live photo is linked by its live record, and that a record loses its photos only to a driver. */
export async function assertPhotosKept(db: Database, userId: string, removedPhotoIds: Set<string>) {
  const attachments = await selectRecords(db, 'attachment', userId);
  for (const owner of await selectRecords(db, 'transaction', userId)) {
    const photos = attachments.filter((attachment) => attachment.ownerId === owner.id);
    const liveIds = photos.filter((photo) => photo.deletedAt === null).map((photo) => photo.id);
    const linkedId = owner.deletedAt === null ? owner.attachmentId : null;
    assert.ok(
      liveIds.every((id) => id === linkedId),
      `Transaction ${owner.id} has an unlinked photo`,
    );

    const newestPhoto = photos
      .sort((left, right) => `${left.createdAt}${left.id}`.localeCompare(`${right.createdAt}${right.id}`))
      .at(-1);
    const mustHavePhoto = owner.deletedAt === null && newestPhoto !== undefined && !removedPhotoIds.has(newestPhoto.id);
    assert.ok(!mustHavePhoto || liveIds.length === 1, `Transaction ${owner.id} lost all of its photos`);
  }
}
