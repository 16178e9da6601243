import { type Draw, drawInstant, type JackpotNotice } from '@lotto/core';
import { GAME_KEYS } from '../operators/olg/client.ts';
import { type Board, gameWithKey, money, prizeWords, type Site, setsWithPrizes, tierWords } from './site.ts';

/** As in the real feed, a list of one is a bare value. */
const listed = <T>(list: T[] = []): T | T[] | undefined => (list.length > 1 ? list : list[0]);

function shares(
  rows: [match: string, winners: number | undefined, amount: string][] = [],
): object | undefined {
  const prize = listed(
    rows.map(([match, winners, amount]) => ({ match, winningTickets: `${winners}`, amount })),
  );
  return prize && { prize };
}

function prizeShares({ prizes, numbers = [], digits = '', gameCode }: Draw): object | undefined {
  const label = (tierKey: string): string =>
    tierWords(tierKey, numbers.length, '/', gameCode === 'DGRAND' ? ' + GN' : ' + Bonus').replace(
      /X/g,
      (_, at: number) => digits.charAt(at),
    );
  return shares(prizes?.map((prize) => [label(prize.tierKey), prize.winners, prizeWords(prize)]));
}

function pastDraw(draw: Draw, board: Board): object {
  const { goldBallNumber, goldBallPrize = 1_000_000, guaranteedNumbers = [], bonusDraws = [] } = draw;
  const encore = board.draw('ENCORE', draw.date);
  const sets = setsWithPrizes(draw);
  return {
    date: draw.date,
    main: { regular: draw.numbers?.join(), bonus: draw.bonus?.toString(), prizeShares: prizeShares(draw) },
    encore: encore && { number: encore.digits, prizeShares: prizeShares(encore) },
    goldBallDraw: goldBallNumber && {
      numbers: goldBallNumber,
      isGoldBallDraw: draw.goldBall === 'gold' ? 'YES' : 'NO',
      prizeShares: shares([[goldBallNumber, 1, money(goldBallPrize)]]),
    },
    ...(sets.length > 0 && { maxmillions: { numbers: listed(sets.map(([set]) => set.join())) } }),
    ...(bonusDraws.length > 0 && {
      specialEvent: { number: listed(bonusDraws.map((set) => ({ regular: set.join() }))) },
    }),
    // How the feed shows a Super Draw is not known, so it gets a field that the parser has never seen.
    ...(guaranteedNumbers.length > 0 && { superDraw: guaranteedNumbers }),
    prizeShares: draw.prizes && shares(sets.map(([set, dollars]) => [set.join(), 0, money(dollars)])),
  };
}

function comingDraw({
  gameCode,
  date,
  jackpot,
  maxmillionsCount,
  maxplusCount,
  ballsRemaining,
}: JackpotNotice): object {
  const set =
    gameCode === 'LMAX'
      ? { drawSetName: 'REG', categoryDescription: 'Top Prize Match 7 of 7' }
      : { drawSetName: 'GBDW', whiteBallCount: ballsRemaining && ballsRemaining - 1 };
  const drawJackpots = [{ ...set, jackpotAmount: jackpot?.toFixed(4) }];
  const instant = drawInstant(date);
  return {
    drawDate: instant,
    salesEndDate: instant,
    jackpots: { maxMillionsCount: maxmillionsCount, maxplusCount, drawJackpots },
  };
}

export const olg: Site = ({ pathname, searchParams }, board) => {
  if (pathname.endsWith('/drawinformation')) {
    const game = searchParams.get('productId') === 'LMAX' ? 'LMAX' : 'L649';
    return JSON.stringify([comingDraw(board.notice(game) ?? { gameCode: game, date: board.today })]);
  }
  const key = searchParams.get('game') ?? '';
  const game = gameWithKey(GAME_KEYS, key);
  if (!game) return 404;
  const draw = board.draw(game, searchParams.get('startDate') ?? '');
  return JSON.stringify({
    response: { statusCode: '0', winnings: { [key]: { draw: draw && pastDraw(draw, board) } } },
  });
};
