import {
  type Day,
  easternDay,
  isDrawDay,
  type MainGameCode,
  previousDrawDay,
  TICKET_LIMITS,
  ticketDrawDays,
  upcomingDrawDay,
} from '@lotto/core';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactElement, useState } from 'react';
import { useNow } from '@/data';
import { useFormat } from '@/i18n';
import { Button, Chips, Field, Stepper } from '@/ui';
import { DateSheet } from './date-sheet';
import { useEditing } from './editing';
import { Marked } from './marked';
import { useText } from './strings';
import { useError } from './use-error';

/** The draw on sale and the two before it, newest first. */
function likelyDays(game: MainGameCode, now: Date): Day[] {
  const upcoming = upcomingDrawDay(game, now);
  const latest = previousDrawDay(game, upcoming);
  const before = latest && previousDrawDay(game, latest);
  return [upcoming, latest, before].filter((day) => day !== undefined);
}

/** No date is chosen for the player: a ticket checked against the wrong draw would look like a loser. */
export function DateField(): ReactElement {
  const { form, set } = useEditing();
  const { gameCode, firstDrawDate } = form;
  const [browsing, setBrowsing] = useState(false);
  const now = new Date(useNow());
  const t = useText();
  const format = useFormat();
  const likely = gameCode ? likelyDays(gameCode, now) : [];
  const days = firstDrawDate && !likely.includes(firstDrawDate) ? [firstDrawDate, ...likely] : likely;
  const choose = (day: Day): void => set({ firstDrawDate: day });
  return (
    <Marked place="firstDrawDate">
      <Field
        label={t('firstDraw')}
        hint={gameCode ? undefined : t('chooseGame')}
        error={useError('firstDrawDate')}
      >
        {days.length > 0 && (
          <Chips
            label={t('firstDraw')}
            options={days.map((day) => ({
              value: day,
              label: format.day(day, likely.includes(day) ? 'weekday' : 'medium'),
            }))}
            value={firstDrawDate}
            onChange={choose}
          />
        )}
        <Button
          compact
          variant="quiet"
          icon={CalendarDays}
          label={t('otherDate')}
          disabled={!gameCode}
          onPress={() => setBrowsing(true)}
          style={{ alignSelf: 'flex-start' }}
        />
      </Field>
      {browsing && gameCode && (
        <DateSheet
          game={gameCode}
          today={easternDay(now)}
          value={firstDrawDate}
          onChange={choose}
          onClose={() => setBrowsing(false)}
        />
      )}
    </Marked>
  );
}

export function DrawCountField(): ReactElement {
  const { form, set } = useEditing();
  const { gameCode, firstDrawDate, drawCount } = form;
  const t = useText();
  const format = useFormat();
  const isKnown =
    gameCode && firstDrawDate && isDrawDay(gameCode, firstDrawDate) && drawCount <= TICKET_LIMITS.draws;
  const lastDay =
    isKnown && drawCount > 1 ? ticketDrawDays({ gameCode, firstDrawDate, drawCount }).at(-1) : undefined;
  return (
    <Marked place="drawCount">
      <Stepper
        label={t('drawCount')}
        hint={lastDay && t('lastDraw', { date: format.day(lastDay) })}
        error={useError('drawCount')}
        min={1}
        max={TICKET_LIMITS.draws}
        value={drawCount}
        onChange={(count) => set({ drawCount: count })}
      />
    </Marked>
  );
}
