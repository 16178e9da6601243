import { type Day, type Draw, type GameCode, type PrizeRow, prizeTable } from '@lotto/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFormat } from '@/i18n';
import { useWording } from '@/tickets/wording';
import { Column, Row, space, Text, useTheme } from '@/ui';
import { useText } from '../strings';

interface PrizeTableProps {
  /** Names the list for screen readers. */
  label: string;
  game: GameCode;
  date: Day;
  draw: Draw | undefined;
}

/** Every tier, best first. It goes inside a flush Card. */
export function PrizeTable({ label, game, date, draw }: PrizeTableProps): ReactElement {
  const [t, format, wording, { colors }] = [useText(), useFormat(), useWording(), useTheme()];

  function prizeOf({ prize, winners }: PrizeRow): string {
    if (prize.kind === 'doubtful') return t('askRetailer');
    if (prize.kind === 'poolShare') return t(winners === 0 ? 'notWon' : 'poolShare');
    return wording.prize(prize);
  }

  return (
    <View role="list" aria-label={label}>
      {prizeTable(game, date, draw).map((row, position) => (
        <Row
          key={row.key}
          role="listitem"
          wrap
          justify="space-between"
          gap="xs"
          style={{
            paddingHorizontal: space.lg,
            paddingVertical: space.sm,
            borderTopWidth: position === 0 ? 0 : 1,
            borderTopColor: colors.line,
          }}
        >
          <Column gap="xxs" style={{ flexShrink: 1 }}>
            <Text>{wording.tier(game, row.key, date)}</Text>
            {row.winners !== undefined && (
              <Text variant="caption" tone="muted">
                {row.winners === 0
                  ? t('noWinners')
                  : t('winners', { count: row.winners, winners: format.number(row.winners) })}
              </Text>
            )}
          </Column>
          <Text variant="strong" style={{ marginLeft: 'auto', textAlign: 'right' }}>
            {prizeOf(row)}
          </Text>
        </Row>
      ))}
    </View>
  );
}
