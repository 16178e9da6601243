import type { AddOnEntry, DrawCheck, Prize, TicketDraft } from '@lotto/core';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useCommonText, useFormat } from '@/i18n';
import { TicketLine, useWording } from '@/tickets';
import { BallRow, Button, Card, Column, Divider, Pill, Row, Section, Select, Text } from '@/ui';
import { useText } from './strings';

interface PartProps {
  draft: TicketDraft;
  night?: DrawCheck;
}

function PrizePills({ prizes = [] }: { prizes?: Prize[] }): ReactElement | null {
  const wording = useWording();
  const labels = new Set(
    prizes.map(
      ({ gameCode, tierKey, date, value }) =>
        `${wording.tier(gameCode, tierKey, date)}: ${wording.prize(value)}`,
    ),
  );
  if (labels.size === 0) return null;
  return (
    <Row wrap gap="xs">
      {[...labels].map((label) => (
        <Pill key={label} tone="win" label={label} />
      ))}
    </Row>
  );
}

function Line({ draft, night, lineIndex }: PartProps & { lineIndex: number }): ReactElement {
  const [t, wording] = [useText(), useWording()];
  const nearMiss = night?.lines.find((line) => line.lineIndex === lineIndex)?.nearMissTierKey;
  return (
    <Column gap="xs">
      <TicketLine draft={draft} lineIndex={lineIndex} draw={night} />
      <PrizePills prizes={night?.prizes.filter((prize) => prize.lineIndex === lineIndex)} />
      {nearMiss && draft.gameCode && (
        <Text variant="caption" tone="muted">
          {t('nearMiss', { tier: wording.tier(draft.gameCode, nearMiss, night?.date) })}
        </Text>
      )}
    </Column>
  );
}

function AddOn({
  entry,
  index,
  night,
}: {
  entry: AddOnEntry;
  index: number;
  night?: DrawCheck;
}): ReactElement {
  const [t, common] = [useText(), useCommonText()];
  const check = night?.addOns.find(({ addOnIndex }) => addOnIndex === index);
  const prizes = night?.prizes.filter(({ addOnIndex }) => addOnIndex === index);
  const drawn = check?.drawn?.digits ?? check?.drawn?.numbers?.join(' ');
  return (
    <Card gap="xs">
      <Text variant="label" tone="muted">
        {common(entry.gameCode)}
      </Text>
      {entry.numbers ? (
        <BallRow numbers={entry.numbers} matched={check?.matched} />
      ) : (
        <Text variant="heading">{entry.digits}</Text>
      )}
      {drawn && (
        <Text variant="caption" tone="muted">
          {t('drawn', { value: drawn })}
        </Text>
      )}
      {prizes?.length ? <PrizePills prizes={prizes} /> : <Pill label={t(check?.status ?? 'unchecked')} />}
    </Card>
  );
}

/** The ticket against one of its draws, starting with the first that won or else the latest held. */
export function DrawSection({ draft, draws }: { draft: TicketDraft; draws: DrawCheck[] }): ReactElement {
  const [t, format] = [useText(), useFormat()];
  const [chosen, setChosen] = useState<string>();
  const night =
    draws.find(({ date }) => date === chosen) ??
    draws.find(({ prizes }) => prizes.length > 0) ??
    draws.filter(({ draw }) => draw).at(-1) ??
    draws[0];
  const draw = night?.draw;
  const options = draws.map(({ date, prizes }) => ({
    value: date,
    label: format.day(date),
    detail: prizes.length > 0 ? t('won') : undefined,
  }));
  const lineIndexes = [...(draft.lines ?? []).keys()];
  const addOns = [...(draft.addOns ?? []).entries()];
  return (
    <Section title={t('yourLines')}>
      {draws.length > 1 && (
        <Select label={t('draw')} options={options} value={night?.date} onChange={setChosen} />
      )}
      <Card>
        {draw?.numbers && !draw.disputed && (
          <>
            <Text variant="label" tone="muted">
              {t('winningNumbers')}
            </Text>
            <BallRow drawn game={draft.gameCode} numbers={draw.numbers} extra={draw.bonus} />
            <Divider />
          </>
        )}
        {lineIndexes.map((lineIndex) => (
          <Line key={lineIndex} draft={draft} night={night} lineIndex={lineIndex} />
        ))}
      </Card>
      {draft.raffleNumbers?.length ? (
        <Card gap="xs">
          <Text variant="label" tone="muted">
            {t('raffle')}
          </Text>
          <Text variant="strong">{draft.raffleNumbers.join(', ')}</Text>
          {draw?.goldBallNumber && (
            <Text variant="caption" tone="muted">
              {t('drawn', { value: draw.goldBallNumber })}
            </Text>
          )}
          <PrizePills prizes={night?.prizes.filter(({ raffleNumber }) => raffleNumber)} />
        </Card>
      ) : null}
      {addOns.map(([index, entry]) => (
        <AddOn key={index} entry={entry} index={index} night={night} />
      ))}
      {draw && (
        <Button
          variant="secondary"
          label={t('breakdown')}
          onPress={() => router.push(`/draw/${draw.gameCode}/${draw.date}?region=${draft.region}`)}
        />
      )}
    </Section>
  );
}
