import { drawDaysBetween, isDrawComplete } from '@lotto/core';
import { afterEach, expect, test } from 'vitest';
import { everyDraw, startImporter } from '../../test/importer.ts';
import { madeUpDraw, setsFrom } from '../../test/made-up-draws.ts';

const FRIDAY = '2026-12-11';
const DRAW_TIME = '2026-12-12T03:30Z';
const about = (paths, date) => paths.filter((path) => path.includes(date));

let importer;
async function start(time, settings) {
  importer = await startImporter(time, settings);
  return importer;
}
afterEach(() => importer.operators.close());

test('a draw is polled from its time until it is whole, and then only looked at again', async () => {
  const { round, operators, stored } = await start('2026-12-12T03:29Z');
  const asked = async (minutes) => about(await round(minutes, 'BC'), FRIDAY).length;
  expect([await asked(0), await asked(1), await asked(1), await asked(1)]).toEqual([0, 1, 0, 1]);
  expect(stored('LMAX', FRIDAY)).toBeUndefined();

  const whole = madeUpDraw('LMAX', FRIDAY);
  operators.post([{ ...whole, prizes: undefined }]);
  expect([await asked(2), await asked(2)]).toEqual([1, 1]);
  operators.post([whole, madeUpDraw('BCEXTRA', FRIDAY)]);
  expect([await asked(2), await asked(2), await asked(30)]).toEqual([1, 0, 0]);

  operators.post([{ ...whole, bonus: 13 }]);
  expect([await asked(30), await asked(30)]).toEqual([1, 0]);
  expect(stored('LMAX', FRIDAY).bonus).toBe(13);
});

test('an empty or short list on draw night is not taken as final', async () => {
  const { round, operators, stored } = await start('2026-12-12T03:00Z');
  operators.announce({
    gameCode: 'LMAX',
    date: FRIDAY,
    jackpot: 90e6,
    maxmillionsCount: 20,
    maxplusCount: 90,
  });
  await round(0, 'WEST');
  // Twenty sets in order look just like the MAXPLUS sets of a $20 million draw.
  const maxmillions = setsFrom(5, 20);
  const early = { ...madeUpDraw('LMAX', FRIDAY), maxmillions, maxplus: undefined, prizes: undefined };
  operators.post([early]);
  await round(35, 'BC');
  expect(stored('LMAX', FRIDAY).unlabelledSets).toEqual(maxmillions);
  expect(isDrawComplete(stored('LMAX', FRIDAY))).toBe(false);

  operators.post([{ ...early, maxplus: setsFrom(1, 90) }]);
  await round(2, 'BC');
  expect(stored('LMAX', FRIDAY).maxmillions).toEqual(maxmillions);
  expect(isDrawComplete(stored('LMAX', FRIDAY))).toBe(true);

  operators.post([{ ...madeUpDraw('L649', '2026-12-12'), prizes: undefined }]);
  await round(24 * 60, 'BC');
  expect(stored('L649', '2026-12-12')).toMatchObject({ bonus: 12 });
  expect(stored('L649', '2026-12-12').guaranteedNumbers).toBeUndefined();
});

test('operators that disagree are both polled until they agree', async () => {
  const { round, operators, stored } = await start(DRAW_TIME);
  const whole = everyDraw(FRIDAY, FRIDAY);
  operators.post(whole);
  operators.post([{ ...madeUpDraw('LMAX', FRIDAY), bonus: 13 }], ['ATL']);
  await round(5);
  expect(stored('LMAX', FRIDAY).disputed).toBe(true);
  operators.post(whole);
  await round(2);
  expect(stored('LMAX', FRIDAY).disputed).toBeUndefined();
  expect(stored('LMAX', FRIDAY).publishers).toHaveLength(5);
});

test('a source that cannot be reached writes no draw, backs off, and stops no other', async () => {
  const { round, operators, stored, stateOf, draws } = await start(DRAW_TIME);
  operators.post(everyDraw('2026-12-09', FRIDAY));
  operators.setFault('BC', (response) => response.destroy());
  const tries = [];
  for (let minute = 0; minute < 8; minute += 1) tries.push(about(await round(1, 'BC'), FRIDAY).length);
  expect(tries).toEqual([1, 1, 0, 1, 0, 0, 0, 1]);
  expect(draws.size).toBe(0);
  expect(stateOf('BC').games.LMAX.lastError.message).toContain('could not be fetched');

  await round(0);
  expect(stored('LMAX', FRIDAY).publishers).not.toContain('BCLC');
  operators.setFault('BC');
  await round(8, 'BC');
  expect(stored('BC49', '2026-12-09')).toBeDefined();
  expect(stateOf('BC').games.LMAX.failures).toBe(0);
});

test('one game that fails does not hold up the operator’s others', async () => {
  const { round, operators, stored } = await start(DRAW_TIME);
  operators.post(everyDraw(FRIDAY, FRIDAY));
  operators.setFault(
    'BC',
    (response, url) => url.pathname.includes('six49') && response.writeHead(500).end(),
  );
  await round(1, 'BC');
  expect(stored('LMAX', FRIDAY)).toBeDefined();
});

test.each([
  [429, { 'retry-after': '600' }, 10],
  [403, {}, 360],
])('HTTP %i silences every request to the operator', async (status, headers, minutes) => {
  const { round, operators } = await start(DRAW_TIME);
  operators.setFault('ON', (response) => response.writeHead(status, headers).end());
  expect(await round(0, 'ON')).toHaveLength(1);
  expect(await round(minutes - 1, 'ON')).toEqual([]);
  expect(await round(1, 'ON')).toHaveLength(1);
});

test.each([
  ['an empty page', '', 'it is empty'],
  ['an unknown page', '<html><body>Welcome to our new site</body></html>', 'not a known results page'],
  ['a cut-off page', '<div class="pastWinNum"><ul class="pastWinNumbers"><li>4', 'cut off'],
])('a redesigned source with %s is reported, and stored draws stay', async (_, body, cause) => {
  const { round, operators, draws, stateOf } = await start(DRAW_TIME);
  operators.post(everyDraw(FRIDAY, FRIDAY));
  await round(1, 'WEST');
  const before = structuredClone(draws);
  operators.setFault('WEST', (response) => response.end(body));
  await round(120, 'WEST');
  expect(draws).toEqual(before);
  expect(stateOf('WEST').games.LMAX.lastError.message).toMatch(new RegExp(`lotto-max-extra.htm: .*${cause}`));
});

test('a stuck feed’s old draw is never filed under tonight’s date', async () => {
  const { round, operators, draws } = await start(DRAW_TIME);
  const lastMonth = { drawDate: 'Nov 6, 2026', drawNbrs: [1, 2, 3, 4, 5, 6, 7], bonusNbr: 8 };
  operators.setFault(
    'BC',
    (response, url) => url.pathname.includes('draw/lmax') && response.end(JSON.stringify(lastMonth)),
  );
  await round(5, 'BC');
  expect(draws.size).toBe(0);
});

test('at 00:10 on January 1, with the new year’s page empty, December’s draws still load', async () => {
  const { round, operators, stored, errors } = await start('2027-01-01T05:10Z');
  operators.post(everyDraw('2026-12-01', '2026-12-31', ['W649', 'DGRAND', 'WEXTRA']));
  for (let minute = 0; minute < 40; minute += 1) await round(1, 'WEST');
  expect(stored('DGRAND', '2026-12-31')).toBeDefined();
  expect(stored('W649', '2026-12-30')).toBeDefined();
  expect(errors).toEqual([]);
});

test('every draw missed in two months of downtime is caught up', async () => {
  const { round, operators, stored, setTime } = await start('2026-10-01T12:00Z');
  await round(0, 'WEST');
  operators.post(everyDraw('2026-10-01', '2026-12-05', ['W649', 'WEXTRA']));
  setTime('2026-12-06T12:00Z');
  // Nineteen draws were missed, and a round catches up five.
  for (let minute = 0; minute < 4; minute += 1) await round(1, 'WEST');
  const lacking = drawDaysBetween('W649', '2026-10-01', '2026-12-05').filter(
    (day) => !stored('W649', day)?.prizes,
  );
  expect(lacking).toEqual([]);
});

test('the backfill asks for each old draw once, two a round, through an outage, and then stops', async () => {
  const { round, operators, stored } = await start('2026-12-06T18:00Z');
  operators.post(everyDraw('2026-11-20', '2026-12-05'));
  operators.post([madeUpDraw('ATL49', '2025-12-10')]);
  await round(0, 'ATL');
  operators.setFault('ATL', (response) => response.writeHead(503).end());
  const [refused] = await round(1, 'ATL');
  operators.setFault('ATL');

  const asked = [];
  for (let minute = 0; minute < 220; minute += 1) {
    const old = (await round(1, 'ATL')).filter((path) => /date=202(5|6-0|6-10|6-11-[01])/.test(path));
    expect(old.length).toBeLessThanOrEqual(2);
    asked.push(...old);
  }
  expect(asked).toContain(refused);
  expect(new Set(asked).size).toBe(asked.length);
  expect(stored('ATL49', '2025-12-10')).toBeDefined();
  expect(about(asked, '2025-11')).toEqual([]);
  expect(await round(1, 'ATL')).toEqual([]);
});

test('each history download is fetched once', async () => {
  const { round, operators, stored } = await start('2026-12-06T18:00Z');
  operators.post([madeUpDraw('L649', '2024-03-02')]);
  const paths = [...(await round(0, 'BC')), ...(await round(1, 'BC')), ...(await round(1, 'BC'))];
  expect(about(paths, '/649.zip')).toHaveLength(1);
  expect(stored('L649', '2024-03-02').numbers).toEqual([4, 9, 17, 23, 31, 45]);
});

test.each(['BC', 'WEST', 'ON', 'ATL'])('%s announces the next jackpot', async (region) => {
  const { round, operators, notices } = await start('2026-12-10T18:00Z');
  operators.announce({
    gameCode: 'LMAX',
    date: FRIDAY,
    jackpot: 55e6,
    maxmillionsCount: 4,
    maxplusCount: 55,
  });
  await round(0, region);
  expect([...notices.values()]).toMatchObject([{ gameCode: 'LMAX', date: FRIDAY, jackpot: 55e6 }]);
});
