import type { Day, Draw, DrawKey, GameCode } from '@lotto/core';
import { dayOf } from '../../parse/days.ts';
import { Findings, FormatError, type Published } from '../../parse/findings.ts';
import { each, loadPage, type Selection, textOf } from '../../parse/html.ts';
import { unlabelledMaxSets } from '../../parse/max-sets.ts';
import { mainPrizes, type PrizeRow, prizeTable } from '../../parse/prizes.ts';
import { ballColour, dollars, raffleNumber, wholeNumber } from '../../parse/values.ts';
import { digitsIn, PRODUCTS, PUBLISHER, setIn, winningNumbers } from './balls.ts';

const NOT_POSTED = '.lqZoneMessageAVenir, .lqZoneMessageNonDisponibilite';

/** The logo's file is named for the product, in either language. */
function gameOf(product: Selection): GameCode {
  const logo = /logo-(\d+)/.exec(product.find('img.logo').attr('src') ?? '')?.[1];
  const gameCode = PRODUCTS[logo ?? ''];
  if (!gameCode) throw new FormatError('it is not one of the games that are checked');
  return gameCode;
}

/** The first table is the main draw's. Its printed total proves that no row was lost. */
function prizeRows(product: Selection): PrizeRow[] {
  const table = product.find('tr.lqZoneCategorieLot').first().closest('table');
  table.find('.marqueur').remove();
  const rows = each(table.find('tr.lqZoneCategorieLot:has(td)')).map((row) => ({
    label: textOf(row.find('.description')),
    winners: wholeNumber(textOf(row.find('.gagnants'))),
    prize: textOf(row.find('.valeurLot')),
  }));
  const total = wholeNumber(textOf(table.find('.lqZoneTotal .gagnants')) || '0');
  if (total !== rows.reduce((sum, row) => sum + row.winners, 0)) {
    throw new FormatError('the winners do not add up to the printed total');
  }
  return rows;
}

function goldBallDraw(product: Selection, isFinal: boolean): Partial<Draw> {
  const digits = digitsIn(product.find('.numeros.bouleOr').first());
  if (!digits) return {};
  // The page marks its last section, and a Super Draw would need a further one.
  const endsWithGoldBall = product.find('.derniere .numeros.bouleOr').length === 1;
  const hasNothingElse = endsWithGoldBall && product.find('.numeros').length === 2;
  return {
    goldBall: ballColour(product.find('.imgBoule img').attr('alt') ?? ''),
    goldBallNumber: raffleNumber(digits),
    goldBallPrize: dollars(textOf(product.find('.montantGrosLotBouleOr'))),
    guaranteedNumbers: isFinal && hasNothingElse ? [] : undefined,
  };
}

/** The Max games' pages have not been seen, so sets that are not found stay unknown. */
function sideDraws(product: Selection, { gameCode, date }: DrawKey, isFinal: boolean): Partial<Draw> {
  if (gameCode === 'L649') return goldBallDraw(product, isFinal);
  if (!isFinal || (gameCode !== 'LMAX' && gameCode !== 'QCMAX')) return {};
  const sets = each(product.find('.numeros').slice(1))
    .map(setIn)
    .filter((set) => set.length === 7);
  if (gameCode === 'LMAX') return unlabelledMaxSets(date, sets);
  return sets.length > 0 ? { extraSets: sets } : {};
}

function addProduct(findings: Findings, product: Selection, date: Day): void {
  if (product.find(NOT_POSTED).length > 0 && product.find('.numeros').length === 0) return;
  const key = { gameCode: gameOf(product), date };
  const table = findings.attempt(`${key.gameCode} prizes`, (): Partial<Draw> => {
    const rows = prizeRows(product);
    return key.gameCode === 'QCEXTRA' ? { prizes: prizeTable(key, rows) } : mainPrizes(key, rows);
  });
  findings.addDraw({
    ...key,
    ...winningNumbers(product, key.gameCode),
    ...table,
    ...sideDraws(product, key, Boolean(table?.prizes)),
  });
}

function addGoldBallNotice(findings: Findings, page: Selection): void {
  const jackpot = dollars(textOf(page.find('.lqPGL .montantBouleOr')));
  if (!jackpot) return;
  const balls = textOf(page.find('.lqPGL .nbChancesBouleOr'));
  const date = dayOf(textOf(page.find('#dateProchainTirage')));
  findings.addNotice({
    gameCode: 'L649',
    date,
    jackpot,
    ballsRemaining: balls ? wholeNumber(balls) : undefined,
  });
}

/** A national game's results page, which also holds the Extra and the Québec twin game. */
export function parseQuebecDetails(html: string): Published {
  const page = loadPage(html, '.lqZoneProduits');
  const root = page.root().children();
  const findings = new Findings(PUBLISHER);
  const products = each(page('.lqZoneProduit'));
  if (products.length === 0) {
    if (page(NOT_POSTED).length > 0) return findings.published;
    throw new FormatError('no results were found; the page may have changed');
  }
  const date = dayOf(textOf(page('#dateAffichee')));
  for (const [index, product] of products.entries()) {
    findings.attempt(`game ${index + 1} of the page`, () => addProduct(findings, product, date));
  }
  findings.attempt('next jackpot', () => addGoldBallNotice(findings, root));
  return findings.published;
}
