import { isDeepStrictEqual } from 'node:util';
import type { Draw, PublishedPrize } from '@lotto/core';
import {
  type Claim,
  claimsOf,
  compareValues,
  entryKey,
  type Provenance,
  RESULT_FIELDS,
  type StoredDraw,
} from './claims.ts';

export type Change = 'unchanged' | 'added' | 'extended' | 'corrected' | 'disputed' | 'resolved';

export interface Reconciled {
  draw: StoredDraw;
  change: Change;
}

/**
 * Merges what is now published (`incoming.publishers` says by whom) into what is stored.
 * Nothing known is erased. A publisher that changes a value which only it gave is correcting it;
 * one that contradicts another leaves the draw disputed until they agree.
 * A draw with no publisher is copied history: it fills gaps, and gives way to any operator.
 */
export function reconcile(stored: StoredDraw | undefined, incoming: StoredDraw): Reconciled {
  const isNamed = Boolean(incoming.publishers?.length);
  const base = stored ?? { gameCode: incoming.gameCode, date: incoming.date };
  const draw = withEachSetOnce(isNamed ? mergeNamed(base, incoming) : mergeCopy(base, incoming));
  // New numbers can take in the old bonus, which is then no longer known.
  if (draw.gameCode !== 'DGRAND' && draw.numbers?.includes(draw.bonus ?? 0)) delete draw.bonus;
  if (!stored) return { draw, change: 'added' };
  return isDeepStrictEqual(draw, stored)
    ? { draw: stored, change: 'unchanged' }
    : { draw, change: changeOf(stored, draw) };
}

/** The draw as devices and result files for the app carry it. */
export function publicDraw({ provenance: _, ...draw }: StoredDraw): Draw {
  return draw;
}

function mergeCopy(stored: StoredDraw, copy: Draw): StoredDraw {
  if (!stored.publishers?.length) return overlay(stored, copy);
  const { disputed: _, publishers: __, ...facts } = copy;
  return contradicts(stored, copy) ? { ...stored } : overlay(facts, stored);
}

function mergeNamed(stored: StoredDraw, incoming: StoredDraw): StoredDraw {
  const { disputed: _, ...draw } = overlay(stored, incoming);
  const provenance: Provenance = {
    confirmedBy: { ...stored.provenance?.confirmedBy },
    dissent: stored.provenance?.dissent ?? [],
  };
  for (const field of RESULT_FIELDS) {
    if (stored[field] !== undefined) Object.assign(draw, { [field]: stored[field] });
  }
  for (const claim of claimsOf(incoming)) weigh(claim, draw, provenance);

  // A copy can arrive marked as doubtful; only an operator's own result lifts that.
  const isUnconfirmed = !provenance.confirmedBy.numbers && !provenance.confirmedBy.digits;
  const disputed = provenance.dissent.length > 0 || (isUnconfirmed && stored.disputed);
  const publishers = union(stored.publishers, incoming.publishers);
  return { ...draw, ...(disputed && { disputed }), publishers, provenance };
}

function weigh(claim: Claim, draw: Draw, provenance: Provenance): void {
  const { field, publisher, value } = claim;
  const comparison = compareValues(value, draw[field] ?? value);
  const others = (provenance.confirmedBy[field] ?? []).filter((name) => name !== publisher);
  const dissent = provenance.dissent.filter(
    (other) => other.field !== field || other.publisher !== publisher,
  );

  if (comparison === 'shorter') {
    provenance.dissent = dissent;
  } else if (comparison === 'different' && others.length > 0) {
    provenance.confirmedBy[field] = others;
    provenance.dissent = [...dissent, claim].sort((a, b) =>
      (a.field + a.publisher).localeCompare(b.field + b.publisher),
    );
  } else {
    const agreeing = dissent.filter(
      (other) => other.field === field && compareValues(other.value, value) === 'same',
    );
    const backers = [publisher, ...agreeing.map((other) => other.publisher)];
    if (comparison !== 'same') Object.assign(draw, { [field]: value });
    provenance.confirmedBy[field] = union(comparison === 'same' ? others : [], backers);
    provenance.dissent = dissent.filter((other) => !agreeing.includes(other));
  }
}

function overlay(under: StoredDraw, over: StoredDraw): StoredDraw {
  const known = Object.fromEntries(Object.entries(over).filter(([, value]) => value !== undefined));
  const draw: StoredDraw = { ...under, ...known };
  for (const field of RESULT_FIELDS) {
    const [before, after] = [under[field], over[field]];
    if (before && after && compareValues(after, before) === 'shorter')
      Object.assign(draw, { [field]: before });
  }
  if (under.prizes && over.prizes) draw.prizes = mergePrizes(under.prizes, over.prizes);
  return draw;
}

function mergePrizes(under: PublishedPrize[], over: PublishedPrize[]): PublishedPrize[] {
  const rows = new Map(under.map((row) => [row.tierKey, row]));
  for (const row of over) {
    const before = rows.get(row.tierKey);
    // `amount` means a share or an unwon pool, so it does not outlive a change between the two.
    const meansTheSame = row.winners === undefined || (row.winners === 0) === (before?.winners === 0);
    rows.set(row.tierKey, meansTheSame ? { ...before, ...row } : row);
  }
  return [...rows.values()];
}

/** A set keeps its best-known label, and a MAXPLUS set is never also paid as Maxmillions. */
function withEachSetOnce(draw: StoredDraw): StoredDraw {
  if (!draw.unlabelledSets && !(draw.maxmillions && draw.maxplus)) return draw;
  const { unlabelledSets = [], ...rest } = draw;
  const unlabelled = without(unlabelledSets, [...(draw.maxmillions ?? []), ...(draw.maxplus ?? [])]);
  return {
    ...rest,
    ...(draw.maxmillions && { maxmillions: without(draw.maxmillions, draw.maxplus ?? []) }),
    ...(unlabelled.length > 0 && { unlabelledSets: unlabelled }),
  };
}

function without(sets: number[][], unwanted: number[][]): number[][] {
  const keys = new Set(unwanted.map(entryKey));
  return sets.filter((set) => !keys.has(entryKey(set)));
}

function contradicts(one: Draw, other: Draw): boolean {
  return RESULT_FIELDS.some((field) => {
    const [a, b] = [one[field], other[field]];
    return a !== undefined && b !== undefined && compareValues(a, b) === 'different';
  });
}

function changeOf(before: Draw, after: Draw): Change {
  if (after.disputed && !before.disputed) return 'disputed';
  if (contradicts(before, after)) return 'corrected';
  return before.disputed && !after.disputed ? 'resolved' : 'extended';
}

function union(some: string[] = [], others: string[] = []): string[] {
  return [...new Set([...some, ...others])].sort();
}
