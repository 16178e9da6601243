import { easternDay, type RetailerCheck, toCents } from '@lotto/core';
import { type ReactElement, useState } from 'react';
import { now, tickets } from '@/data';
import { useCommonText } from '@/i18n';
import { type CheckedTicket, saveFailureMessage } from '@/tickets';
import { Button, FieldError, RadioList, Sheet, Stepper, TextField } from '@/ui';
import { useText } from './strings';

const OUTCOMES = ['won', 'noPrize'] as const;

/** Takes `$1,250.50` and `1 250,50 $` alike: a separator before one or two last digits is the decimal one. */
function centsOf(text: string): number | undefined {
  const [, whole, fraction = '0'] =
    /^(\d{1,9}|\d{1,3}(?:,\d{3}){1,2})(?:[.,](\d{1,2}))?$/.exec(text.replace(/[\s$]/g, '')) ?? [];
  return whole === undefined ? undefined : toCents(Number(`${whole.replaceAll(',', '')}.${fraction}`));
}

export function RetailerSheet({
  ticket,
  onClose,
}: {
  ticket: CheckedTicket;
  onClose: () => void;
}): ReactElement {
  const [t, common] = [useText(), useCommonText()];
  const stored = ticket.body.retailerCheck;
  const [outcome, setOutcome] = useState(stored?.outcome);
  const [amount, setAmount] = useState(stored?.cashCents ? String(stored.cashCents / 100) : '');
  const [freePlays, setFreePlays] = useState(stored?.freePlays ?? 0);
  const [error, setError] = useState<string>();
  const store = (retailerCheck?: RetailerCheck): Promise<void> =>
    tickets
      .update(ticket.id, (body) => ({ ...body, retailerCheck }))
      .then(onClose, (failure) => setError(saveFailureMessage(failure)));
  const save = (): unknown => {
    const checkedOn = easternDay(new Date(now()));
    if (outcome !== 'won') return store({ checkedOn, outcome: 'noPrize' });
    const cashCents = centsOf(amount);
    return amount.trim() && cashCents === undefined
      ? setError(t('badAmount'))
      : store({ checkedOn, outcome, cashCents, freePlays });
  };
  return (
    <Sheet
      open
      title={t('outcome')}
      onClose={onClose}
      footer={<Button label={common('save')} disabled={!outcome} onPress={save} />}
    >
      <RadioList
        label={t('outcome')}
        options={OUTCOMES.map((value) => ({ value, label: t(value) }))}
        value={outcome}
        onChange={setOutcome}
      />
      {outcome === 'won' && (
        <>
          <TextField label={t('amount')} inputMode="decimal" value={amount} onChangeText={setAmount} />
          <Stepper label={t('freePlays')} min={0} max={99} value={freePlays} onChange={setFreePlays} />
        </>
      )}
      <FieldError message={error} />
      {stored && <Button variant="quiet" label={t('removeRetailer')} onPress={() => store()} />}
    </Sheet>
  );
}
