import type { Draw, DrawKey, JackpotNotice } from '@lotto/core';
import {
  drawId,
  groupBySlice,
  type Slice,
  type SliceSummary,
  sliceId,
  sliceSpan,
} from '@lotto/core/draw-feed';
import { hashKey } from '@tanstack/react-query';
import type { Sql, Transaction } from '@/data';
import { readValue, writeValue } from '@/data/database/device-values';
import type { DrawStore } from './draw-store';
import type { FeedClient } from './feed-client';
import { overSnapshot } from './over-snapshot';
import * as tables from './tables';

export interface FeedState {
  /** The cursor and the slice digests describe what was pulled over this snapshot. */
  snapshotId?: string;
  cursor?: string;
  notices: JackpotNotice[];
  /** When the device last had everything that the server had. */
  updatedAt?: number;
}

const STATE_KEY = 'draw-feed';
const UNKNOWN_DIGEST = '';

export async function readFeedState(sql: Sql): Promise<FeedState> {
  return (await readValue<FeedState>(sql, STATE_KEY)) ?? { notices: [] };
}

/** Brings the device level with the server. Each step commits alone, so a pull that is cut off resumes. */
export async function pull(store: DrawStore, client: FeedClient, now: () => number): Promise<FeedState> {
  const snapshotId = store.snapshot.manifest.id;
  const before = await readFeedState(store.db);
  const isSameSnapshot = before.snapshotId === snapshotId;
  const {
    cursor,
    draws,
    slices,
    notices = before.notices,
  } = await client.changes(isSameSnapshot ? before.cursor : undefined);

  if (slices) {
    await store.db.transaction(async (tx) => {
      if (!isSameSnapshot) await tx.run('UPDATE pulled_slices SET digest = ?', [UNKNOWN_DIGEST]);
      await writeValue(tx, STATE_KEY, { ...before, snapshotId, notices, cursor: undefined });
    });
    await matchSlices(store, client, slices);
  }

  const state: FeedState = { snapshotId, cursor, notices, updatedAt: now() };
  const news = await withoutBundled(store, draws);
  await store.db.transaction(async (tx) => {
    if (draws.length > 0)
      await replaceDraws(store, tx, await tables.selectByKeys(tx, 'pulled_draws', draws), news);
    for (const { slice } of groupBySlice(draws)) await setDigest(tx, slice, UNKNOWN_DIGEST);
    await writeValue(tx, STATE_KEY, state);
  });
  return state;
}

async function matchSlices(store: DrawStore, client: FeedClient, served: SliceSummary[]): Promise<void> {
  const pulled = await store.db.all<SliceSummary>(
    'SELECT game_code AS gameCode, first_year AS firstYear, digest FROM pulled_slices',
  );
  const unmatched = new Map(pulled.map((slice) => [sliceId(slice), slice]));
  for (const slice of served) {
    const bundledDigest = store.snapshot.digestOf(slice);
    const heldDigest = unmatched.get(sliceId(slice))?.digest ?? bundledDigest;
    unmatched.delete(sliceId(slice));
    if (slice.digest === heldDigest) continue;
    const page =
      slice.digest === bundledDigest ? { digest: slice.digest, draws: [] } : await client.slice(slice);
    await replaceSlice(store, { ...slice, digest: page.digest }, page.draws);
  }
  // The server has withdrawn these, or is another server.
  for (const slice of unmatched.values()) await replaceSlice(store, { ...slice, digest: UNKNOWN_DIGEST }, []);
}

async function replaceSlice(store: DrawStore, slice: SliceSummary, draws: Draw[]): Promise<void> {
  const news = await withoutBundled(store, draws);
  await store.db.transaction(async (tx) => {
    await replaceDraws(
      store,
      tx,
      await tables.selectDraws(tx, 'pulled_draws', slice.gameCode, sliceSpan(slice)),
      news,
    );
    await setDigest(tx, slice, slice.digest);
  });
}

async function replaceDraws(store: DrawStore, tx: Transaction, old: Draw[], next: Draw[]): Promise<void> {
  const oldById = new Map(old.map((draw) => [drawId(draw), draw]));
  const nextIds = new Set(next.map(drawId));
  const dropped: DrawKey[] = old.filter((draw) => !nextIds.has(drawId(draw)));
  const changed = next.filter((draw) => !isSameResult(draw, oldById.get(drawId(draw))));
  await tables.deleteDraws(tx, 'pulled_draws', dropped);
  await tables.putDraws(tx, 'pulled_draws', next);
  await store.announce(tx, [...changed, ...dropped]);
}

/** What adds nothing to the snapshot is not stored. If the snapshot cannot be read just now, everything is. */
async function withoutBundled(store: DrawStore, served: Draw[]): Promise<Draw[]> {
  const bundled = await store.bundled(served).catch((): Draw[] => []);
  const byId = new Map(bundled.map((draw) => [drawId(draw), draw]));
  return served.filter((draw) => {
    const known = byId.get(drawId(draw));
    return !isSameResult(overSnapshot(known, draw), known);
  });
}

function isSameResult(draw: Draw, other: Draw | undefined): boolean {
  const text = ({ publishers: _, ...result }: Draw): string => hashKey([result]);
  return other !== undefined && text(draw) === text(other);
}

async function setDigest(sql: Sql, { gameCode, firstYear }: Slice, digest: string): Promise<void> {
  await sql.run('INSERT OR REPLACE INTO pulled_slices VALUES (?, ?, ?)', [gameCode, firstYear, digest]);
}
