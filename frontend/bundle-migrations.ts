import { writeFileSync } from 'node:fs';

import { readMigrationFiles } from 'drizzle-orm/migrator';

// Metro bundles JSON but not SQL files.
const migrations = readMigrationFiles({ migrationsFolder: 'src/db/migrations' });
const statements = migrations.map((migration) => migration.sql.map((statement) => statement.trim()));
writeFileSync('src/db/migrations/statements.json', `${JSON.stringify(statements, null, 2)}\n`);
