import type { ReactElement } from 'react';
import { type CheckedTicket, STATUS_LOOKS, useWording } from '@/tickets';
import { Column, Icon, Row, space, Text, TOUCH_TARGET, toneColors, useTheme } from '@/ui';

/** The top of a card. It leaves room for the card's menu button. */
export function VerdictStub({ ticket }: { ticket: CheckedTicket }): ReactElement {
  const { headline, details } = useWording().verdict(ticket);
  const { tone, icon } = STATUS_LOOKS[ticket.status];
  const { ink, fill } = toneColors(useTheme().colors, tone);
  return (
    <Row
      gap="md"
      style={{
        minHeight: 56,
        backgroundColor: fill,
        paddingVertical: space.md,
        paddingLeft: space.lg,
        paddingRight: TOUCH_TARGET + space.xs,
      }}
    >
      <Icon icon={icon} size={22} color={ink} />
      <Column grow gap="xxs">
        <Text variant="heading" color={ink}>
          {headline}
        </Text>
        {details.length > 0 && <Text variant="caption">{details.join(' · ')}</Text>}
      </Column>
    </Row>
  );
}
