import { endAccountSession } from './account';
import { getData } from './state';

const erasers = new Set<() => Promise<void>>();

/** For a feature that keeps personal data outside the database, such as photos or scheduled alerts. */
export function onErase(eraser: () => Promise<void>): void {
  erasers.add(eraser);
}

/** Leaves the app as it was when installed. Restart it afterwards, since features hold state in memory. */
export async function eraseLocalData(): Promise<void> {
  const { api, db } = getData();
  for (const eraser of erasers) await eraser();
  // The server is told if it can be. The token is forgotten here either way.
  await api
    .request('sessions/current', { method: 'delete', session: 'account', timeoutMs: 3000 })
    .catch(() => {});
  await endAccountSession();
  await db.transaction(async (tx) => {
    const tables = await tx.all<{ name: string }>(
      `SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT LIKE 'sqlite_%'`,
    );
    for (const { name } of tables) await tx.run(`DELETE FROM "${name}"`);
  });
  // Deleted rows stay in the file's free pages until it is rebuilt.
  await db.exec('VACUUM');
}
