import {
  eraOf,
  GAMES,
  grandNumberProblem,
  isMainGameCode,
  lineProblem,
  MAIN_GAME_CODES,
  type MainGameCode,
  parseNumbers,
} from '@lotto/core';
import { buildHistoryIndex, type History, openHistory } from '@lotto/core/history';
import type { Command } from 'commander';
import { describeProblem } from '../../checking/error-words.ts';
import { describeHistory } from '../../checking/history-words.ts';
import { gameNamed } from '../../checking/spellings.ts';
import { openStoredResults } from '../../checking/stored-results.ts';
import { createOutput, messageOf, type OutputOptions } from '../output.ts';

interface Question {
  gameCode: MainGameCode;
  numbers: number[];
  grandNumber?: number;
}

function parseQuestion(game: string, words: string[]): Question {
  const gameCode = gameNamed(game);
  if (!isMainGameCode(gameCode))
    throw new Error(`"${game}" is not a game. Use one of ${MAIN_GAME_CODES.join(', ')}.`);
  const stray = words.find((word) => /[^\d\s,;+/-]/.test(word));
  if (stray) throw new Error(`"${stray}" is not a whole number.`);

  const numbers = parseNumbers(words.join(' '));
  const { pick, grandMax = 0 } = eraOf(gameCode);
  const grandNumber = grandMax > 0 && numbers.length === pick + 1 ? numbers.pop() : undefined;
  const problem =
    lineProblem(gameCode, numbers) ??
    (grandNumber === undefined ? undefined : grandNumberProblem(grandMax, grandNumber));
  if (problem) throw new Error(describeProblem(problem));
  return { gameCode, numbers, grandNumber };
}

function openStoredHistory(gameCode: MainGameCode): History {
  const history = openHistory(buildHistoryIndex(gameCode, openStoredResults().draws(gameCode)));
  if (history.coverage.drawsSearched > 0) return history;
  throw new Error(
    `No ${GAMES[gameCode].name.en} draws are stored, so nothing was searched. Load some with \`lotto import\`.`,
  );
}

function history(game: string, words: string[], options: OutputOptions): void {
  const output = createOutput(options);
  try {
    const { gameCode, numbers, grandNumber } = parseQuestion(game, words);
    const stored = openStoredHistory(gameCode);
    const result = stored.search(numbers, grandNumber);
    output.item({ ...result, ...stored.coverage }, () =>
      describeHistory(stored, numbers, grandNumber, result),
    );
  } catch (error) {
    output.badItem({ error: messageOf(error) }, () => messageOf(error));
  }
}

export function define(command: Command): void {
  command
    .argument('<game>', MAIN_GAME_CODES.join(', '))
    .argument('<number...>', 'one line; for Daily Grand, the Grand Number comes last')
    .option('--json', 'print one JSON object, with every win')
    .action(history);
}
