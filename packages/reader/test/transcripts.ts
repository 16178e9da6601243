import type { Ticket } from '@lotto/core';
import { type Page, type ParseOptions, parsePage } from '../src/grammar/index.ts';

/** Rows are separated by `|`. */
export const pageOf = (transcript: string): Page => ({
  rows: transcript.split('|').map((text) => ({ text: text.trim() })),
});

export const read = (transcript: string, options?: ParseOptions) =>
  parsePage(pageOf(transcript), options).reading;

export const MAX_ROWS = '04 09 17 26 33 41 48 | 02 11 19 23 35 44 50 | 07 08 21 30 36 45 49';
export const MAX_LINES = [
  [4, 9, 17, 26, 33, 41, 48],
  [2, 11, 19, 23, 35, 44, 50],
  [7, 8, 21, 30, 36, 45, 49],
];
export const FOUR_MAX_ROWS = `${MAX_ROWS} | 01 13 22 27 38 46 52`;
const FOUR_MAX_LINES = [...MAX_LINES, [1, 13, 22, 27, 38, 46, 52]];
const SIX = [4, 9, 17, 26, 33, 41];
const OTHER_SIX = [5, 12, 20, 28, 37, 49];

const ticket = (gameCode, region, firstDrawDate, lines, rest = {}): Ticket => ({
  gameCode,
  region,
  firstDrawDate,
  drawCount: 1,
  lines,
  addOns: [],
  ...rest,
});
const digits = (gameCode, digits, played = true) => ({ gameCode, digits, played });
const set = (gameCode, numbers, played = true) => ({ gameCode, numbers, played });
const raffle = (stem, count) =>
  Array.from({ length: count }, (_, at) => `${stem}-${`${at + 1}`.padStart(2, '0')}`);

/** Slips with made-up numbers, and the tickets that each holds. */
export const SLIPS = {
  'OLG Lotto Max with a part of its logo and stray letters': [
    `PRINTED/IMPRIMÉ 09:14:52 AM ET | Lotto | 20-MAY/MAI-2025 | QUICK PICK / MISE-ÉCLAIR | ${MAX_ROWS} | $6.00 |
     ENCORE ENCORE | OL7302518 | ENCORE | PLAYED | Ticket No. Billet | 12345-0678-9012-3456-07890`,
    [ticket('LMAX', 'ON', '2025-05-20', MAX_LINES, { addOns: [digits('ENCORE', '7302518')] })],
  ],
  'OLG 6/49 over several draws, with a date of sale and Encores side by side': [
    `PRINTED/IMPRIMÉ 02-JUN/JUI-2026 09:14:52 | LOTTO 6/49 | 4 DRAWS/TIRAGES | WED/MER 03-JUN/JUI-2026 TO |
     SAT/SAM 13-JUN/JUI-2026 | CLASSIC DRAW / TIRAGE CLASSIQUE | A. 04 09 17 26 33 41 | B. 05 12 20 28 37 49 |
     GOLD BALL DRAW / TIRAGE BOULE D'OR | 01234567-01 01234567-02 | ENCORE PLAYED/JOUÉ | 0068130 7302518 |
     TOTAL $32.00 | Play smart 1-866-531-2600`,
    [
      ticket('L649', 'ON', '2026-06-03', [SIX, OTHER_SIX], {
        drawCount: 4,
        raffleNumbers: raffle('01234567', 2),
        addOns: [digits('ENCORE', '0068130'), digits('ENCORE', '7302518')],
      }),
    ],
  ],
  'OLG Ontario 49 with a number printed for an Encore not played': [
    'ONTARIO 49 | 03-JUN/JUI-2026 | 1) 04 09 17 26 33 41 | ENCORE | 7302518 | NOT PLAYED / NON JOUÉ | $1.00',
    [ticket('ON49', 'ON', '2026-06-03', [SIX], { addOns: [digits('ENCORE', '7302518', false)] })],
  ],
  'OLG combination play with a range of Gold Ball numbers': [
    `LOTTO 6/49 | COMBINATION PLAY | 06-JUN/JUI-2026 | 04 09 17 26 33 41 48 | GOLD BALL DRAW | 12345678-01 | TO |
     12345678-07 | ENCORE - NOT PLAYED | $21.00`,
    [
      ticket('L649', 'ON', '2026-06-06', [MAX_LINES[0]], {
        combination: true,
        raffleNumbers: raffle('12345678', 7),
      }),
    ],
  ],
  'OLG free play with a paid Encore': [
    `LOTTO MAX | FREE PLAY / JEU GRATUIT | 02-JUN/JUI-2026 | ${FOUR_MAX_ROWS} | ENCORE 7302518 PLAYED | $1.00`,
    [
      ticket('LMAX', 'ON', '2026-06-02', FOUR_MAX_LINES, {
        freePlay: true,
        addOns: [digits('ENCORE', '7302518')],
      }),
    ],
  ],
  'OLG lines entered in both games': [
    'LOTTO 6/49 | ONTARIO 49 | 06-JUN/JUI-2026 | 04 09 17 26 33 41 | GOLD BALL 12345678-01 | $4.00',
    [
      ticket('L649', 'ON', '2026-06-06', [SIX], { raffleNumbers: ['12345678-01'] }),
      ticket('ON49', 'ON', '2026-06-06', [SIX]),
    ],
  ],
  'WCLC Lotto Max under a stray heading, with a serial that holds seven digits': [
    `Ontario | LOTTO MAX | 1 DRAW | FRI MAR06 26 | 40-1234-5678901-234-00 | QUICK PICK | 04 09 17 26 33 41 48 |
     02 11 19 23 35 44 50 QP | 07 08 21 30 36 45 49 9P | EXTRA | 7302518 | ENTERED | SEE REVERSE | 6.00 | SYSTD 1234`,
    [ticket('LMAX', 'WEST', '2026-03-06', MAX_LINES, { addOns: [digits('WEXTRA', '7302518')] })],
  ],
  'WCLC Western Max known only by its price': [
    `NAX | 4DRAWS | TUEMAY1226-FRIMAY2226 | 40-1234-5678901-234-00 | 04091726334148QP | 02111923354450QP |
     07082130364549QP | EXTRA NOT ENTERED | $8.00 | Next LOTTO MAX jackpot $70 MILLION`,
    [ticket('WMAX', 'WEST', '2026-05-12', MAX_LINES, { drawCount: 4 })],
  ],
  'WCLC 6/49 and Western 649 with the second logo unread': [
    `LOTTO 6/49 | SAT JUN06 26 | 04 09 17 26 33 41 QP | GOLD BALL DRAW | 12345678-01 | QUICK PICK |
     05 12 20 28 37 49 QP | EXTRA 7302518 ENTERED | $5.00`,
    [
      ticket('L649', 'WEST', '2026-06-06', [SIX], {
        raffleNumbers: ['12345678-01'],
        addOns: [digits('WEXTRA', '7302518')],
      }),
      ticket('W649', 'WEST', '2026-06-06', [OTHER_SIX]),
    ],
  ],
  'WCLC Daily Grand with a column of Grand Numbers and a count alone': [
    `DAILY GRAND | 25 DRAWS | MON JUL13 26 | GN | 02 08 19 28 46 07 | 01 02 03 04 05 06 | EXTRA NOT ENTERED |
     $150.00 | $1,000 A DAY FOR LIFE`,
    [
      ticket(
        'DGRAND',
        'WEST',
        '2026-07-13',
        [
          [2, 8, 19, 28, 46],
          [1, 2, 3, 4, 5],
        ],
        { drawCount: 25, grandNumbers: [7, 6] },
      ),
    ],
  ],
  'BCLC Lotto Max with one Extra bought and one not': [
    `Lotto | Tue Jun 02, 2026 | ${FOUR_MAX_ROWS} | eytra | 18 - 42 - 67 - 93 - YES | 02 - 33 - 39 - 48 - NO | $7.00`,
    [
      ticket('LMAX', 'BC', '2026-06-02', FOUR_MAX_LINES, {
        addOns: [set('BCEXTRA', [18, 42, 67, 93]), set('BCEXTRA', [2, 33, 39, 48], false)],
      }),
    ],
  ],
  'BCLC 6/49 combination known by its price, with an Extra that looks like a date': [
    `649 | Sat Jun 06, 2026 | Line 1: 04 09 17 26 33 41 48 | Gold Ball Draw No. 12345678-01 - 12345678-07 | extra |
     02-11-26- 48-YES | $22.00 | Tonight $20M`,
    [
      ticket('L649', 'BC', '2026-06-06', [MAX_LINES[0]], {
        combination: true,
        raffleNumbers: raffle('12345678', 7),
        addOns: [set('BCEXTRA', [2, 11, 26, 48])],
      }),
    ],
  ],
  'BCLC BC/49 combination of five, over a range with no count': [
    'BC/49 | FROM Sep 9, 2026 TO Sep 16, 2026 | 04 09 17 26 33 | extra 18 42 67 93 NO | TOTAL | $132.00',
    [
      ticket('BC49', 'BC', '2026-09-09', [SIX.slice(0, 5)], {
        drawCount: 3,
        combination: true,
        addOns: [set('BCEXTRA', [18, 42, 67, 93], false)],
      }),
    ],
  ],
  'Loto-Québec Lotto Max with joined lines, a spaced Extra and the date twice': [
    `LOTTO MAX | Tirage 2026-01-23 | 04091726334148 | 0211 1923 354450 | 07082130364549 | Extra 2026-01-23 |
     7 3 0 2 5 1 8 | Prix du billet 6,00 $ | Signez votre billet | 5355 7211 7937 6462`,
    [ticket('LMAX', 'QC', '2026-01-23', MAX_LINES, { addOns: [digits('QCEXTRA', '7302518')] })],
  ],
  'Loto-Québec Grande Vie with the Grand Number on a row of its own': [
    `GRANDE VIE | 2 TIRAGES | du lundi 7 septembre 2026 au jeudi 10 septembre 2026 | Mise-éclair | 01 06 20 43 49 |
     GRAND NUMÉRO | 01 | Extra : NON | Prix du billet | 6,00 $`,
    [ticket('DGRAND', 'QC', '2026-09-07', [[1, 6, 20, 43, 49]], { drawCount: 2, grandNumbers: [1] })],
  ],
  'Loto-Québec 6/49 and Québec 49, each with its own price': [
    `LOTO-QUÉBEC | LOTTO 6/49 | 2026-05-09 | 04 09 17 26 33 41 | TIRAGE BOULE D'OR | 12345678-01 | 3,00 $ | QUÉBEC 49 |
     05 12 20 28 37 49 | 1,00 $ | Extra OUI | 0 5 8 8 4 3 5 | Total 5,00 $ | Vendu le 2026-05-06`,
    [
      ticket('L649', 'QC', '2026-05-09', [SIX], {
        raffleNumbers: ['12345678-01'],
        addOns: [digits('QCEXTRA', '0588435')],
      }),
      ticket('QC49', 'QC', '2026-05-09', [OTHER_SIX]),
    ],
  ],
  'Loto-Québec Québec Max': [
    `QUÉBEC MAX | mardi 20 janvier 2026 | ${MAX_ROWS} | Prix du billet 2,00 $`,
    [ticket('QCMAX', 'QC', '2026-01-20', MAX_LINES)],
  ],
  'ALC 6/49 and Atlantic 49 under logos in pieces': [
    `649 | RETAILER PLAY | 08 April/avril 2017 | MAIN DRAW/TIRAGE PRINCIPAL | 04 09 17 26 33 41 | GUARANTEED PRIZE DRAW |
     TIRAGE LOT GARANTI | 12345678-01 | 49 | Atlantic | Atlantique | MAIN DRAW/TIRAGE PRINCIPAL | 05 12 20 28 37 49 |
     GUARANTEED PRIZE DRAW | TIRAGE LOT GARANTI | A1234567-01 | TẤC | 730251 | $5 | 2 111 1100 00000 |
     It's your ticket. Sign It`,
    [
      ticket('L649', 'ATL', '2017-04-08', [SIX], {
        raffleNumbers: ['12345678-01'],
        addOns: [digits('TAG', '730251')],
      }),
      ticket('ATL49', 'ATL', '2017-04-08', [OTHER_SIX], { raffleNumbers: ['A1234567-01'] }),
    ],
  ],
  'ALC Lotto Max with Twist and TAG': [
    `LOTTO MAX | 03 February/février 2026 | Insta Pik | ${MAX_ROWS} | TWIST | 03 10 15 24 31 40 47 | TAG | 093065 | $7`,
    [
      ticket('LMAX', 'ATL', '2026-02-03', MAX_LINES, {
        addOns: [set('TWIST', [3, 10, 15, 24, 31, 40, 47]), digits('TAG', '093065')],
      }),
    ],
  ],
  'ALC Atlantic 49 with a short range whose A was read as 4': [
    `ATLANTIC 49 | 29 August/août 2026 | 04 09 17 26 33 41 | 05 12 20 28 37 49 | GUARANTEED PRIZE DRAW |
     47168839-01 TO 02 | $2 | Check the winning numbers at alc.ca | Subject to validation by the corporation`,
    [ticket('ATL49', 'ATL', '2026-08-29', [SIX, OTHER_SIX], { raffleNumbers: raffle('A7168839', 2) })],
  ],
} satisfies Record<string, [string, Ticket[]]>;
