export type SqliteValue = string | number | null;

export type SqliteConnection = {
  /** Runs one statement and returns its result rows. */
  execute: <Row>(sql: string, parameters?: readonly SqliteValue[]) => Promise<Row[]>;
  isInTransaction: () => Promise<boolean>;
  close: () => Promise<void>;
};

export type SqliteService = {
  openDatabase: (name: string) => Promise<SqliteConnection>;
};
