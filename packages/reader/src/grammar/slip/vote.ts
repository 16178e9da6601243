import type { Digits } from '../rows/row-text.ts';

/** A value with no other check on it must be read at least this surely. */
export const FIRM = 0.9;

/** Views of one photo tend to err together, so each that agrees adds only this much. */
const AGREEMENT = 0.1;
/** A lone dissenting view is overruled only when it is less sure than this. */
const WEAK_DISSENT = 0.8;
const DISPUTED = 0.5;

export interface Candidate<T> extends Omit<Digits, 'digits'> {
  value: T;
}

/** A value that the views of a row settled on. */
export interface Found<T> extends Candidate<T> {
  row: number;
}

interface Camp<T> {
  key: string;
  best: Candidate<T>;
  votes: number;
}

function isPartOf(short: string, long: string): boolean {
  let matched = 0;
  for (const character of long) if (character === short[matched]) matched++;
  return short.length < long.length && matched === short.length;
}

/** The items that pass a test, or all of them when none does. */
export function preferring<T>(items: T[], test: (item: T) => boolean): T[] {
  const passed = items.filter(test);
  return passed.length > 0 ? passed : items;
}

export function vote<T>(
  row: number,
  candidates: (Candidate<T> | undefined)[],
  keyOf: (value: T) => string = JSON.stringify,
): Found<T> | undefined {
  const camps = new Map<string, Camp<T>>();
  for (const candidate of candidates) {
    if (!candidate) continue;
    const key = keyOf(candidate.value);
    const { best = candidate, votes = 0 } = camps.get(key) ?? {};
    camps.set(key, {
      key,
      best: candidate.confidence > best.confidence ? candidate : best,
      votes: votes + 1,
    });
  }
  const all = [...camps.values()];
  // A view that only lost characters does not contradict one that kept them.
  const [winner, ...rivals] = all
    .filter((camp) => !all.some((other) => other.votes >= camp.votes && isPartOf(camp.key, other.key)))
    .sort((a, b) => b.votes - a.votes || b.best.confidence - a.best.confidence);
  if (!winner) return undefined;

  const { confidence } = winner.best;
  const overrules = (rival: Camp<T>): boolean =>
    winner.votes > rival.votes && confidence >= FIRM && rival.best.confidence < WEAK_DISSENT;
  const agreed = Math.min(1, confidence + AGREEMENT * (winner.votes - 1));
  return {
    ...winner.best,
    row,
    confidence: rivals.every(overrules) ? agreed : Math.min(confidence, DISPUTED),
  };
}
