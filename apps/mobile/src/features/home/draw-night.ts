import { type Day, drawInstant, gamesOf, isDrawDay, type MainGameCode, type Region } from '@lotto/core';
import { lightFormat } from 'date-fns/lightFormat';
import { subDays } from 'date-fns/subDays';

const NIGHT_ENDS_AT_HOUR = 6;
const STARTS_BEFORE_DRAW_MS = 30 * 60_000;

export interface Night {
  game: MainGameCode;
  date: Day;
  /** From then on the hero shows even without results. */
  hasBegun: boolean;
}

/**
 * Tonight's leading draw. The night goes by the player's own clock until 06:00, so in St. John's,
 * where the draw falls at midnight, Wednesday's draw still belongs to Wednesday night.
 */
export function tonight(region: Region, now: Date): Night | undefined {
  const date = lightFormat(now.getHours() < NIGHT_ENDS_AT_HOUR ? subDays(now, 1) : now, 'yyyy-MM-dd');
  const game = gamesOf(region).find((code) => isDrawDay(code, date));
  return (
    game && { game, date, hasBegun: drawInstant(date).getTime() - now.getTime() <= STARTS_BEFORE_DRAW_MS }
  );
}
