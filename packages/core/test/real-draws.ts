import { existsSync, readFileSync } from 'node:fs';
import { resolve } from 'node:path';

const FOLDER = resolve(__dirname, '../../../../shared/draws');

export const describeWithRealDraws = existsSync(FOLDER) ? describe : describe.skip;

export function realDraws(gameCode) {
  const file = `${FOLDER}/${gameCode}.jsonl`;
  return existsSync(file)
    ? readFileSync(file, 'utf8')
        .trim()
        .split('\n')
        .map((row) => JSON.parse(row))
    : [];
}
