import type { MainGameCode } from '@lotto/core';
import { decodeBuffer } from 'encoding-sniffer';
import { combine, FormatError, type Published } from './findings.ts';

/** Fifty times the largest download that an operator offers. */
export const MAX_FILE_BYTES = 20 * 1024 * 1024;

type Parser = (text: string, game?: MainGameCode) => Published;

/** The marks of each format. Its parser is loaded only when they are found, which keeps start-up quick. */
const FORMATS: [opening: RegExp, marks: RegExp, load: () => Promise<Parser>][] = [
  [
    /^[[{]/,
    /"(drawNbrs|nextDrawDate)"/,
    async () => (await import('../operators/bclc/json.ts')).parseBclcJson,
  ],
  [
    /^[[{]/,
    /"(WinningNumbers|response|salesEndDate)"/,
    async () => (await import('../operators/olg/json.ts')).parseOlgJson,
  ],
  [/^[[{]/, /"draw_date"/, async () => (await import('../operators/alc/json.ts')).parseAlcJson],
  [
    /^[[{]/,
    /"noProduit"/,
    async () => (await import('../operators/loto-quebec/summaries.ts')).parseQuebecSummaries,
  ],
  [
    /^</,
    /pastWinNum|nextJackpotDetails/,
    async () => (await import('../operators/wclc/page.ts')).parseWclcPage,
  ],
  [/^</, /lqZone/, async () => (await import('../operators/loto-quebec/details.ts')).parseQuebecDetails],
  [
    /^[^<[{]/,
    /draw[ _]?date/i,
    async () => (await import('../operators/bclc/download.ts')).parseBclcDownload,
  ],
];

/**
 * Reads a page, reply or download of any operator, recognised by its content. `game` is the game that was
 * asked for, where that is known. Throws a FormatError if none of it can be trusted.
 */
export async function parseFile(bytes: Buffer, game?: MainGameCode): Promise<Published> {
  if (bytes.length > MAX_FILE_BYTES) throw new FormatError('it is over 20 MB, which no results file is');
  if (!bytes.subarray(0, 4).equals(Buffer.from('PK\x03\x04'))) return parseText(bytes, game);
  const { csvFilesIn } = await import('./zip.ts');
  return combine(await Promise.all(csvFilesIn(bytes, MAX_FILE_BYTES).map((csv) => parseText(csv))));
}

async function parseText(bytes: Buffer, game?: MainGameCode): Promise<Published> {
  const text = decodeBuffer(bytes, { defaultEncoding: 'utf-8' }).trimStart();
  if (text === '') throw new FormatError('it is empty');
  const load = FORMATS.find(([opening, marks]) => opening.test(text) && marks.test(text))?.[2];
  if (!load) {
    throw new FormatError(
      'it is not a known results page, feed or download of BCLC, WCLC, OLG, Loto-Québec or Atlantic Lottery',
    );
  }
  return (await load())(text, game);
}
