export type SqliteValue = string | number | Uint8Array | null;

export type SqliteConnection = {
  /** Runs one statement and returns its result rows. */
  execute: <Row>(sql: string, parameters?: readonly SqliteValue[]) => Promise<Row[]>;
  isInTransaction: () => Promise<boolean>;
  close: () => Promise<void>;
};

export type SqliteService = {
  openDatabase: (name: string) => Promise<SqliteConnection>;
  /** Deletes a closed database with its journal files. Does nothing if it does not exist. */
  deleteDatabase: (name: string) => Promise<void>;
  /**
   * Replaces `targetName` with `sourceName`. Both must be closed, and the source must not be in
   * WAL mode. Does nothing if the source does not exist, so an interrupted call can be repeated.
   */
  moveDatabase: (sourceName: string, targetName: string) => Promise<void>;
};
