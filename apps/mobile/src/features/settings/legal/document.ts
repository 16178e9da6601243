import type { Language } from '@lotto/core';

export interface Clause {
  heading: string;
  paragraphs: string[];
}

/** Each clause holds both languages side by side, so that neither can be changed or left out alone. */
export type LegalDocument = Record<Language, Clause>[];

/** Whoever ships the app names themselves at build time. */
const name = process.env.EXPO_PUBLIC_PUBLISHER_NAME;
const contact = process.env.EXPO_PUBLIC_PRIVACY_CONTACT;

export const PUBLISHER: Record<Language, string> = {
  en: name || 'the publisher named in the app’s store listing',
  fr: name || 'l’éditeur indiqué sur la fiche de l’application',
};

export const CONTACT: Record<Language, string> = {
  en: contact || 'the support address in the app’s store listing',
  fr: contact || 'l’adresse de soutien indiquée sur la fiche de l’application',
};
