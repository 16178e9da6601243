import type { Language } from '@lotto/core';

/** Phones take the app's name and languages from the build. */
export function describePage(_language: Language, _title: string): void {}
