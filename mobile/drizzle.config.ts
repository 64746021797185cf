import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  dialect: 'sqlite',
  schema: './src/database/tables/*.tables.ts',
  out: './src/database/migrations',
});
