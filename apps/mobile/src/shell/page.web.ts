import type { Language } from '@lotto/core';

export function describePage(language: Language, title: string): void {
  document.documentElement.lang = `${language}-CA`;
  document.title = title;
}
