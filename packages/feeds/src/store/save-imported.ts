import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import type { Draw, GameCode, JackpotNotice } from '@lotto/core';
import { lock } from 'proper-lockfile';
import writeFileAtomic from 'write-file-atomic';
import { publicDraw, type Reconciled, reconcile, type StoredDraw } from '../reconcile/index.ts';
import { checkDraw, checkNotice, withoutStamp } from './checks.ts';
import { fileOf, NOTICES, type ResultFolders } from './folders.ts';
import { GameFile } from './game-file.ts';
import { mergeNotices, readNotices } from './notices.ts';

export interface Imports {
  draws?: StoredDraw[];
  notices?: JackpotNotice[];
}

export interface Saved {
  /** For each draw given, in order: the draw as it now stands over the history, and what changed. */
  outcomes: Reconciled[];
  changed: Draw[];
}

// The wait outlasts the staleness limit, so a lock left by a killed import is taken over.
const LOCK_OPTIONS = { stale: 10_000, retries: { retries: 400, minTimeout: 20, maxTimeout: 100 } };

// Readers report bad rows. A save only has to keep them.
const ignoreProblem = (): void => {};

/** Merges into the imported folder. Throws before writing anything if a draw or notice is invalid. */
export async function saveImported(
  folders: ResultFolders,
  { draws = [], notices = [] }: Imports,
  now: Date = new Date(),
): Promise<Saved> {
  const checkedDraws = draws.map((draw) => checkDraw(draw, draw.gameCode));
  const checkedNotices = notices.map(checkNotice);
  const { importedDir } = folders;
  await mkdir(importedDir, { recursive: true });
  const release = await lock(importedDir, { ...LOCK_OPTIONS, lockfilePath: join(importedDir, '.lock') });
  try {
    const edits = new Map<GameCode, GameEdit>();
    const outcomes = checkedDraws.map((draw) => {
      const edit = edits.get(draw.gameCode) ?? new GameEdit(folders, draw.gameCode);
      edits.set(draw.gameCode, edit);
      return edit.add(draw);
    });
    const importedAt = now.toISOString();
    for (const edit of edits.values()) await edit.write(importedAt);
    if (notices.length > 0) await saveNotices(importedDir, checkedNotices, importedAt);
    const changed = outcomes
      .filter(({ change }) => change !== 'unchanged')
      .map(({ draw }) => publicDraw(draw));
    return { outcomes, changed };
  } finally {
    await release();
  }
}

class GameEdit {
  private readonly base: GameFile;
  private readonly imported: GameFile;
  private readonly edited = new Map<string, StoredDraw>();

  constructor(
    private readonly folders: ResultFolders,
    private readonly gameCode: GameCode,
  ) {
    this.base = new GameFile(folders.baseDir, gameCode, ignoreProblem);
    this.imported = new GameFile(folders.importedDir, gameCode, ignoreProblem);
  }

  add(incoming: StoredDraw): Reconciled {
    const onFile = this.edited.get(incoming.date) ?? this.imported.draw(incoming.date);
    const stored = onFile && withoutStamp(onFile);
    const { draw, change } = reconcile(stored, incoming);
    if (change !== 'unchanged') this.edited.set(incoming.date, draw);

    const base = this.base.draw(incoming.date);
    if (!base) return { draw, change };
    return reconcile(stored ? reconcile(base, stored).draw : base, incoming);
  }

  /** Rows that were not edited are copied as text, so even one that cannot be read is kept. */
  async write(importedAt: string): Promise<void> {
    if (this.edited.size === 0) return;
    const dates = [...new Set([...this.imported.rowsByDate.keys(), ...this.edited.keys()])].sort();
    const lines = dates.flatMap((date) => {
      const draw = this.edited.get(date);
      return draw
        ? JSON.stringify({ ...draw, importedAt })
        : this.imported.rowsOn(date).map((row) => row.text);
    });
    const undated = this.imported.undatedRows.map((row) => row.text);
    await writeLines(fileOf(this.folders.importedDir, this.gameCode), [...undated, ...lines]);
  }
}

async function saveNotices(dir: string, notices: JackpotNotice[], importedAt: string): Promise<void> {
  const stamped = notices.map((notice) => ({ ...notice, importedAt }));
  const merged = mergeNotices([...readNotices([dir], ignoreProblem), ...stamped]);
  await writeLines(
    fileOf(dir, NOTICES),
    merged.map((notice) => JSON.stringify(notice)),
  );
}

function writeLines(file: string, lines: string[]): Promise<void> {
  return writeFileAtomic(file, `${lines.join('\n')}\n`);
}
