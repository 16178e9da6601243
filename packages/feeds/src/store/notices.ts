import type { DrawKey, JackpotNotice } from '@lotto/core';
import { checkNotice, type Imported } from './checks.ts';
import { fileOf, NOTICES } from './folders.ts';
import { type OnProblem, parseRow, readRows } from './rows.ts';

export function readNotices(dirs: string[], onProblem: OnProblem): Imported<JackpotNotice>[] {
  const rows = dirs.flatMap((dir) => readRows(fileOf(dir, NOTICES)));
  return mergeNotices(rows.flatMap((row) => parseRow(row, checkNotice, onProblem) ?? []));
}

/** One notice for each draw, oldest draw first. A later notice revises the fields that it gives. */
export function mergeNotices<T extends DrawKey>(notices: T[]): T[] {
  const byDraw = new Map<string, T>();
  for (const notice of notices) {
    const key = `${notice.date} ${notice.gameCode}`;
    const given = Object.entries(notice).filter(([, value]) => value !== undefined);
    byDraw.set(key, { ...byDraw.get(key), ...Object.fromEntries(given) } as T);
  }
  return [...byDraw].sort(([a], [b]) => a.localeCompare(b)).map(([, notice]) => notice);
}
