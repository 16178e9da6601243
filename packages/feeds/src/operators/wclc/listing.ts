import type { Draw, MainGameCode } from '@lotto/core';
import { type Findings, FormatError } from '../../parse/findings.ts';
import { each, numbersIn, type Selection, textOf } from '../../parse/html.ts';
import { ballColour, dollars, raffleNumber } from '../../parse/values.ts';
import { extraDigits, gameNamedBy, mainDraw, westernMaxSets } from './blocks.ts';

function setsOf(block: Selection, balls: string, lists = 'ul.pastWinNumbers'): number[][] {
  return each(block.find(lists))
    .map((list) => numbersIn(list.children(balls)))
    .filter((set) => set.length > 0);
}

/** How a listing shows Super Draws is not known, so their numbers are left to the prize details. */
function goldBallDraw(block: Selection): Partial<Draw> {
  const goldBall = ballColour(textOf(block.find('.ballpos')));
  const number = textOf(block.find('.pastWinNumGPDNumber'));
  if (!goldBall || !number) return {};
  const goldBallPrize = dollars(textOf(block.find('.pastWinNumGPDPrize')));
  return { goldBall, goldBallNumber: raffleNumber(number), goldBallPrize };
}

function sideDraws(block: Selection, gameCode: MainGameCode): Partial<Draw> {
  if (gameCode === 'L649') return goldBallDraw(block);
  if (gameCode === 'WMAX') return westernMaxSets(setsOf(block, 'li', '.pastWinNumWMGroup ul.pastWinNumbers'));
  if (gameCode !== 'LMAX') return {};
  const maxmillions = setsOf(block, '.pastWinNumMM');
  const maxplus = setsOf(block, '.winNumHomeNumberMaxPlus');
  const saysNone = /^no maxmillions/i.test(textOf(block.find('.pastWinNumMMNo')));
  return {
    maxmillions: maxmillions.length > 0 || saysNone ? maxmillions : undefined,
    maxplus: maxplus.length > 0 ? maxplus : undefined,
  };
}

export function addListedDraw(findings: Findings, block: Selection, pageGame?: MainGameCode): void {
  const link = block.find('.pastWinNumPrizeBreakdown').attr('rel') ?? '';
  const gameCode = gameNamedBy(link) ?? pageGame;
  if (!gameCode) throw new FormatError('it is not a draw of a lotto game');
  const draw = mainDraw(block, gameCode);
  const drawNumber = Number(/drawNumber=(\d{1,9})/.exec(link)?.[1]) || undefined;
  findings.addDraw({ ...draw, drawNumber, ...sideDraws(block, gameCode) });
  findings.addDraw({ gameCode: 'WEXTRA', date: draw.date, digits: extraDigits(block) });
}
