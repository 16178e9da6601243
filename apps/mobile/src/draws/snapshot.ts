import type { Day, Draw, GameCode, MainGameCode } from '@lotto/core';
import {
  type Slice,
  type SliceSummary,
  type SnapshotManifest,
  sliceId,
  sliceSpan,
} from '@lotto/core/draw-feed';
import type { HistoryIndex } from '@lotto/core/history';

export interface Span {
  from: Day;
  to: Day;
}

export const ALL_TIME: Span = { from: '0000', to: '9999' };

const NO_SNAPSHOT: SnapshotManifest = { id: 'none', starterOnly: true, slices: [], coverage: {} };

/** The draws that came with this build. A slice is read when it is first needed. */
export class Snapshot {
  private readonly slices = new Map<string, Promise<Map<Day, Draw>>>();

  constructor(
    private readonly readFile: (name: string) => Promise<string>,
    readonly manifest: SnapshotManifest = NO_SNAPSHOT,
  ) {}

  digestOf(slice: Slice): string | undefined {
    return this.manifest.slices.find((held) => sliceId(held) === sliceId(slice))?.digest;
  }

  /** Oldest first. Reads nothing for a span that the snapshot does not reach. */
  async draws(gameCode: GameCode, span: Span): Promise<Draw[]> {
    const slices = await Promise.all(this.slicesIn(gameCode, span).map((slice) => this.load(slice)));
    return slices.flatMap((slice) =>
      [...slice.values()].filter(({ date }) => overlap({ from: date, to: date }, span)),
    );
  }

  /** Undefined for a game of which the snapshot has nothing. */
  async historyIndex(gameCode: MainGameCode): Promise<HistoryIndex | undefined> {
    return this.manifest.coverage[gameCode] && JSON.parse(await this.readFile(`${gameCode}-history.jsonl`));
  }

  private slicesIn(gameCode: GameCode, span: Span): SliceSummary[] {
    const covered = this.manifest.coverage[gameCode];
    if (!covered || !overlap(covered, span)) return [];
    return this.manifest.slices.filter(
      (slice) => slice.gameCode === gameCode && overlap(sliceSpan(slice), span),
    );
  }

  private load(slice: Slice): Promise<Map<Day, Draw>> {
    const id = sliceId(slice);
    const known = this.slices.get(id);
    if (known) return known;
    const loading = this.readFile(`${id}.jsonl`).then(parseSlice);
    this.slices.set(id, loading);
    loading.catch(() => this.slices.delete(id));
    return loading;
  }
}

function overlap(one: Span, other: Span): boolean {
  return one.from <= other.to && other.from <= one.to;
}

/** Its rows were validated when the snapshot was built. */
function parseSlice(text: string): Map<Day, Draw> {
  const draws = text.split('\n').map((line): Draw => JSON.parse(line));
  return new Map(draws.map((draw) => [draw.date, draw]));
}
