import type { Day, Draw, DrawKey, JackpotNotice, MainGameCode } from '@lotto/core';
import Joi from 'joi';
import { dayOf } from '../../parse/days.ts';
import { Findings, FormatError, type Published } from '../../parse/findings.ts';
import { amount, balls, count, listOf, optional, parseJson, shaped } from '../../parse/json.ts';
import { splitByPrize } from '../../parse/max-sets.ts';
import { mainPrizes, type PrizeRow, prizeTable } from '../../parse/prizes.ts';
import { quote, raffleNumber } from '../../parse/values.ts';
import { GAME_IDS } from './client.ts';

interface Payout {
  type: string;
  number_of_prizes?: number;
  prize_value?: number;
}

interface Reply {
  game: string;
  draw_date: string;
  draw?: {
    winning_numbers?: number[];
    bonus_number?: number;
    tag?: string;
    prize_payouts?: Payout[];
    tag_prize_payouts?: Payout[];
  };
  guaranteed_draws?: { winning_number: string; prize_payouts?: Payout[] }[];
  promotional_draws?: { winning_numbers: number[]; prize_payouts?: Payout[] }[];
  jackpot_ball_drawn?: boolean;
  next_draw?: {
    draw_date: string;
    jackpot?: number;
    standard_balls?: number;
    jackpot_balls?: number;
  };
}

const payouts = listOf(
  Joi.object({
    type: Joi.string().required(),
    number_of_prizes: optional(count),
    prize_value: optional(amount),
  }),
);
const REPLY = Joi.object<Reply>({
  game: Joi.string().required(),
  draw_date: Joi.string().required(),
  draw: optional(
    Joi.object({
      winning_numbers: optional(balls),
      bonus_number: optional(count),
      tag: optional(Joi.string()),
      prize_payouts: payouts,
      tag_prize_payouts: payouts,
    }),
  ),
  guaranteed_draws: listOf(Joi.object({ winning_number: Joi.string().required(), prize_payouts: payouts })),
  promotional_draws: listOf(Joi.object({ winning_numbers: balls.required(), prize_payouts: payouts })),
  jackpot_ball_drawn: optional(Joi.boolean()),
  next_draw: optional(
    Joi.object({
      draw_date: Joi.string().required(),
      jackpot: optional(amount),
      standard_balls: optional(count),
      jackpot_balls: optional(count),
    }),
  ),
});

const isTwist = ({ type }: Payout): boolean => type.includes('Twist');

/** A type reads `Lotto649_5of6Bonus` or `TAG_Last5`. */
function rowsOf(list: Payout[] = []): PrizeRow[] {
  return list.map(({ type, number_of_prizes, prize_value }) => ({
    label: type.replace(/^.*_/, '').replace('Twist', ''),
    winners: number_of_prizes,
    prize: prize_value,
  }));
}

function paid([payout]: Payout[] = []): { winners?: number; amount?: number } {
  return { winners: payout?.number_of_prizes, amount: payout?.prize_value || undefined };
}

function raffles({ guaranteed_draws: drawn = [], jackpot_ball_drawn: isGold }: Reply): Partial<Draw> {
  const goldBall = drawn.find((raffle) => raffle.prize_payouts?.[0]?.type === 'HERO');
  const sidePrizes = drawn
    .filter((raffle) => raffle !== goldBall)
    .map((raffle) => ({ raffleNumber: raffleNumber(raffle.winning_number), ...paid(raffle.prize_payouts) }));
  return {
    ...(sidePrizes.length > 0 && {
      sidePrizes,
      guaranteedNumbers: sidePrizes.map((prize) => prize.raffleNumber),
    }),
    ...(goldBall && {
      goldBallNumber: raffleNumber(goldBall.winning_number),
      goldBallPrize: paid(goldBall.prize_payouts).amount,
      ...(isGold !== undefined && { goldBall: isGold ? 'gold' : 'white' }),
    }),
  };
}

/** No reply has been seen, so an empty list here is never taken to mean that none were drawn. */
function sideDraws(gameCode: MainGameCode, date: Day, reply: Reply): Partial<Draw> {
  const sets = (reply.promotional_draws ?? []).map((set) => ({
    numbers: set.winning_numbers,
    ...paid(set.prize_payouts),
  }));
  if (gameCode === 'LMAX') return splitByPrize(date, sets);
  if (gameCode === 'DGRAND') return sets.length > 0 ? { bonusDraws: sets.map(({ numbers }) => numbers) } : {};
  // Until its payout is posted, nothing tells the Gold Ball's number from a Super Draw's.
  const isLabelled = reply.guaranteed_draws?.every((raffle) => raffle.prize_payouts?.length);
  return gameCode === 'ATL49' || isLabelled ? raffles(reply) : {};
}

function noticeOf(gameCode: MainGameCode, next: NonNullable<Reply['next_draw']>): JackpotNotice {
  const ballsRemaining = (next.standard_balls ?? 0) + (next.jackpot_balls ?? 0) || undefined;
  return { gameCode, date: dayOf(next.draw_date), jackpot: next.jackpot, ballsRemaining };
}

function gameOf({ game }: Reply): MainGameCode {
  const found = Object.entries(GAME_IDS).find(([, id]) => id === game || id === `${game}30`);
  if (!found) throw new FormatError(`${quote(game)} is not one of the games that are checked`);
  return found[0] as MainGameCode;
}

function addReply(findings: Findings, reply: Reply): void {
  const gameCode = gameOf(reply);
  const { draw = {}, next_draw: next } = reply;
  const key = { gameCode, date: dayOf(reply.draw_date) };
  const ownPayouts = draw.prize_payouts?.filter((payout) => !isTwist(payout));
  findings.addDraw({
    ...key,
    numbers: draw.winning_numbers ?? [],
    bonus: draw.bonus_number,
    ...findings.attempt('side draws', () => sideDraws(gameCode, key.date, reply)),
    ...findings.attempt('prizes', () => mainPrizes(key, rowsOf(ownPayouts))),
  });

  function addOnPrizes(addOn: DrawKey, list?: Payout[]): Draw {
    return {
      ...addOn,
      prizes: findings.attempt(`${addOn.gameCode} prizes`, () => prizeTable(addOn, rowsOf(list))),
    };
  }
  findings.addDraw({
    ...addOnPrizes({ ...key, gameCode: 'TAG' }, draw.tag_prize_payouts),
    digits: draw.tag ?? '',
  });
  const twist = addOnPrizes({ ...key, gameCode: 'TWIST' }, draw.prize_payouts?.filter(isTwist));
  if (twist.prizes) findings.addDraw(twist);
  if (next && (gameCode === 'LMAX' || gameCode === 'L649')) findings.addNotice(noticeOf(gameCode, next));
}

/** Atlantic Lottery's servlet gives one draw, and its older service a list of the same. */
export function parseAlcJson(text: string): Published {
  const findings = new Findings('ALC');
  for (const [index, json] of [parseJson(text)].flat().entries()) {
    findings.attempt(`draw ${index + 1}`, () => addReply(findings, shaped(REPLY, json)));
  }
  return findings.published;
}
