import { type DrawKey, drawKeysOf, type Unchecked } from '@lotto/core';
import { type ReactElement, useState } from 'react';
import { removeTypedDraw } from '@/draws';
import { useFormat } from '@/i18n';
import { type CheckedTicket, editTicket, showSaveFailure, useWording } from '@/tickets';
import { Button, Notice, Section, Text } from '@/ui';
import { ResultsSheet } from './results-sheet';
import { RetailerSheet } from './retailer-sheet';
import { useText } from './strings';

/** Settling these brings the next ones into view. */
const MOST_SHOWN = 4;

/** What was not checked, why, and the step that settles it. */
export function SettleSection({ ticket }: { ticket: CheckedTicket }): ReactElement {
  const [t, format, wording] = [useText(), useFormat(), useWording()];
  const [sheet, setSheet] = useState<DrawKey | 'retailer'>();
  const { id, body, check, status } = ticket;
  const titleOf = (item: Unchecked): string =>
    [wording.unchecked(item), item.date && format.day(item.date, 'date')].filter(Boolean).join(' · ');
  const items = [...new Map(check?.unchecked.map((item) => [titleOf(item), item]))];
  const settle = ({ step, gameCode, date }: Unchecked): void => {
    if (step === 'editTicket') editTicket(id);
    else setSheet(step === 'enterResults' && gameCode && date ? { gameCode, date } : 'retailer');
  };
  const removeTyped = (): Promise<unknown> =>
    Promise.all(drawKeysOf(body.draft).map((key) => removeTypedDraw(key))).catch(showSaveFailure);
  const close = (): void => setSheet(undefined);
  return (
    <>
      {items.length > 0 && (
        <Section title={t('stillUnchecked')}>
          {items.slice(0, MOST_SHOWN).map(([title, item]) => (
            <Notice key={title} tone="warning" title={title} message={t(item.cause)}>
              {item.step !== 'askRetailer' && (
                <Button compact variant="secondary" label={t(item.step)} onPress={() => settle(item)} />
              )}
            </Notice>
          ))}
          {items.length > MOST_SHOWN && (
            <Text tone="muted">{t('moreUnchecked', { count: items.length - MOST_SHOWN })}</Text>
          )}
        </Section>
      )}
      {(items.length > 0 || body.retailerCheck || status === 'couldNotCheck') && (
        <Button variant="secondary" label={t('askRetailer')} onPress={() => setSheet('retailer')} />
      )}
      {check?.draws.some(({ usesOwnResults }) => usesOwnResults) && (
        <Button variant="quiet" label={t('removeTyped')} onPress={removeTyped} />
      )}
      {sheet === 'retailer' && <RetailerSheet ticket={ticket} onClose={close} />}
      {typeof sheet === 'object' && (
        <ResultsSheet drawKey={sheet} region={body.draft.region ?? 'ON'} onClose={close} />
      )}
    </>
  );
}
