import initSqlJs from 'sql.js';
import type { Sqlite } from '../src/services/sqlite';

/** A real SQLite engine whose files live in memory until they are deleted. */
export function createTestSqlite() {
  const databasesByFileName = new Map();

  const sqlite: Sqlite = {
    async openDatabase(fileName) {
      const { Database } = await initSqlJs();
      if (!databasesByFileName.has(fileName)) databasesByFileName.set(fileName, new Database());
      const database = databasesByFileName.get(fileName);
      return {
        executeStatement: async (sql, parameters) =>
          database.exec(sql, parameters)[0]?.values ?? [],
        executeScript: async (sql) => void database.exec(sql),
        close: async () => {},
      };
    },
    async deleteDatabase(fileName) {
      databasesByFileName.get(fileName).close();
      databasesByFileName.delete(fileName);
    },
  };

  return {
    ...sqlite,
    listFileNames: () => [...databasesByFileName.keys()],
    /** Makes SQLite reject every write, as it does on a full disk. */
    setReadOnly(isReadOnly: boolean) {
      for (const database of databasesByFileName.values())
        database.exec(`PRAGMA query_only = ${isReadOnly}`);
    },
  };
}
