import { Asset } from 'expo-asset';
import ky from 'ky';

/** An asset's address holds its hash, so a cached copy is always good, and serves offline. */
export function readAsset(module: number | string): Promise<string> {
  return ky(Asset.fromModule(module).uri, { cache: 'force-cache', retry: 0, timeout: 30_000 }).text();
}
