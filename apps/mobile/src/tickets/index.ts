export { editTicket, openTicket, useTicketActions } from './actions';
export { setClaimed } from './claims';
export { MissingTicket } from './missing-ticket';
export { SamplePill } from './sample-pill';
export { saveFailureMessage, showSaveFailure } from './save-failure';
export { STATUS_LOOKS } from './status-look';
export {
  checkedTicketsAtom,
  checkTicketNow,
  dismissCorrection,
  loadCheckedTickets,
  useCheckedTicket,
  useCheckedTickets,
} from './store';
export { TicketLine } from './ticket-line';
export type { CheckedTicket, Correction, DrawWin, TicketStatus, Winnings } from './types';
export { isPartlyKnown, sumWinnings, unclaimedWins } from './winnings';
export { currentWording, useWording, type Wording } from './wording';
