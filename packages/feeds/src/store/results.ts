import { readdirSync } from 'node:fs';
import { basename, join } from 'node:path';
import {
  type Day,
  type Draw,
  type DrawLookup,
  GAME_CODES,
  type GameCode,
  type JackpotNotice,
} from '@lotto/core';
import { publicDraw } from '../reconcile/index.ts';
import { withoutStamp } from './checks.ts';
import { NOTICES, type ResultFolders } from './folders.ts';
import { GameResults } from './game-results.ts';
import { readNotices } from './notices.ts';
import type { OnProblem } from './rows.ts';

export interface Results {
  lookup: DrawLookup;
  /** Oldest first. */
  draws(gameCode: GameCode): Draw[];
  notices(): JackpotNotice[];
}

interface OpenGame {
  files: GameResults;
  parsed: Map<Day, Draw | undefined>;
}

/** Reads a game's files when it is first asked for, and a row when its draw is. Bad rows are left out. */
export function openResults(folders: ResultFolders, onProblem: OnProblem = () => {}): Results {
  reportStrayFiles(folders.baseDir, onProblem);
  const games = new Map<GameCode, OpenGame>();

  function open(gameCode: GameCode): OpenGame {
    const game = games.get(gameCode) ?? {
      files: new GameResults(folders, gameCode, onProblem),
      parsed: new Map(),
    };
    games.set(gameCode, game);
    return game;
  }

  function lookup(gameCode: GameCode, date: Day): Draw | undefined {
    const { files, parsed } = open(gameCode);
    if (!parsed.has(date)) {
      const stored = files.draw(date);
      parsed.set(date, stored && publicDraw(withoutStamp(stored)));
    }
    return parsed.get(date);
  }

  return {
    lookup,
    draws: (gameCode) =>
      open(gameCode)
        .files.dates()
        .flatMap((date) => lookup(gameCode, date) ?? []),
    notices: () => readNotices([folders.baseDir, folders.importedDir], onProblem).map(withoutStamp),
  };
}

/** A misnamed file would otherwise look like a game with no results. */
export function reportStrayFiles(dir: string, onProblem: OnProblem): void {
  const subjects: string[] = [...GAME_CODES, NOTICES];
  for (const name of readdirSync(dir)) {
    if (/^[^.].*\.jsonl$/i.test(name) && !subjects.includes(basename(name, '.jsonl'))) {
      onProblem({
        file: join(dir, name),
        message: 'Not read: name each file for its game, as in LMAX.jsonl.',
      });
    }
  }
}
