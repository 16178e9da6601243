import { GAMES } from '@lotto/core';
import type { History, HistoryResult } from '@lotto/core/history';
import { counted, describeTier } from './prize-words.ts';

const DATES_SHOWN = 5;

function coverageRows({ coverage }: History): string[] {
  const { from, to, drawsSearched, missingDraws, gaps, partialDraws, fromFirstDraw } = coverage;
  const spans = gaps
    .slice(0, DATES_SHOWN)
    .map((gap) => (gap.count > 1 ? `${gap.from} to ${gap.to}` : gap.from));
  return [
    `Searched ${counted(drawsSearched, 'draw')} from ${from} to ${to}.${fromFirstDraw ? '' : ' Limited history: earlier draws are not stored.'}`,
    missingDraws === 0
      ? 'No draw in that span is missing.'
      : `Missing from that span: ${counted(missingDraws, 'draw')} (${spans.join(', ')}${gaps.length > spans.length ? ' and more' : ''}).`,
    ...(partialDraws > 0
      ? [`Searched without the bonus or some side draw: ${counted(partialDraws, 'draw')}.`]
      : []),
  ];
}

export function describeHistory(
  history: History,
  numbers: number[],
  grandNumber: number | undefined,
  result: HistoryResult,
): string {
  const { gameCode } = history;
  const { wins, byTier, doubtfulDraws } = result;
  const line = `${GAMES[gameCode].name.en} ${numbers.join(' ')}${grandNumber ? ` + ${grandNumber}` : ''}`;
  const tierRows = byTier.map(({ tierKey, count, latest }) => {
    const dates = wins
      .filter((win) => win.tierKey === tierKey)
      .slice(0, DATES_SHOWN)
      .map(({ date }) => date);
    const more = count > dates.length ? ` and ${count - dates.length} earlier` : '';
    return `  ${describeTier(gameCode, tierKey, latest)}: ${counted(count, 'time')} (${dates.join(', ')}${more})`;
  });
  return [
    `${line}: ${wins.length === 0 ? 'Never won a prize in the draws searched' : `Would have won ${counted(wins.length, 'prize')}`}`,
    ...tierRows,
    ...(doubtfulDraws > 0
      ? [`It made a match that may or may not pay in ${counted(doubtfulDraws, 'draw')}.`]
      : []),
    ...(gameCode === 'DGRAND' && !grandNumber
      ? ['No Grand Number was given, so the prizes that need one were not searched.']
      : []),
    ...coverageRows(history),
  ].join('\n');
}
