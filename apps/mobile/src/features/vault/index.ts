export { OpenTickets } from './open-tickets';
