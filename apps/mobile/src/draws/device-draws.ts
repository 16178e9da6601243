import type { Day, Draw, DrawKey, DrawLookup, GameCode, MainGameCode } from '@lotto/core';
import type { HistoryIndex } from '@lotto/core/history';
import { type Database, getData } from '@/data';
import { bundledManifest, readBundledFile } from './bundled-files';
import { type Coverage, type DrawChangeList, DrawStore } from './draw-store';
import { ALL_TIME, Snapshot, type Span } from './snapshot';

type Listener = (keys: DrawKey[]) => void;

const listeners = new Set<Listener>();
const stores = new WeakMap<Database, DrawStore>();

function notify(keys: DrawKey[]): void {
  for (const listener of listeners) listener(keys);
}

export function getDrawStore(): DrawStore {
  const { db } = getData();
  const store = stores.get(db) ?? new DrawStore(db, new Snapshot(readBundledFile, bundledManifest()), notify);
  stores.set(db, store);
  return store;
}

/** Hears of draws that arrived, were corrected, withdrawn or typed. Returns the way to stop. */
export function onDrawsChanged(listener: Listener): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export const loadDraws = (keys: DrawKey[]): Promise<DrawLookup> => getDrawStore().lookup(keys);

export const loadGameDraws = (gameCode: GameCode, span: Partial<Span> = {}): Promise<Draw[]> =>
  getDrawStore().gameDraws(gameCode, { from: span.from ?? ALL_TIME.from, to: span.to ?? ALL_TIME.to });

export const loadLatestDraws = (gameCode: GameCode, count: number, until?: Day): Promise<Draw[]> =>
  getDrawStore().latest(gameCode, count, until);

/** The snapshot's search index, and the draws to lay over it. */
export async function loadHistory(gameCode: MainGameCode): Promise<{ index?: HistoryIndex; newer: Draw[] }> {
  const store = getDrawStore();
  const [index, newer] = await Promise.all([
    store.snapshot.historyIndex(gameCode),
    store.sinceSnapshot(gameCode),
  ]);
  return { index, newer };
}

export const loadCoverage = (): Promise<Coverage> => getDrawStore().coverage();

export const drawChangesSince = (mark: string | undefined): Promise<DrawChangeList> =>
  getDrawStore().changesSince(mark);

export const loadTypedDraw = (key: DrawKey): Promise<Draw | undefined> => getDrawStore().typed(key);

export const saveTypedDraw = (draw: Draw): Promise<void> => getDrawStore().saveTyped(draw);

export const removeTypedDraw = (key: DrawKey): Promise<void> => getDrawStore().removeTyped(key);
