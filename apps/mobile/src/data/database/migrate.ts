import type { Database } from './database';
import { StorageError } from './errors';

/** Each script commits with its number, so a kill in the middle leaves the version before it. */
export async function migrate(db: Database, scripts: readonly string[]): Promise<void> {
  const version = (await db.first<{ user_version: number }>('PRAGMA user_version'))?.user_version ?? 0;
  if (version > scripts.length) throw new StorageError('newerDatabase');
  for (const [index, script] of scripts.entries()) {
    if (index >= version)
      await db.transaction((tx) => tx.exec(`${script}\nPRAGMA user_version = ${index + 1};`));
  }
}
