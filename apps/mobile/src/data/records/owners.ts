import { supersedes } from '@lotto/core/records';
import type { Sql, Transaction } from '../database/database';
import { writeValue } from '../database/device-values';
import { nextWriteId } from './outbox';
import type { Ownership, RecordStore } from './record-store';
import { NOBODY, selectRows } from './rows';

/** How the app looks stays with the device when the account changes. Consent and budgets do not. */
const CARRIED_PREFERENCES = ['region', 'language', 'appearance', 'highContrast'];

const NOT_YET_HELD = `NOT EXISTS (
  SELECT 1 FROM records AS held WHERE held.kind = records.kind AND held.id = records.id AND held.owner = ?2)`;

export function cursorKey(account: string): string {
  return `cursor:${account}`;
}

/** Copies and queues the rows of `from` that `to` lacks. In `filter`, `?1` is `from`. */
async function copyRows(
  store: RecordStore,
  tx: Transaction,
  [from, to]: [string, string],
  filter = 'TRUE',
  stamp = 'stamp',
): Promise<void> {
  const source = `FROM records WHERE owner = ?1 AND ${filter} AND ${NOT_YET_HELD}`;
  const writeId = await nextWriteId(tx, store.now());
  await tx.run(`INSERT OR REPLACE INTO outbox SELECT ?2, kind, id, ?3, NULL ${source}`, [from, to, writeId]);
  await tx.run(
    `INSERT INTO records SELECT ?2, kind, id, ${stamp}, device, schema_version, body, understood ${source}`,
    [from, to],
  );
}

/** Where both owners hold a record, the merge rule picks the version that stays. */
async function moveRows(store: RecordStore, tx: Transaction, from: string, to: string): Promise<void> {
  const shared = await selectRows(tx, `WHERE owner = ?1 AND NOT ${NOT_YET_HELD}`, [from, to]);
  for (const row of shared) {
    const clause = 'WHERE kind = ? AND id = ? AND owner = ?';
    const [held] = await selectRows(tx, clause, [row.kind, row.id, to]);
    if (supersedes(row, held)) await tx.run(`DELETE FROM records ${clause}`, [row.kind, row.id, to]);
  }
  await copyRows(store, tx, [from, to]);
  await tx.run('DELETE FROM records WHERE owner = ?', [from]);
  await tx.run('DELETE FROM outbox WHERE owner = ?', [from]);
}

async function setOwnership(store: RecordStore, tx: Transaction, ownership: Ownership): Promise<void> {
  await writeValue(tx, 'ownership', ownership);
  tx.afterCommit(() => {
    store.ownership = ownership;
  });
  store.announce(tx, { type: 'ownerChanged' });
}

/**
 * Signing out leaves the account's rows on show. Signing in adopts the rows that have no owner, and
 * puts another account's away until the player has been asked.
 */
export function setAccount(store: RecordStore, account: string | undefined): Promise<void> {
  return store.db.transaction(async (tx) => {
    const before = store.ownership;
    if (account === (before.signedIn ? before.shown : undefined)) return;
    if (!account) return setOwnership(store, tx, { ...before, signedIn: false });

    await moveRows(store, tx, NOBODY, account);
    const switched = before.shown !== NOBODY && before.shown !== account;
    if (switched) {
      const carried = `kind = 'preference' AND id IN ('${CARRIED_PREFERENCES.join("', '")}')`;
      // With the earliest stamp, so that the account's own choices win.
      await copyRows(store, tx, [before.shown, account], carried, '0');
    }
    const offer = switched ? { mergeOffer: before.shown } : before;
    await setOwnership(store, tx, { ...offer, shown: account, signedIn: true });
  });
}

const OFFERED = `body IS NOT NULL AND kind <> 'preference'`;

/** How many records of each kind the previous account has on this device and the present one lacks. */
export async function countOffered(store: RecordStore, sql: Sql): Promise<Record<string, number>> {
  const { mergeOffer, shown, signedIn } = store.ownership;
  if (!mergeOffer || !signedIn) return {};
  const counts = await sql.all<{ kind: string; count: number }>(
    `SELECT kind, count(*) AS count FROM records WHERE owner = ?1 AND ${OFFERED} AND ${NOT_YET_HELD} GROUP BY kind`,
    [mergeOffer, shown],
  );
  return Object.fromEntries(counts.map(({ kind, count }) => [kind, count]));
}

/** Either way the previous account keeps its rows. An offer that was declined can be taken up later. */
export function answerMergeOffer(store: RecordStore, accepted: boolean): Promise<void> {
  return store.db.transaction(async (tx) => {
    const { mergeOffer, shown, signedIn } = store.ownership;
    if (!mergeOffer || !signedIn) return;
    if (!accepted) return setOwnership(store, tx, { ...store.ownership, mergeDeclined: true });
    await copyRows(store, tx, [mergeOffer, shown], OFFERED);
    await setOwnership(store, tx, { shown, signedIn });
  });
}

/** For an account that was deleted: its rows stay on the device, as if made while signed out. */
export function releaseAccount(store: RecordStore): Promise<void> {
  return store.db.transaction(async (tx) => {
    const { shown } = store.ownership;
    if (shown === NOBODY) return;
    await moveRows(store, tx, shown, NOBODY);
    await writeValue(tx, cursorKey(shown), null);
    await setOwnership(store, tx, { shown: NOBODY, signedIn: false });
  });
}
