import { type Doubt, type FieldRef, TICKET_LIMITS, type TicketError, ticketErrors } from '@lotto/core';
import { isFilled, type TicketForm, toDraft } from './form';

/** Names a control of the form: a whole field, or one row of a list. */
export type Place = FieldRef['field'] | `${'lines' | 'addOns'} ${number}`;

function placeOf(field: FieldRef['field'], rowKey: number | undefined): Place {
  const list = field === 'grandNumbers' ? 'lines' : field;
  return rowKey !== undefined && (list === 'lines' || list === 'addOns') ? `${list} ${rowKey}` : list;
}

export type PlacedError = TicketError & { place: Place };

export function formErrors(form: TicketForm): PlacedError[] {
  const draft = toDraft(form);
  const overLimit = (['lines', 'raffleNumbers', 'addOns'] as const)
    .filter((field) => (draft[field]?.length ?? 0) > TICKET_LIMITS[field])
    .map((field): TicketError => ({ code: 'tooMany', values: { max: TICKET_LIMITS[field] }, field }));
  const filled = form.lines.filter(isFilled);
  return [...overLimit, ...ticketErrors(draft)].map((error) => {
    const rows = error.field === 'addOns' ? form.addOns : filled;
    return {
      ...error,
      place: placeOf(error.field, error.index === undefined ? undefined : rows[error.index]?.key),
    };
  });
}

/** A doubt about a row that the form does not have belongs to the whole list. */
export function doubtPlace({ field, index }: Doubt, form: TicketForm): Place {
  const rows = field === 'addOns' ? form.addOns : form.lines;
  return placeOf(field, rows.some(({ key }) => key === index) ? index : undefined);
}
