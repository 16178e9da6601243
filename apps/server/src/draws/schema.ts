import type { GameCode, JackpotNotice } from '@lotto/core';
import type { StoredDraw } from '@lotto/feeds/reconcile';
import { date, index, integer, jsonb, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

export const draws = pgTable(
  'draws',
  {
    gameCode: text().$type<GameCode>().notNull(),
    date: date().notNull(),
    draw: jsonb().$type<StoredDraw>().notNull(),
    digest: text().notNull(),
    /** The revision that last changed it. */
    revision: integer().notNull(),
    /** Null for a draw that comes from the history folder alone. */
    importedAt: text(),
  },
  (table) => [primaryKey({ columns: [table.gameCode, table.date] }), index().on(table.revision)],
);

export const jackpotNotices = pgTable(
  'jackpot_notices',
  {
    gameCode: text().$type<GameCode>().notNull(),
    date: date().notNull(),
    notice: jsonb().$type<JackpotNotice>().notNull(),
    importedAt: text(),
  },
  (table) => [primaryKey({ columns: [table.gameCode, table.date] })],
);

/** One row for each write. The cursor is random, so no other database, nor a restored one, can mistake it. */
export const drawRevisions = pgTable('draw_revisions', {
  revision: integer().primaryKey(),
  cursor: text().notNull().unique('draw_revisions_cursor_unique'),
});

/** What each game's files held when they were last loaded, so that a restart parses nothing. */
export const loadedResultFiles = pgTable('loaded_result_files', {
  gameCode: text().$type<GameCode>().primaryKey(),
  digest: text().notNull(),
});
