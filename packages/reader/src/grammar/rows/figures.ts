import { DIGIT, type Digits, type RowText, spanOf } from './row-text.ts';

/** A number read from a row, such as a price in cents or a count of draws. */
export interface Figure extends Omit<Digits, 'digits'> {
  value: number;
}

export interface Amount extends Figure {
  /** A dollar sign was read, so none of the digits is one. */
  isSigned: boolean;
}

const PHONE =
  /(?<![\d-])(?:1[ -]?)?\(?8(?:00|33|44|55|66|77|88)\)?[ .-]\d{3}[ .-]\d{4}(?![\d-])|1-8\d\d-[\dA-Z-]{7,}/;
const TIME =
  /(?:(?<!\d)|(?<=20\d\d)(?=\d\d:))[0-2O]?\d ?(?:: ?[0-5O]\d(?: ?[:.] ?[0-5O]\d)?|H ?[0-5]\d)(?!\d|(?: \d\d){4})(?: ?[AP]\.?M\.?)?(?: ?[EPMCA][SD]?T\b)?/;
const DRAW_TIME = /^(?:10 ?: ?30|22 ?[:H] ?30)(?! ?[:.] ?\d)/;
/** Terminal and store numbers. */
const CODE =
  /(?:\b(?:TERM(?:INAL)?|RET(?:AILER)?|DETAILLANT|STORE|AGENT|SEQ|TRANS|REF|CODE|PROMO)\b(?: ?(?:NO|ID))?[ .:#]*)\d[\d-]*/;
const DRAW_NUMBER = /(?:(?:DRAW|TIRAGE) ?NO\.?|#) ?\d{1,5}(?![\d-]| \d\d? \d)/;
/** The `No.` in front of a number, which is not a no. */
const NUMBER_SIGN = /(?<![A-Z])N(?:O[.:]|°)(?= ?:? ?A?\d)/;
const MILLIONS = /\$ ?\d{1,3} ?M(?![A-Z])|\d{1,3} ?M ?\$/;

const DOLLARS = `(?<dollars>\\d{1,2}[, ]\\d{3}|${DIGIT}{1,5})`;
const CENTS = '(?<cents>[\\dO]{2})';
const AMOUNTS = [
  `(?<![\\d,.])${DOLLARS} ?[.,] ?${CENTS} ?\\$`,
  `\\$ ?${DOLLARS}(?: ?[.,:] ?${CENTS}| (?=00))?(?![\\d,.]?\\d)`,
  `(?<![\\d,.])${DOLLARS} ?\\$`,
  `(?<![\\d,.])S?(?<dollars>\\d{1,2},\\d{3}|\\d{1,5}) ?[.,] ?${CENTS}(?![.,]?\\d)(?! \\d)(?: ?S(?![A-Z]))?`,
  '^ *S ?(?<dollars>\\d{1,4}) *$',
  '(?<=(?:T[O0]TAL|PRICE|COST)[ :.]*)S? ?(?<dollars>\\d{1,5}) *$',
].map((source) => new RegExp(source));

const DRAWS = '(?:[DO0]RAW|T[I1L]RAGE)';
const COUNTS = [
  `(?<![\\dA-Z/-])(?!6?49)(?<count>[\\dIL][\\dO]{0,2}) ?(?:CONSECUTIVE )?${DRAWS}\\(?S?\\)?(?: ?/? ?${DRAWS}S?)?`,
  `(?:(?:N[O0]\\.?|NUMBER|#) ?OF |N(?:OM)?B(?:RE)?\\.? DE )?${DRAWS}\\(?S\\)?[ :X]{0,3}(?<count>\\d{1,3})(?![\\d/-])`,
].map((source) => new RegExp(source));

/** Takes out phone numbers, codes and times. Says whether a time of sale was among them. */
export function dropDistractors(text: RowText): { timeOfSale: boolean } {
  for (const pattern of [PHONE, CODE, DRAW_NUMBER, NUMBER_SIGN, MILLIONS]) text.drop(pattern);
  return { timeOfSale: text.take(TIME, (match) => !DRAW_TIME.test(match[0])).includes(true) };
}

/** Takes out every sum of money, as cents. */
export function takeAmounts(text: RowText): Amount[] {
  return AMOUNTS.flatMap((pattern) =>
    text.take(pattern, (match) => {
      if (!/[\dO]/.test(match.groups?.dollars ?? '')) return undefined;
      const dollars = text.digits(spanOf(match, 'dollars'));
      const cents = text.digits(spanOf(match, 'cents'));
      return {
        value: Number(dollars.digits) * 100 + Number(cents.digits),
        confidence: dollars.confidence,
        isSigned: /[$S]/.test(match[0]),
        fixes: [...dollars.fixes, ...cents.fixes],
      };
    }),
  );
}

export function takeDrawCount(text: RowText): Figure | undefined {
  const counts = COUNTS.flatMap((pattern) =>
    text.take(pattern, (match) => {
      const { digits, ...read } = text.digits(spanOf(match, 'count'));
      return { value: Number(digits), ...read };
    }),
  );
  return counts[0];
}
