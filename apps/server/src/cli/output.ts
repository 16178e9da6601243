export interface OutputOptions {
  json?: boolean;
}

export interface Output {
  /** Prints one item: `value` as a JSON line with `--json`, and otherwise the words for people. */
  item(value: object, words: () => string): void;
  /** Prints a bad item in the same way. The rest go on, and the exit status is 1. */
  badItem(value: object, words: () => string): void;
  /** Shows what is going on, on a terminal only. The next item replaces it. */
  progress(text: string): void;
}

export function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

function progress(text: string): void {
  if (!process.stderr.isTTY) return;
  process.stderr.cursorTo(0);
  process.stderr.write(text.slice(0, process.stderr.columns - 1));
  process.stderr.clearLine(1);
}

export function createOutput({ json }: OutputOptions): Output {
  function item(value: object, words: () => string): void {
    progress('');
    process.stdout.write(`${json ? JSON.stringify(value) : words()}\n`);
  }
  return {
    item,
    progress,
    badItem(value, words) {
      item(value, words);
      process.exitCode = 1;
    },
  };
}
