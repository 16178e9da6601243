import { addDays, type Day, drawDaysBetween, firstDrawDay, type MainGameCode } from '@lotto/core';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { type ReactElement, useState } from 'react';
import { useFormat } from '@/i18n';
import { IconButton, type IconSource, RadioList, Row, Sheet, Text } from '@/ui';
import { useText } from './strings';

const DAYS_SOLD_AHEAD = 366;

/** Months since the year 0, which makes stepping plain arithmetic. */
const monthOf = (day: Day): number => Number(day.slice(0, 4)) * 12 + Number(day.slice(5, 7)) - 1;
const firstOf = (month: number): Day =>
  `${Math.floor(month / 12)}-${String((month % 12) + 1).padStart(2, '0')}-01`;

interface DateSheetProps {
  game: MainGameCode;
  today: Day;
  value: Day | undefined;
  onChange: (day: Day) => void;
  onClose: () => void;
}

/** Lists one month's draws, back to the game's first. */
export function DateSheet({ game, today, value, onChange, onClose }: DateSheetProps): ReactElement {
  const t = useText();
  const format = useFormat();
  const [first, last] = [monthOf(firstDrawDay(game)), monthOf(addDays(today, DAYS_SOLD_AHEAD))];
  const within = (month: number): number => Math.min(last, Math.max(first, month));
  const [month, setMonth] = useState(within(monthOf(value ?? today)));
  const days = drawDaysBetween(game, firstOf(month), addDays(firstOf(month + 1), -1));
  const step = (by: number, icon: IconSource, label: string): ReactElement => (
    <IconButton
      icon={icon}
      label={label}
      disabled={within(month + by) === month}
      onPress={() => setMonth(within(month + by))}
    />
  );
  // The arrows are in the footer, which stays put while the list changes length.
  const arrows = (
    <Row gap="xxs">
      {step(-12, ChevronsLeft, t('previousYear'))}
      {step(-1, ChevronLeft, t('previousMonth'))}
      <Text variant="strong" center aria-live="polite" style={{ flex: 1 }}>
        {format.day(firstOf(month), 'month')}
      </Text>
      {step(1, ChevronRight, t('nextMonth'))}
      {step(12, ChevronsRight, t('nextYear'))}
    </Row>
  );
  return (
    <Sheet open title={t('firstDraw')} onClose={onClose} footer={arrows}>
      <RadioList
        label={t('firstDraw')}
        options={days.map((day) => ({ value: day, label: format.day(day, 'long') }))}
        value={value}
        onChange={(day) => {
          onChange(day);
          onClose();
        }}
      />
    </Sheet>
  );
}
