import 'intl-pluralrules';
import { createInstance } from 'i18next';

export const i18n = createInstance();

// React escapes text itself, and keys are flat.
void i18n.init({
  lng: 'en',
  fallbackLng: 'en',
  resources: {},
  initAsync: false,
  keySeparator: false,
  nsSeparator: false,
  interpolation: { escapeValue: false },
});
