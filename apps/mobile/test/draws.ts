import { getDrawStore } from '@/draws/device-draws';
import { pull } from '@/draws/pull';

/** Puts draws on the device as a poll would, so that listeners hear of them. Call after openTestData(). */
export async function deliverDraws(...draws) {
  const server = { changes: async () => ({ cursor: 'test', draws }) };
  await pull(getDrawStore(), server, Date.now);
}
