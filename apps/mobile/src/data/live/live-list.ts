import type { RecordKind } from '@lotto/core/records';
import { atom } from 'jotai';
import { type Item, type RecordEvent, type RecordStore, toItem } from '../records/record-store';
import { atoms } from './state';

// Small enough that parsing one page never holds up a frame for long.
const PAGE_SIZE = 500;

function createdAt({ body }: Item<RecordKind>): number {
  return 'createdAt' in body ? body.createdAt : 0;
}

/** One kind's records in memory. They load when first asked for, and then follow each commit. */
export class LiveList<K extends RecordKind> {
  private items = new Map<string, Item<K>>();
  private loading: Promise<void> | undefined;
  /** A new wrapper announces each change, which saves copying the map. */
  readonly stateAtom = atom<{ items: ReadonlyMap<string, Item<K>> } | { error: unknown } | undefined>(
    undefined,
  );

  readonly sortedAtom = atom((get) => {
    const state = get(this.stateAtom);
    if (state && 'error' in state) throw state.error;
    return state && [...state.items.values()].sort((a, b) => createdAt(b) - createdAt(a));
  });

  constructor(
    private readonly store: RecordStore,
    private readonly kind: K,
  ) {
    store.subscribe((event) => this.follow(event));
  }

  load(): Promise<void> {
    this.loading ??= this.read();
    return this.loading;
  }

  private async read(): Promise<void> {
    const items = new Map<string, Item<K>>();
    this.items = items;
    try {
      for (let afterId: string | undefined = ''; afterId !== undefined && items === this.items; ) {
        const from: string = afterId;
        afterId = await this.store.db.transaction(async (tx) => {
          const page = await this.store.page(tx, this.kind, from, PAGE_SIZE);
          for (const item of page) items.set(item.id, item);
          return page[PAGE_SIZE - 1]?.id;
        });
      }
      if (items !== this.items) return this.loading;
      atoms.set(this.stateAtom, { items });
    } catch (error) {
      atoms.set(this.stateAtom, { error });
    }
  }

  private follow(event: RecordEvent): void {
    if (!this.loading) return;
    if (event.type === 'ownerChanged') {
      this.loading = this.read();
      return;
    }
    const rows = event.rows.filter(({ kind }) => kind === this.kind);
    for (const row of rows) {
      const item = toItem<K>(row);
      if (item) this.items.set(row.id, item);
      else this.items.delete(row.id);
    }
    const state = atoms.get(this.stateAtom);
    const loaded = state && 'items' in state && state.items === this.items;
    if (loaded && rows.length > 0) atoms.set(this.stateAtom, { items: this.items });
  }
}
