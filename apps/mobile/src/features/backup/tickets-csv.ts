import { type AddOnEntry, easternDay, isValidTicket, type Language, ticketCostCents } from '@lotto/core';
import Papa from 'papaparse';
import { mapInSlices } from '@/data/slices';
import { currentLanguage, useCommonText } from '@/i18n';
import { type CheckedTicket, currentWording, sumWinnings } from '@/tickets';
import { useText } from './strings';

// A spreadsheet set to French reads the comma as the decimal mark.
const DIALECTS: Record<Language, { delimiter: string; decimalMark: string }> = {
  en: { delimiter: ',', decimalMark: '.' },
  fr: { delimiter: ';', decimalMark: ',' },
};

/** Without it, Excel does not read the file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';

const COLUMNS = [
  'game',
  'region',
  'firstDraw',
  'draws',
  'lines',
  'raffleNumbers',
  'addOns',
  'cost',
  'verdict',
  'cashWon',
  'freePlays',
  'added',
] as const;

type Cells = Record<(typeof COLUMNS)[number], string | number | undefined>;

function dollars(cents: number): string {
  return (cents / 100).toFixed(2).replace('.', DIALECTS[currentLanguage()].decimalMark);
}

function numbersText(numbers: number[]): string {
  return numbers.map((number) => String(number).padStart(2, '0')).join(' ');
}

/** The name in front keeps a spreadsheet from dropping leading zeros. */
function addOnText({ gameCode, digits, numbers = [], played }: AddOnEntry): string {
  const entry = `${useCommonText.now(gameCode)} ${digits ?? numbersText(numbers)}`;
  return played ? entry : useText.now('notPlayed', { entry });
}

function cellsOf(ticket: CheckedTicket): Cells {
  const { draft, createdAt } = ticket.body;
  const common = useCommonText.now;
  const { headline, details } = currentWording().verdict(ticket);
  // A zero would say that the ticket lost, so the cell stays empty until that is known.
  const won = ticket.status === 'won' || ticket.status === 'noPrize' ? sumWinnings(ticket.wins) : undefined;
  const hasUncountedPrize = won && (won.amountPending || won.annuities.length > 0);
  const lines = draft.lines?.map((line, index) => {
    const grandNumber = draft.grandNumbers?.[index];
    return numbersText(line) + (grandNumber === undefined ? '' : ` + ${grandNumber}`);
  });
  return {
    game: draft.gameCode && common(draft.gameCode),
    region: draft.region && common(draft.region),
    firstDraw: draft.firstDrawDate,
    draws: draft.drawCount,
    lines: lines?.join(' | '),
    raffleNumbers: draft.raffleNumbers?.join(' | '),
    addOns: draft.addOns?.map(addOnText).join(' | '),
    cost: isValidTicket(draft) ? dollars(ticketCostCents(draft)) : undefined,
    verdict: [headline, ...details].join('. '),
    cashWon: won && (won.cashCents > 0 || !hasUncountedPrize) ? dollars(won.cashCents) : undefined,
    freePlays: won?.freePlays,
    added: easternDay(new Date(createdAt)),
  };
}

/** One row for each ticket, in the app's language. */
export async function formatTicketsCsv(tickets: CheckedTicket[]): Promise<string> {
  const { delimiter } = DIALECTS[currentLanguage()];
  // The library's own pattern misses a formula that spans lines or follows a space.
  const line = (cells: unknown[]): string =>
    Papa.unparse([cells], { delimiter, escapeFormulae: /^[\t\r]|^\s*[=+\-@]/ });
  const rows = await mapInSlices(tickets, (ticket) => {
    const cells = cellsOf(ticket);
    return line(COLUMNS.map((column) => cells[column]));
  });
  return `${BYTE_ORDER_MARK}${[line(COLUMNS.map((column) => useText.now(column))), ...rows].join('\r\n')}\r\n`;
}
