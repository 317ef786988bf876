export type SqlValue = string | number | null;

/** The part of an expo-sqlite connection that the app uses. */
export interface Database {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, values: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, values: SqlValue[]): Promise<Row[]>;
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
  closeAsync(): Promise<void>;
}

export interface DatabaseFile {
  /** Creates the file if there is none. */
  open(): Promise<Database>;
  /** The file must be closed. */
  erase(): Promise<void>;
}
