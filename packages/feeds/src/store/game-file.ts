import type { Day, GameCode } from '@lotto/core';
import { reconcile, type StoredDraw } from '../reconcile/index.ts';
import { checkDraw, type Imported } from './checks.ts';
import { fileOf } from './folders.ts';
import { type OnProblem, parseRow, type Row, readRows } from './rows.ts';

const DATE_FIELD = /"date"\s*:\s*"(\d{4}-\d\d-\d\d)"/;

/** One game's file. Rows are found by date without being parsed, so one draw costs one row. */
export class GameFile {
  readonly rowsByDate = new Map<Day, Row[]>();
  readonly undatedRows: Row[] = [];

  constructor(
    dir: string,
    private readonly gameCode: GameCode,
    private readonly onProblem: OnProblem,
  ) {
    for (const row of readRows(fileOf(dir, gameCode))) {
      const date = DATE_FIELD.exec(row.text)?.[1];
      if (date) {
        this.rowsByDate.set(date, [...this.rowsOn(date), row]);
      } else {
        this.undatedRows.push(row);
        onProblem({
          file: row.file,
          line: row.line,
          message: 'The row has no "date" written as YYYY-MM-DD.',
        });
      }
    }
  }

  rowsOn(date: Day): Row[] {
    return this.rowsByDate.get(date) ?? [];
  }

  /** Rows for one date add up. If they contradict each other, neither is taken on trust. */
  draw(date: Day): Imported<StoredDraw> | undefined {
    let known: Imported<StoredDraw> | undefined;
    for (const row of this.rowsOn(date)) {
      const draw = parseRow(row, (json) => checkDraw(json, this.gameCode), this.onProblem);
      if (draw) known = known ? this.addUp(known, draw, row) : draw;
    }
    return known;
  }

  private addUp(earlier: StoredDraw, later: StoredDraw, { file, line }: Row): StoredDraw {
    const { draw, change } = reconcile(earlier, later);
    if (change !== 'corrected') return draw;
    this.onProblem({ file, line, message: `An earlier row gives another result for ${draw.date}.` });
    return { ...draw, disputed: true };
  }
}
