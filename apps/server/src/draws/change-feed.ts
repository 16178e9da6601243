import { type SliceSummary, sliceId } from '@lotto/core/draw-feed';
import { LRUCache } from 'lru-cache';
import type { Database } from '../database/index.ts';
import { type PreparedReply, prepareReply } from './prepared-reply.ts';
import { readBaseline, readChanges, readSlice } from './queries.ts';
import { latestRevision } from './revisions.ts';

/** Devices always revalidate. A shared cache in front of the server may answer for a few seconds. */
const POLL_CACHING = 'public, max-age=0, s-maxage=5';
const SLICE_CACHING = 'public, max-age=86400';
const NO_CURSOR = '';

/** Answers polls from memory. The database is asked once for each cursor after each change. */
export class ChangeFeed {
  private latestCursor = NO_CURSOR;
  private readonly polls = new LRUCache<string, Promise<PreparedReply>>({ max: 300 });
  private readonly slices = new LRUCache<string, Promise<PreparedReply>>({ max: 150 });

  constructor(private readonly db: Database) {}

  /** Notices a write by this instance or any other. */
  async refresh(): Promise<void> {
    const { cursor } = await latestRevision(this.db);
    if (cursor !== this.latestCursor) this.polls.clear();
    this.latestCursor = cursor;
  }

  changesSince(cursor: string = NO_CURSOR): Promise<PreparedReply> {
    return remember(this.polls, cursor, async () => {
      if (cursor === NO_CURSOR) return prepareReply(await readBaseline(this.db), POLL_CACHING);
      const changes = await readChanges(this.db, cursor);
      return changes ? prepareReply(changes, POLL_CACHING) : this.changesSince(NO_CURSOR);
    });
  }

  /** Cached only under its true digest, so that no device gets a slice older than its cursor. */
  slice(wanted: SliceSummary): Promise<PreparedReply> {
    const key = `${sliceId(wanted)} ${wanted.digest}`;
    return remember(this.slices, key, async () => {
      const page = await readSlice(this.db, wanted);
      if (page.digest === wanted.digest) return prepareReply(page, SLICE_CACHING);
      this.slices.delete(key);
      return prepareReply(page, 'no-store');
    });
  }
}

function remember(
  cache: LRUCache<string, Promise<PreparedReply>>,
  key: string,
  prepare: () => Promise<PreparedReply>,
): Promise<PreparedReply> {
  const known = cache.get(key);
  if (known) return known;
  const reply = prepare();
  cache.set(key, reply);
  reply.catch(() => cache.delete(key));
  return reply;
}
