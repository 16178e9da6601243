import { type AddOnCode, type Day, type Draw, eraOf, type MainGameCode, type Region } from '@lotto/core';
import type { ReactElement } from 'react';
import { hasResult } from '@/draws';
import { useCommonText } from '@/i18n';
import { BallRow, Card, Column, Divider, Section, space, Text } from '@/ui';
import { useText } from '../strings';
import { TrustNotices } from './draw-notices';
import { NoResult } from './no-result';
import { PrizeTable } from './prize-table';

interface AddOnProps {
  code: AddOnCode;
  host: MainGameCode;
  date: Day;
  region: Region;
  draw: Draw | undefined;
}

export function AddOn({ code, host, date, region, draw }: AddOnProps): ReactElement {
  const [t, common] = [useText(), useCommonText()];
  const era = eraOf(code, date);
  const usesHostDraw = era.entry === 'numbers' && era.usesHostDraw;
  const isIn = hasResult(draw);
  return (
    <Section title={common(code)}>
      {draw && <TrustNotices draw={draw} />}
      {!isIn && !usesHostDraw && <NoResult game={code} date={date} region={region} />}
      <Card flush>
        {(isIn || usesHostDraw) && (
          <>
            <Column style={{ padding: space.lg }}>
              {usesHostDraw && <Text tone="muted">{t('usesHostDraw', { game: common(host) })}</Text>}
              {draw?.numbers && <BallRow drawn game={host} numbers={draw.numbers} size="lg" />}
              {draw?.digits && (
                <Text
                  variant="title"
                  accessibilityLabel={[...draw.digits].join(' ')}
                  style={{ letterSpacing: 4 }}
                >
                  {draw.digits}
                </Text>
              )}
            </Column>
            <Divider />
          </>
        )}
        <PrizeTable label={common(code)} game={code} date={date} draw={draw} />
      </Card>
    </Section>
  );
}
