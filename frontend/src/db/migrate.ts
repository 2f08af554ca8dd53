import type { SqliteConnection } from '@/device/sqlite';

import { runInTransaction } from './database';
import migrations from './migrations/statements.json';

/** Applies pending migrations. `user_version` holds the number of migrations applied. */
export async function migrateStore(connection: SqliteConnection): Promise<void> {
  const rows = await connection.execute('pragma user_version', []);
  const storedVersion = Number(rows[0]?.[0]);
  if (storedVersion > migrations.length) {
    throw new Error(`Store format ${storedVersion} is newer than the supported format ${migrations.length}`);
  }
  if (storedVersion === migrations.length) return;

  await runInTransaction(connection, async () => {
    for (const statement of migrations.slice(storedVersion).flat()) await connection.execute(statement, []);
    await connection.execute(`pragma user_version = ${migrations.length}`, []);
  });
}
