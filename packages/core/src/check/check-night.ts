import { areResultsDue, claimByDay, isClaimExpired, isDrawHeld } from '../calendar/index.ts';
import { eraOf } from '../games/index.ts';
import type { Day, Draw, DrawLookup, FieldRef } from '../model/index.ts';
import { type DrawPart, missingDrawParts } from '../validation/index.ts';
import { checkAddOn } from './add-ons.ts';
import { type Entry, Findings, fieldGap, type Night } from './findings.ts';
import { checkMainDraw } from './main-draw.ts';
import { checkRaffle, checkSetDraws, raffleListPart } from './side-draws.ts';
import type { AddOnCheck, DrawCheck, Unchecked, UncheckedCause } from './types.ts';
import { verdictOf } from './verdict.ts';

const NOT_YET_PUBLISHED: UncheckedCause[] = ['drawMissing', 'bonusMissing', 'sideDrawMissing'];

/** A missing bonus is reported by the lines that it could change. */
function reportMissingParts(
  findings: Findings,
  { gameCode }: Entry,
  { era }: Night,
  missing: DrawPart[],
): void {
  if (missing.includes('numbers')) {
    findings.gap({ gameCode, part: 'main', cause: 'drawMissing' });
    return;
  }
  for (const name of missing) {
    if (name === 'numbers' || name === 'bonus' || name === 'digits') continue;
    const list = era.raffle ? raffleListPart(era.raffle) : 'guaranteed';
    const part = name === 'goldBallNumber' ? 'goldBall' : name === 'guaranteedNumbers' ? list : name;
    findings.gap({ gameCode, part, cause: 'sideDrawMissing' });
  }
}

/** The region changes no result, and add-ons report their own fields. */
function reportFields(findings: Findings, { gameCode, errors }: Entry, { era }: Night): void {
  const parts: Partial<Record<FieldRef['field'], Unchecked['part']>> = {
    drawCount: 'ticket',
    lines: 'main',
    grandNumbers: 'main',
    raffleNumbers: era.raffle?.kind,
  };
  for (const error of errors) {
    const part = parts[error.field];
    if (part) findings.gap({ gameCode, ...fieldGap(part, error) });
  }
}

function usesOwnResults(stored: Draw | undefined, addOns: AddOnCheck[], { date, lookup }: Night): boolean {
  return (
    Boolean(stored?.enteredByPlayer) ||
    addOns.some(({ gameCode, drawn }) => drawn && lookup(gameCode, date)?.enteredByPlayer)
  );
}

export function checkNight(entry: Entry, date: Day, lookup: DrawLookup, now: Date): DrawCheck {
  const { gameCode } = entry;
  const stored = lookup(gameCode, date);
  const night: Night = {
    date,
    lookup,
    era: eraOf(gameCode, date),
    draw: stored?.disputed ? undefined : stored,
  };
  const missing: DrawPart[] = stored ? missingDrawParts(stored) : ['numbers'];
  const findings = new Findings();

  if (stored?.disputed) findings.gap({ gameCode, part: 'main', cause: 'disputed' });
  else reportMissingParts(findings, entry, night, missing);
  if (entry.errors.length > 0) reportFields(findings, entry, night);
  const lines = checkMainDraw(findings, entry, night);
  checkSetDraws(findings, entry, night);
  checkRaffle(findings, entry, night);
  const addOns = (entry.draft.addOns ?? []).map((addOn, index) =>
    checkAddOn(findings, addOn, index, night, stored),
  );

  // Until results are due, one that is not in yet is still to come, and so is all that hangs on it.
  const isEarly = !areResultsDue(date, now);
  const isMainToCome = isEarly && missing.length > 0;
  const isToCome = ({ cause }: Unchecked): boolean =>
    isEarly && cause !== 'disputed' && (isMainToCome || NOT_YET_PUBLISHED.includes(cause));
  const unchecked = findings.gaps.filter((gap) => !isToCome(gap)).map((gap) => ({ ...gap, date }));
  const isAwaiting = isMainToCome || unchecked.length < findings.gaps.length;
  for (const addOn of addOns) {
    if (addOn.status === 'unchecked' && !unchecked.some((gap) => gap.gameCode === addOn.gameCode))
      addOn.status = 'awaiting';
  }

  const claimBy = claimByDay(date);
  const prizes = findings
    .wins()
    .map((win) => ({ ...win, date, claimBy, expired: isClaimExpired(date, now) }));
  const check: DrawCheck = {
    date,
    verdict: verdictOf(prizes.length > 0, unchecked.length > 0, isAwaiting),
    draw: stored,
    lines,
    addOns,
    prizes,
    unchecked,
    claimBy,
    usesOwnResults: usesOwnResults(stored, addOns, night),
  };
  if (isAwaiting) check.awaiting = lines.length > 0 || isDrawHeld(date, now) ? 'results' : 'draw';
  return check;
}
