export type SqlValue = string | number | Uint8Array | null;

export interface SqlStatement {
  readonly sql: string;
  readonly parameters?: readonly SqlValue[];
}

/**
 * The app's SQLite file. The first call opens or creates it, and calls run in call order.
 * Every failure, an unreadable file included, rejects the returned promise.
 */
export interface Database {
  /** Runs one statement outside a transaction and returns its result rows. */
  executeQuery<Row = Record<string, SqlValue>>(
    sql: string,
    parameters?: readonly SqlValue[],
  ): Promise<Row[]>;
  /** Commits all of `statements` or none of them. */
  executeTransaction(statements: readonly SqlStatement[]): Promise<void>;
  /** Closes the file and deletes it with its journal. The next call creates an empty file. */
  deleteFile(): Promise<void>;
  /** Like `deleteFile`, but keeps both in the `FileStorage` directory `directoryPath`. */
  moveFile(directoryPath: string): Promise<void>;
}
