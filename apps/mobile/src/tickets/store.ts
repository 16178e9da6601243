import { ticketDrawKey } from '@lotto/core/records';
import { atom, useAtomValue } from 'jotai';
import { useEffect, useMemo } from 'react';
import { AppState } from 'react-native';
import { atoms, claims, type Item, now, onlineAtom, tickets } from '@/data';
import { onDrawsChanged } from '@/draws';
import type { Outcome } from './check-batch';
import { Checker } from './checker';
import { clearCorrection, forgetDeletedTickets } from './corrections';
import type { CheckedTicket } from './types';
import { drawWins } from './winnings';

const CLOCK_TICK_MS = 60_000;

/** Checking runs while anything watches the tickets. A new wrapper announces each change. */
const checkerAtom = atom<{ checker?: Checker }>({});

/** Null when the tickets cannot be read. `checkedTicketsAtom` throws that error to the screen. */
const readableTicketsAtom = atom((get) => {
  try {
    return get(tickets.listAtom);
  } catch {
    return null;
  }
});

checkerAtom.onMount = (set) => {
  let stopped = false;
  const checker: Checker = new Checker(() => stopped || set({ checker }));
  let count = Number.POSITIVE_INFINITY;
  const followTickets = (): void => {
    const list = atoms.get(readableTicketsAtom);
    if (!list) return;
    checker.setTickets(list);
    if (list.length < count) forgetDeletedTickets().catch(console.warn);
    count = list.length;
  };
  const followClock = (): void => checker.clockMoved(new Date(now()));
  const timer = setInterval(followClock, CLOCK_TICK_MS);
  const returning = AppState.addEventListener('change', followClock);
  const subscriptions = [
    atoms.sub(readableTicketsAtom, followTickets),
    atoms.sub(onlineAtom, followClock),
    onDrawsChanged((keys) => checker.drawsChanged(keys)),
  ];
  set({ checker });
  followTickets();
  return () => {
    stopped = true;
    checker.stop();
    clearInterval(timer);
    returning?.remove();
    for (const unsubscribe of subscriptions) unsubscribe();
    set({});
  };
};

const claimedAtom = atom((get) => {
  const list = get(claims.listAtom);
  return list && new Set(list.filter(({ body }) => body.claimedAt !== null).map(({ id }) => id));
});

const built = new WeakMap<Item<'ticket'>, { outcome?: Outcome; ticket: CheckedTicket }>();

function checked(item: Item<'ticket'>, latest: Outcome | undefined, claimed: Set<string>): CheckedTicket {
  const { id, body } = item;
  // An outcome for another version of the ticket says nothing about this one.
  const outcome = latest?.body === body ? latest : undefined;
  const isClaimed = (drawDate: string): boolean => claimed.has(ticketDrawKey({ ticketId: id, drawDate }));
  const last = built.get(item);
  if (
    last &&
    last.outcome === outcome &&
    last.ticket.wins.every((win) => win.claimed === isClaimed(win.date))
  ) {
    return last.ticket;
  }
  const { check, correction } = outcome ?? {};
  const unsettled = outcome ? 'couldNotCheck' : 'checking';
  const status = body.status === 'needsReview' ? 'needsReview' : (check?.verdict ?? unsettled);
  const ticket: CheckedTicket = {
    id,
    body,
    status,
    check,
    correction,
    wins: check ? drawWins(check, new Date(now()), isClaimed) : [],
  };
  built.set(item, { outcome, ticket });
  return ticket;
}

/** Newest first, and undefined until loaded. A ticket keeps its identity until something about it changes. */
export const checkedTicketsAtom = atom((get) => {
  const { checker } = get(checkerAtom);
  const claimed = get(claimedAtom);
  const list = get(tickets.listAtom);
  return claimed && list?.map((item) => checked(item, checker?.outcomes.get(item.id), claimed));
});

export function useCheckedTickets(): CheckedTicket[] | undefined {
  return useAtomValue(checkedTicketsAtom);
}

/** Undefined while loading, and null when there is none. It is checked ahead of the others. */
export function useCheckedTicket(id: string): CheckedTicket | null | undefined {
  const ticketAtom = useMemo(
    () =>
      atom((get) => {
        const all = get(checkedTicketsAtom);
        return all && (all.find((ticket) => ticket.id === id) ?? null);
      }),
    [id],
  );
  const ticket = useAtomValue(ticketAtom);
  const isWaiting = ticket?.status === 'checking';
  useEffect(() => {
    if (isWaiting) void atoms.get(checkerAtom).checker?.checkNow(id);
  }, [id, isWaiting]);
  return ticket;
}

async function afterChecking(work: (checker: Checker) => Promise<void>): Promise<CheckedTicket[]> {
  const unsubscribe = atoms.sub(checkerAtom, () => {});
  try {
    await Promise.all([tickets.list(), claims.list()]);
    const { checker } = atoms.get(checkerAtom);
    if (checker) await work(checker);
    return atoms.get(checkedTicketsAtom) ?? [];
  } finally {
    unsubscribe();
  }
}

/** Every ticket, once none is still being checked. */
export function loadCheckedTickets(): Promise<CheckedTicket[]> {
  return afterChecking((checker) => checker.settled());
}

/** Checks one ticket afresh, against the draws on the device. */
export async function checkTicketNow(id: string): Promise<CheckedTicket | undefined> {
  return (await afterChecking((checker) => checker.checkNow(id))).find((ticket) => ticket.id === id);
}

export async function dismissCorrection(id: string): Promise<void> {
  await clearCorrection(id);
  await checkTicketNow(id);
}
