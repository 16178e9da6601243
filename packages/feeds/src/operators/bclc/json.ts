import {
  type Day,
  type Draw,
  type DrawKey,
  drawDaysBetween,
  eraOf,
  firstDrawDay,
  type MainGameCode,
} from '@lotto/core';
import Joi from 'joi';
import { dayOf } from '../../parse/days.ts';
import { Findings, FormatError, type Published } from '../../parse/findings.ts';
import { amount, balls, count, listOf, optional, parseJson, shaped } from '../../parse/json.ts';
import { hasMaxplus, splitByOrder, unlabelledMaxSets } from '../../parse/max-sets.ts';
import { mainPrizes, type PrizeRow, prizeTable } from '../../parse/prizes.ts';
import { dollars, raffleNumber } from '../../parse/values.ts';
import { GAME_KEYS } from './client.ts';

interface Division {
  prizeDiv: number;
  desc?: string;
  winnersTotal?: number;
  prizeAmount?: number;
}

interface Selection {
  drawNbrs: number[];
  prizeDesc?: string;
  goldBallDrawn?: boolean;
  goldBallPrizeAmount?: number;
  whiteBallPrizeAmount?: number;
}

interface Reply {
  drawNbr?: number;
  drawDate: string;
  drawNbrs?: number[];
  bonusNbr?: number;
  /** BC Extra's four numbers, or in the western replies the Extra's digits as one integer. */
  extraNbrs?: number[];
  maxMillionPending?: number;
  bonusDraws?: number[][];
  bonusDrawDetails?: { drawNbrs: number[] }[];
  gpNumbers?: Selection[];
  gpAdditionalNumbers?: Selection[];
  gameBreakdown?: Division[];
  extraBreakdown?: Division[];
}

const divisions = listOf(
  Joi.object({
    prizeDiv: count.required(),
    desc: optional(Joi.string()),
    winnersTotal: optional(count),
    prizeAmount: optional(amount),
  }),
);
const selections = listOf(
  Joi.object({
    drawNbrs: balls.required(),
    prizeDesc: optional(Joi.string()),
    goldBallDrawn: optional(Joi.boolean()),
    goldBallPrizeAmount: optional(amount),
    whiteBallPrizeAmount: optional(amount),
  }),
);
const REPLY = Joi.object<Reply>({
  drawNbr: optional(count),
  drawDate: Joi.string().required(),
  drawNbrs: optional(balls),
  bonusNbr: optional(count),
  extraNbrs: optional(balls.single()),
  bonusDraws: listOf(balls),
  bonusDrawDetails: listOf(Joi.object({ drawNbrs: balls.required() })),
  gpNumbers: selections,
  gpAdditionalNumbers: selections,
  gameBreakdown: divisions,
  extraBreakdown: divisions,
});
const JACKPOT = Joi.object<{ jackpot?: number; nextDrawDate: string; additionalDrawsCount?: number }>({
  jackpot: optional(amount),
  nextDrawDate: Joi.string().required(),
  additionalDrawsCount: optional(count),
});

/** Divisions above the main tiers belong to side draws. */
function prizeRows({ gameCode, date }: DrawKey, rows: Division[] = []): PrizeRow[] {
  const tierCount = eraOf(gameCode, date).tiers.length;
  return rows
    .filter(({ prizeDiv }) => prizeDiv <= tierCount)
    .map(({ desc = '', winnersTotal, prizeAmount }) => ({
      label: desc,
      winners: winnersTotal,
      prize: prizeAmount,
    }));
}

function raffles({ gpNumbers = [], gpAdditionalNumbers }: Reply, date: Day): Partial<Draw> {
  const [first, ...rest] = gpNumbers;
  if (!first) return {};
  const numberOf = ({ drawNbrs }: Selection): string => raffleNumber(drawNbrs.join(''));
  const hasGoldBall = eraOf('L649', date).raffle?.kind === 'goldBall';
  const sidePrizes = [...(hasGoldBall ? rest : gpNumbers), ...(gpAdditionalNumbers ?? [])].map(
    (selection) => ({
      raffleNumber: numberOf(selection),
      amount: dollars(selection.prizeDesc ?? ''),
    }),
  );
  const others = {
    guaranteedNumbers: gpAdditionalNumbers && sidePrizes.map((prize) => prize.raffleNumber),
    sidePrizes: sidePrizes.length > 0 ? sidePrizes : undefined,
  };
  if (!hasGoldBall) return others;
  const { goldBallDrawn, goldBallPrizeAmount, whiteBallPrizeAmount } = first;
  const ball = goldBallDrawn
    ? { goldBall: 'gold' as const, goldBallPrize: goldBallPrizeAmount }
    : { goldBall: 'white' as const, goldBallPrize: whiteBallPrizeAmount };
  return {
    ...others,
    ...(goldBallDrawn !== undefined && ball),
    goldBallNumber: numberOf(first),
    goldBallJackpot: goldBallPrizeAmount,
  };
}

function sideDraws(gameCode: MainGameCode, date: Day, reply: Reply): Partial<Draw> {
  const { bonusDraws: sets, bonusDrawDetails, maxMillionPending } = reply;
  if (gameCode === 'L649') return raffles(reply, date);
  if (gameCode === 'WMAX') return sets?.length ? { extraSets: sets } : {};
  if (gameCode === 'DGRAND' && bonusDrawDetails) {
    const listed = [...(sets ?? []), ...bonusDrawDetails.map(({ drawNbrs }) => drawNbrs)];
    return { bonusDraws: [...new Map(listed.map((set) => [set.join(), set])).values()] };
  }
  if (gameCode !== 'LMAX' || !sets) return {};
  if (maxMillionPending) return hasMaxplus(date) ? unlabelledMaxSets(date, sets) : {};
  return splitByOrder(date, sets);
}

/** A reply for one date does not name its game. */
function gameOf({ drawNbrs = [], drawNbr, extraNbrs, gpNumbers }: Reply, date: Day): MainGameCode {
  if (drawNbrs.length === 5) return 'DGRAND';
  if (drawNbrs.length === 7 && extraNbrs?.length) return extraNbrs.length === 1 ? 'WMAX' : 'LMAX';
  if (drawNbrs.length === 6 && extraNbrs?.length !== 1) {
    const drawsSoFar = (game: MainGameCode): number => drawDaysBetween(game, firstDrawDay(game), date).length;
    if (gpNumbers?.length || drawNbr === drawsSoFar('L649')) return 'L649';
    if (drawNbr === drawsSoFar('BC49')) return 'BC49';
  }
  throw new FormatError('nothing in it shows which game it is for');
}

function addDraw(findings: Findings, json: unknown, game?: MainGameCode): void {
  const reply = shaped(REPLY, json);
  const { drawNbr: drawNumber, drawNbrs: numbers = [], extraNbrs: extra = [] } = reply;
  if (!numbers.some(Boolean)) return;
  const date = dayOf(reply.drawDate);
  const key = { gameCode: game ?? gameOf(reply, date), date };
  findings.addDraw({
    ...key,
    drawNumber,
    numbers,
    bonus: reply.bonusNbr || undefined,
    ...sideDraws(key.gameCode, date, reply),
    ...findings.attempt('prizes', () => mainPrizes(key, prizeRows(key, reply.gameBreakdown))),
  });

  if (extra.length === 1 && extra[0]) {
    findings.addDraw({ gameCode: 'WEXTRA', date, digits: String(extra[0]).padStart(7, '0') });
  } else if (extra.length > 1) {
    const extraKey: DrawKey = { gameCode: 'BCEXTRA', date };
    const rows = prizeRows(extraKey, reply.extraBreakdown);
    const prizes = findings.attempt('Extra prizes', () => prizeTable(extraKey, rows));
    findings.addDraw({ ...extraKey, numbers: extra, prizes });
  }
}

function addJackpot(findings: Findings, json: unknown, game?: MainGameCode): void {
  if (game !== 'LMAX') throw new FormatError('a jackpot reply does not show which game it is for');
  const { jackpot, nextDrawDate, additionalDrawsCount } = shaped(JACKPOT, json);
  findings.addNotice({
    gameCode: game,
    date: dayOf(nextDrawDate),
    jackpot,
    maxplusCount: additionalDrawsCount,
  });
}

/** PlayNow's replies: the latest draw of every game, one draw by date, or Lotto Max's next jackpot. */
export function parseBclcJson(text: string, game?: MainGameCode): Published {
  const json = shaped(Joi.object<Record<string, unknown>>(), parseJson(text));
  const findings = new Findings('BCLC');
  const latest = Object.entries(GAME_KEYS).filter(([, name]) => name.toUpperCase() in json);
  for (const [gameCode, name] of latest) {
    findings.attempt(name, () => addDraw(findings, json[name.toUpperCase()], gameCode as MainGameCode));
  }
  if (latest.length === 0) ('drawDate' in json ? addDraw : addJackpot)(findings, json, game);
  return findings.published;
}
