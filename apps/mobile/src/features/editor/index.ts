export { formatNumbers } from './form';
export { NumbersField } from './numbers-field';
export { formatRaffleNumbers, parseRaffleNumbers } from './raffle-text';
