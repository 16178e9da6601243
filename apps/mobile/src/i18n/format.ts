import type { Day, Language } from '@lotto/core';
import { toCardinal as englishWords } from 'n2words/en-CA';
import { toCardinal as frenchWords } from 'n2words/fr-FR';
import { currentLanguage, useLanguage } from './define-strings';
import { i18n } from './instance';
import './strings';

const DAY_STYLES = {
  short: { month: 'short', day: 'numeric' },
  weekday: { weekday: 'short', month: 'short', day: 'numeric' },
  medium: { weekday: 'short', month: 'short', day: 'numeric', year: 'numeric' },
  date: { month: 'short', day: 'numeric', year: 'numeric' },
  long: { weekday: 'long', month: 'long', day: 'numeric', year: 'numeric' },
  month: { month: 'long', year: 'numeric' },
  monthShort: { month: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DayStyle = keyof typeof DAY_STYLES;

/** From here up, a dropped group of zeros is easy to miss. */
const SPELLED_OUT_FROM_CENTS = 10_000_00;
const MILLION_IN_CENTS = 1_000_000_00;

export interface Format {
  number(value: number): string;
  /** `$20`, `$104.70`, `5 000 000 $`. */
  money(cents: number): string;
  /** `$90 million`; an amount under a million is given in full. */
  jackpot(cents: number): string;
  /** `five million dollars`, or undefined for an amount too small to be misread. */
  largeMoneyInWords(cents: number): string | undefined;
  day(day: Day, style?: DayStyle): string;
  /** A moment in the device's time zone. */
  time(instant: Date | number): string;
  dateTime(instant: Date | number): string;
}

function createFormat(language: Language): Format {
  const locale = `${language}-CA`;
  const t = i18n.getFixedT(language, 'common');
  // Formatters are slow to build on phones, so each is built on first use and kept.
  const numberFormats: Record<string, Intl.NumberFormat> = {};
  const dateFormats: Record<string, Intl.DateTimeFormat> = {};
  const numberAs = (name: string, options: Intl.NumberFormatOptions, value: number): string => {
    numberFormats[name] ??= new Intl.NumberFormat(locale, options);
    return numberFormats[name].format(value);
  };
  const dateAs = (name: string, options: Intl.DateTimeFormatOptions, value: Date | number): string => {
    dateFormats[name] ??= new Intl.DateTimeFormat(locale, options);
    return dateFormats[name].format(value);
  };
  const number = (value: number): string => numberAs('plain', { maximumFractionDigits: 1 }, value);
  const money = (cents: number): string => {
    const digits = cents % 100 === 0 ? 0 : 2;
    const options = { currency: 'CAD', minimumFractionDigits: digits, maximumFractionDigits: digits };
    return numberAs(`money${digits}`, { style: 'currency', ...options }, cents / 100);
  };
  return {
    number,
    money,
    jackpot: (cents) =>
      cents < MILLION_IN_CENTS ? money(cents) : t('millions', { amount: number(cents / MILLION_IN_CENTS) }),
    largeMoneyInWords: (cents) => {
      if (cents < SPELLED_OUT_FROM_CENTS) return undefined;
      const toWords = language === 'fr' ? frenchWords : englishWords;
      const dollars = Math.floor(cents / 100);
      const whole = t(dollars % 1_000_000 === 0 ? 'millionsInWords' : 'dollarsInWords', {
        words: toWords(dollars),
      });
      return cents % 100 === 0
        ? whole
        : t('andCents', { dollars: whole, count: cents % 100, words: toWords(cents % 100) });
    },
    day: (day, style = 'medium') => dateAs(style, { ...DAY_STYLES[style], timeZone: 'UTC' }, Date.parse(day)),
    time: (instant) => dateAs('time', { hour: 'numeric', minute: '2-digit' }, instant),
    dateTime: (instant) =>
      dateAs('dateTime', { ...DAY_STYLES.short, hour: 'numeric', minute: '2-digit' }, instant),
  };
}

const formats: Record<Language, Format> = { en: createFormat('en'), fr: createFormat('fr') };

export function useFormat(): Format {
  return formats[useLanguage()];
}

export function currentFormat(): Format {
  return formats[currentLanguage()];
}
