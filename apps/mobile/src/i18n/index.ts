export { currentLanguage, defineStrings, type Translate, useLanguage } from './define-strings';
export { currentFormat, type DayStyle, type Format, useFormat } from './format';
export { useCommonText } from './strings';
