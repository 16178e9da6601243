import {
  type Draw,
  eraOf,
  type MainGameCode,
  type PrizeValue,
  type PublishedSidePrize,
  raffleListPart,
  toCents,
} from '@lotto/core';
import { type ReactElement, useState } from 'react';
import { useFormat } from '@/i18n';
import { useWording } from '@/tickets/wording';
import { BallRow, Button, Card, Row, Section, Text } from '@/ui';
import { useText } from '../strings';

const SHOWN_AT_FIRST = 5;
const UNKNOWN_PRIZE: PrizeValue = { kind: 'unconfirmed' };

/** Each further set and number that was drawn. What is not known is named by the missing-parts notice. */
export function SideDraws({ game, draw }: { game: MainGameCode; draw: Draw }): ReactElement {
  const [t, wording] = [useText(), useWording()];
  const { setDraws, raffle } = eraOf(game, draw.date);
  const groups = [...setDraws, { name: 'unlabelledSets' as const, prize: UNKNOWN_PRIZE }];
  const raffleNumbers = draw.guaranteedNumbers ?? [];
  return (
    <>
      {groups.map(({ name, prize }) => {
        const sets = draw[name] ?? [];
        const pays = prize.kind === 'unconfirmed' ? [] : [t('eachPays', { prize: wording.prize(prize) })];
        const summary = [t('sets', { count: sets.length }), ...pays].join(' ');
        return (
          <SideDraw key={name} title={wording.part(name)} summary={summary} entries={sets} draw={draw} />
        );
      })}
      {raffle && (
        <SideDraw
          title={wording.part(raffleListPart(raffle))}
          summary={t('numbersDrawn', { count: raffleNumbers.length })}
          entries={raffleNumbers}
          draw={draw}
        />
      )}
    </>
  );
}

interface SideDrawProps {
  title: string;
  summary: string;
  entries: number[][] | string[];
  draw: Draw;
}

function SideDraw({ title, summary, entries, draw }: SideDrawProps): ReactElement | null {
  const t = useText();
  const [showingAll, setShowingAll] = useState(false);
  if (entries.length === 0) return null;
  const count = entries.length;
  return (
    <Section title={title}>
      <Card>
        <Text variant="caption" tone="muted">
          {summary}
        </Text>
        {(showingAll ? entries : entries.slice(0, SHOWN_AT_FIRST)).map((entry) => (
          <Row key={String(entry)} wrap justify="space-between">
            {typeof entry === 'string' ? (
              <Text variant="strong">{entry}</Text>
            ) : (
              <BallRow numbers={entry} size="sm" />
            )}
            <Paid
              prize={draw.sidePrizes?.find(
                (paid) => String(paid.numbers ?? paid.raffleNumber) === String(entry),
              )}
            />
          </Row>
        ))}
        {count > SHOWN_AT_FIRST && (
          <Button
            compact
            variant="secondary"
            label={showingAll ? t('showFewer') : t('showAll', { count })}
            spokenLabel={showingAll ? undefined : t('showAllOf', { count, name: title })}
            onPress={() => setShowingAll(!showingAll)}
          />
        )}
      </Card>
    </Section>
  );
}

function Paid({ prize }: { prize: PublishedSidePrize | undefined }): ReactElement | null {
  const [t, format] = [useText(), useFormat()];
  if (!prize || prize.winners === 0) return null;
  const { winners, amount } = prize;
  const words = [
    winners && t('winners', { count: winners, winners: format.number(winners) }),
    amount && format.money(toCents(amount)),
  ];
  return <Text variant="label">{words.filter(Boolean).join(' · ')}</Text>;
}
