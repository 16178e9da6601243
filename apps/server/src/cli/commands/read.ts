import { easternDay, REGIONS, type Region } from '@lotto/core';
import { createReader } from '@lotto/reader';
import { type Command, InvalidArgumentError } from 'commander';
import { describeFailure, describeReading } from '../../scans/describe-reading.ts';
import { readFiles } from '../../scans/read-files.ts';
import { SCAN_SETTINGS } from '../../scans/settings.ts';
import { readSettings } from '../../settings.ts';
import { createOutput, type OutputOptions } from '../output.ts';

export function parseRegion(text: string): Region {
  const region = REGIONS.find((code) => code === text.trim().toUpperCase());
  if (!region) throw new InvalidArgumentError(`Use one of ${REGIONS.join(', ')}.`);
  return region;
}

async function read(files: string[], options: OutputOptions & { region?: Region }): Promise<void> {
  const output = createOutput(options);
  const reader = createReader({ workers: readSettings(process.env, SCAN_SETTINGS).READER_WORKERS });
  const readings = readFiles(reader, files, { region: options.region, today: easternDay(new Date()) });
  let done = 0;
  output.progress(`Reading photo 1 of ${files.length}`);
  for await (const { file, reading, error } of readings) {
    if (reading.status === 'unreadable') {
      const cause = error ?? describeFailure(reading);
      output.badItem({ file, ...reading, error: cause }, () => `${file}: ${cause}`);
    } else output.item({ file, ...reading }, () => `${file}: ${describeReading(reading)}`);
    if (++done < files.length) output.progress(`Reading photo ${done + 1} of ${files.length}`);
  }
  await reader.close();
}

export function define(command: Command): void {
  command
    .argument('<photo...>', 'JPEG, PNG or WebP files; - is standard input')
    .option(
      '--region <region>',
      `for a ticket that does not show where it was sold: ${REGIONS.join(', ')}`,
      parseRegion,
    )
    .option('--json', 'print one JSON object a line')
    .action(read);
}
