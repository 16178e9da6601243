import { GAMES, type GameCode, OPERATORS, type Operator, type Region } from '@lotto/core';

/** Who publishes a game's results: the player's own operator, if it sells the game. */
export function operatorOf(gameCode: GameCode, region: Region): Operator {
  const { regions } = GAMES[gameCode];
  return OPERATORS[regions.includes(region) ? region : (regions[0] ?? region)];
}
