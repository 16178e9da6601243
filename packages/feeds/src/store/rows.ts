import { existsSync, readFileSync } from 'node:fs';

export interface Problem {
  file: string;
  line?: number;
  message: string;
}

export type OnProblem = (problem: Problem) => void;

/** One line of a JSON Lines file, not yet parsed. */
export interface Row {
  file: string;
  line: number;
  text: string;
}

/** A file that does not exist has no rows. One that cannot be read throws, as it may hold draws. */
export function readRows(file: string): Row[] {
  if (!existsSync(file)) return [];
  return readFileSync(file, 'utf8')
    .split('\n')
    .map((text, index) => ({ file, line: index + 1, text: text.trim() }))
    .filter((row) => row.text !== '');
}

/** Gives what `check` makes of the row, or reports why it could not. */
export function parseRow<T>(row: Row, check: (json: unknown) => T, onProblem: OnProblem): T | undefined {
  try {
    return check(JSON.parse(row.text));
  } catch (error) {
    onProblem({ file: row.file, line: row.line, message: (error as Error).message });
    return undefined;
  }
}

export function describeProblem({ file, line, message }: Problem): string {
  return `${file}${line ? `, line ${line}` : ''}: ${message}`;
}
