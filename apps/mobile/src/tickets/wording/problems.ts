import type { TicketProblem } from '@lotto/core';
import type { Voice } from './voice';

export function problemMessage({ t, common, format }: Voice, problem: TicketProblem): string {
  switch (problem.code) {
    case 'notSoldInRegion':
      return t(problem.code, {
        game: common(problem.values.gameCode),
        region: common(problem.values.region),
      });
    case 'notForThisGame':
      return t(problem.code, { game: common(problem.values.gameCode) });
    case 'beforeFirstDraw':
      return t(problem.code, {
        game: common(problem.values.gameCode),
        date: format.day(problem.values.first),
      });
    case 'notADrawDay':
      return t(problem.code, {
        game: common(problem.values.gameCode),
        date: format.day(problem.values.next),
      });
    default:
      return t(problem.code, problem.values);
  }
}
