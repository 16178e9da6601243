import type { Day, Draw, DrawKey, GameCode } from '@lotto/core';
import type { Sql } from '@/data';
import type { Span } from './snapshot';

export type DrawTable = 'pulled_draws' | 'typed_draws';

/** Each statement is a round trip to SQLite's thread, so lists travel as one JSON parameter. */
const EACH_KEY = `SELECT value ->> 'gameCode', value ->> 'date' FROM json_each(?)`;

export async function selectDraws(
  sql: Sql,
  table: DrawTable,
  gameCode: GameCode,
  span: Span,
): Promise<Draw[]> {
  const rows = await sql.all<{ draw: string }>(
    `SELECT draw FROM ${table} WHERE game_code = ? AND date BETWEEN ? AND ? ORDER BY date`,
    [gameCode, span.from, span.to],
  );
  return rows.map((row) => JSON.parse(row.draw));
}

export async function selectByKeys(sql: Sql, table: DrawTable, keys: DrawKey[]): Promise<Draw[]> {
  const rows = await sql.all<{ draw: string }>(
    `SELECT draw FROM ${table} WHERE (game_code, date) IN (${EACH_KEY})`,
    [JSON.stringify(keys.map(keyOf))],
  );
  return rows.map((row) => JSON.parse(row.draw));
}

export async function pulledSpans(sql: Sql): Promise<(Span & { gameCode: GameCode })[]> {
  return sql.all<{ gameCode: GameCode; from: Day; to: Day }>(
    'SELECT game_code AS gameCode, min(date) AS "from", max(date) AS "to" FROM pulled_draws GROUP BY game_code',
  );
}

export async function putDraws(sql: Sql, table: DrawTable, draws: Draw[]): Promise<void> {
  await sql.run(
    `INSERT OR REPLACE INTO ${table} SELECT value ->> 'gameCode', value ->> 'date', value FROM json_each(?)`,
    [JSON.stringify(draws)],
  );
}

export async function deleteDraws(sql: Sql, table: DrawTable, keys: DrawKey[]): Promise<void> {
  await sql.run(`DELETE FROM ${table} WHERE (game_code, date) IN (${EACH_KEY})`, [
    JSON.stringify(keys.map(keyOf)),
  ]);
}

export async function logChanges(sql: Sql, keys: DrawKey[]): Promise<void> {
  await sql.run(`INSERT OR REPLACE INTO draw_changes (game_code, date) ${EACH_KEY}`, [JSON.stringify(keys)]);
}

export function selectChanges(sql: Sql, after: number): Promise<(DrawKey & { sequence: number })[]> {
  return sql.all(
    'SELECT sequence, game_code AS gameCode, date FROM draw_changes WHERE sequence > ? ORDER BY sequence',
    [after],
  );
}

export function keyOf({ gameCode, date }: DrawKey): DrawKey {
  return { gameCode, date };
}
