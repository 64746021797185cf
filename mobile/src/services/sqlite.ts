export type SqlValue = string | number | null;

export interface SqliteConnection {
  /** Runs one statement and returns its rows as arrays of column values. */
  executeStatement(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
  /** Runs any number of statements that take no parameters. */
  executeScript(sql: string): Promise<void>;
  close(): Promise<void>;
}

export interface Sqlite {
  openDatabase(fileName: string): Promise<SqliteConnection>;
  /** The connection to `fileName` must be closed first. */
  deleteDatabase(fileName: string): Promise<void>;
}
