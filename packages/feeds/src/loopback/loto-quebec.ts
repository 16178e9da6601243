import type { Draw, GameCode } from '@lotto/core';
import { PRODUCTS } from '../operators/loto-quebec/balls.ts';
import { money, prizeWords, type Site, tierWords } from './site.ts';

const TWINS: Partial<Record<GameCode, GameCode>> = { L649: 'QC49', LMAX: 'QCMAX' };

const productOf = (gameCode: GameCode): string | undefined =>
  Object.keys(PRODUCTS).find((product) => PRODUCTS[product] === gameCode);

function group(balls: Iterable<number | string>, bonus?: number, name = ''): string {
  const spans = [...balls].map((ball) => `<span class="num">${ball}</span>`).join('');
  return `<div class="numeros ${name}">${spans}${bonus ? `<span class="num complementaire">${bonus}</span>` : ''}</div>`;
}

function prizeTable({ prizes, numbers = [] }: Draw): string {
  if (!prizes) return '';
  const row = (name: string, label: string, winners: unknown, prize: string): string =>
    `<tr class="${name}"><td class="description">${label}</td><td class="gagnants">${winners}</td><td class="valeurLot">${prize}</td></tr>`;
  const label = (tierKey: string): string =>
    tierWords(tierKey, numbers.length, '/', '+B').replace(/(last|first)(\d)/, '$2 $1 digits');
  const rows = prizes.map((prize) =>
    row('lqZoneCategorieLot', label(prize.tierKey), prize.winners, prizeWords(prize)),
  );
  const total = prizes.reduce((sum, { winners = 0 }) => sum + winners, 0);
  return `<table>${rows.join('')}${row('lqZoneTotal', 'TOTAL', total, '')}</table>`;
}

function goldBallDraw({
  goldBallNumber,
  goldBall,
  goldBallPrize = 1_000_000,
  guaranteedNumbers = [],
}: Draw): string {
  if (!goldBallNumber) return '';
  const superDraws = guaranteedNumbers.map((number) => group(number.replace('-', '')));
  return `<div class="${superDraws.length > 0 ? '' : 'derniere'}">
    <div class="imgBoule"><img alt="${goldBall} ball"/></div>
    <div class="montantGrosLotBouleOr">${money(goldBallPrize)}</div>
    ${group(goldBallNumber.replace('-', ''), undefined, 'bouleOr')}</div>${superDraws.join('')}`;
}

function product(draw: Draw): string {
  const sets = [draw.maxmillions, draw.maxplus, draw.extraSets].flatMap((list) => list ?? []);
  return `<div class="lqZoneProduit"><img class="logo" src="logo-${productOf(draw.gameCode)}.png"/>
    ${group(draw.digits ?? draw.numbers ?? [], draw.bonus)}${goldBallDraw(draw)}
    ${sets.map((set) => group(set)).join('')}${prizeTable(draw)}</div>`;
}

export const lotoQuebec: Site = ({ searchParams }, board) => {
  const summarised = searchParams.get('noProduits');
  const game = PRODUCTS[summarised ?? searchParams.get('noproduit') ?? ''];
  if (!game) return 404;
  if (summarised) {
    const [{ date = board.today, numbers = [], bonus } = {} as Partial<Draw>] = board.draws(game);
    return JSON.stringify([
      { noProduit: Number(summarised), html: `<p class="date">${date}</p>${group(numbers, bonus)}` },
    ]);
  }
  const date = searchParams.get('date') ?? '';
  const draws = [game, 'QCEXTRA' as const, TWINS[game]].flatMap(
    (code) => (code && board.draw(code, date)) ?? [],
  );
  if (draws.length === 0) return '<div class="lqZoneMessageAVenir">Results to come</div>';
  return `<div id="dateAffichee">${date}</div><div class="lqZoneProduits">${draws.map(product).join('')}</div>`;
};
