import { type Day, type Draw, GAMES, type MainGameCode, type RecordPeak } from '@lotto/core';
import { jackpotsIn, recordPeakOf } from '@lotto/core/jackpots';
import type { UseQueryResult } from '@tanstack/react-query';
import { loadGameDraws, loadLatestDraws, useDrawQuery } from '@/draws';

export interface GameSummary {
  latest?: Draw;
  record?: RecordPeak;
  lastJackpot?: RecordPeak;
}

export function useGameSummary(game: MainGameCode, today: Day): UseQueryResult<GameSummary> {
  return useDrawQuery(['summary', game, today], async () => {
    const from = GAMES[game].recordPeak?.date;
    const [[latest], sinceRecord] = await Promise.all([
      loadLatestDraws(game, 1, today),
      from ? loadGameDraws(game, { from, to: today }) : [],
    ]);
    return {
      latest,
      record: recordPeakOf(game, sinceRecord),
      lastJackpot: jackpotsIn(game, sinceRecord).at(-1),
    };
  });
}
