import type Joi from 'joi';
import { type Atom, atom, useAtomValue } from 'jotai';
import { writeValue } from '../database/device-values';
import { preferenceRecords } from './collection';
import { atoms, deviceValuesAtom, getData } from './state';

/** Loaded before `openData` resolves. A stored value that fails its schema reads as the default. */
export interface Setting<Value> {
  atom: Atom<Value>;
  use(): Value;
  get(): Value;
  set(value: Value): Promise<void>;
}

function setting<Value>(
  storedAtom: Atom<unknown>,
  schema: Joi.Schema,
  fallback: Value,
  set: Setting<Value>['set'],
): Setting<Value> {
  const valueAtom = atom((get) => {
    const stored = get(storedAtom);
    return schema.required().validate(stored, { convert: false }).error ? fallback : (stored as Value);
  });
  return { atom: valueAtom, use: () => useAtomValue(valueAtom), get: () => atoms.get(valueAtom), set };
}

/** A preference that syncs between the player's devices. Use null, not undefined, for "none". */
export function definePreference<Value>(key: string, schema: Joi.Schema, fallback: Value): Setting<Value> {
  const storedAtom = atom((get) => get(preferenceRecords.listAtom)?.find(({ id }) => id === key)?.body.value);
  return setting(storedAtom, schema, fallback, async (value) => {
    await preferenceRecords.save({ key, value });
  });
}

/** A setting that stays on this device. */
export function defineDeviceSetting<Value>(
  name: string,
  schema: Joi.Schema,
  fallback: Value,
): Setting<Value> {
  const key = `setting:${name}`;
  const storedAtom = atom((get) => get(deviceValuesAtom)[key]);
  return setting(storedAtom, schema, fallback, async (value) => {
    await writeValue(getData().db, key, value);
    atoms.set(deviceValuesAtom, (values) => ({ ...values, [key]: value }));
  });
}
