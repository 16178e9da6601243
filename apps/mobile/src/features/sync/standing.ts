import { useAtomValue } from 'jotai';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { getData, StorageError, type SyncState, syncStateAtom, useAccount, useOnline } from '@/data';
import type { IconSource, Tone } from '@/ui';
import { useText } from './strings';
import { counted } from './wording';

const LOOKS = {
  signedOut: { icon: Smartphone, tone: 'neutral' },
  expired: { icon: CloudAlert, tone: 'warning' },
  offline: { icon: CloudOff, tone: 'neutral' },
  diskFull: { icon: CloudAlert, tone: 'warning' },
  failed: { icon: CloudAlert, tone: 'warning' },
  syncing: { icon: RefreshCw, tone: 'info' },
  partlySynced: { icon: CloudAlert, tone: 'warning' },
  synced: { icon: CloudCheck, tone: 'info' },
} satisfies Record<string, { icon: IconSource; tone: Tone }>;

export interface Standing {
  name: keyof typeof LOOKS;
  icon: IconSource;
  tone: Tone;
  title: string;
  message: string;
  state: SyncState;
}

function nameOf({ phase, error, setAside }: SyncState): Standing['name'] {
  if (phase === 'failed')
    return error instanceof StorageError && error.code === 'diskFull' ? 'diskFull' : 'failed';
  if (phase !== 'synced') return 'syncing';
  return setAside > 0 ? 'partlySynced' : 'synced';
}

/** How sync stands, in words. */
export function useStanding(): Standing {
  const t = useText();
  const state = useAtomValue(syncStateAtom);
  const account = useAccount();
  const online = useOnline();
  const name = !account ? 'signedOut' : account.expired ? 'expired' : online ? nameOf(state) : 'offline';

  const sentences: string[] = [];
  if (state.received > 0) sentences.push(t('received', counted(state.received)));
  if (name === 'partlySynced') {
    const full = state.examples.some(({ rejection }) => rejection === 'accountFull');
    sentences.push(t('setAside', counted(state.setAside)), t(full ? 'accountFull' : 'refused'));
  } else {
    sentences.push(t(getData().hasBackend ? `${name}Detail` : 'noBackendDetail'));
  }
  if (account && state.waiting > 0) sentences.push(t('waiting', counted(state.waiting)));
  return { name, ...LOOKS[name], title: t(name), message: sentences.join(' '), state };
}
