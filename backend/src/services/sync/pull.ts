import { ENTITIES, type Entity } from '@roadtally/domain/records/entities';
import { clearDeletedLinks } from '@roadtally/domain/sync/links';
import type { Change, PullResponse } from '@roadtally/domain/sync/protocol';
import { and, count, gt, lte, type SQL, sql } from 'drizzle-orm';

import type { Database } from '../../db/client';
import { definePreparedQuery } from '../../db/prepared-queries';
import { selectDeletedIds, selectRecords } from '../../db/record-queries';
import { RECORD_TABLES } from '../../db/record-tables';
import type { Session } from '../auth/sessions';

const PAGE_SIZE = 1000;
// A route is hundreds of times larger than other records, so it takes more of the page.
const ROUTE_WEIGHT = 100;

/** Versions in the interval (`after`, `upTo`]. */
interface VersionRange {
  after: number;
  upTo: number;
}

interface PagePlan {
  entities: Set<Entity>;
  range: VersionRange;
  hasMore: boolean;
}

/** A subquery of (entity, version) for a user's records in a version range, at most `limit` per table. */
function selectVersions(limit: number | 'all'): SQL {
  const queries = ENTITIES.map((entity) => {
    const table = RECORD_TABLES[entity];
    return sql`(select ${entity}::text as entity, ${table.syncVersion} as version from ${table}
      where ${table.userId} = ${sql.placeholder('userId')}
        and ${table.syncVersion} > ${sql.placeholder('after')} and ${table.syncVersion} <= ${sql.placeholder('upTo')}
      order by version limit ${sql.raw(String(limit))})`;
  });
  return sql`(${sql.join(queries, sql` union all `)}) as versions`;
}

const getPageVersionsQuery = definePreparedQuery((db) =>
  db
    .select({ entity: sql<Entity>`entity`, version: sql`version`.mapWith(Number) })
    .from(selectVersions(PAGE_SIZE + 1))
    .orderBy(sql`version`)
    .limit(PAGE_SIZE + 1)
    .prepare('list_page_versions'),
);

const getRecordCountQuery = definePreparedQuery((db) =>
  db.select({ recordCount: count() }).from(selectVersions('all')).prepare('count_records'),
);

async function planPage(db: Database, userId: string, range: VersionRange): Promise<PagePlan> {
  const entities = new Set<Entity>();
  if (range.after >= range.upTo) return { entities, range, hasMore: false };

  const rows = await getPageVersionsQuery(db).execute({ userId, ...range });
  let weight = 0;
  for (const { entity, version } of rows) {
    if (weight >= PAGE_SIZE) return { entities, range: { after: range.after, upTo: version - 1 }, hasMore: true };
    entities.add(entity);
    weight += entity === 'shiftRoute' ? ROUTE_WEIGHT : 1;
  }
  return { entities, range, hasMore: false };
}

async function readChanges(db: Database, userId: string, entity: Entity, range: VersionRange): Promise<Change[]> {
  const { syncVersion } = RECORD_TABLES[entity];
  const isInRange = and(gt(syncVersion, range.after), lte(syncVersion, range.upTo));
  const storedRecords = await selectRecords(db, entity, userId, isInRange);
  const records = await clearDeletedLinks(entity, storedRecords, (target, ids) =>
    selectDeletedIds(db, target, userId, ids),
  );
  return records.map((record) => ({ entity, record }) as Change);
}

async function countRecords(db: Database, userId: string, range: VersionRange): Promise<number> {
  const [row] = await getRecordCountQuery(db).execute({ userId, ...range });
  return row?.recordCount ?? 0;
}

/**
 * No snapshot is needed: every version up to `session.syncVersion` is committed, and a record
 * that changes during the read moves above it, into a later pull.
 */
export async function pullChanges(db: Database, session: Session, since: number): Promise<PullResponse> {
  const { user, isOnboarded, syncVersion } = session;
  const { entities, range, hasMore } = await planPage(db, user.id, { after: since, upTo: syncVersion });
  const changeGroups = await Promise.all([...entities].map((entity) => readChanges(db, user.id, entity, range)));
  const isFirstOfSeveralPages = since === 0 && hasMore;

  return {
    changes: changeGroups.flat(),
    cursor: String(range.upTo),
    hasMore,
    checkpoint: String(syncVersion),
    remainingCount: isFirstOfSeveralPages
      ? await countRecords(db, user.id, { after: range.upTo, upTo: syncVersion })
      : undefined,
    isPro: user.isPro,
    proExpiresAt: user.proExpiresAt,
    user,
    isOnboarded,
  };
}
