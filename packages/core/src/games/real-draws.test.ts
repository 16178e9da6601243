import { describeWithRealDraws, realDraws } from '../../test/real-draws.ts';
import { drawDaysBetween, drawErrors, eraOf, GAME_CODES, tierOdds, toCents } from '../index.ts';

const withTables = (code) => realDraws(code).filter((draw) => draw.prizes);

describeWithRealDraws('against real draws', () => {
  it.each(GAME_CODES.filter((code) => !['ATL49', 'QCMAX', 'QCEXTRA'].includes(code)))(
    'every %s draw keeps to its era',
    (code) => {
      expect(
        realDraws(code).flatMap((draw) => drawErrors(draw).map(({ message }) => `${draw.date} ${message}`)),
      ).toEqual([]);
    },
  );

  it.each(['L649', 'LMAX', 'DGRAND'])('the calendar of %s is every draw held, and no other day', (code) => {
    const dates = realDraws(code).map(({ date }) => date);
    expect(drawDaysBetween(code, '1980-01-01', dates.at(-1))).toEqual(dates);
  });

  it.each(['L649', 'LMAX', 'DGRAND', 'ENCORE', 'TAG'])(
    "the built-in tiers and fixed amounts of %s are the operators'",
    (code) => {
      const differences = withTables(code).flatMap(({ date, prizes }) => {
        const { tiers } = eraOf(code, date);
        const listed = prizes
          .map(({ tierKey }) => tierKey)
          .sort()
          .join();
        if (
          listed !==
          tiers
            .map(({ key }) => key)
            .sort()
            .join()
        )
          return [`${date} lists ${listed}`];
        return prizes.flatMap(({ tierKey, amount, freePlay }) => {
          const { prize } = tiers.find(({ key }) => key === tierKey);
          if (Boolean(freePlay) !== (prize.kind === 'freePlay') && (freePlay || amount))
            return [`${date} ${tierKey} free play`];
          return prize.kind === 'cash' && amount && toCents(amount) !== prize.cents
            ? [`${date} ${tierKey} paid ${amount}`]
            : [];
        });
      });
      expect(withTables(code).length).toBeGreaterThan(4);
      // The TAG tables were typed by hand, and one of them is a dollar out.
      expect(differences).toEqual(code === 'TAG' ? ['2010-01-01 last1 paid 3'] : []);
    },
  );

  it.each(['L649', 'LMAX', 'DGRAND', 'ENCORE', 'TAG'])(
    "the winners of %s fall into tiers as the tiers' odds predict",
    (code) => {
      const era = eraOf(code, withTables(code).at(-1).date);
      const rows = withTables(code)
        .filter(({ date }) => date >= era.from)
        .flatMap(({ prizes }) => prizes);
      const winnersOf = (key) =>
        rows.reduce((sum, row) => sum + (row.tierKey === key ? (row.winners ?? 0) : 0), 0);
      const linesPlayed = tierOdds(code, era.from)
        .filter(({ tierKey }) => winnersOf(tierKey) > 1000)
        .map(({ tierKey, oneIn }) => winnersOf(tierKey) * oneIn);
      expect(linesPlayed.length).toBeGreaterThan(3);
      expect(Math.max(...linesPlayed) / Math.min(...linesPlayed)).toBeLessThan(1.2);
    },
  );
});
