import type { Day, Draw, GameCode, JackpotNotice } from '../model/index.ts';
import type { SliceSummary } from './slices.ts';

export * from './notice-schema.ts';
export * from './slices.ts';

/** The reply to `GET /v1/draws?cursor=…`. */
export interface DrawChanges {
  /** To send with the next poll, once all of this reply is stored. */
  cursor: string;
  /** Added or corrected since the cursor, newest first. */
  draws: Draw[];
  /** All current notices. Absent when nothing has changed. */
  notices?: JackpotNotice[];
  /**
   * Everything that the server holds, newest first, in place of `draws` when the cursor is absent,
   * unknown or far behind. The device fetches the slices whose digest differs from its own.
   */
  slices?: SliceSummary[];
}

/** The reply to `GET /v1/draws/:gameCode/:firstYear`. */
export interface SlicePage {
  digest: string;
  draws: Draw[];
}

/** What an app build's snapshot holds. */
export interface SnapshotManifest {
  /** Differs between any two snapshots that hold different results. */
  id: string;
  /** The sources had nothing but the repository's starter draws. */
  starterOnly: boolean;
  slices: SliceSummary[];
  coverage: Partial<Record<GameCode, { from: Day; to: Day; draws: number }>>;
}
