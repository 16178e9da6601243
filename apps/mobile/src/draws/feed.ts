import type { JackpotNotice } from '@lotto/core';
import { atom, useAtomValue } from 'jotai';
import { ApiError, atoms, now } from '@/data';
import { getDrawStore } from './device-draws';
import { feedClient } from './feed-client';
import { pull, readFeedState } from './pull';

export interface DrawFeed {
  notices: JackpotNotice[];
  /** When the device last had everything that the server had. */
  updatedAt?: number;
  refreshing: boolean;
  /** A refresh has ended since launch, so whatever is missing now is not merely on its way. */
  settled: boolean;
  /** How many refreshes in a row have failed. */
  failures: number;
  retryAfterMs?: number;
}

export const feedAtom = atom<DrawFeed>({ notices: [], refreshing: false, settled: false, failures: 0 });

export function useDrawFeed(): DrawFeed {
  return useAtomValue(feedAtom);
}

function update(change: Partial<DrawFeed>): void {
  atoms.set(feedAtom, (feed) => ({ ...feed, ...change }));
}

async function refresh(): Promise<boolean> {
  update({ refreshing: true });
  try {
    const store = getDrawStore();
    const stored = await readFeedState(store.db);
    update({ notices: stored.notices, updatedAt: stored.updatedAt });
    const { notices, updatedAt } = await pull(store, feedClient, now);
    update({ notices, updatedAt, failures: 0, retryAfterMs: undefined });
    return true;
  } catch (error) {
    const retryAfterMs = error instanceof ApiError ? error.retryAfterMs : undefined;
    update({ failures: atoms.get(feedAtom).failures + 1, retryAfterMs });
    return false;
  } finally {
    update({ refreshing: false, settled: true });
  }
}

let refreshing: Promise<boolean> | undefined;

/** Asks the server now, or joins the refresh under way. Resolves to whether it succeeded. */
export function refreshDraws(): Promise<boolean> {
  refreshing ??= refresh().finally(() => {
    refreshing = undefined;
  });
  return refreshing;
}
