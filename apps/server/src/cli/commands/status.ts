import { GAMES } from '@lotto/core';
import { SOURCE_SETTINGS, sourcesFor } from '@lotto/feeds/operators';
import {
  coverageOf,
  type GameStatus,
  gameStatus,
  REPORTED_GAMES,
  type SourceStatus,
} from '@lotto/feeds/status';
import { describeProblem, openResults, resultFolders } from '@lotto/feeds/store';
import type { Command } from 'commander';
import { readStateFile } from '../../imports/state-file.ts';
import { loadSettings, readSettings } from '../../settings.ts';
import { createOutput, type OutputOptions } from '../output.ts';

const NAME_WIDTH = 14;

const minuteOf = (instant: string): string => `${instant.slice(0, 16).replace('T', ' ')} UTC`;

function coverageWords({
  draws,
  from,
  to,
  missing,
  incomplete,
  disputed,
  freshness,
  due,
}: GameStatus): string {
  if (draws === 0) return 'no draws';
  const parts = [
    `${draws.toLocaleString('en-CA')} ${draws === 1 ? 'draw' : 'draws'}, ${from} to ${to}`,
    missing > 0 && `${missing.toLocaleString('en-CA')} missing`,
    incomplete > 0 && `${incomplete} incomplete`,
    disputed.length > 0 && `disputed: ${disputed.join(' ')}`,
    freshness === 'late' ? `LATE (${due} is due)` : 'current',
  ];
  return parts.filter(Boolean).join('; ');
}

function sourceWords({ operator, failing, lastSuccessAt, lastError }: SourceStatus): string[] {
  const parts = [
    failing && 'FAILING',
    lastSuccessAt && `last answered ${minuteOf(lastSuccessAt)}`,
    lastError && `last error ${minuteOf(lastError.at)}: ${lastError.message}`,
  ].filter(Boolean);
  return parts.length > 0 ? [`${operator}: ${parts.join('; ')}`] : [];
}

function words(status: GameStatus): string {
  const lines = [coverageWords(status), ...status.sources.flatMap(sourceWords)];
  return GAMES[status.gameCode].name.en.padEnd(NAME_WIDTH) + lines.join(`\n${' '.repeat(NAME_WIDTH)}`);
}

export function define(command: Command): void {
  command.option('--json', 'print one JSON object for each game').action((options: OutputOptions) => {
    const { DRAWS_DIR: drawsDir, DATA_DIR: dataDir } = loadSettings();
    const results = openResults(resultFolders({ drawsDir, dataDir }), (problem) =>
      console.warn(describeProblem(problem)),
    );
    const sources = sourcesFor(readSettings(process.env, SOURCE_SETTINGS));
    const states = readStateFile(dataDir);
    const output = createOutput(options);
    const now = new Date();
    for (const gameCode of REPORTED_GAMES) {
      const draws = results.draws(gameCode);
      const dates = draws.map(({ date }) => date);
      const status = gameStatus(gameCode, coverageOf(gameCode, dates, draws, now), sources, states);
      output.item(status, () => words(status));
    }
    for (const { operator, off } of options.json ? [] : sources) {
      if (off) console.log(`${operator.name} is not asked, because ${off}.`);
    }
  });
}
