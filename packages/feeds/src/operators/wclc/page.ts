import type { JackpotNotice, MainGameCode } from '@lotto/core';
import { dayOf } from '../../parse/days.ts';
import { Findings, FormatError, type Published } from '../../parse/findings.ts';
import { each, loadPage, type Selection, textOf } from '../../parse/html.ts';
import { dollars } from '../../parse/values.ts';
import { gameNamedBy } from './blocks.ts';
import { addPrizeDetails } from './details.ts';
import { addListedDraw } from './listing.ts';

const DETAILS = '.pastWinNumPrizeBreakdownPanel';
const LISTED_DRAW = 'div.pastWinNum';
const LISTING = '#pastWinNumContent';
const JACKPOT_BOXES = { L649: '.nextJackpotDetailsL649gold', LMAX: '.nextJackpotDetailsLmax' } as const;
const RESULTS = [DETAILS, LISTED_DRAW, ...Object.values(JACKPOT_BOXES)].join();

function noticeIn(box: Selection, gameCode: MainGameCode): JackpotNotice {
  const text = textOf(box);
  const countOf = (pattern: RegExp): number | undefined => Number(pattern.exec(text)?.[1]) || undefined;
  const millions = dollars(textOf(box.find('.nextJackpotPrizeAmount'))) ?? 0;
  const notice = { gameCode, date: dayOf(textOf(box.find('.nextJackpotDateDate'))), jackpot: millions * 1e6 };
  if (gameCode === 'L649') return { ...notice, ballsRemaining: countOf(/(\d+) Balls? Remaining/i) };
  return {
    ...notice,
    maxmillionsCount: box.find('.nextJackpotMaxMillions').length > 0 ? countOf(/(\d+) x \$1 Million/i) : 0,
    maxplusCount: countOf(/(\d+) x \$100,000/),
  };
}

/** Any of WCLC's results pages: a listing, a draw's prize details, or the next jackpots. */
export function parseWclcPage(html: string, game?: MainGameCode): Published {
  const page = loadPage(html, RESULTS).root();
  if (page.find(RESULTS).length === 0 && page.find(LISTING).length === 0) {
    throw new FormatError('no results were found; the page may have changed');
  }
  const findings = new Findings('WCLC');
  for (const panel of each(page.find(DETAILS))) addPrizeDetails(findings, panel);

  const heading = each(page.find('h3'))
    .map(textOf)
    .find((text) => /past winning numbers/i.test(text));
  const pageGame = gameNamedBy(heading ?? '') ?? game;
  for (const [index, block] of each(page.find(LISTED_DRAW)).entries()) {
    findings.attempt(`draw ${index + 1} of the page`, () => addListedDraw(findings, block, pageGame));
  }

  for (const [gameCode, selector] of Object.entries(JACKPOT_BOXES)) {
    const box = page.find(selector).first();
    if (box.length === 0) continue;
    findings.attempt('next jackpot', () => findings.addNotice(noticeIn(box, gameCode as MainGameCode)));
  }
  return findings.published;
}
