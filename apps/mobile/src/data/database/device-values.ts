import type { Sql } from './database';

/** Small JSON values that stay on this device. */
export async function readValue<Value>(sql: Sql, key: string): Promise<Value | undefined> {
  const row = await sql.first<{ value: string }>('SELECT value FROM device_values WHERE key = ?', [key]);
  return row && JSON.parse(row.value);
}

export async function readAllValues(sql: Sql): Promise<Record<string, unknown>> {
  const rows = await sql.all<{ key: string; value: string }>('SELECT key, value FROM device_values');
  return Object.fromEntries(rows.map(({ key, value }) => [key, JSON.parse(value)]));
}

export async function writeValue(sql: Sql, key: string, value: unknown): Promise<void> {
  await sql.run('INSERT OR REPLACE INTO device_values VALUES (?, ?)', [key, JSON.stringify(value)]);
}
