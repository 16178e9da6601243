import { useAtomValue } from 'jotai';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { getData, useAccount, useOnline } from '@/data';
import { confirm } from '@/ui';
import { answerOffer, mergeOfferAtom } from './merge-offer';
import { useText } from './strings';
import { describeCounts } from './wording';

/** Polls while the app is in front, online and signed in. */
function usePolling(): void {
  const account = useAccount();
  const online = useOnline();
  useEffect(() => {
    if (!account) return;
    const { syncer } = getData();
    syncer.start();
    const visibility = AppState.addEventListener('change', (state) => {
      if (state === 'active') return syncer.start();
      syncer.stop();
      // An edit made just before leaving should not wait for the next launch.
      if (state === 'background' && online) void syncer.syncNow();
    });
    return () => {
      visibility.remove();
      syncer.stop();
    };
  }, [account, online]);
}

function useMergeQuestion(): void {
  const offer = useAtomValue(mergeOfferAtom);
  useEffect(() => {
    if (!offer || offer.declined) return;
    const t = useText.now;
    void confirm({
      title: t('offerTitle'),
      message: t('offerMessage', { items: describeCounts(offer.counts) }),
      confirmLabel: t('offerAccept'),
      cancelLabel: t('offerDecline'),
    }).then(answerOffer);
  }, [offer]);
}

export function SyncShell(): null {
  usePolling();
  useMergeQuestion();
  return null;
}
