import { ENTITIES, type Entity } from '@roadtally/domain/records/entities';
import { clearDeletedLinks } from '@roadtally/domain/sync/links';
import type { Change, PullResponse } from '@roadtally/domain/sync/protocol';
import { type SQL, sql } from 'drizzle-orm';

import type { Database } from '../../db/client';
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

function matchVersions(entity: Entity, { after, upTo }: VersionRange): SQL {
  const { syncVersion } = RECORD_TABLES[entity];
  return sql`${syncVersion} > ${after} and ${syncVersion} <= ${upTo}`;
}

/** A subquery of (entity, version) for the user's records in `range`, at most `limit` per table. */
function selectVersions(userId: string, range: VersionRange, limit: number | null): SQL {
  const queries = ENTITIES.map((entity) => {
    const table = RECORD_TABLES[entity];
    return sql`(select ${entity}::text as entity, ${table.syncVersion} as version from ${table}
      where ${table.userId} = ${userId} and ${matchVersions(entity, range)} order by version limit ${limit})`;
  });
  return sql`(${sql.join(queries, sql` union all `)}) as versions`;
}

async function planPage(db: Database, userId: string, range: VersionRange): Promise<PagePlan> {
  const entities = new Set<Entity>();
  if (range.after >= range.upTo) return { entities, range, hasMore: false };

  const { rows } = await db.execute<{ entity: Entity; version: string }>(
    sql`select * from ${selectVersions(userId, range, PAGE_SIZE + 1)} order by version limit ${PAGE_SIZE + 1}`,
  );
  let weight = 0;
  for (const { entity, version } of rows) {
    if (weight >= PAGE_SIZE)
      return { entities, range: { after: range.after, upTo: Number(version) - 1 }, hasMore: true };
    entities.add(entity);
    weight += entity === 'shiftRoute' ? ROUTE_WEIGHT : 1;
  }
  return { entities, range, hasMore: false };
}

async function readChanges(db: Database, userId: string, entity: Entity, range: VersionRange): Promise<Change[]> {
  const storedRecords = await selectRecords(db, entity, userId, matchVersions(entity, range));
  const records = await clearDeletedLinks(entity, storedRecords, (target, ids) =>
    selectDeletedIds(db, target, userId, ids),
  );
  return records.map((record) => ({ entity, record }) as Change);
}

async function countRecords(db: Database, userId: string, range: VersionRange): Promise<number> {
  const { rows } = await db.execute<{ count: string }>(
    sql`select count(*) from ${selectVersions(userId, range, null)}`,
  );
  return Number(rows[0]?.count);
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
    remainingCount: isFirstOfSeveralPages
      ? await countRecords(db, user.id, { after: range.upTo, upTo: syncVersion })
      : undefined,
    isPro: user.isPro,
    proExpiresAt: user.proExpiresAt,
    user,
    isOnboarded,
  };
}
