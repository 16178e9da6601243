import { GAMES, REGIONS, type Region } from '@lotto/core';
import type { DateSpelling } from '../rows/dates.ts';
import type { ScannedRow } from '../rows/scan-row.ts';
import type { SerialShape } from '../rows/serials.ts';
import type { Word } from '../rows/vocabulary.ts';
import { gamesNamedBy } from './logos.ts';
import type { Plays } from './plays.ts';

/** How strongly something points to each region. */
type Clue = Partial<Record<Region, number>>;

/** One faint clue is not enough to name a region. */
const DECISIVE_LEAD = 2;
const OWN_GAME = 6;

const LABEL_CLUES: Partial<Record<Word, Clue>> = {
  encore: { ON: 5 },
  extra: { BC: 2, WEST: 2, QC: 2 },
  tag: { ATL: 5 },
  twist: { ATL: 5 },
  played: { ON: 0.5 },
  entered: { WEST: 3 },
  notEntered: { WEST: 3 },
};

const WORD_CLUES: Partial<Record<Word, Clue>> = {
  olg: { ON: 3 },
  wclc: { WEST: 3 },
  bclc: { BC: 3 },
  lotoQuebec: { QC: 3 },
  alc: { ATL: 3 },
  ticketNo: { ON: 2 },
  sysid: { WEST: 2 },
  seeReverse: { WEST: 1 },
  prixDuBillet: { QC: 2 },
  signez: { QC: 1 },
  controle: { QC: 1 },
  signIt: { ATL: 2 },
  instaPik: { ATL: 3 },
  mainDraw: { ATL: 1 },
};

const SERIAL_CLUES: Record<SerialShape, Clue> = {
  '5-4-4-4-5': { ON: 3 },
  '2-4-7-3-2': { WEST: 3 },
  '1 3 4 5': { ATL: 2 },
  '4-4-4-4': { BC: 1 },
  '4 4 4 4': { QC: 1 },
  other: {},
};

const DATE_CLUES: Record<DateSpelling, Clue> = {
  dashedBilingual: { ON: 2 },
  spacedBilingual: { ATL: 2 },
  joined: { WEST: 1 },
  comma: { BC: 1 },
  iso: { QC: 1 },
  other: {},
};

const ENGLISH: Word[] = ['quickPick', 'draw', 'played', 'printed', 'mainDraw', 'signIt'];
const FRENCH: Word[] = ['miseEclair', 'tirage', 'prixDuBillet'];

export interface RegionEvidence {
  /** The likeliest region, when anything points to one. */
  likeliest?: Region;
  isDecisive: boolean;
  /** Regions that the clues do not speak against. */
  possible: Region[];
  /** Something on it is printed only in Canada. A date's spelling never proves that. */
  isCanadian: boolean;
}

function languageClue(words: Set<Word>): Clue {
  const [english, french] = [ENGLISH, FRENCH].map((list) => list.filter((word) => words.has(word)).length);
  if (english && !french) return { QC: -1 };
  return french && !english ? { QC: Math.min(french, 2) } : {};
}

function addOnClues({ addOns }: Plays): Clue[] {
  const read = addOns.filter(({ confidence }) => confidence > 0).map(({ value }) => value);
  return [
    read.some(({ numbers }) => numbers?.length === 4) ? { BC: 4 } : {},
    read.some(({ digits, heading }) => digits && heading === 'extra') ? { WEST: 2, QC: 2 } : {},
  ];
}

export function weighRegion(rows: ScannedRow[], plays: Plays): RegionEvidence {
  const views = rows.flatMap((row) => row.views);
  const words = new Set(rows.flatMap((row) => [...row.words]));
  const labels = new Set(rows.flatMap((row) => [...row.labels]));
  const games = gamesNamedBy(rows);
  const canadian: Clue[] = [
    ...[...labels].map((label) => (label === 'extra' ? {} : (LABEL_CLUES[label] ?? {}))),
    ...[...words].map((word) => WORD_CLUES[word] ?? {}),
    ...[...new Set(views.map((view) => view.serial?.shape ?? 'other'))].map((shape) => SERIAL_CLUES[shape]),
    ...games.flatMap((code) => {
      const [only, another] = GAMES[code].regions;
      return only && !another ? [{ [only]: OWN_GAME }] : [];
    }),
    ...addOnClues(plays),
    languageClue(words),
  ];
  const spellings = new Set(views.flatMap((view) => view.dates.map((date) => date.spelling)));
  const clues = [...canadian, ...[...spellings].map((spelling) => DATE_CLUES[spelling])];
  if (labels.has('extra')) clues.push(LABEL_CLUES.extra ?? {});

  const scoreOf = (region: Region, from = clues): number =>
    from.reduce((sum, clue) => sum + (clue[region] ?? 0), 0);
  const [best = 'ON', second = 'ON'] = [...REGIONS].sort((a, b) => scoreOf(b) - scoreOf(a));
  const lead = scoreOf(best) - scoreOf(second);
  return {
    likeliest: lead > 0 ? best : undefined,
    isDecisive: lead >= DECISIVE_LEAD,
    possible: REGIONS.filter((region) => scoreOf(region) === scoreOf(best)),
    isCanadian: games.length > 0 || REGIONS.some((region) => scoreOf(region, canadian) >= DECISIVE_LEAD),
  };
}
