import type { TicketDraft } from '@lotto/core';

interface Paper {
  draft: TicketDraft;
  paperId?: string;
}

function printedOn({
  gameCode,
  firstDrawDate,
  drawCount,
  lines,
  grandNumbers,
  raffleNumbers,
  addOns,
}: TicketDraft): string {
  const entries = addOns?.map(({ digits, numbers }) => digits ?? numbers);
  return JSON.stringify([
    gameCode,
    firstDrawDate,
    drawCount,
    lines,
    grandNumbers ?? [],
    raffleNumbers ?? [],
    entries ?? [],
  ]);
}

export function haveSameSerial(a: Paper, b: Paper): boolean {
  return a.paperId !== undefined && a.paperId === b.paperId && a.draft.gameCode === b.draft.gameCode;
}

/** Two papers with the same picks differ in their serials, and in any numbers that the terminal chose. */
export function mayBeSamePaper(a: Paper, b: Paper): boolean {
  if (haveSameSerial(a, b)) return true;
  if (a.draft.firstDrawDate !== b.draft.firstDrawDate || printedOn(a.draft) !== printedOn(b.draft))
    return false;
  // Equal machine-picked numbers outweigh serials that differ, since a serial is easily misread.
  const hasMachinePicks = Boolean(a.draft.raffleNumbers?.length || a.draft.addOns?.length);
  return hasMachinePicks || !a.paperId || !b.paperId;
}
