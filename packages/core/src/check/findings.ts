import type { MainEra, PrizeValue } from '../games/index.ts';
import type { Day, Draw, DrawLookup, MainGameCode, TicketDraft } from '../model/index.ts';
import type { PlayedLine } from '../tickets/index.ts';
import type { TicketError } from '../validation/index.ts';
import type { Prize, SettleStep, Unchecked, UncheckedCause } from './types.ts';

export interface Row {
  lineIndex: number;
  numbers: number[];
  /** One line, or all those of a combination. */
  lines: PlayedLine[];
}

/** A ticket sorted once into what can be checked and what cannot. */
export interface Entry {
  draft: TicketDraft;
  gameCode: MainGameCode;
  rows: Row[];
  errors: TicketError[];
}

/** One of a ticket's draw days. `draw` is absent where it is unknown or disputed. */
export interface Night {
  date: Day;
  era: MainEra;
  draw: Draw | undefined;
  lookup: DrawLookup;
}

export type Win = Omit<Prize, 'date' | 'claimBy' | 'expired'>;

const LONG_LISTS: Unchecked['part'][] = ['maxmillions', 'maxplus', 'extraSets'];

function stepFor({ cause, part }: Omit<Unchecked, 'step'>): SettleStep {
  if (cause === 'fieldMissing' || cause === 'fieldInvalid') return 'editTicket';
  const cannotBeTyped = cause === 'disputed' || cause === 'ruleUnknown' || LONG_LISTS.includes(part);
  return cannotBeTyped ? 'askRetailer' : 'enterResults';
}

export function fieldGap(
  part: Unchecked['part'],
  { code, field, index }: TicketError,
): Omit<Unchecked, 'step'> {
  const cause: UncheckedCause = code === 'missing' ? 'fieldMissing' : 'fieldInvalid';
  return { part, cause, field: index === undefined ? { field } : { field, index } };
}

/** Gathers one night's wins, and the gaps that could hide others. */
export class Findings {
  readonly gaps: Unchecked[] = [];
  private readonly claims: { win: Win; pot: unknown }[] = [];

  /** Wins that name the same `pot` divide a `dividedCash` prize. */
  win(win: Win, pot: unknown = win.value): void {
    this.claims.push({ win, pot });
  }

  gap(gap: Omit<Unchecked, 'step'>): void {
    const isKnown = this.gaps.some(
      ({ part, cause, gameCode, field }) =>
        part === gap.part &&
        cause === gap.cause &&
        gameCode === gap.gameCode &&
        field?.field === gap.field?.field &&
        field?.index === gap.field?.index,
    );
    if (!isKnown) this.gaps.push({ ...gap, step: stepFor(gap) });
  }

  wins(): Win[] {
    return this.claims.map(({ win, pot }) => {
      if (win.value.kind !== 'dividedCash') return win;
      const sharers = this.claims.filter((other) => other.pot === pot).length;
      const value: PrizeValue = { kind: 'dividedCash', cents: Math.floor(win.value.cents / sharers) };
      return { ...win, value };
    });
  }
}
