import { createContext, useContext } from 'react';
import type { View } from 'react-native';
import type { ScanNotes } from '@/features/scanner';
import type { TicketForm } from './form';
import type { Place, PlacedError } from './marks';

/** What every part of the form needs. */
export interface Editing {
  form: TicketForm;
  change(next: (form: TicketForm) => TicketForm): void;
  /** Empty until they should be shown. */
  errors: PlacedError[];
  /** The photo and its doubts, while a scan is being reviewed. */
  review?: ScanNotes;
  /** Where each control is on the screen, for scrolling to an error. */
  anchors: Map<Place, View>;
}

export const EditingContext = createContext<Editing | undefined>(undefined);

export function useEditing(): Editing & { set(fields: Partial<TicketForm>): void } {
  const editing = useContext(EditingContext);
  if (!editing) throw new Error('A form control was used outside the Editor');
  return { ...editing, set: (fields) => editing.change((form) => ({ ...form, ...fields })) };
}
