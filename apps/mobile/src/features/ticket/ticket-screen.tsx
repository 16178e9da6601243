import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { VerdictStub } from '@/features/vault/verdict-stub';
import { celebrate } from '@/features/win';
import { useCommonText, useFormat } from '@/i18n';
import {
  type CheckedTicket,
  checkTicketNow,
  dismissCorrection,
  MissingTicket,
  SamplePill,
  showSaveFailure,
  useCheckedTicket,
  useTicketActions,
  useWording,
} from '@/tickets';
import { ActionMenu, announce, Button, Card, goBack, LoadingCards, Notice, Screen, Text } from '@/ui';
import { DrawSection } from './draw-section';
import { PrizeList } from './prize-list';
import { SettleSection } from './settle-section';
import { useText } from './strings';

function TicketDetail({ ticket }: { ticket: CheckedTicket }): ReactElement {
  const [t, common, format, wording] = [useText(), useCommonText(), useFormat(), useWording()];
  const { edit, playAgain, claim, remove } = useTicketActions(ticket, goBack);
  const { id, body, check, correction, status } = ticket;
  const { draft } = body;
  const focused = useIsFocused();
  const sentence = wording.sentence(ticket);
  useEffect(() => {
    if (focused) announce(sentence);
  }, [focused, sentence]);
  useEffect(() => {
    if (focused) celebrate(ticket).catch(showSaveFailure);
  }, [focused, ticket]);

  const title = draft.gameCode ? common(draft.gameCode) : t('title');
  const inWords = check && format.largeMoneyInWords(check.cashCents);
  return (
    <Screen
      back
      title={title}
      subtitle={wording.dates(draft)}
      actions={<ActionMenu name={title} actions={[edit, playAgain, remove]} />}
    >
      <SamplePill ticket={ticket} />
      <Card flush>
        <VerdictStub ticket={ticket} />
      </Card>
      {inWords && <Text tone="muted">{inWords}</Text>}
      {correction && (
        <Notice tone="warning" message={t('corrected', { date: format.day(correction.date) })}>
          <Button compact variant="quiet" label={common('dismiss')} onPress={() => dismissCorrection(id)} />
        </Notice>
      )}
      {status === 'needsReview' && <Button label={t('editTicket')} onPress={edit.onPress} />}
      {status === 'couldNotCheck' && <Button label={common('retry')} onPress={() => checkTicketNow(id)} />}
      {check && check.prizes.length > 0 && <PrizeList draft={draft} prizes={check.prizes} />}
      {claim && <Button label={claim.label} icon={claim.icon} onPress={claim.onPress} />}
      <SettleSection ticket={ticket} />
      <DrawSection draft={draft} draws={check?.draws ?? []} />
      <Notice tone="neutral" message={t('retailerNote')} />
    </Screen>
  );
}

export function TicketScreen(): ReactElement {
  const t = useText();
  const ticket = useCheckedTicket(useLocalSearchParams<{ id: string }>().id);
  if (ticket) return <TicketDetail key={ticket.id} ticket={ticket} />;
  return (
    <Screen back title={t('title')}>
      {ticket === null ? <MissingTicket /> : <LoadingCards />}
    </Screen>
  );
}
