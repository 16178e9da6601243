import { type Draw, type DrawKey, drawErrors, type JackpotNotice } from '@lotto/core';
import { noticeSchema } from '@lotto/core/draw-feed';
import { publicDraw, reconcile } from '../reconcile/index.ts';

/** The file or reply is not what it should be. The message is for whoever runs the import. */
export class FormatError extends Error {}

/** What one file or reply held. Each problem is a row or part that was left out. */
export interface Published {
  draws: Draw[];
  notices: JackpotNotice[];
  problems: string[];
}

const SET_FIELDS = ['maxmillions', 'maxplus', 'unlabelledSets', 'bonusDraws', 'extraSets'] as const;

const keyOf = ({ gameCode, date }: DrawKey): string => `${gameCode} ${date}`;
const ascending = (numbers: number[]): number[] => numbers.toSorted((a, b) => a - b);

function withoutUnknowns<T extends object>(facts: T): T {
  const known = { ...facts };
  for (const name in known) if (known[name] === undefined) delete known[name];
  return known;
}

/** Gathers what a parser finds, so that one bad row is reported and the others load. */
export class Findings {
  readonly #publisher: string;
  readonly #draws = new Map<string, Draw | 'contradicted'>();
  readonly #notices: JackpotNotice[] = [];
  readonly #problems: string[] = [];

  constructor(publisher: string) {
    this.#publisher = publisher;
  }

  /** Gives undefined, and reports the cause, if this part of the source cannot be read. */
  attempt<T>(where: string, read: () => T): T | undefined {
    try {
      return read();
    } catch (error) {
      if (!(error instanceof FormatError)) throw error;
      this.#problems.push(`${where}: ${error.message}`);
      return undefined;
    }
  }

  /** Empty numbers or digits, or only zeros, are a placeholder for results still to come. */
  addDraw(found: Draw): void {
    if (found.digits === '' || found.numbers?.every((number) => number === 0)) return;
    const draw = withoutUnknowns({ ...found, publishers: [this.#publisher] });
    if (draw.numbers) draw.numbers = ascending(draw.numbers);
    for (const field of SET_FIELDS) if (draw[field]) draw[field] = draw[field].map(ascending);

    const key = keyOf(draw);
    const errors = drawErrors(draw).map(({ message }) => message);
    if (errors.length > 0) throw new FormatError(`${key} was refused: ${errors.join('; ')}`);

    const earlier = this.#draws.get(key);
    if (earlier === 'contradicted') return;
    const merged = earlier && reconcile(earlier, draw);
    if (merged?.change === 'corrected') {
      this.#draws.set(key, 'contradicted');
      throw new FormatError(`${key} is given twice, with different results`);
    }
    this.#draws.set(key, merged ? publicDraw(merged.draw) : draw);
  }

  addNotice(notice: JackpotNotice): void {
    if (!notice.jackpot) return;
    const { error } = noticeSchema.validate(notice);
    if (error) throw new FormatError(`${keyOf(notice)} was refused: ${error.message}`);
    this.#notices.push(withoutUnknowns(notice));
  }

  get published(): Published {
    const draws = [...this.#draws.values()].filter((draw) => draw !== 'contradicted');
    return { draws, notices: this.#notices, problems: this.#problems };
  }
}

export function combine(parts: Published[]): Published {
  return {
    draws: parts.flatMap((part) => part.draws),
    notices: parts.flatMap((part) => part.notices),
    problems: parts.flatMap((part) => part.problems),
  };
}

export function asProblem(error: Error): Published {
  return { draws: [], notices: [], problems: [error.message] };
}
