import type { Day, Draw, DrawKey, MainGameCode } from '@lotto/core';
import Joi from 'joi';
import { dayOf } from '../../parse/days.ts';
import type { Findings } from '../../parse/findings.ts';
import { count, listOf, optional, shaped } from '../../parse/json.ts';
import { hasMaxplus, splitByPrize } from '../../parse/max-sets.ts';
import { mainPrizes, type PrizeRow, prizeTable } from '../../parse/prizes.ts';
import { dollars } from '../../parse/values.ts';
import { goldBallDraw, numbersOf, text } from './fields.ts';

interface Prized {
  prizeShares?: {
    prize?: {
      match: string;
      winningTickets?: number;
      amount?: string | { '@lang': string; '#text': string }[];
    }[];
  };
}

interface PastDraw extends Prized {
  date: string;
  main: Prized & { regular?: string; bonus?: number };
  encore?: Prized & { number?: string };
  goldBallDraw?: Prized & { numbers?: string; isGoldBallDraw?: string };
  maxmillions?: { numbers?: string[] };
  specialEvent?: { number?: { regular: string }[] };
}

// The feed is converted from XML, so a list of one becomes a bare value.
const wording = Joi.object({ '@lang': Joi.string().required(), '#text': Joi.string().required() });
const prize = Joi.object({
  match: Joi.string().required(),
  winningTickets: optional(count),
  amount: optional(Joi.alternatives(Joi.string(), listOf(wording).single())),
});
const prized = (keys: Joi.SchemaMap): Joi.ObjectSchema =>
  optional(Joi.object({ ...keys, prizeShares: optional(Joi.object({ prize: listOf(prize).single() })) }));
const FIELDS = {
  date: Joi.string().required(),
  day: text,
  main: prized({ regular: text, bonus: optional(count) }).required(),
  encore: prized({ number: text }),
  goldBallDraw: prized({ numbers: text, isGoldBallDraw: text }),
  maxmillions: optional(Joi.object({ numbers: listOf(Joi.string()).single() })),
  specialEvent: optional(
    Joi.object({ number: listOf(Joi.object({ regular: Joi.string().required() })).single() }),
  ),
};
const PAST_DRAW: Joi.ObjectSchema<PastDraw> = prized(FIELDS);

function rowsOf(part?: Prized): (PrizeRow & { prize?: string })[] {
  return (part?.prizeShares?.prize ?? []).map(({ match, winningTickets, amount }) => ({
    label: match,
    winners: winningTickets,
    prize: Array.isArray(amount) ? amount.find((words) => words['@lang'] === 'en')?.['#text'] : amount,
  }));
}

function lottoMax(draw: PastDraw, date: Day, isFinal: boolean): Partial<Draw> {
  const rows = rowsOf(draw);
  const sets = (draw.maxmillions?.numbers ?? []).map((list) => {
    const row = rows.find(({ label }) => label === list);
    return { numbers: numbersOf(list), winners: row?.winners, amount: dollars(row?.prize ?? '') };
  });
  if (!draw.maxmillions && isFinal && !hasMaxplus(date)) return { maxmillions: [] };
  const won = sets.filter(({ winners }) => winners);
  return { ...splitByPrize(date, sets), sidePrizes: won.length > 0 ? won : undefined };
}

function sideDraws(gameCode: MainGameCode, date: Day, draw: PastDraw): Partial<Draw> {
  // A field never seen before may be a side draw, so only a familiar reply with its prizes proves there was none.
  const isFamiliar = Object.keys(draw).every((name) => name in FIELDS || name === 'prizeShares');
  const isFinal = isFamiliar && rowsOf(draw.main).some(({ winners }) => winners);
  if (gameCode === 'LMAX') return lottoMax(draw, date, isFinal);
  if (gameCode === 'DGRAND') {
    const sets = draw.specialEvent?.number?.map(({ regular }) => numbersOf(regular)) ?? [];
    return sets.length > 0 || (isFinal && !draw.specialEvent) ? { bonusDraws: sets } : {};
  }
  if (gameCode !== 'L649') return {};
  const rows = rowsOf(draw.goldBallDraw);
  const hasNothingElse = isFinal && rows.length === 1 && !draw.specialEvent && !draw.prizeShares;
  return {
    ...goldBallDraw(draw.goldBallDraw?.numbers, draw.goldBallDraw?.isGoldBallDraw),
    goldBallPrize: dollars(rows[0]?.prize ?? ''),
    guaranteedNumbers: hasNothingElse ? [] : undefined,
  };
}

export function addPastDraw(findings: Findings, json: unknown, gameCode: MainGameCode): void {
  const draw = shaped(PAST_DRAW.required(), json);
  const key = { gameCode, date: dayOf(draw.date) };
  findings.addDraw({
    ...key,
    numbers: numbersOf(draw.main.regular),
    bonus: draw.main.bonus,
    ...sideDraws(gameCode, key.date, draw),
    ...findings.attempt(`${key.date} prizes`, () => mainPrizes(key, rowsOf(draw.main))),
  });
  const encore: DrawKey = { gameCode: 'ENCORE', date: key.date };
  const prizes = findings.attempt(`${key.date} Encore prizes`, () => prizeTable(encore, rowsOf(draw.encore)));
  findings.addDraw({ ...encore, digits: draw.encore?.number ?? '', prizes });
}
