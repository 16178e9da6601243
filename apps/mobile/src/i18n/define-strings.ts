import type { Language } from '@lotto/core';
import { useTranslation } from 'react-i18next';
import { i18n } from './instance';

type Catalog = Record<string, string>;
type WithoutPlural<Key> = Key extends `${infer Stem}_${'zero' | 'one' | 'other'}` ? Stem : Key;

export type Translate<Key extends string> = (key: Key, values?: Record<string, string | number>) => string;

export interface Strings<Key extends string> {
  /** A hook: the component renders again when the language changes. */
  (): Translate<Key>;
  /** For code outside components, such as notifications. */
  now: Translate<Key>;
}

/** French has a plural form for whole millions, which our sentences word like any other plural. */
function withManyForms(catalog: Catalog): Catalog {
  const many = Object.entries(catalog).map(([key, text]) => [key.replace(/_other$/, '_many'), text]);
  return { ...Object.fromEntries(many), ...catalog };
}

/** Registers a feature's text with i18next. A key that French lacks is a type error. */
export function defineStrings<English extends Catalog>(
  namespace: string,
  en: English,
  fr: NoInfer<Record<keyof English, string>>,
): Strings<WithoutPlural<keyof English & string>> {
  i18n.addResourceBundle('en', namespace, en);
  i18n.addResourceBundle('fr', namespace, withManyForms(fr));
  const translator =
    (language: Language): Translate<string> =>
    (key, values) =>
      i18n.t(key, {
        lng: language,
        ns: namespace,
        count: values?.count as number | undefined,
        replace: values,
      });
  const translators = { en: translator('en'), fr: translator('fr') };
  const useStrings = (): Translate<string> => translators[useLanguage()];
  const now: Translate<string> = (key, values) => translators[currentLanguage()](key, values);
  return Object.assign(useStrings, { now });
}

export function currentLanguage(): Language {
  return i18n.language === 'fr' ? 'fr' : 'en';
}

export function useLanguage(): Language {
  useTranslation(undefined, { i18n, useSuspense: false });
  return currentLanguage();
}
