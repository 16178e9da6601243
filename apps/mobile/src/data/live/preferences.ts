import { LANGUAGES, type Language, REGIONS, type Region } from '@lotto/core';
import Joi from 'joi';
import { defineDeviceSetting, definePreference } from './setting';

export const LANGUAGE_CHOICES = ['system', ...LANGUAGES] as const;
export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];
export type Consent = 'unasked' | 'yes' | 'no';

export const preferences = {
  region: definePreference<Region>('region', Joi.valid(...REGIONS), 'ON'),
  language: definePreference<Language | 'system'>('language', Joi.valid(...LANGUAGE_CHOICES), 'system'),
  appearance: definePreference<Appearance>('appearance', Joi.valid(...APPEARANCES), 'system'),
  highContrast: definePreference<boolean>('highContrast', Joi.boolean(), false),
  outsideAi: definePreference<Consent>('outsideAi', Joi.valid('unasked', 'yes', 'no'), 'unasked'),
};

export const onboarded = defineDeviceSetting<boolean>('onboarded', Joi.boolean(), false);
