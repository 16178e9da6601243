import { type TicketDraft, upcomingDrawDay } from '@lotto/core';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { now, preferences, tickets } from '@/data';
import { useScanNotes } from '@/features/scanner';
import { MissingTicket } from '@/tickets';
import { LoadingCards, Screen } from '@/ui';
import { Editor, type EditorProps } from './editor';
import { toForm } from './form';
import { useText } from './strings';

type Params = { id?: string; copy?: string; photo?: string };

/** The machine picks raffle and add-on numbers anew for each ticket, so only the player's own are copied. */
function playedAgain({ gameCode, region, lines, grandNumbers, combination }: TicketDraft): TicketDraft {
  const firstDrawDate = gameCode && upcomingDrawDay(gameCode, new Date(now()));
  return { gameCode, region, lines, grandNumbers, combination, firstDrawDate };
}

function LoadedEditor({ name, id, copy, photo }: Params & { name: string }): ReactElement {
  const t = useText();
  const source = tickets.useOne(id ?? copy);
  const notes = useScanNotes(id);
  // Taken once, so that a sync or the save itself never changes the form under the player's hands.
  const [props, setProps] = useState<EditorProps>();
  if (props) return <Editor {...props} />;

  const isMissing = source === null && (id ?? copy) !== undefined;
  if (source !== undefined && notes !== undefined && !isMissing) {
    const stored = source?.body.draft ?? { gameCode: 'LMAX' };
    setProps({
      name,
      opened: toForm(copy ? playedAgain(stored) : stored, preferences.region.get()),
      edited: (id && source) || undefined,
      notes: notes ?? undefined,
      failedPhotoId: photo,
    });
  }
  return (
    <Screen back title={t(id ? 'editTitle' : 'addTitle')}>
      {isMissing ? <MissingTicket /> : <LoadingCards />}
    </Screen>
  );
}

export function EditorScreen(): ReactElement {
  const { id, copy, photo } = useLocalSearchParams<Params>();
  const name = [id, copy, photo].join('/');
  return <LoadedEditor key={name} name={name} id={id} copy={copy} photo={photo} />;
}
