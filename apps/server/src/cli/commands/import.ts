import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { MAX_FILE_BYTES, parseFile } from '@lotto/feeds/parse';
import type { Change } from '@lotto/feeds/reconcile';
import { type ResultFolders, resultFolders, saveImported } from '@lotto/feeds/store';
import type { Command } from 'commander';
import { loadSettings } from '../../settings.ts';
import { createOutput, messageOf, type OutputOptions } from '../output.ts';

interface Report {
  file: string;
  draws: number;
  jackpots: number;
  changes: Partial<Record<Change, number>>;
  /** Each is a row or part that was left out, or the reason why the whole file was. */
  errors: string[];
}

const ERRORS_SHOWN = 10;

const CHANGE_WORDS: Record<Change, string> = {
  added: 'new',
  extended: 'confirmed or extended',
  unchanged: 'already known',
  corrected: 'corrected',
  disputed: 'now disputed by another operator',
  resolved: 'no longer disputed',
};

const counted = (count: number, noun: string): string =>
  `${count.toLocaleString('en-CA')} ${noun}${count === 1 ? '' : 's'}`;

async function importFile(file: string, folders: ResultFolders): Promise<Report> {
  const report: Report = { file, draws: 0, jackpots: 0, changes: {}, errors: [] };
  try {
    // One byte past the limit is enough to refuse a file.
    const bytes = await buffer(
      file === '-' ? process.stdin : createReadStream(file, { end: MAX_FILE_BYTES }),
    );
    const { draws, notices, problems } = await parseFile(bytes);
    const { outcomes } = await saveImported(folders, { draws, notices });
    for (const { change } of outcomes) report.changes[change] = (report.changes[change] ?? 0) + 1;
    return { ...report, draws: draws.length, jackpots: notices.length, errors: problems };
  } catch (error) {
    return { ...report, errors: [messageOf(error)] };
  }
}

function summary({ draws, jackpots, changes, errors }: Report): string {
  if (draws + jackpots === 0) return errors.length > 0 ? 'nothing imported' : 'it holds no results yet';
  const kinds = Object.entries(changes).map(
    ([change, count]) => `${count.toLocaleString('en-CA')} ${CHANGE_WORDS[change as Change]}`,
  );
  const parts = [
    draws > 0 && `${counted(draws, 'draw')} (${kinds.join(', ')})`,
    jackpots > 0 && counted(jackpots, 'coming jackpot'),
    errors.length > 0 && `${counted(errors.length, 'part')} left out`,
  ];
  return parts.filter(Boolean).join(', ');
}

function words(report: Report): string {
  const lines = [`${report.file}: ${summary(report)}`, ...report.errors.slice(0, ERRORS_SHOWN)];
  if (report.errors.length > ERRORS_SHOWN) lines.push('--json lists the rest');
  return lines.join('\n  ');
}

export function define(command: Command): void {
  command
    .argument('<file...>', 'saved pages, replies or downloads of any operator; - is standard input')
    .option('--json', 'print one JSON object for each file')
    .action(async (files: string[], options: OutputOptions) => {
      const { DRAWS_DIR: drawsDir, DATA_DIR: dataDir } = loadSettings();
      const folders = resultFolders({ drawsDir, dataDir });
      const output = createOutput(options);
      for (const [index, file] of files.entries()) {
        output.progress(`Importing ${file} (${index + 1} of ${files.length})`);
        const report = await importFile(file, folders);
        const print = report.errors.length > 0 ? output.badItem : output.item;
        print(report, () => words(report));
      }
    });
}
