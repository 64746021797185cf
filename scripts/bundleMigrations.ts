import { readMigrationFiles } from 'drizzle-orm/migrator';
import { writeGeneratedFile } from './writeGeneratedFile';

const scripts = readMigrationFiles({ migrationsFolder: 'mobile/src/database/migrations' }).map(
  (migration) => migration.sql.join(''),
);

writeGeneratedFile(
  'mobile/src/database/migrations.generated.ts',
  'generate:migrations',
  `export const migrationScripts = ${JSON.stringify(scripts, null, 2)};`,
);
