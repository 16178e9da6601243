import * as Network from 'expo-network';
import { atom, useAtomValue } from 'jotai';
import { atoms } from './state';

export const onlineAtom = atom(true);

export function isOnline(): boolean {
  return atoms.get(onlineAtom);
}

export function useOnline(): boolean {
  return useAtomValue(onlineAtom);
}

/** Connected is enough: a server on the local network can be reached with no internet. */
export async function watchNetwork(): Promise<void> {
  const report = (state?: Network.NetworkState): void => atoms.set(onlineAtom, state?.isConnected !== false);
  Network.addNetworkStateListener(report);
  report(await Network.getNetworkStateAsync());
}
