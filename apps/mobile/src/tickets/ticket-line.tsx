import { type DrawCheck, EVERY_GRAND_NUMBER, type TicketDraft } from '@lotto/core';
import type { ReactElement } from 'react';
import { BallRow, Row, Text } from '@/ui';

interface TicketLineProps {
  draft: TicketDraft;
  lineIndex: number;
  /** The draw whose matches are marked. */
  draw?: DrawCheck;
  size?: 'sm' | 'md';
}

export function TicketLine({ draft, lineIndex, draw, size }: TicketLineProps): ReactElement {
  const line = draw?.lines.find((checked) => checked.lineIndex === lineIndex);
  const grandNumber = draft.grandNumbers?.[lineIndex];
  const hasEvery = grandNumber === EVERY_GRAND_NUMBER;
  const usesBonus = line?.bonusMatched && draft.gameCode !== 'DGRAND';
  return (
    <Row wrap gap="xs">
      <BallRow
        game={draft.gameCode}
        size={size}
        numbers={draft.lines?.[lineIndex] ?? []}
        matched={line?.matched}
        matchedBonus={usesBonus ? draw?.draw?.bonus : undefined}
        extra={hasEvery ? undefined : grandNumber}
        extraMatched={line?.bonusMatched}
      />
      {hasEvery && <Text variant="label">+ 1–7</Text>}
    </Row>
  );
}
