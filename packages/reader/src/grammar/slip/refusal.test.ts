import { expect, it } from 'vitest';
import { read, SLIPS } from '../../../test/transcripts.ts';

const [ATLANTIC] = SLIPS['ALC 6/49 and Atlantic 49 under logos in pieces'];

it.each([
  ['noTicketSeen', ''],
  ['noTicketSeen', 'NORTH STAR REWARDS | MEMBER SINCE 2021 | 6011 2728 1476 0432'],
  ['noTicketSeen', 'ONTARIO TRANSIT | ADULT FARE | 2026-05-09 | $3.30'],
  ['noTicketSeen', 'LOTTARIO | 06-JUN/JUI-2026 | 04 09 17 26 33 41 | ENCORE NOT PLAYED | $1.00'],
  ['receipt', 'GAS BAR | 2026-05-01 14:22 | COFFEE 2.49 | LOTTO MAX 6.00 | EXTRA 1.00 | TOTAL $9.49'],
  ['receipt', 'DÉPANNEUR | LOTTO 6/49 3,00 $ | SOUS-TOTAL | TPS | MERCI'],
  ['receipt', 'LOTTO MAX | VALIDATION SLIP | NOT A WINNER | 12345-0678-9012-3456-07890'],
  ['receipt', 'LOTO-QUÉBEC | LOTTO 6/49 | BILLET NON GAGNANT | 5355 7211 7937 6462'],
  ['receipt', 'ONTARIO 49 | PLAYER RECEIPT | 06-JUN/JUI-2026 | 04 09 17 26 33 41 | $1.00'],
  ['resultsPrintout', 'LOTTO 6/49 | WINNING NUMBERS | SAT MAY09 26 | 04 09 17 26 33 41 | BONUS 45'],
  [
    'resultsPrintout',
    'LOTTO 6/49 | Numéros gagnants du tirage | 2026-05-09 | 04 09 17 26 33 41 | 5 000,00 $',
  ],
  ['resultsPrintout', 'LOTTO 6/49 | Winning numbers for Saturday | 04 09 17 26 33 41 | EXTRA 7302518'],
  ['resultsPrintout', 'LOTTO 6/49 | SAT MAY09 26 | 04 09 17 26 33 41 BONUS 45'],
  ['trainingTicket', ATLANTIC.replace('$5', '$5 | TRAINING MODE - INVALID | NOT FOR SALE')],
  ['trainingTicket', `*** MODE FORMATION *** | ${ATLANTIC}`],
  ['foreignTicket', 'POWERBALL | A. 04 22 31 33 35 QP 41 | SAT MAY02 26 | $2.00'],
  [
    'foreignTicket',
    'MEGA MILLIONS | 04 22 31 33 35 MB 07 | 1 DRAW | FRI AUG23 19 | $2.00 | Play LOTTO today',
  ],
  ['foreignTicket', 'FLORIDA LOTTO | 04 09 17 26 33 41 QP | SAT AUG24 19 | $1.00 | SEE REVERSE'],
  ['foreignTicket', 'A 02 25 36 43 61 *24 | SINGLE DRAW Jun 30 2018 | $2.00'],
  ['foreignTicket', 'N 04 09 17 26 33 | E 02 07 | 2,50 €'],
  ['foreignTicket', 'LOTTO | A 04 09 17 26 33 41 | SAT 09 MAY 26 | £2.00'],
])('refuses as %s: %s', (refusal, transcript) => {
  expect(read(transcript)).toMatchObject({ status: 'notATicket', refusal, tickets: [] });
});

it.each([
  'LOTTO MAX | 0? 1# ?? | ???',
  'L?TT? | QUICK PICK | 04 0 17 2 33 41 | ENCORE',
  '04 09 17 26 33 41 48 | 02 11 19 23 35 44 50',
  'LOTTO MAX | 04 09 17 26 63 71 78 | $6.00',
  'Mise-éclair | Prix du billet 9,00 $ | Signez votre billet',
])('keeps a ticket that is only hard to read: %s', (transcript) => {
  expect(read(transcript)).toMatchObject({ status: 'needsReview', tip: expect.any(String) });
});

it.each([
  'Check winning numbers online',
  'WINNING NUMBERS | 1-800-387-0098',
  'Void if altered',
  'You could be a WINNER',
  'Win a trip to Florida',
  'Keep this receipt to claim a prize',
  'BONUS DRAW',
  'Try DAILY KENO',
  'DAILY GRAND',
  'Add TAG for $1',
  'You could win $100,000',
  'Jouez encore',
  'Must be 19+ to play',
  '© 2026 Atlantic Lottery',
  'RET 104233 TERM 0042117',
  '1042337',
  'Ticket expires one year from draw date',
])('is not misled by the footer %s', (footer) => {
  const { status, tickets } = read(`${ATLANTIC} | ${footer}`);
  expect({ status, tickets }).toEqual({ status: 'ready', tickets: read(ATLANTIC).tickets });
});
