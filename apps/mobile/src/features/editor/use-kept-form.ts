import { useEffect, useRef, useState } from 'react';
import { showSaveFailure } from '@/tickets';
import type { TicketForm } from './form';
import { keepForm, keptForm } from './kept-forms';

export interface KeptForm {
  form: TicketForm;
  change(next: (form: TicketForm) => TicketForm): void;
  isChanged: boolean;
  /** It opened with what was typed on an earlier visit. */
  isRestored: boolean;
  startOver(): void;
}

/** A form that is written to the device at each change, so that leaving or a restart loses nothing. */
export function useKeptForm(name: string, opened: TicketForm): KeptForm {
  const [restored, setRestored] = useState(() => keptForm(name));
  const [form, change] = useState(restored ?? opened);
  const text = JSON.stringify(form);
  const isChanged = text !== JSON.stringify(opened);
  const written = useRef(text);
  useEffect(() => {
    if (written.current === text) return;
    written.current = text;
    keepForm(name, isChanged ? form : undefined).catch(showSaveFailure);
  }, [name, form, text, isChanged]);
  const startOver = (): void => {
    setRestored(undefined);
    change(opened);
  };
  return { form, change, isChanged, isRestored: restored !== undefined, startOver };
}
