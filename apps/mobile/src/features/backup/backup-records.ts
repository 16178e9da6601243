import { KINDS, keyText, RECORD_KINDS, type RecordKind, successorId } from '@lotto/core/records';
import type { Item, Transaction } from '@/data';
import { usableId } from '@/data/records/edits';
import type { Edit, RecordStore } from '@/data/records/record-store';
import type { BackupRecord } from './backup-file';

const BATCH_SIZE = 100;

/** Everything that the player can see, as of one moment. */
export function collectRecords(store: RecordStore): Promise<BackupRecord[]> {
  return store.db.transaction(async (tx) => {
    const records: BackupRecord[] = [];
    for (const kind of RECORD_KINDS) {
      for (let afterId: string | undefined = ''; afterId !== undefined; ) {
        const page: Item<RecordKind>[] = await store.page(tx, kind, afterId, BATCH_SIZE);
        records.push(...page.map((item) => ({ kind, ...item })));
        afterId = page[BATCH_SIZE - 1]?.id;
      }
    }
    return records;
  });
}

type Counts = Partial<Record<RecordKind, number>>;

function keyOf<K extends RecordKind>({ kind, body }: BackupRecord<K>): string | undefined {
  return KINDS[kind].keyOf?.(body);
}

/** Adds the records that the device lacks, and gives the ids under which the deleted ones now live. */
async function addMissing(
  store: RecordStore,
  tx: Transaction,
  records: BackupRecord[],
  added: Counts,
): Promise<Map<string, string>> {
  const movedIds = new Map<string, string>();
  for (let start = 0; start < records.length; start += BATCH_SIZE) {
    const batch = records.slice(start, start + BATCH_SIZE);
    const held = await store.find(tx, batch);
    const edits = new Map<string, Edit>();
    for (const record of batch) {
      let row = held.get(keyText(record));
      let { id } = record;
      if (row?.deleted && keyOf(record) === undefined) {
        id = await usableId(store, tx, record.kind, successorId(id));
        movedIds.set(keyText(record), id);
        row = await store.findOne(tx, { kind: record.kind, id });
      }
      const edit = { ...record, id, undated: true };
      if (!row) edits.set(keyText(edit), edit);
    }
    await store.write(tx, [...edits.values()]);
    for (const { kind } of edits.values()) added[kind] = (added[kind] ?? 0) + 1;
  }
  return movedIds;
}

/** Consent is for the player to give in the app, and no file can give it for them. */
function isConsent({ kind, id }: BackupRecord): boolean {
  return kind === 'preference' && id === 'outsideAi';
}

/** Adds all or nothing, and counts what it added. It never replaces a record that is here. */
export function restoreRecords(store: RecordStore, records: BackupRecord[]): Promise<Counts> {
  return store.db.transaction(async (tx) => {
    const added: Counts = {};
    const tickets = records.filter(({ kind }) => kind === 'ticket');
    const movedIds = await addMissing(store, tx, tickets, added);
    const others = records
      .filter(({ kind }) => kind !== 'ticket')
      .map(({ kind, id, body }) => {
        const ticketId =
          'ticketId' in body && movedIds.get(keyText({ kind: 'ticket', id: `${body.ticketId}` }));
        const record = { kind, id, body: ticketId ? { ...body, ticketId } : body };
        return { ...record, id: keyOf(record) ?? id };
      })
      .filter((record) => !isConsent(record));
    await addMissing(store, tx, others, added);
    return added;
  });
}
