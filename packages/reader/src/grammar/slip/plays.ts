import {
  type AddOnHeading,
  type Entries,
  type Line,
  type RowContext,
  type Section,
  salvageEntries,
  takeEntries,
} from '../rows/entries.ts';
import { looksLikePlay } from '../rows/numbers.ts';
import { hasAny, type ScannedRow } from '../rows/scan-row.ts';
import { isLogo } from './logos.ts';
import { type Found, vote } from './vote.ts';

export interface PrintedAddOn {
  digits?: string;
  numbers?: number[];
  heading?: AddOnHeading;
  /** Absent when the paper says neither yes nor no. */
  played?: boolean;
}

/** Everything on the slip that is played, top to bottom. */
export interface Plays {
  lines: Found<Line>[];
  /** Grand Numbers printed apart from their lines. */
  grandNumbers: Found<number>[];
  raffleNumbers: Found<string>[];
  addOns: Found<PrintedAddOn>[];
}

const ADD_ON_HEADINGS: AddOnHeading[] = ['encore', 'extra', 'tag', 'twist'];

function flagOf({ labels }: ScannedRow): boolean | undefined {
  if (hasAny(labels, 'ticket', 'ticketNo')) return undefined;
  if (hasAny(labels, 'notPlayed', 'notEntered')) return false;
  return hasAny(labels, 'played', 'entered') || undefined;
}

function sectionOpenedBy(row: ScannedRow): Section | undefined {
  const { labels, views } = row;
  const addOn = ADD_ON_HEADINGS.find((heading) => labels.has(heading));
  if (addOn) return addOn;
  if (hasAny(labels, 'goldBall', 'guaranteed')) return 'raffle';
  if (labels.has('grandNumber')) return 'grandNumbers';
  if (isLogo(row) || hasAny(labels, 'mainDraw', 'classicDraw')) return 'plays';
  const endsPlays = views.some((view) => view.serial || view.amounts.length > 0) || labels.has('ticketNo');
  return endsPlays ? 'footer' : undefined;
}

function holdsPlay(row: ScannedRow | undefined): boolean {
  return row?.views.some(({ text }) => looksLikePlay(text.rest.replace(/\D/g, '').slice(0, 10))) ?? false;
}

/** Its digits are something other than a damaged entry. */
function isAccountedFor({ words, views }: ScannedRow): boolean {
  return (
    hasAny(words, 'printed', 'sold', 'total', 'sysid') ||
    views.some((view) => view.dates.length + view.amounts.length > 0 || view.serial || view.drawCount)
  );
}

function entriesOf(row: ScannedRow, context: RowContext, besideLine: boolean): Found<Entries> | undefined {
  const views = row.views.filter((view) => !view.isProse);
  const found = vote(
    row.index,
    views.map(({ text }) => takeEntries(text, context)),
  );
  if (found || isAccountedFor(row)) return found;
  const value = views.map(({ text }) => salvageEntries(text, context, besideLine)).find(Boolean);
  return value && { value, row: row.index, confidence: 0, fixes: [] };
}

function addOnsIn(entries: Entries | undefined, section: Section): PrintedAddOn[] {
  if (entries?.kind === 'digits') return entries.entries.map((digits) => ({ digits }));
  const isSet = entries?.kind === 'set' || (entries?.kind === 'line' && section === 'twist');
  return isSet ? [{ numbers: entries.numbers }] : [];
}

/** Gives each add-on entry the yes or no that is beside it, above it or below its group. */
class AddOnGroup {
  private undecided: PrintedAddOn[] = [];
  private announced: boolean | undefined;

  constructor(readonly heading?: AddOnHeading) {}

  add(entries: PrintedAddOn[], flag: boolean | undefined): void {
    for (const entry of entries)
      Object.assign(entry, { heading: this.heading, played: flag ?? this.announced });
    this.undecided.push(...entries.filter((entry) => entry.played === undefined));
    if (flag === undefined || entries.length > 0) return;
    if (this.undecided.length === 0) this.announced = flag;
    for (const entry of this.undecided.splice(0)) entry.played = flag;
  }
}

/** Walks down the rows, reading each by the heading that it stands under. */
export function readPlays(rows: ScannedRow[]): Plays {
  const plays: Plays = { lines: [], grandNumbers: [], raffleNumbers: [], addOns: [] };
  const holdsPlays = rows.map(holdsPlay);
  let section: Section = 'plays';
  let group = new AddOnGroup();

  for (const row of rows) {
    section = sectionOpenedBy(row) ?? section;
    const heading = ADD_ON_HEADINGS.find((each) => each === section);
    if (heading && heading !== group.heading) group = new AddOnGroup(heading);

    const flag = flagOf(row);
    const besideLine = Boolean(holdsPlays[row.index - 1] || holdsPlays[row.index + 1]);
    const found = entriesOf(row, { section, flagged: flag !== undefined }, besideLine);
    const addOns = addOnsIn(found?.value, section);
    group.add(addOns, flag);
    if (!found) continue;

    const { value } = found;
    const each = <T>(values: T[]): Found<T>[] => values.map((one) => ({ ...found, value: one }));
    if (addOns.length > 0) {
      if (!heading) for (const addOn of addOns) addOn.heading = undefined;
      plays.addOns.push(...each(addOns));
    } else if (value.kind === 'grandNumbers') {
      plays.grandNumbers.push(...each(value.numbers));
    } else if (value.kind === 'raffle') {
      plays.raffleNumbers.push(...each(value.numbers));
      section = 'raffle';
    } else if (value.kind === 'line') {
      plays.lines.push({ ...found, value });
      if (section !== 'grandNumbers') section = 'plays';
    }
  }
  return plays;
}
