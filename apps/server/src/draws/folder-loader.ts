import { GAME_CODES, type GameCode } from '@lotto/core';
import {
  describeProblem,
  fileStamp,
  GameResults,
  NOTICES,
  type OnProblem,
  type ResultFolders,
  readNotices,
  reportStrayFiles,
  type Subject,
} from '@lotto/feeds/store';
import { eq } from 'drizzle-orm';
import type { FastifyBaseLogger } from 'fastify';
import type { Database } from '../database/index.ts';
import { type Effect, revise } from './revisions.ts';
import { loadedResultFiles } from './schema.ts';
import { writeDraws } from './write-draws.ts';
import { writeNotices } from './write-notices.ts';

const SUBJECTS: Subject[] = [...GAME_CODES, NOTICES];

/** Keeps the tables in step with the result folders, at the cost of a `stat` when nothing has changed. */
export class FolderLoader {
  private readonly stamps = new Map<Subject, string>();
  private readonly loaded = new Map<GameCode, GameResults>();
  private readonly onProblem: OnProblem;

  constructor(
    private readonly db: Database,
    private readonly folders: ResultFolders,
    log: FastifyBaseLogger,
  ) {
    this.onProblem = (problem) => log.warn(describeProblem(problem));
    reportStrayFiles(folders.baseDir, this.onProblem);
  }

  /** One load at a time. A subject that fails is tried again by the next, and holds up no other. */
  async load(): Promise<void> {
    const failures: unknown[] = [];
    for (const subject of SUBJECTS) await this.loadIfChanged(subject).catch((error) => failures.push(error));
    if (failures.length > 0) throw failures[0];
  }

  private async loadIfChanged(subject: Subject): Promise<void> {
    const stamp = fileStamp(this.folders, subject);
    if (stamp === this.stamps.get(subject)) return;
    await (subject === NOTICES ? this.loadNotices() : this.loadGame(subject));
    this.stamps.set(subject, stamp);
  }

  private loadNotices(): Promise<void> {
    const notices = readNotices([this.folders.baseDir, this.folders.importedDir], this.onProblem);
    return revise(this.db, (tx) => writeNotices(tx, notices));
  }

  private async loadGame(gameCode: GameCode): Promise<void> {
    const files = new GameResults(this.folders, gameCode, this.onProblem);
    const earlier = this.loaded.get(gameCode);
    const digest = files.digest();
    await revise(this.db, async (tx, revision): Promise<Effect> => {
      const [last] = await tx
        .select()
        .from(loadedResultFiles)
        .where(eq(loadedResultFiles.gameCode, gameCode));
      if (last?.digest === digest) return 'none';
      await tx
        .insert(loadedResultFiles)
        .values({ gameCode, digest })
        .onConflictDoUpdate({ target: loadedResultFiles.gameCode, set: { digest } });
      const dates = last && earlier && files.datesChangedSince(earlier);
      return writeDraws(tx, revision, { gameCode, files, dates });
    });
    this.loaded.set(gameCode, files);
  }
}
