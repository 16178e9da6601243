import {
  type Draw,
  type DrawKey,
  type DrawLookup,
  type GameCode,
  validateDraw,
  withOwnDraws,
} from '@lotto/core';
import { drawId, groupBySlice } from '@lotto/core/draw-feed';
import type { Database, Transaction } from '@/data';
import { overSnapshot } from './over-snapshot';
import { ALL_TIME, type Snapshot, type Span } from './snapshot';
import * as tables from './tables';

export type Coverage = Partial<Record<GameCode, Span>>;

export interface DrawChangeList {
  /** To pass next time, once these changes are dealt with. */
  mark: string;
  keys: DrawKey[] | 'all';
}

/** The device's draws: the snapshot, what was pulled over it, and what the player typed. Reads reject on failure. */
export class DrawStore {
  constructor(
    readonly db: Database,
    readonly snapshot: Snapshot,
    private readonly onChange: (keys: DrawKey[]) => void,
  ) {}

  /** Knows these draws and no others. Results that the player typed fill what is missing. */
  async lookup(keys: DrawKey[]): Promise<DrawLookup> {
    const [bundled, pulled, typed] = await Promise.all([
      this.bundled(keys),
      tables.selectByKeys(this.db, 'pulled_draws', keys),
      tables.selectByKeys(this.db, 'typed_draws', keys),
    ]);
    const draws = layer(bundled, pulled);
    return withOwnDraws((gameCode, date) => draws.get(drawId({ gameCode, date })), typed);
  }

  /** Published results only, oldest first. */
  async gameDraws(gameCode: GameCode, span: Span = ALL_TIME): Promise<Draw[]> {
    const [bundled, pulled] = await Promise.all([
      this.snapshot.draws(gameCode, span),
      tables.selectDraws(this.db, 'pulled_draws', gameCode, span),
    ]);
    return [...layer(bundled, pulled).values()].sort((a, b) => (a.date < b.date ? -1 : 1));
  }

  /** The newest published results up to a day, newest first. Goes back a year at a time. */
  async latest(gameCode: GameCode, count: number, until: string = ALL_TIME.to): Promise<Draw[]> {
    const covered = (await this.coverage())[gameCode];
    if (!covered) return [];
    const found: Draw[] = [];
    const last = until < covered.to ? until : covered.to;
    for (let year = yearOf(last); year >= yearOf(covered.from) && found.length < count; year--) {
      const draws = await this.gameDraws(gameCode, { from: `${year}-01-01`, to: `${year}-12-31` });
      found.push(...draws.filter((draw) => draw.date <= last && hasResult(draw)).reverse());
    }
    return found.slice(0, count);
  }

  /** The published draws that are newer than the snapshot's, or differ from them. */
  async sinceSnapshot(gameCode: GameCode): Promise<Draw[]> {
    const pulled = await tables.selectDraws(this.db, 'pulled_draws', gameCode, ALL_TIME);
    return [...layer(await this.bundled(pulled), pulled).values()];
  }

  /** The first and last published draw of each game that has any. */
  async coverage(): Promise<Coverage> {
    const coverage: Coverage = { ...this.snapshot.manifest.coverage };
    for (const { gameCode, from, to } of await tables.pulledSpans(this.db)) {
      const bundled = coverage[gameCode];
      const days = [from, to, ...(bundled ? [bundled.from, bundled.to] : [])].sort();
      coverage[gameCode] = { from: days[0] ?? from, to: days.at(-1) ?? to };
    }
    return coverage;
  }

  /** The snapshot's copies of these draws. */
  async bundled(keys: DrawKey[]): Promise<Draw[]> {
    const slices = groupBySlice(keys).map(async ({ slice, items }) => {
      const dates = new Set(items.map((key) => key.date).sort());
      const [from = '', ...later] = dates;
      const draws = await this.snapshot.draws(slice.gameCode, { from, to: later.at(-1) ?? from });
      return draws.filter((draw) => dates.has(draw.date));
    });
    return (await Promise.all(slices)).flat();
  }

  async typed(key: DrawKey): Promise<Draw | undefined> {
    return (await tables.selectByKeys(this.db, 'typed_draws', [key]))[0];
  }

  async saveTyped(typed: Draw): Promise<void> {
    const { draw, errors } = validateDraw(typed);
    if (!draw) throw new Error(errors[0]?.message);
    await this.db.transaction(async (tx) => {
      await tables.putDraws(tx, 'typed_draws', [draw]);
      await this.announce(tx, [draw]);
    });
  }

  removeTyped(key: DrawKey): Promise<void> {
    return this.db.transaction(async (tx) => {
      await tables.deleteDraws(tx, 'typed_draws', [key]);
      await this.announce(tx, [key]);
    });
  }

  /** A mark from another build's snapshot, or none, means that any draw may have changed. */
  async changesSince(mark: string | undefined): Promise<DrawChangeList> {
    const { id } = this.snapshot.manifest;
    const [markId, markSequence] = mark?.split(':') ?? [];
    const after = markId === id ? Number(markSequence) : 0;
    const changes = await tables.selectChanges(this.db, after);
    return {
      mark: `${id}:${changes.at(-1)?.sequence ?? after}`,
      keys: markId === id ? changes.map(tables.keyOf) : 'all',
    };
  }

  /** Logs changed draws in the transaction that changed them, and tells listeners once it commits. */
  async announce(tx: Transaction, changed: DrawKey[]): Promise<void> {
    if (changed.length === 0) return;
    const keys = changed.map(tables.keyOf);
    await tables.logChanges(tx, keys);
    tx.afterCommit(() => this.onChange(keys));
  }
}

/** False for a draw that was announced, but whose numbers are not in. */
export function hasResult(draw: Draw | undefined): draw is Draw {
  return Boolean(draw?.numbers?.length || draw?.digits);
}

function layer(bundled: Draw[], pulled: Draw[]): Map<string, Draw> {
  const draws = new Map(bundled.map((draw) => [drawId(draw), draw]));
  for (const draw of pulled) draws.set(drawId(draw), overSnapshot(draws.get(drawId(draw)), draw));
  return draws;
}

function yearOf(day: string): number {
  return Number(day.slice(0, 4));
}
