import Joi from 'joi';
import { atom, useAtomValue } from 'jotai';
import type { ApiClient } from '../api/client';
import { onlineAtom } from './online';
import { defineDeviceSetting } from './setting';
import { atoms, getData } from './state';

export const api: Pick<ApiClient, 'json' | 'request'> = {
  json: (path, schema, options) => getData().api.json(path, schema, options),
  request: (path, options) => getData().api.request(path, options),
};

/** What the server has configured. */
export interface Capabilities {
  signIn: ('apple' | 'google')[];
  stores: ('apple' | 'google')[];
  outsideModel: boolean;
  demo: boolean;
}

const capabilitiesSchema = Joi.object<Capabilities>().unknown();
const lastKnown = defineDeviceSetting<Capabilities | undefined>(
  'capabilities',
  capabilitiesSchema,
  undefined,
);

const RETRY_MS = 15_000;

/** While something shows the capabilities, asks until the server answers, and again on reconnecting. */
const askingAtom = atom(null);
askingAtom.onMount = () => {
  let retry: ReturnType<typeof setTimeout> | undefined;
  let mounted = true;
  const ask = async (): Promise<void> => {
    clearTimeout(retry);
    try {
      await lastKnown.set(await api.json('capabilities', capabilitiesSchema, { session: 'none' }));
    } catch {
      if (mounted && getData().hasBackend) retry = setTimeout(ask, RETRY_MS);
    }
  };
  void ask();
  const stopWatching = atoms.sub(onlineAtom, ask);
  return () => {
    mounted = false;
    clearTimeout(retry);
    stopWatching();
  };
};

/** The last answer, kept for offline use. Undefined until the server has answered once. */
export function useCapabilities(): Capabilities | undefined {
  useAtomValue(askingAtom);
  return lastKnown.use();
}
