import { LANGUAGES, type Language } from '@lotto/core';
import { getLocales, type Locale, useLocales } from 'expo-localization';
import { useEffect } from 'react';
import { preferences } from '@/data';
import { i18n } from '@/i18n/instance';
import { describePage } from './page';
import { useText } from './strings';

export function applyLanguage(choice: Language | 'system', locales: Locale[] = getLocales()): void {
  const spoken = locales.flatMap(({ languageCode }) => LANGUAGES.filter((known) => known === languageCode));
  const language = choice === 'system' ? (spoken[0] ?? 'en') : choice;
  if (language !== i18n.language) void i18n.changeLanguage(language);
  describePage(language, useText.now('appName'));
}

export function useChosenLanguage(): void {
  const choice = preferences.language.use();
  const locales = useLocales();
  useEffect(() => applyLanguage(choice, locales), [choice, locales]);
}
