import { addOnsOf, isDrawComplete } from '@lotto/core';
import { afterAll, describe, expect, test } from 'vitest';
import { everyDraw } from '../../test/importer.ts';
import { madeUpDraw, setsFrom } from '../../test/made-up-draws.ts';
import { startOperators } from '../loopback/index.ts';
import { reconcile } from '../reconcile/index.ts';
import { createGet } from './http.ts';
import { fetchHistory, sourcesFor } from './index.ts';

const TODAY = '2026-12-13';
const operators = await startOperators(() => new Date(`${TODAY}T17:00Z`));
const settings = { OFFLINE: true, IMPORT_TIMEOUT_SECONDS: 30, ...operators.env };
const sources = sourcesFor(settings);
const sourceOf = (region) => sources.find(({ operator }) => operator.region === region);
const week = everyDraw('2026-12-10', '2026-12-12');
operators.post(week);
afterAll(() => operators.close());

async function fetched(region, game, date) {
  const { operator, connection } = sourceOf(region);
  const { draws, problems } = await operator.fetchDraw(createGet(connection), game, date, TODAY);
  expect(problems).toEqual([]);
  return (gameCode = game) =>
    draws
      .filter((draw) => draw.gameCode === gameCode && draw.date === date)
      .reduce((merged, draw) => reconcile(merged, draw).draw, undefined);
}

/** What an operator's known markup cannot settle. */
const LEFT_UNKNOWN = {
  WEST: { DGRAND: ['bonusDraws'] },
  QC: { DGRAND: ['bonusDraws'], LMAX: ['maxmillions', 'maxplus'] },
  ATL: { DGRAND: ['bonusDraws'], L649: ['guaranteedNumbers'] },
};

describe.each(sources.map(({ operator }) => operator))('$name', ({ name, region, games }) => {
  test.each(games)('gives %s with its side draws, add-ons and prizes', async (game) => {
    const posted = week.find((draw) => draw.gameCode === game);
    const drawOf = await fetched(region, game, posted.date);
    const unknown = LEFT_UNKNOWN[region]?.[game] ?? [];
    const known = Object.entries(posted).filter(([field]) => !unknown.includes(field));
    expect(drawOf()).toMatchObject({ ...Object.fromEntries(known), publishers: [name] });
    for (const field of unknown) expect(drawOf()[field]).toBeUndefined();
    expect(isDrawComplete(drawOf())).toBe(unknown.length === 0);
    for (const addOn of addOnsOf(region, game))
      expect(drawOf(addOn)).toMatchObject(madeUpDraw(addOn, posted.date));
  });

  test('gives nothing, and no error, before a draw is posted', async () => {
    expect((await fetched(region, 'L649', '2026-12-09'))()).toBeUndefined();
  });

  test('never hides a Super Draw or a bonus draw behind "none drawn"', async () => {
    const [guaranteedNumbers, bonusDraws] = [['11111111-01'], [[1, 2, 3, 4, 5]]];
    operators.post([
      { ...madeUpDraw('L649', '2026-12-05'), guaranteedNumbers },
      { ...madeUpDraw('DGRAND', '2026-12-07'), bonusDraws },
    ]);
    expect([undefined, guaranteedNumbers]).toContainEqual(
      (await fetched(region, 'L649', '2026-12-05'))().guaranteedNumbers,
    );
    expect([undefined, bonusDraws]).toContainEqual(
      (await fetched(region, 'DGRAND', '2026-12-07'))().bonusDraws,
    );
  });

  test('never calls a MAXPLUS set a Maxmillions, even before the prizes are out', async () => {
    const maxplus = setsFrom(1, 10);
    operators.post([{ ...madeUpDraw('LMAX', '2026-12-08'), maxmillions: [], maxplus, prizes: undefined }]);
    const draw = (await fetched(region, 'LMAX', '2026-12-08'))();
    expect(draw.maxmillions ?? []).toEqual([]);
    expect([undefined, maxplus]).toContainEqual(draw.maxplus);
  });
});

describe('requests', () => {
  test('name the importer, and carry the client id to OLG alone', async () => {
    for (const { operator } of sources) await fetched(operator.region, 'L649', '2026-12-12');
    for (const { region, headers } of operators.requests) {
      expect(headers['user-agent']).toMatch(/^LotteryTicketChecker\//);
      expect('x-client-id' in headers).toBe(region === 'ON');
    }
  });

  test('go nowhere under OFFLINE but to loopback, and to OLG only with a client id', () => {
    const off = (given) =>
      sourcesFor({ IMPORT_TIMEOUT_SECONDS: 1, ...given }).map((source) => Boolean(source.off));
    expect(off({ OFFLINE: true, OLG_CLIENT_ID: 'id' })).toEqual([true, true, true, true, true]);
    expect(off({ OFFLINE: true, BCLC_URL: 'http://127.0.0.1.example.test' })[0]).toBe(true);
    expect(off({ ...settings, OLG_CLIENT_ID: undefined })).toEqual([false, false, true, false, false]);
  });

  test('follow a redirect within the site, and none to another', async () => {
    const moved = (to) => (response, url) =>
      url.pathname === '/old' && response.writeHead(302, { location: to }).end();
    const get = () => createGet(sourceOf('ATL').connection)('old');
    operators.setFault('ATL', moved('/services/WinningNumbersServlet?game=Lotto649'));
    expect((await get()).draws).not.toEqual([]);
    operators.setFault('ATL', moved(`${operators.env.BCLC_URL}/elsewhere`));
    await expect(get()).rejects.toThrow('/old answered HTTP 302');
    expect(operators.requests.map(({ path }) => path)).not.toContain('/elsewhere');
    operators.setFault('ATL');
  });

  test('time out when a reply stalls halfway', async () => {
    operators.setFault('ATL', (response) => void response.write('{"game":'));
    await expect(createGet({ ...sourceOf('ATL').connection, timeoutMs: 50 })('slow')).rejects.toThrow(
      '/slow timed out',
    );
    operators.setFault('ATL');
  });
});

test('the history downloads are fetched for the snapshot, and not under OFFLINE', async () => {
  operators.post([madeUpDraw('L649', '2024-03-02')], ['BC']);
  const { draws, problems } = await fetchHistory({ env: { ...operators.env, OFFLINE: '1' } });
  expect(draws).toContainEqual(expect.objectContaining({ gameCode: 'L649', date: '2024-03-02', bonus: 12 }));
  expect(problems).toEqual([expect.stringContaining('649GPs.zip answered HTTP 404')]);
  expect(await fetchHistory({ env: { OFFLINE: '1' } })).toEqual({ draws: [], notices: [], problems: [] });
});
