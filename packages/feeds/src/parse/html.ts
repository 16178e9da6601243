import { type CheerioAPI, load } from 'cheerio/slim';
import { FormatError } from './findings.ts';
import { wholeNumber } from './values.ts';

export type Page = CheerioAPI;
export type Selection = ReturnType<ReturnType<Page['root']>['find']>;

const MAX_TAGS = 200_000;
const MAX_DEPTH = 500;

interface Branch {
  children?: Branch[];
}

function isDeeperThan({ children = [] }: Branch, depth: number): boolean {
  return depth < 0 || children.some((child) => isDeeperThan(child, depth - 1));
}

/**
 * An HTML parser closes whatever a cut-off page left open, and half a list of sets would pass for a whole
 * one. So a marker is put after the text: if it lands inside `results`, they never ended.
 */
export function loadPage(html: string, results: string): Page {
  if (html.split('<', MAX_TAGS).length === MAX_TAGS) throw new FormatError('the page is too large');
  const page = load(`${html}<end-of-page></end-of-page>`);
  if (isDeeperThan(page.root()[0] as Branch, MAX_DEPTH)) throw new FormatError('the page nests too deeply');
  const end = page('end-of-page');
  if (end.length === 0 || end.closest(results).length > 0) throw new FormatError('the page is cut off');
  return page;
}

export function each(selection: Selection): Selection[] {
  return selection.toArray().map((_, index) => selection.eq(index));
}

/** The first match's text, with its white space collapsed. */
export function textOf(selection: Selection): string {
  return selection.first().text().replace(/\s+/g, ' ').trim();
}

export function numbersIn(selection: Selection): number[] {
  return each(selection).map((ball) => wholeNumber(textOf(ball)));
}
