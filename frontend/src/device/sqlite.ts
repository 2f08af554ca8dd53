export type SqlValue = string | number | null;

export interface SqliteConnection {
  /** Runs one statement and returns its rows as arrays of column values. */
  execute: (sql: string, params: SqlValue[]) => Promise<unknown[][]>;
  close: () => Promise<void>;
}

export interface Sqlite {
  openDatabase: (fileName: string) => Promise<SqliteConnection>;
  deleteDatabase: (fileName: string) => Promise<void>;
}
