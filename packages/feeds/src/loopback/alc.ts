import { type Day, type Draw, drawInstant } from '@lotto/core';
import { GAME_IDS } from '../operators/alc/client.ts';
import { gameWithKey, type Site, setsWithPrizes, tierWords } from './site.ts';

const stamp = (day: Day): string => `/Date(${drawInstant(day).getTime() - 1000}-0300)/`;

function payouts(prefix: string, draw?: Draw): object[] {
  const bonus = draw?.gameCode === 'DGRAND' ? 'GrandNumber' : 'Bonus';
  return (draw?.prizes ?? []).map(({ tierKey, winners, amount }) => ({
    type: `${prefix}_${tierWords(tierKey, draw?.numbers?.length ?? 7, 'of', bonus).replace('last', 'Last')}`,
    number_of_prizes: winners,
    prize_value: amount ?? 0,
  }));
}

const raffle = (number: string, type: string, dollars?: number): object => ({
  winning_number: number.replace('-', ''),
  prize_payouts: [{ type, number_of_prizes: 1, prize_value: dollars }],
});

export const alc: Site = ({ searchParams }, board) => {
  const id = searchParams.get('game') ?? '';
  const game = gameWithKey(GAME_IDS, id);
  if (!game) return 404;
  const date = searchParams.get('date');
  const draw: Draw | undefined = date
    ? board.draw(game, date)
    : (board.draws(game)[0] ?? { gameCode: game, date: board.today });
  if (!draw) return 404;
  const tag = board.draw('TAG', draw.date);
  const notice = date ? undefined : board.notice(game);
  const sets = [...setsWithPrizes(draw), ...(draw.bonusDraws ?? []).map((set) => [set, 500_000])];
  return JSON.stringify({
    game: id,
    draw_date: stamp(draw.date),
    draw: {
      winning_numbers: draw.numbers?.map(String),
      bonus_number: draw.bonus?.toString(),
      tag: tag?.digits ?? null,
      prize_payouts: [
        ...payouts(id, draw),
        ...payouts('Twist', game === 'LMAX' ? board.draw('TWIST', draw.date) : undefined),
      ],
      tag_prize_payouts: payouts('TAG', tag),
    },
    guaranteed_draws: [
      ...(draw.goldBallNumber ? [raffle(draw.goldBallNumber, 'HERO', draw.goldBallPrize)] : []),
      ...(draw.guaranteedNumbers ?? []).map((number) => raffle(number, 'Guaranteed')),
    ],
    jackpot_ball_drawn: draw.goldBall === 'gold',
    promotional_draws: sets.map(([set, dollars]) => ({
      winning_numbers: set,
      prize_payouts: draw.prizes
        ? [{ type: 'Promotional', number_of_prizes: 0, prize_value: dollars }]
        : null,
    })),
    next_draw: notice ? { draw_date: stamp(notice.date), jackpot: notice.jackpot } : null,
  });
};
