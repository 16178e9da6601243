import {
  type AddOnEntry,
  type Doubt,
  type DoubtCause,
  GAMES,
  type Reading,
  type RefusalCause,
  type RetakeTip,
  type Ticket,
  type TicketDraft,
} from '@lotto/core';
import { MAX_PHOTO_BYTES, MAX_PHOTO_PIXELS } from '@lotto/reader';

const REFUSALS: Record<RefusalCause, string> = {
  noTicketSeen: 'No lottery ticket was found in this photo.',
  foreignTicket: 'This is not a Canadian lottery ticket.',
  receipt: 'This is a receipt or a validation slip, not a ticket.',
  resultsPrintout: 'This is a printout of winning numbers, not a ticket.',
  trainingTicket: 'This is a training ticket, which is not valid for a draw.',
};

const TIPS: Record<RetakeTip, string> = {
  moreLight: 'Take it again in more light.',
  holdSteady: 'Take it again, holding the camera steady.',
  showWholeTicket: 'Take it again with the whole ticket in view.',
  moveCloser: 'Take it again from closer.',
  flatten: 'Flatten the ticket and take it again.',
};

const DOUBTS: Record<DoubtCause, string> = {
  missing: 'not found',
  unclear: 'hard to read',
  ambiguous: 'can be read in more than one way',
  breaksRules: "breaks the game's rules",
  lineMayBeMissing: 'one may be missing',
  totalDisagrees: 'does not agree with the printed total',
};

const FIELDS: Record<keyof Ticket, string> = {
  gameCode: 'game',
  region: 'region',
  firstDrawDate: 'draw date',
  drawCount: 'number of draws',
  lines: 'line',
  combination: 'combination play',
  grandNumbers: 'Grand Number',
  raffleNumbers: 'Gold Ball or guaranteed-prize number',
  addOns: 'add-on',
  freePlay: 'free play',
};

/** Why a reading holds no ticket. */
export function describeFailure({ unreadable, refusal }: Reading): string {
  switch (unreadable?.cause) {
    case 'empty':
      return 'The file is empty.';
    case 'notAnImage':
      return unreadable.format
        ? `This is a ${unreadable.format} file, not a photo.`
        : 'This file is not a photo.';
    case 'corrupt':
      return 'The photo is damaged or incomplete.';
    case 'tooLarge':
      return `The photo is over ${MAX_PHOTO_BYTES / 2 ** 20} MB or ${MAX_PHOTO_PIXELS / 1e6} megapixels.`;
    case 'unsupportedFormat':
      return `${unreadable.format} photos cannot be read here. Save it as JPEG or PNG.`;
    case undefined:
      return REFUSALS[refusal ?? 'noTicketSeen'];
  }
}

export function describeDoubt({ field, index, cause, raw }: Doubt): string {
  const place = index === undefined ? '' : ` ${index + 1}`;
  return `${FIELDS[field]}${place}: ${DOUBTS[cause]}${raw ? ` (read as "${raw}")` : ''}`;
}

const spaced = (numbers: number[]): string => numbers.map((number) => `${number}`.padStart(2, '0')).join(' ');

function describeAddOn({ gameCode, digits, numbers = [], played }: AddOnEntry): string {
  return [GAMES[gameCode].name.en, digits ?? spaced(numbers), played ? '' : '(not played)']
    .filter(Boolean)
    .join(' ');
}

function describeTicket(ticket: TicketDraft): string[] {
  const { gameCode, drawCount = 1, firstDrawDate = 'date unknown', grandNumbers = [] } = ticket;
  const heading = [
    gameCode ? GAMES[gameCode].name.en : 'Unknown game',
    ticket.region,
    drawCount > 1 ? `${drawCount} draws from ${firstDrawDate}` : firstDrawDate,
    ticket.combination && 'combination play',
    ticket.freePlay && 'free play',
  ];
  const details = [
    ...(ticket.lines ?? []).map(
      (line, index) => spaced(line) + (grandNumbers[index] ? `  GN ${grandNumbers[index]}` : ''),
    ),
    ...(ticket.raffleNumbers ?? []),
    ...(ticket.addOns ?? []).map(describeAddOn),
  ];
  return [heading.filter(Boolean).join(', '), ...details.map((detail) => `  ${detail}`)];
}

export function describeReading(reading: Reading): string {
  if (reading.status === 'notATicket' || reading.status === 'unreadable') return describeFailure(reading);
  return [
    reading.status === 'ready' ? 'ready' : 'needs review',
    ...reading.tickets.flatMap(describeTicket),
    ...reading.doubts.map((doubt) => `Check ${describeDoubt(doubt)}`),
    ...(reading.tip ? [TIPS[reading.tip]] : []),
  ].join('\n  ');
}
