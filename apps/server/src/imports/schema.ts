import type { SourceState } from '@lotto/feeds/polling';
import { jsonb, pgTable, text } from 'drizzle-orm/pg-core';

export const importSources = pgTable('import_sources', {
  operator: text().primaryKey(),
  state: jsonb().$type<SourceState>().notNull(),
});
