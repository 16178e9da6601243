import { type Day, type Draw, isDrawDay } from '@lotto/core';
import { Findings, FormatError, type Published } from '../../parse/findings.ts';
import { dayColumn, type Row, type Table } from '../../parse/table.ts';
import { ballColour, dollars, raffleNumber } from '../../parse/values.ts';

/** `649GPs.csv`: a row for each Gold Ball, Super Draw and guaranteed-prize number, in full since 2013. */
export function guaranteedPrizeDraws({ columns, rows }: Table): Published {
  const findings = new Findings('BCLC');
  const cell = (row: Row, column: string): string => row.cells[columns.indexOf(column)] ?? '';
  const dateText = (row: Row): string => cell(row, 'DRAWDATE');
  const dayOf = dayColumn(rows.map(dateText), (day) => isDrawDay('L649', day));
  const draws = new Map<Day, Draw>();

  function add(row: Row): void {
    const date = dayOf(dateText(row));
    const number = raffleNumber(cell(row, 'NUMBERDRAWN'));
    const amount = dollars(cell(row, 'PRIZEWON'));
    const goldBall = ballColour(cell(row, 'BALLDRAWN'));
    const draw = draws.get(date) ?? { gameCode: 'L649', date, guaranteedNumbers: [] };
    draws.set(date, draw);
    if (goldBall) {
      Object.assign(draw, { goldBall, goldBallNumber: number, goldBallPrize: amount });
    } else {
      draw.guaranteedNumbers?.push(number);
      if (amount)
        draw.sidePrizes = [...(draw.sidePrizes ?? []), { raffleNumber: number, winners: 1, amount }];
    }
  }

  for (const row of rows) findings.attempt(`line ${row.line}`, () => add(row));
  // A row that cannot be read may belong to any draw, whose list of numbers would then be short.
  const [problem] = findings.published.problems;
  if (problem) throw new FormatError(problem);
  for (const draw of draws.values()) findings.attempt(draw.date, () => findings.addDraw(draw));
  return findings.published;
}
