import { easternDay } from '@lotto/core';
import { eraseLocalData, getData, now, StorageError } from '@/data';
import { readBacklog } from '@/data/records/outbox';
import { describeCounts } from '@/features/sync';
import { loadCheckedTickets } from '@/tickets';
import { confirm } from '@/ui';
import { BackupError, formatBackup, MAX_BACKUP_MEGABYTES, parseBackup } from './backup-file';
import { collectRecords, restoreRecords } from './backup-records';
import { files } from './files';
import { restartApp } from './restart';
import { useText } from './strings';
import { formatTicketsCsv } from './tickets-csv';

/** Resolves to what the player should be told, if anything. */
export type BackupAction = () => Promise<string | undefined>;

const t = useText.now;

const today = (): string => easternDay(new Date(now()));

export const exportBackup: BackupAction = async () => {
  const text = await formatBackup(await collectRecords(getData().records), new Date(now()));
  await files.offer({ name: `${t('backupName')}-${today()}.json`, mimeType: 'application/json', text });
  return undefined;
};

export const exportTickets: BackupAction = async () => {
  const tickets = await loadCheckedTickets();
  if (tickets.length === 0) return t('noTickets');
  const text = await formatTicketsCsv(tickets);
  await files.offer({ name: `${t('ticketsName')}-${today()}.csv`, mimeType: 'text/csv', text });
  return undefined;
};

export const importBackup: BackupAction = async () => {
  const file = await files.pick();
  if (!file) return undefined;
  if (file.size > MAX_BACKUP_MEGABYTES * 1e6) throw new BackupError('tooLarge');
  const added = await restoreRecords(getData().records, await parseBackup(await file.text()));
  const items = describeCounts(added);
  if (items) return t('imported', { items });
  return t(Object.keys(added).length > 0 ? 'importedOthers' : 'importedNothing');
};

async function eraseWarning(): Promise<string> {
  const { db, records, sessions } = getData();
  if (!sessions.account) return t('eraseSignedOut');
  const { waiting, setAside } = await readBacklog(db, records.ownership.shown);
  const count = waiting + setAside;
  return count > 0 ? `${t('eraseSignedIn')} ${t('eraseUnsent', { count })}` : t('eraseSignedIn');
}

export const eraseDevice: BackupAction = async () => {
  const question = { title: t('eraseTitle'), message: await eraseWarning(), confirmLabel: t('eraseConfirm') };
  if (!(await confirm({ ...question, destructive: true }))) return undefined;
  await eraseLocalData();
  await restartApp();
  return undefined;
};

export function describeFailure(error: unknown): string {
  if (error instanceof BackupError) {
    return `${t(error.fault, { position: error.position ?? 0, megabytes: MAX_BACKUP_MEGABYTES })} ${t('unchanged')}`;
  }
  return t(error instanceof StorageError && error.code === 'diskFull' ? 'diskFull' : 'failed');
}
