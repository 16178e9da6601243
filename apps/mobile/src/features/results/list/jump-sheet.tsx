import { addDays, type Day, easternDay, firstDrawDay, isDrawDay, type MainGameCode } from '@lotto/core';
import { type ReactElement, useState } from 'react';
import { now } from '@/data';
import { useFormat } from '@/i18n';
import { Chips, Field, Sheet, Stepper, Text } from '@/ui';
import { useText } from '../strings';

const MONTHS = Array.from({ length: 12 }, (_, index) => String(index + 1).padStart(2, '0'));

interface JumpSheetProps {
  games: MainGameCode[];
  /** The day whose month is shown first. */
  near: Day | undefined;
  onChoose: (day: Day) => void;
  onClose: () => void;
}

/** Offers only days on which one of the games was drawn. */
export function JumpSheet({ games, near, onChoose, onClose }: JumpSheetProps): ReactElement {
  const [t, format] = [useText(), useFormat()];
  const today = easternDay(new Date(now()));
  const [year, setYear] = useState(Number((near ?? today).slice(0, 4)));
  const [month, setMonth] = useState((near ?? today).slice(5, 7));
  const firstYear = Math.min(...games.map((game) => Number(firstDrawDay(game).slice(0, 4))));
  const lastYear = Number(today.slice(0, 4));

  const prefix = `${Math.min(Math.max(year, firstYear), lastYear)}-${month}`;
  const days = Array.from({ length: 31 }, (_, offset) => addDays(`${prefix}-01`, offset)).filter(
    (day) => day.startsWith(prefix) && day <= today && games.some((game) => isDrawDay(game, day)),
  );
  return (
    <Sheet open title={t('jump')} onClose={onClose}>
      <Stepper label={t('year')} value={year} min={firstYear} max={lastYear} onChange={setYear} />
      <Field label={t('month')}>
        <Chips
          label={t('month')}
          value={month}
          onChange={setMonth}
          options={MONTHS.map((value) => ({ value, label: format.day(`2000-${value}-01`, 'monthShort') }))}
        />
      </Field>
      <Field label={t('drawDay')}>
        {days.length === 0 ? (
          <Text tone="muted">{t('noDrawsInMonth')}</Text>
        ) : (
          <Chips
            label={t('drawDay')}
            value={undefined}
            onChange={onChoose}
            options={days.map((value) => ({ value, label: format.day(value, 'short') }))}
          />
        )}
      </Field>
    </Sheet>
  );
}
