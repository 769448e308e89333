import os from 'node:os';
import {Client, escapeIdentifier, type QueryResultRow} from 'pg';
import {StartupError} from './StartupError';

const defaultDatabaseUrl = `postgres://${os.userInfo().username}@127.0.0.1:5432/throughline_dev`;

/** Returns DATABASE_URL, with its database replaced if `databaseName` is given. */
export function getDatabaseUrl(databaseName?: string): string {
  const url = new URL(process.env.DATABASE_URL ?? defaultDatabaseUrl);
  url.pathname = databaseName ?? url.pathname;
  return url.href;
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export async function queryDatabase<Row extends QueryResultRow>(
  databaseUrl: string,
  sql: string,
  parameters: unknown[] = [],
): Promise<Row[]> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 5000,
  });
  await client.connect().catch((error: Error) => {
    throw new StartupError(
      `PostgreSQL is unavailable at ${new URL(databaseUrl).host} (${error.message}): start it, or set DATABASE_URL.`,
    );
  });
  try {
    return (await client.query<Row>(sql, parameters)).rows;
  } finally {
    await client.end();
  }
}

function queryMaintenanceDatabase(sql: string, parameters?: unknown[]) {
  return queryDatabase(getDatabaseUrl('postgres'), sql, parameters);
}

export async function createDatabaseIfAbsent(
  databaseName: string,
): Promise<void> {
  const rows = await queryMaintenanceDatabase(
    'SELECT 1 FROM pg_database WHERE datname = $1',
    [databaseName],
  );
  if (rows.length === 0) {
    await queryMaintenanceDatabase(
      `CREATE DATABASE ${escapeIdentifier(databaseName)}`,
    );
  }
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await queryMaintenanceDatabase(
    `DROP DATABASE IF EXISTS ${escapeIdentifier(databaseName)} WITH (FORCE)`,
  );
}
