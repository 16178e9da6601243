import type { Draw, MainGameCode } from '@lotto/core';
import { GAME_SLUGS } from '../operators/wclc/client.ts';
import { type Board, dateWords, gameWithKey, money, prizeWords, type Site, tierWords } from './site.ts';

const NOT_POSTED =
  '<div class="pastWinNumPrizeBreakdownPanel"><h3>Prize information is not available for the date requested</h3></div>';

const div = (name: string, content: unknown): string =>
  content === undefined ? '' : `<div class="${name}">${content}</div>`;
const items = (name: string, numbers: number[] = []): string =>
  numbers.map((number) => `<li class="${name}">${number}</li>`).join('');
const lists = (name: string, sets: number[][] = []): string =>
  sets.map((set) => `<ul class="pastWinNumbers">${items(name, set)}</ul>`).join('');

function table(name: string, rows: unknown[][] = []): string {
  const cells = rows.map((row) => `<tr>${row.map((cell) => `<td>${cell}</td>`).join('')}</tr>`);
  return rows.length > 0 ? `<table class="${name}"><tr><th>Category</th></tr>${cells.join('')}</table>` : '';
}

function winningNumbers({ date, numbers, bonus }: Draw): string {
  const bonusBall = bonus ? `<li class="pastWinNumberBonus"><span>Bonus</span>${bonus}</li>` : '';
  const balls = `<ul class="pastWinNumbers">${items('pastWinNumber', numbers)}${bonusBall}</ul>`;
  return div('pastWinNumDate', `<h4>${dateWords(date, 'full')}</h4>`) + balls;
}

function listed(draw: Draw, slug: string, board: Board): string {
  const parts = [
    div('pastWinNumExtra', board.draw('WEXTRA', draw.date)?.digits),
    `<div class="pastWinNumPrizeBreakdown" rel="/${slug}-prize-details.htm?drawNumber=${draw.drawNumber}"></div>`,
    winningNumbers(draw),
    lists('winNumHomeNumberMaxPlus', draw.maxplus),
    lists('pastWinNumMM', draw.maxmillions),
    draw.maxmillions?.length === 0 ? div('pastWinNumMMNo', 'No MAXMILLIONS draws this week') : '',
    div('pastWinNumWMGroup', draw.extraSets && lists('set', draw.extraSets)),
    div('pastWinNumGPDNumber', draw.goldBallNumber),
    div('pastWinNumGPDPrize', draw.goldBallPrize && money(draw.goldBallPrize)),
    div('ballpos', draw.goldBall),
  ];
  return div('pastWinNum', parts.join('\n'));
}

function prizeTable(draw?: Draw): string {
  const label = (tierKey: string): string =>
    tierWords(tierKey, draw?.numbers?.length ?? 0, ' of ', ' + Bonus').replace(/last(\d)/, 'Last $1 digits');
  const rows = draw?.prizes?.map((prize) => [label(prize.tierKey), prize.winners, prizeWords(prize)]);
  return table('prizeBreakdownTable', rows);
}

function details(draw: Draw, slug: string, board: Board): string {
  const sets = (list: number[][] = [], dollars: number): unknown[][] =>
    list.map((set) => [
      set.map((n) => div('prizeBreadkownLottoMaximillionsNum', n)).join(''),
      0,
      money(dollars),
    ]);
  const { goldBallNumber, goldBallPrize = 1_000_000, guaranteedNumbers = [], jackpotEstimate } = draw;
  const extra = board.draw('WEXTRA', draw.date);
  const parts = [
    `<h2>${slug} Prize Breakdown</h2>`,
    div('pastWinNumJackpot', jackpotEstimate && `Jackpot: ${money(jackpotEstimate)}`),
    winningNumbers(draw),
    prizeTable(draw),
    table('prizeBreakdownLottoMaxMaxplus', sets(draw.maxplus, 100_000)),
    table('prizeBreakdownLottoMaxMaximillions', sets(draw.maxmillions ?? draw.extraSets, 1_000_000)),
    div('pastWinNumLogoGPD', draw.goldBall),
    table(
      'prizeBreakdownTable',
      goldBallNumber ? [[goldBallNumber, '1 - Ontario', money(goldBallPrize)]] : [],
    ),
    table(
      'prizeBreakdownTable',
      guaranteedNumbers.map((number) => [number, '1 - Quebec', money(40_000)]),
    ),
    div('pastWinNumExtra', extra?.digits),
    prizeTable(extra),
  ];
  return div('pastWinNumPrizeBreakdownPanel', parts.join('\n'));
}

function jackpotBox(name: string, game: MainGameCode, board: Board): string {
  const notice = board.notice(game);
  if (!notice?.jackpot) return '';
  const parts = [
    div('nextJackpotPrizeAmount', notice.jackpot / 1e6),
    notice.maxmillionsCount
      ? div('nextJackpotMaxMillions', `${notice.maxmillionsCount} x $1 Million Prize`)
      : '',
    notice.maxplusCount ? `${notice.maxplusCount} x $100,000` : '',
    notice.ballsRemaining ? `${notice.ballsRemaining} Balls Remaining` : '',
    div('nextJackpotDateDate', dateWords(notice.date, 'full')),
  ];
  return div(name, parts.join('\n'));
}

function monthBefore(today: string, months: number): string {
  const first = new Date(`${today.slice(0, 7)}-01`);
  first.setUTCMonth(first.getUTCMonth() - months);
  return first.toISOString().slice(0, 7);
}

export const wclc: Site = ({ pathname, searchParams }, board) => {
  const [, slug = '', page] = /([\w-]+?)-(extra|prize-details)\.htm$/.exec(pathname) ?? [];
  const game = gameWithKey(GAME_SLUGS, slug);
  if (!game) return 404;
  const draws = board.draws(game);
  if (page === 'prize-details') {
    const draw = draws.find(({ drawNumber }) => String(drawNumber) === searchParams.get('drawNumber'));
    return draw?.prizes ? details(draw, slug, board) : NOT_POSTED;
  }
  const back = searchParams.get('back');
  const shown = back
    ? draws.filter(({ date }) => date.startsWith(monthBefore(board.today, Number(back))))
    : draws.slice(0, 8);
  return [
    `<div id="pastWinNumContent">${shown.map((draw) => listed(draw, slug, board)).join('\n')}</div>`,
    jackpotBox('nextJackpotDetailsL649gold', 'L649', board),
    jackpotBox('nextJackpotDetailsLmax', 'LMAX', board),
  ].join('\n');
};
