import {
  checkTicket,
  type DrawLookup,
  easternDay,
  REGIONS,
  type Region,
  type TicketCheck,
  type TicketDraft,
} from '@lotto/core';
import type { Reader } from '@lotto/reader';
import { type Command, InvalidArgumentError } from 'commander';
import { checkReading } from '../../checking/check-photo.ts';
import { describeCheck } from '../../checking/check-words.ts';
import { readInput } from '../../checking/read-input.ts';
import { regionNamed } from '../../checking/spellings.ts';
import { openStoredResults } from '../../checking/stored-results.ts';
import { type InputError, parseTicketFile } from '../../checking/ticket-file.ts';
import { createOutput, messageOf, type Output, type OutputOptions } from '../output.ts';

interface Source {
  file: string;
  line?: number;
}

interface Run {
  output: Output;
  lookup: DrawLookup;
  now: Date;
  region?: Region;
  /** Started by the first photo, since files of tickets have no need of it. */
  reader?: Reader;
}

const RETAILER_NOTE = 'These results are not official. Confirm every ticket at a lottery retailer.';

const nameOf = ({ file, line }: Source): string =>
  `${file === '-' ? 'standard input' : file}${line ? `, line ${line}` : ''}`;

function printInvalid({ output }: Run, source: Source, errors: InputError[]): void {
  output.badItem(
    { verdict: 'invalid', cashCents: 0, freePlays: 0, prizes: [], unchecked: [], errors, ...source },
    () => [`${nameOf(source)}: Could not be checked`, ...errors.map(({ message }) => message)].join('\n  '),
  );
}

function printCheck(
  { output }: Run,
  source: Source,
  ticket: TicketDraft,
  check: TicketCheck,
  notes: string[] = [],
): void {
  const { draws: _, ...result } = check;
  output.item({ ...result, ...source, ticket }, () =>
    [`${nameOf(source)}: ${describeCheck(ticket, check)}`, ...notes].join('\n  '),
  );
}

function checkText(run: Run, file: string, text: string): void {
  let count = 0;
  for (const { line, ticket, errors } of parseTicketFile(text)) {
    count++;
    if (ticket) printCheck(run, { file, line }, ticket, checkTicket(ticket, run.lookup, run.now));
    else printInvalid(run, { file, line }, errors);
  }
  if (count === 0)
    printInvalid(run, { file }, [{ code: 'empty', message: 'There is no ticket in this file.' }]);
}

async function checkPhoto(run: Run, file: string, bytes: Buffer): Promise<void> {
  run.output.progress(`Reading ${file}`);
  const { createReader } = await import('@lotto/reader');
  const { describeDoubt, describeFailure } = await import('../../scans/describe-reading.ts');
  run.reader ??= createReader({ workers: 1 });
  const reading = await run.reader.read(bytes, { region: run.region, today: easternDay(run.now) });
  if (reading.tickets.length === 0)
    printInvalid(run, { file }, [{ code: reading.status, message: describeFailure(reading) }]);
  for (const { draft, check, doubts } of checkReading(reading, run.lookup, run.now)) {
    const notes = doubts.map((doubt) => `Compare with the paper: ${describeDoubt(doubt)}`);
    printCheck(run, { file }, draft, check, notes);
  }
}

async function check(files: string[], options: OutputOptions & { region?: Region }): Promise<void> {
  const run: Run = {
    output: createOutput(options),
    lookup: openStoredResults().lookup,
    now: new Date(),
    region: options.region,
  };
  for (const file of files) {
    try {
      const input = await readInput(file);
      if (input.kind === 'text') checkText(run, file, input.text);
      else await checkPhoto(run, file, input.bytes);
    } catch (error) {
      printInvalid(run, { file }, [{ code: 'unreadable', message: messageOf(error) }]);
    }
  }
  await run.reader?.close();
  if (!options.json) console.log(RETAILER_NOTE);
}

function parseRegion(text: string): Region {
  const region = regionNamed(text);
  if (!region) throw new InvalidArgumentError(`Use one of ${REGIONS.join(', ')}.`);
  return region;
}

export function define(command: Command): void {
  command
    .argument('<file...>', 'photos, or files with one ticket in JSON on each line; - is standard input')
    .option(
      '--region <region>',
      `for a photo that does not show where it was sold: ${REGIONS.join(', ')}`,
      parseRegion,
    )
    .option('--json', 'print one JSON object a ticket')
    .action(check);
}
