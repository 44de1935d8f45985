import type { IdGenerator, SqlConnection, SqlDriver } from '@/lib/ports';

export type StorageContext<Connection extends SqlConnection> = {
  driver: SqlDriver<Connection>;
  ids: IdGenerator;
  /** SQL scripts in order. The script at index N produces schema version N + 1. */
  migrations: readonly string[];
};
