import { MAIN_GAME_CODES, type MainGameCode } from '@lotto/core';
import { useAtom } from 'jotai';
import type { ReactElement } from 'react';
import { useCommonText } from '@/i18n';
import type { CheckedTicket } from '@/tickets';
import { Chips, type Choice, Column, useTheme } from '@/ui';
import { filterAtom, VERDICT_FILTERS, type VerdictFilter } from './filters';
import { useText } from './strings';

export function FilterBar({ tickets }: { tickets: CheckedTicket[] }): ReactElement | null {
  const [filter, setFilter] = useAtom(filterAtom);
  const { colors } = useTheme();
  const t = useText();
  const common = useCommonText();
  if (tickets.length < 2 && filter.verdict === 'all' && filter.game === 'all') return null;

  const held = new Set(tickets.map(({ body }) => body.draft.gameCode));
  const games = MAIN_GAME_CODES.filter((game) => held.has(game) || game === filter.game).map(
    (game): Choice<MainGameCode | 'all'> => ({ value: game, label: common(game), color: colors.games[game] }),
  );
  return (
    <Column>
      <Chips
        scroll
        label={t('byVerdict')}
        options={(Object.keys(VERDICT_FILTERS) as VerdictFilter[]).map((value) => ({
          value,
          label: t(value),
        }))}
        value={filter.verdict}
        onChange={(verdict) => setFilter({ ...filter, verdict })}
      />
      {(games.length > 1 || filter.game !== 'all') && (
        <Chips
          scroll
          label={t('byGame')}
          options={[{ value: 'all', label: t('allGames') }, ...games]}
          value={filter.game}
          onChange={(game) => setFilter({ ...filter, game })}
        />
      )}
    </Column>
  );
}
