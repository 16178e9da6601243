import { useAtomValue } from 'jotai';
import type { Account } from '../api/sessions';
import { releaseAccount, setAccount } from '../records/owners';
import { accountAtom, getData } from './state';

/** Null while signed out. */
export function useAccount(): Account | null {
  return useAtomValue(accountAtom);
}

// The session changes first. If the app dies before the rows follow, `openData` finishes the job.
export async function startAccountSession(
  account: Omit<Account, 'expired'> & { token: string },
): Promise<void> {
  const { sessions, records } = getData();
  await sessions.setAccount({ id: account.id, provider: account.provider, token: account.token });
  await setAccount(records, account.id);
}

/** Local data stays. Once the account is deleted, its rows no longer have an owner. */
export async function endAccountSession({ accountDeleted = false } = {}): Promise<void> {
  const { sessions, records } = getData();
  await sessions.setAccount(undefined);
  await (accountDeleted ? releaseAccount(records) : setAccount(records, undefined));
}
