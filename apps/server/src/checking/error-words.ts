import {
  ADD_ON_CODES,
  type FieldRef,
  GAMES,
  MAIN_GAME_CODES,
  REGIONS,
  type TicketError,
  type TicketProblem,
} from '@lotto/core';

const FIELDS: Record<FieldRef['field'], { name: string; form: string }> = {
  gameCode: { name: 'gameCode', form: `one of ${MAIN_GAME_CODES.join(', ')}` },
  region: { name: 'region', form: `one of ${REGIONS.join(', ')}` },
  firstDrawDate: { name: 'firstDrawDate', form: 'a date written YYYY-MM-DD' },
  drawCount: { name: 'drawCount', form: 'a whole number' },
  lines: { name: 'line', form: 'lists of numbers, as in [[4, 9, 17, 23, 31, 45]]' },
  combination: { name: 'combination', form: 'true or false' },
  grandNumbers: { name: 'Grand Number', form: 'one number for each line' },
  raffleNumbers: { name: 'raffle number', form: 'text, as in ["12345678-01"]' },
  addOns: {
    name: 'add-on',
    form: `a list, each with "gameCode" (${ADD_ON_CODES.join(', ')}), "digits" or "numbers", and "played" (true or false)`,
  },
  freePlay: { name: 'freePlay', form: 'true or false' },
};

export function describeField({ field, index }: FieldRef): string {
  return index === undefined ? field : `${FIELDS[field].name} ${index + 1}`;
}

export function describeProblem(problem: TicketProblem, form = ''): string {
  switch (problem.code) {
    case 'missing':
      return `This is missing. Give ${form}.`;
    case 'malformed':
    case 'notADate':
      return `Give ${form}.`;
    case 'wrongCount':
      return `Pick exactly ${problem.values.expected} numbers, not ${problem.values.actual}.`;
    case 'wrongCombinationSize':
      return `A combination has ${problem.values.min} to ${problem.values.max} numbers, not ${problem.values.actual}.`;
    case 'outOfRange':
      return `${problem.values.number} is not a whole number from 1 to ${problem.values.max}.`;
    case 'repeatedNumber':
      return `${problem.values.number} appears twice.`;
    case 'tooMany':
      return `Give at most ${problem.values.max}.`;
    case 'notSoldInRegion':
      return `${GAMES[problem.values.gameCode].name.en} is not sold in region ${problem.values.region}.`;
    case 'notForThisGame':
      return `This is not part of a ${GAMES[problem.values.gameCode].name.en} ticket.`;
    case 'beforeFirstDraw':
      return `${GAMES[problem.values.gameCode].name.en} had no draw before ${problem.values.first}.`;
    case 'notADrawDay':
      return `${GAMES[problem.values.gameCode].name.en} had no draw that day. The next was on ${problem.values.next}.`;
    case 'wrongDigits':
      return `Give exactly ${problem.values.expected} digits, in quotes so that leading zeros are kept.`;
    case 'badRaffleNumber':
      return `Write it as in ${problem.values.example}.`;
  }
}

export function describeTicketError(error: TicketError): string {
  return `${describeField(error)}: ${describeProblem(error, FIELDS[error.field].form)}`;
}
