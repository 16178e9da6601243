import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useEffect } from 'react';
import { openTicket, SamplePill, STATUS_LOOKS, useCheckedTicket, useWording } from '@/tickets';
import { announce, Column, Icon, Row, radius, space, Text, Touchable, toneColors, useTheme } from '@/ui';

/** One ticket's verdict in brief, for the Scanner. It is spoken as soon as it is known. */
export function VerdictRow({ ticketId }: { ticketId: string }): ReactElement | null {
  const ticket = useCheckedTicket(ticketId);
  const words = useWording();
  const { colors } = useTheme();
  const sentence = ticket && ticket.status !== 'checking' ? words.sentence(ticket) : undefined;
  useEffect(() => {
    if (sentence) announce(sentence);
  }, [sentence]);
  if (!ticket) return null;

  const { tone, icon } = STATUS_LOOKS[ticket.status];
  const { ink, fill } = toneColors(colors, tone);
  const { headline, details } = words.verdict(ticket);
  return (
    <Touchable
      label={sentence ?? headline}
      onPress={() => openTicket(ticket)}
      style={{ padding: space.md, borderRadius: radius.md, backgroundColor: fill }}
    >
      <Row gap="md">
        <Icon icon={icon} size={22} color={ink} />
        <Column grow gap="xxs">
          <Row wrap>
            <Text variant="heading" color={ink}>
              {headline}
            </Text>
            <SamplePill ticket={ticket} />
          </Row>
          {tone === 'warning' && <Text variant="label">{details[0]}</Text>}
          <Text variant="caption">{words.ticket(ticket.body.draft)}</Text>
        </Column>
        <Icon icon={ChevronRight} color={ink} />
      </Row>
    </Touchable>
  );
}
