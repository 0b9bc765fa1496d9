import type { Database } from '@/src/lib/database/database-driver';

/**
 * Returns a getter that calls prepareQuery once for each database. Drizzle takes longer to build a
 * small query than SQLite takes to run it, so use this for a query that many screens or rows repeat.
 */
export function definePreparedQuery<Query>(
  prepareQuery: (database: Database) => Query,
): (database: Database) => Query {
  const queries = new WeakMap<Database, Query>();
  return (database) => {
    const query = queries.get(database) ?? prepareQuery(database);
    queries.set(database, query);
    return query;
  };
}
