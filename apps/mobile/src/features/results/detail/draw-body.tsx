import {
  addOnsOf,
  type Day,
  type Draw,
  eraOf,
  firstDrawDay,
  type MainGameCode,
  type Region,
} from '@lotto/core';
import type { ReactElement } from 'react';
import { hasResult, loadDraws, useDrawQuery } from '@/draws';
import { Card, LoadingCards, Section, Text } from '@/ui';
import { LoadFailed } from '../parts';
import { useText } from '../strings';
import { AddOn } from './add-on';
import { MissingParts, TrustNotices } from './draw-notices';
import { GoldBall } from './gold-ball';
import { NoResult } from './no-result';
import { NumbersCard } from './numbers-card';
import { PrizeTable } from './prize-table';
import { SideDraws } from './side-draws';

export function DrawBody({
  game,
  date,
  region,
}: {
  game: MainGameCode;
  date: Day;
  region: Region;
}): ReactElement {
  const t = useText();
  const addOns = addOnsOf(region, game).filter((code) => firstDrawDay(code) <= date);
  const query = useDrawQuery(['detail', game, date, region], async () => {
    const codes = [game, ...addOns];
    const lookup = await loadDraws(codes.map((gameCode) => ({ gameCode, date })));
    return codes.map((code) => lookup(code, date));
  });
  if (query.isError) return <LoadFailed onRetry={query.refetch} />;
  if (!query.data) return <LoadingCards />;

  const [stored, ...addOnDraws] = query.data;
  const draw = hasResult(stored) ? stored : undefined;
  const { raffle } = eraOf(game, date);
  return (
    <>
      {draw ? (
        <>
          <TrustNotices draw={draw} />
          <NumbersCard game={game} draw={draw} />
          <MissingParts game={game} draw={draw} region={region} />
          {raffle && <GoldBall draw={draw} raffle={raffle} />}
        </>
      ) : (
        <NoResult game={game} date={date} region={region} />
      )}
      <Section title={t('prizeBreakdown')} footnote={draw?.prizes?.length ? undefined : t('standardPrizes')}>
        <Card flush>
          <PrizeTable label={t('prizeBreakdown')} game={game} date={date} draw={draw} />
        </Card>
      </Section>
      {draw && <SideDraws game={game} draw={draw} />}
      {addOns.map((code, position) => (
        <AddOn key={code} code={code} host={game} date={date} region={region} draw={addOnDraws[position]} />
      ))}
      {draw && <Source draw={draw} />}
    </>
  );
}

function Source({ draw }: { draw: Draw }): ReactElement {
  const t = useText();
  const publishers = draw.publishers?.join(', ');
  // The licence of the only copy of Québec 49's history asks for this credit.
  const copied = t(draw.gameCode === 'QC49' ? 'lottochaosCredit' : 'copiedSource');
  const source = publishers ? t('source', { publishers }) : copied;
  return (
    <Text variant="caption" tone="muted">
      {draw.enteredByPlayer ? t('notOfficial') : `${source} ${t('notOfficial')}`}
    </Text>
  );
}
