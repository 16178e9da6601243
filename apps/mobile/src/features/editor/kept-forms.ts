import { ADD_ON_CODES, MAIN_GAME_CODES, REGIONS } from '@lotto/core';
import { daySchema } from '@lotto/core/records';
import Joi from 'joi';
import { defineDeviceSetting } from '@/data';
import type { TicketForm } from './form';

const MOST_KEPT = 10;

const text = Joi.string().allow('').required();
const key = Joi.number().required();

const formSchema = Joi.object<TicketForm>({
  gameCode: Joi.valid(...MAIN_GAME_CODES),
  region: Joi.valid(...REGIONS).required(),
  firstDrawDate: daySchema,
  drawCount: Joi.number().required(),
  combination: Joi.boolean().required(),
  freePlay: Joi.boolean().required(),
  lines: Joi.array()
    .items(Joi.object({ key, text, grandNumber: Joi.number() }))
    .required(),
  raffleText: text,
  addOns: Joi.array()
    .items(
      Joi.object({
        key,
        text,
        gameCode: Joi.valid(...ADD_ON_CODES).required(),
        played: Joi.boolean().required(),
      }),
    )
    .required(),
});

/** Unsaved forms, newest first, each under the name of what was being edited. */
const kept = defineDeviceSetting<{ name: string; form: TicketForm }[]>(
  'editorForms',
  Joi.array().items(Joi.object({ name: Joi.string().required(), form: formSchema.required() })),
  [],
);

export function keptForm(name: string): TicketForm | undefined {
  return kept.get().find((entry) => entry.name === name)?.form;
}

/** Without a form, it forgets the one under that name. */
export function keepForm(name: string, form?: TicketForm): Promise<void> {
  const others = kept.get().filter((entry) => entry.name !== name);
  return kept.set(form ? [{ name, form }, ...others].slice(0, MOST_KEPT) : others);
}
