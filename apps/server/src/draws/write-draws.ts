import { isDeepStrictEqual } from 'node:util';
import type { Day, GameCode } from '@lotto/core';
import { publicDraw, reconcile, type StoredDraw } from '@lotto/feeds/reconcile';
import { drawDigest, type GameResults, type Imported, withoutStamp } from '@lotto/feeds/store';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Database } from '../database/index.ts';
import type { Effect } from './revisions.ts';
import { draws } from './schema.ts';

interface Version {
  draw: StoredDraw;
  importedAt: string | null;
}

interface GameFiles {
  gameCode: GameCode;
  files: GameResults;
  /** The dates whose rows changed. Without it, the whole game is compared. */
  dates?: Day[];
}

/** Brings one game's rows in step with its files. */
export async function writeDraws(tx: Database, revision: number, game: GameFiles): Promise<Effect> {
  const { gameCode, files, dates } = game;
  const ofGame = eq(draws.gameCode, gameCode);
  const rows = await tx
    .select({ date: draws.date, draw: draws.draw, importedAt: draws.importedAt })
    .from(draws)
    .where(and(ofGame, dates && inArray(draws.date, dates)));
  const stored = new Map<Day, Version>(rows.map(({ date, ...version }) => [date, version]));

  const updated: Version[] = [];
  const withdrawn: Day[] = [];
  for (const date of dates ?? new Set([...files.dates(), ...stored.keys()])) {
    const before = stored.get(date);
    const after = nextVersion(before, files.draw(date));
    if (after && !isDeepStrictEqual(after, before)) updated.push(after);
    if (before && !after) withdrawn.push(date);
  }

  if (updated.length > 0) await upsert(tx, gameCode, revision, updated);
  if (withdrawn.length === 0) return updated.length > 0 ? 'update' : 'none';
  await tx.delete(draws).where(and(ofGame, inArray(draws.date, withdrawn)));
  return 'withdrawal';
}

/**
 * The history folder has the last word on what came from it alone. An imported draw may be another
 * instance's, which this one's folder lacks or holds an older copy of, so the later import is laid on top.
 */
function nextVersion(
  stored: Version | undefined,
  onFile: Imported<StoredDraw> | undefined,
): Version | undefined {
  const filed = onFile && { draw: withoutStamp(onFile), importedAt: onFile.importedAt ?? null };
  if (!stored?.importedAt) return filed;
  if (!filed) return stored;
  const [older, newer] = (filed.importedAt ?? '') < stored.importedAt ? [filed, stored] : [stored, filed];
  return { draw: reconcile(older.draw, newer.draw).draw, importedAt: newer.importedAt };
}

/** One JSON parameter loads a whole game several times faster than a row of parameters for each draw. */
async function upsert(
  tx: Database,
  gameCode: GameCode,
  revision: number,
  versions: Version[],
): Promise<void> {
  const rows = versions.map((version) => ({ ...version, digest: drawDigest(publicDraw(version.draw)) }));
  await tx.execute(sql`
    insert into ${draws} (game_code, date, draw, digest, revision, imported_at)
    select ${gameCode}, (draw ->> 'date')::date, draw, digest, ${revision}, "importedAt"
    from jsonb_to_recordset(${JSON.stringify(rows)}::text::jsonb) as row (draw jsonb, digest text, "importedAt" text)
    on conflict (game_code, date) do update set
      draw = excluded.draw, digest = excluded.digest,
      revision = excluded.revision, imported_at = excluded.imported_at`);
}
