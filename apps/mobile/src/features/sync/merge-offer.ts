import { atom } from 'jotai';
import { getData } from '@/data';
import { answerMergeOffer, countOffered } from '@/data/records/owners';
import { showToast } from '@/ui';
import { useText } from './strings';
import { describeCounts } from './wording';

interface MergeOffer {
  counts: Record<string, number>;
  declined: boolean;
}

/** What the previous account left on this device, if anything. */
export const mergeOfferAtom = atom<MergeOffer | undefined>(undefined);
mergeOfferAtom.onMount = (set) => {
  const { db, records } = getData();
  const read = async (): Promise<void> => {
    const { ownership } = records;
    const counts = await countOffered(records, db).catch(() => ({}));
    if (ownership !== records.ownership) return;
    set(describeCounts(counts) ? { counts, declined: ownership.mergeDeclined === true } : undefined);
  };
  void read();
  return records.subscribe(({ type }) => {
    if (type === 'ownerChanged') void read();
  });
};

export function answerOffer(accepted: boolean): Promise<void> {
  return answerMergeOffer(getData().records, accepted).catch(() => showToast(useText.now('offerFailed')));
}
