import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAccount, useCapabilities, useOnline } from '@/data';
import { billing } from './billing';
import type { Purchase } from './billing-types';
import { deliverAll } from './purchasing';
import { PREMIUM_QUERY } from './status';

/** Delivers purchases that the paywall did not see through: after a crash, an outage or an approval. */
export function PremiumShell(): null {
  const queries = useQueryClient();
  const account = useAccount();
  const stores = useCapabilities()?.stores;
  const online = useOnline();
  const accountId =
    online && billing && stores?.includes(billing.store) && !account?.expired ? account?.id : undefined;

  useEffect(() => {
    const store = billing;
    if (!store || !accountId) return;
    const deliver = async (purchases: Purchase[]): Promise<void> => {
      if (purchases.length === 0) return;
      await deliverAll(store, purchases);
      await queries.invalidateQueries({ queryKey: PREMIUM_QUERY });
    };
    const stopWatching = store.watch((purchase) => deliver([purchase]));
    // A store that cannot be reached now is asked again at the next launch.
    store.owned().then(deliver, () => {});
    return stopWatching;
  }, [accountId, queries]);
  return null;
}
