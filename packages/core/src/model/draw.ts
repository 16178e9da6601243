import type { Day, GameCode } from './codes.ts';

/** One row of a published prize table. */
export interface PublishedPrize {
  /** `6`, `5+B`, `4+G`, `last3`, or an Encore mask such as `XX____X`. */
  tierKey: string;
  winners?: number;
  /** Dollars for each winner, or the unwon pool when `winners` is 0. */
  amount?: number;
  freePlay?: boolean;
  shareText?: string;
}

/** What one side-draw set or one guaranteed-prize number paid. */
export interface PublishedSidePrize {
  numbers?: number[];
  raffleNumber?: string;
  winners?: number;
  /** Dollars for each winner, or the whole prize when `winners` is 0 or absent. */
  amount?: number;
}

/**
 * One game's result on one day, in the same shape in result files, the database and the API.
 * Amounts are dollars, as operators publish them. An absent field means "not known" and an
 * empty list "none drawn".
 */
export interface Draw {
  gameCode: GameCode;
  date: Day;
  drawNumber?: number;
  numbers?: number[];
  /** For Daily Grand, the Grand Number. */
  bonus?: number;
  digits?: string;
  maxmillions?: number[][];
  maxplus?: number[][];
  /** Sets known to be Maxmillions or MAXPLUS, but not which. */
  unlabelledSets?: number[][];
  /** Promotional sets of 6/49 and Daily Grand. */
  bonusDraws?: number[][];
  /** The $1 million sets of Western Max and Québec Max. */
  extraSets?: number[][];
  goldBall?: 'white' | 'gold';
  goldBallNumber?: string;
  goldBallPrize?: number;
  goldBallJackpot?: number;
  /** Guaranteed-prize numbers of 6/49 and Atlantic 49; in the Gold Ball era, the Super Draw's. */
  guaranteedNumbers?: string[];
  jackpotEstimate?: number;
  jackpotWon?: boolean;
  prizes?: PublishedPrize[];
  /** Published amounts of Maxmillions, bonus-draw and other sets, and of Super Draw numbers. */
  sidePrizes?: PublishedSidePrize[];
  /** Publishers disagree, so no ticket can be settled on it. */
  disputed?: boolean;
  /** Who published it. */
  publishers?: string[];
  /** Some of it was typed by the player. Set on the device alone, by `withOwnDraws`. */
  enteredByPlayer?: boolean;
}

export type DrawKey = Pick<Draw, 'gameCode' | 'date'>;

export type DrawLookup = (gameCode: GameCode, date: Day) => Draw | undefined;

/** What an operator announced, in dollars, for a draw still to come. It holds for that draw alone. */
export interface JackpotNotice extends DrawKey {
  jackpot?: number;
  maxmillionsCount?: number;
  maxplusCount?: number;
  ballsRemaining?: number;
}
