export type SqlValue = string | number | null;

/** The part of expo-sqlite's database that the app uses; better-sqlite3 implements it in Node. */
export interface SqlDatabase {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, parameters: SqlValue[]): Promise<{ changes: number }>;
  getAllAsync<Row>(source: string, parameters: SqlValue[]): Promise<Row[]>;
  getFirstAsync<Row>(source: string, parameters: SqlValue[]): Promise<Row | null>;
  closeAsync(): Promise<void>;
}
