import { distance } from 'fastest-levenshtein';
import { countOf, type RowText } from './row-text.ts';
import { VOCABULARY, type Word } from './vocabulary.ts';

const LETTER_FOR: Record<string, string> = { 0: 'O', 1: 'I', L: 'I', 5: 'S', 8: 'B' };

/** Headings that are printed as logos, so often misread although they are short. */
const STYLED: Word[] = ['extra', 'encore', 'twist', 'sysid', 'played'];
/** A near miss of one of these is more likely another word. */
const EXACT: Word[] = ['sold', 'expiry', 'receipt', 'invalid', 'loyalty', 'otherGame', 'advert', 'ontario'];

const fold = (text: string): string => text.replace(/[01L58]/g, (found) => LETTER_FOR[found] ?? found);

interface Phrase {
  word: Word;
  letters: string;
  /** How many characters may be wrong. */
  slack: number;
  /** With no more errors than `slack`, one of these is intact. */
  pieces: string[];
}

function slackFor(word: Word, length: number): number {
  if (EXACT.includes(word) || (word === 'foreign' && length < 9)) return 0;
  if (length >= 13) return 2;
  return length >= (STYLED.includes(word) ? 5 : 7) ? 1 : 0;
}

/** Longest first, so that `NOT PLAYED` is taken before `PLAYED`. */
const PHRASES: Phrase[] = (Object.entries(VOCABULARY) as [Word, string[]][])
  .flatMap(([word, spellings]) =>
    spellings.map((spelling) => {
      const letters = fold(spelling.replace(/\W/g, ''));
      const slack = slackFor(word, letters.length);
      const size = Math.floor(letters.length / (slack + 1));
      const pieces = Array.from({ length: slack + 1 }, (_, at) => letters.slice(at * size, (at + 1) * size));
      return { word, letters, slack, pieces };
    }),
  )
  .sort((a, b) => b.letters.length - a.letters.length);

/** The row without its spaces and punctuation, and where each character stood. */
function squeeze(text: RowText): { letters: string; places: number[] } {
  const kept = [...text.rest.matchAll(/[A-Z0-9]/g)];
  return { letters: fold(kept.map(([found]) => found).join('')), places: kept.map(({ index }) => index) };
}

function nearestWindow(
  phrase: Phrase,
  letters: string,
  fits: (from: number, to: number) => boolean,
): [number, number] | undefined {
  let best: [number, number] | undefined;
  let fewest = phrase.slack + 1;
  const { length } = phrase.letters;
  for (let size = length - phrase.slack; size <= length + phrase.slack; size++) {
    for (let from = 0; from + size <= letters.length; from++) {
      const errors = distance(phrase.letters, letters.slice(from, from + size));
      if (errors < fewest && fits(from, from + size - 1)) [best, fewest] = [[from, from + size - 1], errors];
    }
  }
  return best;
}

/** Takes out the known words of a row, whatever became of its spaces. */
export function takeWords(text: RowText): Set<Word> {
  const words = new Set<Word>();
  let { letters, places } = squeeze(text);
  const isLetter = (at: number): boolean => /[A-Z]/.test(text.rest.charAt(at));
  const spanIn = (from: number, to: number): [number, number] => [places[from] ?? 0, (places[to] ?? 0) + 1];

  for (const phrase of PHRASES) {
    const fits = (from: number, to: number): boolean => {
      const [start, end] = spanIn(from, to);
      const found = text.rest.slice(start, end);
      if (countOf(/[A-Z]/, found) * 5 < phrase.letters.length * 2) return false;
      // A short word counts only on its own: `NO` is also in `NOVEMBER`.
      return phrase.letters.length > 4 || !(isLetter(start - 1) || isLetter(end));
    };
    while (phrase.pieces.some((piece) => letters.includes(piece))) {
      const window = nearestWindow(phrase, letters, fits);
      if (!window) break;
      words.add(phrase.word);
      text.blank(spanIn(...window));
      ({ letters, places } = squeeze(text));
    }
  }
  return words;
}
