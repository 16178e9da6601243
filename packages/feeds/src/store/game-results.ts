import type { Day, GameCode } from '@lotto/core';
import { reconcile, type StoredDraw } from '../reconcile/index.ts';
import type { Imported } from './checks.ts';
import { digestOf } from './digest.ts';
import type { ResultFolders } from './folders.ts';
import { GameFile } from './game-file.ts';
import type { OnProblem } from './rows.ts';

/** One game as its files stood when this was made: the imports laid over the history. */
export class GameResults {
  private readonly base: GameFile;
  private readonly imported: GameFile;

  constructor(folders: ResultFolders, gameCode: GameCode, onProblem: OnProblem) {
    this.base = new GameFile(folders.baseDir, gameCode, onProblem);
    this.imported = new GameFile(folders.importedDir, gameCode, onProblem);
  }

  /** Oldest first. A date whose row turns out to be invalid is listed too. */
  dates(): Day[] {
    return [...new Set([...this.base.rowsByDate.keys(), ...this.imported.rowsByDate.keys()])].sort();
  }

  draw(date: Day): Imported<StoredDraw> | undefined {
    const base = this.base.draw(date);
    const imported = this.imported.draw(date);
    if (!base || !imported) return base ?? imported;
    return { ...reconcile(base, imported).draw, importedAt: imported.importedAt };
  }

  /** The dates whose rows were added, edited or removed, found without parsing any. */
  datesChangedSince(earlier: GameResults): Day[] {
    const dates = new Set([...earlier.dates(), ...this.dates()]);
    return [...dates].filter((date) => this.textOn(date) !== earlier.textOn(date));
  }

  /** Differs whenever any row does. */
  digest(): string {
    return digestOf(
      this.dates()
        .map((date) => this.textOn(date))
        .join('\n'),
    );
  }

  private textOn(date: Day): string {
    return [...this.base.rowsOn(date), ...this.imported.rowsOn(date)].map((row) => row.text).join('\n');
  }
}
