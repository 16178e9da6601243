import type { MainGameCode } from '@lotto/core';
import Joi from 'joi';
import { dayOf } from '../../parse/days.ts';
import { Findings, FormatError, type Published } from '../../parse/findings.ts';
import { amount, count, listOf, optional, parseJson, shaped } from '../../parse/json.ts';
import { quote } from '../../parse/values.ts';
import { GAME_KEYS } from './client.ts';
import { goldBallDraw, numbersOf, text } from './fields.ts';
import { addPastDraw } from './past-draws.ts';

interface Latest {
  drawDate: string;
  regular?: string;
  bonus?: number;
  encore?: string;
  goldBallDraw?: string;
  isGoldBallDraw?: string;
  nextdrawDate?: string;
}

interface Upcoming {
  jackpot?: number;
  maxmillionsjackpots?: number;
  goldDrawJackpot?: number;
  whiteBall?: number;
}

interface ComingDraw {
  drawDate: string;
  jackpots?: {
    maxMillionsCount?: number;
    maxplusCount?: number;
    drawJackpots?: {
      drawSetName: string;
      jackpotAmount?: number;
      whiteBallCount?: number;
      categoryDescription?: string;
    }[];
  };
}

interface Feed {
  WinningNumbers?: { game: { name: string }[] };
  response?: { statusCode: string; winnings?: Record<string, { draw?: unknown[] } | undefined> };
}

const FEED = Joi.object<Feed>({
  WinningNumbers: Joi.object({
    game: listOf(Joi.object({ name: Joi.string().required() }))
      .single()
      .required(),
  }),
  response: Joi.object({
    statusCode: Joi.string().required(),
    winnings: optional(
      Joi.object().pattern(Joi.string(), optional(Joi.object({ draw: listOf(Joi.any()).single() }))),
    ),
  }),
}).or('WinningNumbers', 'response');
const LATEST = Joi.object<Latest>({
  drawDate: Joi.string().required(),
  regular: text,
  bonus: optional(count),
  encore: text,
  goldBallDraw: text,
  isGoldBallDraw: text,
  nextdrawDate: text,
});
const UPCOMING = Joi.object<Upcoming>({
  jackpot: optional(amount),
  maxmillionsjackpots: optional(count),
  goldDrawJackpot: optional(amount),
  whiteBall: optional(count),
});
const COMING_DRAW = Joi.object<ComingDraw>({
  drawDate: Joi.string().required(),
  jackpots: Joi.object({
    maxMillionsCount: optional(count),
    maxplusCount: optional(count),
    drawJackpots: listOf(
      Joi.object({
        drawSetName: Joi.string().required(),
        jackpotAmount: optional(amount),
        whiteBallCount: optional(count),
        categoryDescription: text,
      }),
    ),
  }),
});

/** `LOTTO 6/49` in one feed is `lotto649` in the other. */
function gameNamed(name: string): MainGameCode | undefined {
  const key = name.toLowerCase().replace(/[^a-z\d]/g, '');
  return Object.entries(GAME_KEYS).find(([, known]) => known === key)?.[0] as MainGameCode | undefined;
}

/** The count of white balls leaves out the gold one. */
const ballsWith = (white?: number): number | undefined => (white === undefined ? undefined : white + 1);

function addLatest(findings: Findings, json: unknown, gameCode: MainGameCode): void {
  const latest = shaped(LATEST, json);
  const date = dayOf(latest.drawDate);
  const goldBall = goldBallDraw(latest.goldBallDraw, latest.isGoldBallDraw);
  findings.addDraw({ gameCode, date, numbers: numbersOf(latest.regular), bonus: latest.bonus, ...goldBall });
  findings.addDraw({ gameCode: 'ENCORE', date, digits: latest.encore ?? '' });

  if (!latest.nextdrawDate || (gameCode !== 'LMAX' && gameCode !== 'L649')) return;
  const next = shaped(UPCOMING, json);
  const offer =
    gameCode === 'LMAX'
      ? { jackpot: next.jackpot, maxmillionsCount: next.maxmillionsjackpots }
      : { jackpot: next.goldDrawJackpot, ballsRemaining: ballsWith(next.whiteBall) };
  findings.addNotice({ gameCode, date: dayOf(latest.nextdrawDate), ...offer });
}

/** Only the games whose jackpot rolls over have anything to announce. */
function addComingDraw(findings: Findings, json: unknown): void {
  const { drawDate, jackpots = {} } = shaped(COMING_DRAW, json);
  const date = dayOf(drawDate);
  for (const set of jackpots.drawJackpots ?? []) {
    const { drawSetName, jackpotAmount: jackpot, categoryDescription = '' } = set;
    if (drawSetName === 'GBDW') {
      findings.addNotice({ gameCode: 'L649', date, jackpot, ballsRemaining: ballsWith(set.whiteBallCount) });
    } else if (drawSetName === 'REG' && categoryDescription.includes('7 of 7')) {
      const { maxMillionsCount: maxmillionsCount, maxplusCount } = jackpots;
      findings.addNotice({ gameCode: 'LMAX', date, jackpot, maxmillionsCount, maxplusCount });
    }
  }
}

function addFeed(findings: Findings, { WinningNumbers, response }: Feed): void {
  for (const game of WinningNumbers?.game ?? []) {
    const gameCode = gameNamed(game.name);
    if (gameCode) findings.attempt(gameCode, () => addLatest(findings, game, gameCode));
  }
  if (response && response.statusCode !== '0') {
    throw new FormatError(`it is OLG's refusal, with status ${quote(response.statusCode)}`);
  }
  for (const [name, past] of Object.entries(response?.winnings ?? {})) {
    const gameCode = gameNamed(name);
    if (!gameCode) throw new FormatError(`${quote(name)} is not one of the games that are checked`);
    for (const [index, draw] of (past?.draw ?? []).entries()) {
      findings.attempt(`draw ${index + 1}`, () => addPastDraw(findings, draw, gameCode));
    }
  }
}

/** OLG's `winning-numbers`, `past-winning-numbers` and `drawinformation`. */
export function parseOlgJson(source: string): Published {
  const json = parseJson(source);
  const findings = new Findings('OLG');
  if (!Array.isArray(json)) addFeed(findings, shaped(FEED, json));
  else for (const draw of json) findings.attempt('next jackpot', () => addComingDraw(findings, draw));
  return findings.published;
}
