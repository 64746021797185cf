import { ADMIN_DATABASE_URL, runAdminQuery } from './database.js';

export default async function checkDatabaseConnection() {
  await runAdminQuery('select 1').catch((error) => {
    const { host } = new URL(ADMIN_DATABASE_URL);
    console.error(
      `Cannot connect to PostgreSQL at ${host} (${error.message || error.code}). Start it or set DATABASE_URL.`,
    );
    process.exit(1);
  });
}
