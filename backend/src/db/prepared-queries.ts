import { ENTITIES, type Entity } from '@roadtally/domain/records/entities';

import type { Database } from './client';

type QueryGetter<Query> = (db: Database) => Query;

/**
 * Returns a getter for a query that is built once for the pool and once for each connection.
 * Building a query costs more CPU than running it.
 */
export function definePreparedQuery<Query>(prepareQuery: (db: Database) => Query): QueryGetter<Query> {
  const queriesBySession = new WeakMap<object, Query>();
  return (db) => {
    // Transactions on one connection share a session.
    const { session } = db._;
    const query = queriesBySession.get(session) ?? prepareQuery(db);
    queriesBySession.set(session, query);
    return query;
  };
}

/** Defines one prepared query for each entity. */
export function defineEntityQueries<Query>(
  prepareQuery: (db: Database, entity: Entity) => Query,
): Record<Entity, QueryGetter<Query>> {
  const entries = ENTITIES.map((entity) => [entity, definePreparedQuery((db) => prepareQuery(db, entity))] as const);
  return Object.fromEntries(entries) as Record<Entity, QueryGetter<Query>>;
}
