import { type Draw, eraOf, type MainGameCode } from '@lotto/core';
import { zipSync } from 'fflate';
import { BCLC, GAME_KEYS } from '../operators/bclc/client.ts';
import { type Board, dateWords, gameWithKey, type Site, tierWords } from './site.ts';

const PRODUCTS: Partial<Record<MainGameCode, string>> = { L649: '649', LMAX: 'LOTTO MAX', DGRAND: 'DGRD' };

const digitsOf = (raffleNumber: string): number[] => [...raffleNumber.replace('-', '')].map(Number);

/** Maxmillions, then MAXPLUS, with nothing between them. */
const furtherSets = (draw: Draw): number[][] =>
  [draw.maxmillions, draw.maxplus, draw.bonusDraws].flatMap((sets) => sets ?? []);

function breakdown(draw?: Draw): object[] | null {
  const bonus = draw?.gameCode === 'DGRAND' ? ' + 1/1' : '+Bonus';
  const rows = draw?.prizes?.map(({ tierKey, winners, amount }, index) => ({
    prizeDiv: index + 1,
    desc: tierWords(tierKey, draw.numbers?.length ?? 0, '/', bonus),
    winnersTotal: winners,
    prizeAmount: amount ?? 0,
  }));
  return rows ?? null;
}

function reply(draw: Draw, board: Board): string {
  const { gameCode, goldBallNumber, goldBall, goldBallPrize } = draw;
  const extra = board.draw('BCEXTRA', draw.date);
  const goldBallDraw = goldBallNumber && {
    drawNbrs: digitsOf(goldBallNumber),
    goldBallDrawn: goldBall === 'gold',
    whiteBallPrizeAmount: 1_000_000,
    goldBallPrizeAmount: draw.goldBallJackpot ?? (goldBall === 'gold' ? goldBallPrize : null),
  };
  return JSON.stringify({
    drawNbr: draw.drawNumber,
    drawDate: dateWords(draw.date, 'medium'),
    drawNbrs: draw.numbers ?? [],
    bonusNbr: draw.bonus,
    extraNbrs: extra?.numbers ?? null,
    maxMillionPending: 0,
    bonusDraws: gameCode === 'LMAX' ? furtherSets(draw) : null,
    bonusDrawDetails: gameCode === 'DGRAND' ? furtherSets(draw).map((drawNbrs) => ({ drawNbrs })) : null,
    gpNumbers: goldBallDraw ? [goldBallDraw] : null,
    gpAdditionalNumbers: (draw.guaranteedNumbers ?? []).map((number) => ({ drawNbrs: digitsOf(number) })),
    gameBreakdown: breakdown(draw),
    extraBreakdown: breakdown(extra),
  });
}

function download(game: MainGameCode, draws: Draw[]): Uint8Array {
  const balls = Array.from({ length: eraOf(game).pick }, (_, index) => `NUMBER DRAWN ${index + 1}`);
  const last = game === 'DGRAND' ? 'GRAND NUMBER' : 'BONUS NUMBER';
  const rows = draws.flatMap((draw) =>
    [draw.numbers ?? [], ...furtherSets(draw)].map((set, sequence) => [
      PRODUCTS[game],
      draw.drawNumber,
      sequence,
      draw.date,
      ...set,
      sequence === 0 ? draw.bonus : 0,
    ]),
  );
  const lines = [['PRODUCT', 'DRAW NUMBER', 'SEQUENCE NUMBER', 'DRAW DATE', ...balls, last], ...rows];
  return zipSync({ 'results.csv': Buffer.from(`${lines.join('\r\n')}\r\n`) });
}

export const bclc: Site = ({ pathname }, board) => {
  const downloaded = BCLC.downloads?.find(([path]) => `/${path}` === pathname && !path.includes('GPs'))?.[1];
  if (downloaded) {
    const draws = board.draws(downloaded).filter(({ date }) => date < board.today);
    return draws.length > 0 ? download(downloaded, draws) : 404;
  }
  const [, kind, key, date = ''] = /^\/services2\/lotto\/(draw|jackpot)\/(\w+)\/?(.*)$/.exec(pathname) ?? [];
  const game = gameWithKey(GAME_KEYS, key);
  if (!game) return 404;
  if (kind === 'draw') {
    const draw = board.draw(game, date);
    return draw ? reply(draw, board) : 400;
  }
  const { jackpot = 0, date: next = board.today, maxplusCount } = board.notice(game) ?? {};
  return JSON.stringify({ jackpot, nextDrawDate: `${next}T00:00`, additionalDrawsCount: maxplusCount });
};
