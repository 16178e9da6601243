import type { AddOnCode, Day, MainGameCode, Region } from '../model/index.ts';

export type PrizeValue =
  | { kind: 'cash'; cents: number }
  /** The most it can pay: other winners, if any, take equal shares. */
  | { kind: 'dividedCash'; cents: number }
  /** A share of a pool that has not been posted. The amount is to be confirmed. */
  | { kind: 'poolShare' }
  /** A fixed prize whose amount no operator's document confirms. The amount is to be confirmed. */
  | { kind: 'unconfirmed' }
  | { kind: 'freePlay' }
  | { kind: 'annuity'; cents: number; per: 'day' | 'year'; lumpSumCents: number };

/** `doubtful`: it is not known whether this match pays at all. */
export type TierPrize = PrizeValue | { kind: 'doubtful' };

export interface NumberTier {
  /** `6`, `5+B` or `4+G`, as in published tables. */
  key: string;
  matches: number;
  /** When false, the bonus or Grand Number is ignored. */
  needsBonus: boolean;
  prize: TierPrize;
}

export interface DigitTier {
  /** `last3`, `first2`, or an Encore mask such as `XX____X`. */
  key: string;
  leading: number;
  trailing: number;
  prize: PrizeValue;
}

/** Each names the field of a Draw that holds its sets. */
export type SetDrawName = 'maxmillions' | 'maxplus' | 'bonusDraws' | 'extraSets';

/** Further sets that a line wins only by matching in full. */
export interface SetDraw {
  name: SetDrawName;
  prize: PrizeValue;
  /** A draw is incomplete until it is known whether there were any. */
  required: boolean;
  /** How many every draw has, where that is fixed. */
  count?: number;
}

export interface Raffle {
  /** `goldBall` also has the Super Draws' further numbers. */
  kind: 'goldBall' | 'guaranteed';
  /** What comes before the digits: `A` for Atlantic 49. */
  prefix: '' | 'A';
  /** The white ball's prize, or the guaranteed one. */
  prizeCents: number;
}

interface Dated {
  /** The first draw under these rules. */
  from: Day;
  priceCents: number;
}

export interface NumberRules {
  /** Numbers on a line, each from 1 to `max`. */
  pick: number;
  max: number;
  /** Best first. */
  tiers: NumberTier[];
  /** Nothing but the draw's own prize table can show that a line lost. */
  tiersUnknown?: boolean;
}

export interface MainEra extends Dated, NumberRules {
  linesPerPlay: number;
  /** 0 is Sunday. */
  drawDays: number[];
  /** Daily Grand's own pool, which takes the place of a bonus. */
  grandMax?: number;
  jackpotCapCents?: number;
  setDraws: SetDraw[];
  raffle?: Raffle;
}

export interface DigitsEra extends Dated {
  entry: 'digits';
  digitCount: number;
  tiers: DigitTier[];
}

export interface NumbersEra extends Dated, NumberRules {
  entry: 'numbers';
  /** Twist has no draw: it meets its host's numbers, bonus included. */
  usesHostDraw: boolean;
}

export type AddOnEra = DigitsEra | NumbersEra;

export interface RecordPeak {
  cents: number;
  date: Day;
}

interface GameFacts {
  name: { en: string; fr: string };
  regions: Region[];
  /** False where the first era's `from` is only a bound, the true first draw being unknown. */
  startKnown: boolean;
}

export interface MainGame extends GameFacts {
  kind: 'main';
  code: MainGameCode;
  /** Oldest first. */
  eras: [MainEra, ...MainEra[]];
  /** Only games whose top prize rolls over have one. */
  recordPeak?: RecordPeak;
}

export interface AddOnGame extends GameFacts {
  kind: 'addOn';
  code: AddOnCode;
  hosts: MainGameCode[];
  eras: [AddOnEra, ...AddOnEra[]];
}

export type Game = MainGame | AddOnGame;
