import type { Draw, DrawKey, MainGameCode, PublishedSidePrize } from '@lotto/core';
import { type Findings, FormatError } from '../../parse/findings.ts';
import { each, numbersIn, type Selection, textOf } from '../../parse/html.ts';
import { MAXMILLIONS_FROM_MILLIONS } from '../../parse/max-sets.ts';
import { mainPrizes, type PrizeRow, prizeTable } from '../../parse/prizes.ts';
import { ballColour, dollars, raffleNumber, wholeNumber } from '../../parse/values.ts';
import { extraDigits, gameNamedBy, mainDraw, westernMaxSets } from './blocks.ts';

type Kind = 'main' | 'extra' | 'maxmillions' | 'maxplus' | 'raffle' | 'other';

interface Row extends PrizeRow {
  prize: string;
  /** The balls of a side draw's set. */
  set: Selection;
}

type Tables = Record<Kind, Row[]>;

/** A count, or a list of places to add up: `1 - Quebec`, `1 - Regina`. */
function winnersIn(cell: Selection): number {
  const places = cell.find('li');
  const counts = each(places.length > 0 ? places : cell).map((place) => textOf(place).split(' - ')[0] ?? '');
  return counts.reduce((sum, text) => sum + wholeNumber(text), 0);
}

function rowsOf(table: Selection): Row[] {
  return each(table.find('tr'))
    .map((row) => row.children('td'))
    .filter((cells) => cells.length > 0)
    .map((cells) => ({
      label: textOf(cells),
      set: cells.first().find('[class$=Num], li'),
      winners: winnersIn(cells.eq(1)),
      prize: textOf(cells.eq(2)),
    }));
}

/** Most tables share one class, so their rows tell them apart. */
function kindOf(table: Selection, label: string): Kind {
  if (table.hasClass('prizeBreakdownLottoMaxMaxplus')) return 'maxplus';
  if (table.hasClass('prizeBreakdownLottoMaxMaximillions')) return 'maxmillions';
  if (/^\d{8}-\d\d$/.test(label)) return 'raffle';
  if (/digit/i.test(label)) return 'extra';
  return /^\d of \d/.test(label) ? 'main' : 'other';
}

function tablesOf(panel: Selection): Tables {
  const tables: Tables = { main: [], extra: [], maxmillions: [], maxplus: [], raffle: [], other: [] };
  for (const table of each(panel.find('table'))) {
    const rows = rowsOf(table);
    tables[kindOf(table, rows[0]?.label ?? '')].push(...rows);
  }
  return tables;
}

const paid = ({ winners, prize }: Row): PublishedSidePrize => ({ winners, amount: dollars(prize) });
const setsOf = (rows: Row[]): number[][] => rows.map((row) => numbersIn(row.set));

/** A set that nobody won pays what the rules say, so only winners' shares are worth keeping. */
function setPrizes(rows: Row[]): PublishedSidePrize[] | undefined {
  const won = rows.filter((row) => row.winners).map((row) => ({ numbers: numbersIn(row.set), ...paid(row) }));
  return won.length > 0 ? won : undefined;
}

function lottoMax(panel: Selection, { maxmillions, maxplus, other }: Tables): Partial<Draw> {
  const jackpotEstimate = dollars(textOf(panel.find('.pastWinNumJackpot')).replace(/^Jackpot: /, ''));
  const isBelowMaxmillions = (jackpotEstimate ?? Infinity) < MAXMILLIONS_FROM_MILLIONS * 1_000_000;
  const noneDrawn = isBelowMaxmillions && other.length === 0 && !/maxmillions/i.test(panel.find('h3').text());
  return {
    ...(jackpotEstimate && { jackpotEstimate }),
    maxmillions: maxmillions.length > 0 || noneDrawn ? setsOf(maxmillions) : undefined,
    maxplus: maxplus.length > 0 ? setsOf(maxplus) : undefined,
    sidePrizes: setPrizes([...maxmillions, ...maxplus]),
  };
}

function lotto649(panel: Selection, { raffle, other }: Tables): Partial<Draw> {
  const [first, ...superDraws] = raffle;
  const goldBall = ballColour(textOf(panel.find('.pastWinNumLogoGPD')));
  if (!first || !goldBall) return {};
  const sidePrizes = superDraws.map((row) => ({ raffleNumber: raffleNumber(row.label), ...paid(row) }));
  const awaitsSuperDraws = superDraws.length === 0 && /super draw/i.test(panel.find('h3').text());
  return {
    goldBall,
    goldBallNumber: first.label,
    goldBallPrize: dollars(first.prize),
    guaranteedNumbers:
      other.length > 0 || awaitsSuperDraws ? undefined : sidePrizes.map((prize) => prize.raffleNumber),
    sidePrizes: sidePrizes.length > 0 ? sidePrizes : undefined,
  };
}

function sideDraws(panel: Selection, gameCode: MainGameCode, tables: Tables): Partial<Draw> {
  if (gameCode === 'LMAX') return lottoMax(panel, tables);
  if (gameCode === 'L649') return lotto649(panel, tables);
  if (gameCode !== 'WMAX') return {};
  const rows = [...tables.maxmillions, ...tables.other].filter((row) => row.set.length === 7);
  return { ...westernMaxSets(setsOf(rows)), sidePrizes: setPrizes(rows) };
}

export function addPrizeDetails(findings: Findings, panel: Selection): void {
  if (/prize information is not available/i.test(textOf(panel.find('h3')))) return;
  const gameCode = gameNamedBy(textOf(panel.find('h2')));
  if (!gameCode) throw new FormatError('its heading names no lotto game');
  const draw = mainDraw(panel, gameCode);
  const tables = tablesOf(panel);
  if (tables.main.length === 0) throw new FormatError('no prize table was found; the page may have changed');
  findings.addDraw({
    ...draw,
    ...findings.attempt('prizes', () => mainPrizes(draw, tables.main)),
    ...sideDraws(panel, gameCode, tables),
  });
  const extra: DrawKey = { gameCode: 'WEXTRA', date: draw.date };
  const prizes = findings.attempt('Extra prizes', () => prizeTable(extra, tables.extra));
  findings.addDraw({ ...extra, digits: extraDigits(panel), prizes });
}
