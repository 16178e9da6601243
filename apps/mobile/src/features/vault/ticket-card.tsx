import type { DrawCheck } from '@lotto/core';
import SearchCheck from 'lucide-react-native/icons/search-check';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCommonText } from '@/i18n';
import {
  type CheckedTicket,
  openTicket,
  SamplePill,
  showSaveFailure,
  TicketLine,
  useTicketActions,
  useWording,
} from '@/tickets';
import {
  type Action,
  ActionMenu,
  Column,
  GameName,
  Row,
  radius,
  SwipeRow,
  space,
  Text,
  Touchable,
  useTheme,
} from '@/ui';
import { checkNow } from './check-now';
import { Perforation } from './perforation';
import { useText } from './strings';
import { VerdictStub } from './verdict-stub';

const LINES_SHOWN = 2;

/** Matches are marked only where it is plain which draw they belong to. */
function markedDraw({ check }: CheckedTicket): DrawCheck | undefined {
  if (check?.draws.length === 1) return check.draws[0];
  const winning = check?.draws.filter(({ verdict }) => verdict === 'won');
  return winning?.length === 1 ? winning[0] : undefined;
}

function TicketBody({ ticket }: { ticket: CheckedTicket }): ReactElement {
  const t = useText();
  const common = useCommonText();
  const { draft } = ticket.body;
  const draw = markedDraw(ticket);
  const lineIndexes = [...(draft.lines ?? []).keys()];
  const winning = draw?.prizes.flatMap(({ lineIndex }) => lineIndex ?? []) ?? [];
  const shown = [...new Set([...winning, ...lineIndexes])].slice(0, LINES_SHOWN).sort((a, b) => a - b);
  const hidden = lineIndexes.length - shown.length;
  const addOns = new Set(
    draft.addOns?.filter(({ played }) => played).map(({ gameCode }) => common(gameCode)),
  );
  const extras = [...(hidden > 0 ? [t('moreLines', { count: hidden })] : []), ...addOns];
  return (
    <Column style={{ padding: space.lg, paddingTop: space.md }}>
      <Row wrap justify="space-between" gap="xs">
        <Row wrap>
          {draft.gameCode && <GameName game={draft.gameCode} />}
          <SamplePill ticket={ticket} />
        </Row>
        <Text variant="caption" tone="muted">
          {useWording().dates(draft)}
        </Text>
      </Row>
      {shown.map((lineIndex, position) => (
        <TicketLine key={position} draft={draft} lineIndex={lineIndex} draw={draw} size="sm" />
      ))}
      {extras.length > 0 && (
        <Text variant="caption" tone="muted">
          + {extras.join(' + ')}
        </Text>
      )}
    </Column>
  );
}

export const TicketCard = memo(function TicketCard({ ticket }: { ticket: CheckedTicket }): ReactElement {
  const { colors } = useTheme();
  const t = useText();
  const words = useWording();
  const { edit, playAgain, claim, remove } = useTicketActions(ticket);
  const check: Action = {
    label: t('check'),
    icon: SearchCheck,
    onPress: () => checkNow(ticket).catch(showSaveFailure),
  };
  const actions = [check, ...(claim ? [claim] : []), playAgain, edit, remove];
  return (
    <SwipeRow swipeRight={check} swipeLeft={[edit, remove]}>
      <Touchable
        label={words.sentence(ticket)}
        onPress={() => openTicket(ticket)}
        accessibilityActions={actions.map(({ label }) => ({ name: label, label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          actions.find(({ label }) => label === nativeEvent.actionName)?.onPress()
        }
        style={{ borderRadius: radius.md, backgroundColor: colors.surface, overflow: 'hidden' }}
      >
        <VerdictStub ticket={ticket} />
        <Perforation />
        <TicketBody ticket={ticket} />
        <View
          style={[
            StyleSheet.absoluteFill,
            { borderRadius: radius.md, borderWidth: 1, borderColor: colors.line, pointerEvents: 'none' },
          ]}
        />
      </Touchable>
      <View style={{ position: 'absolute', top: 6, right: space.xs }}>
        <ActionMenu name={words.ticket(ticket.body.draft)} actions={actions} />
      </View>
    </SwipeRow>
  );
});
