import { bodyProblem, isRecordKind, keyText, type RecordKey, type SyncRecord } from '@lotto/core/records';
import type { Sql } from '../database/database';

/** The owner of rows made while signed out. */
export const NOBODY = '';

export interface Row extends SyncRecord {
  owner: string;
  understood: boolean;
}

interface StoredRow extends Omit<Row, 'body' | 'deleted' | 'understood'> {
  body: string | null;
  understood: number;
}

export function isUnderstood({ kind, body }: SyncRecord): boolean {
  return body === null || (isRecordKind(kind) && !bodyProblem(kind, body));
}

/** `clause` follows `FROM records`. Bodies passed their schema when they were written. */
export async function selectRows<Extra = unknown>(
  sql: Sql,
  clause: string,
  params: (string | number)[],
  extraColumns = '',
): Promise<(Row & Extra)[]> {
  const stored = await sql.all<StoredRow & Extra>(
    `SELECT owner, kind, id, stamp, device, schema_version AS schemaVersion, body, understood ${extraColumns}
     FROM records ${clause}`,
    params,
  );
  return stored.map((row) => ({
    ...row,
    deleted: row.body === null,
    body: row.body === null ? null : JSON.parse(row.body),
    understood: row.understood === 1,
  }));
}

export const KEY_IN_LIST = '(kind, id) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?))';

export function keyList(keys: RecordKey[]): string {
  return JSON.stringify(keys.map(({ kind, id }) => [kind, id]));
}

/** The rows with these keys that belong to `owner` or to nobody, by `keyText`. */
export async function findRows(sql: Sql, owner: string, keys: RecordKey[]): Promise<Map<string, Row>> {
  const rows = await selectRows(sql, `WHERE ${KEY_IN_LIST} AND owner IN ('', ?)`, [keyList(keys), owner]);
  return new Map(rows.map((row) => [keyText(row), row]));
}

// Each statement is a round trip to another thread, so a batch travels as one JSON parameter.
export async function putRows(sql: Sql, rows: Row[]): Promise<void> {
  const values = rows.map((row) => [
    row.owner,
    row.kind,
    row.id,
    row.stamp,
    row.device,
    row.schemaVersion,
    row.body && JSON.stringify(row.body),
    Number(row.understood),
  ]);
  await sql.run(
    `INSERT OR REPLACE INTO records SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3,
       value ->> 4, value ->> 5, value ->> 6, value ->> 7 FROM json_each(?)`,
    [JSON.stringify(values)],
  );
}
