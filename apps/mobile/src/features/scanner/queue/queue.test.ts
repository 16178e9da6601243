import { localAiService } from '@lotto/core/ai';
import { atoms, preferences, tickets } from '@/data';
import { confirm } from '@/ui';
import { openTestData, setOnline } from '../../../../test/data';
import { addScan, dismissScan, restoreScans, retryScan } from './actions';
import { jobsAtom } from './job-store';
import { secondReadingOfferedAtom } from './read-photo';
import { runQueue } from './runner';
import { readNotes } from './scan-notes';

const mockPhotos = new Set();
jest.mock('../photos/photo-store', () => ({
  photoStore: {
    keep: async (id) => void mockPhotos.add(id),
    bytes: async () => new Uint8Array([1, 2, 3]),
    remove: async (id) => void mockPhotos.delete(id),
    ids: async () => [...mockPhotos],
  },
}));
jest.mock('@/ui', () => ({ confirm: jest.fn() }));

const json = (body, init) => new Response(JSON.stringify(body), init);
const jobs = () => atoms.get(jobsAtom);
const pass = (ms) => jest.advanceTimersByTimeAsync(ms);

let reading;
let reply;
let uploads;
let platform;
let stop;

async function start(overrides) {
  stop?.();
  platform = await openTestData(overrides);
  await restoreScans();
  stop = runQueue();
}

async function scan() {
  await addScan('file:///photo.jpg');
  await pass(50);
}

beforeEach(async () => {
  reading = { ...(await localAiService.readTicket()), engine: 'embedded', paperId: 'a' };
  reply = () => json(reading);
  uploads = [];
  mockPhotos.clear();
  await start({
    fetch: async ({ url }) => {
      if (url.endsWith('/sessions')) return json({ token: 't' });
      uploads.push(url);
      return reply(url);
    },
  });
  jest.useFakeTimers();
});

afterEach(() => {
  stop();
  jest.useRealTimers();
});

test('a failed scan is retried after 5, 30 and 120 s, then waits for the player', async () => {
  reply = () => Promise.reject(new TypeError('Network request failed'));
  await scan();
  for (const [tries, delay] of [
    [1, 5000],
    [2, 30_000],
    [3, 120_000],
  ]) {
    await pass(delay - 100);
    expect(uploads).toHaveLength(tries);
    await pass(110);
    expect(uploads).toHaveLength(tries + 1);
  }
  await pass(600_000);
  expect(uploads).toHaveLength(4);
  expect(jobs()).toMatchObject([{ state: 'failed', failure: 'unreachable' }]);

  reply = () => json(reading);
  await retryScan(jobs()[0]);
  await pass(50);
  expect(await tickets.list()).toMatchObject([{ body: { status: 'ready', draft: reading.tickets[0] } }]);
});

test('being offline uses no retries, and the scan survives a restart', async () => {
  setOnline(false);
  await scan();
  await pass(3_600_000);
  expect(jobs()).toMatchObject([{ state: 'queued', attempts: 0 }]);

  await start(platform);
  await pass(50);
  expect(jobs()).toEqual([]);
  expect(await tickets.list()).toHaveLength(1);
});

test('a scan cut short by a restart is read again', async () => {
  reply = () => new Promise(() => {});
  await scan();
  expect(jobs()).toMatchObject([{ state: 'reading' }]);

  reply = () => json(reading);
  await start(platform);
  await pass(50);
  expect(await tickets.list()).toHaveLength(1);
});

test('Retry-After holds back every photo and uses no retries', async () => {
  reply = () => json({ error: { code: 'busy' } }, { status: 503, headers: { 'retry-after': '20' } });
  await scan();
  await scan();
  await pass(19_000);
  expect(uploads).toHaveLength(1);
  expect(jobs().map(({ attempts }) => attempts)).toEqual([0, 0]);

  reply = () => json(reading);
  await pass(1100);
  expect(await tickets.list()).toHaveLength(2);
});

test('a non-ticket or a broken file is not retried and makes no ticket, and the queue goes on', async () => {
  const replies = [
    { ...reading, status: 'notATicket', tickets: [] },
    { ...reading, status: 'unreadable', tickets: [], unreadable: { cause: 'corrupt' } },
    reading,
  ];
  reply = () => json(replies.shift());
  for (const _ of [1, 2, 3]) await scan();
  await pass(600_000);
  expect(jobs().map(({ state }) => state)).toEqual(['failed', 'notATicket']);
  expect(uploads).toHaveLength(3);
  expect(await tickets.list()).toHaveLength(1);
});

test('with no backend, the sample reading never becomes a ticket', async () => {
  await start({});
  await scan();
  await pass(600_000);
  expect(jobs()).toMatchObject([{ state: 'queued', waitingFor: 'backend' }]);
  expect(await tickets.list()).toEqual([]);
});

test('the same paper is saved and offered as a copy; another paper with the same picks is not', async () => {
  reading.tickets = [{ ...reading.tickets[0], gameCode: 'ON49', raffleNumbers: undefined }];
  await scan();
  reading.paperId = 'b';
  await scan();
  expect(jobs()).toEqual([]);
  await scan();
  expect(jobs()).toMatchObject([{ state: 'duplicate', ticketIds: [jobs()[0].id] }]);
  expect(await tickets.list()).toHaveLength(3);
});

test('a clear retake settles the doubtful reading of the same paper', async () => {
  reply = () => json({ ...reading, status: 'needsReview' });
  await scan();
  reply = () => json(reading);
  await scan();
  expect(await tickets.list()).toMatchObject([{ body: { status: 'ready' } }]);
});

test('two games on a slip share the photo, which stays until both are deleted', async () => {
  reading.tickets.push({ ...reading.tickets[0], gameCode: 'ON49', raffleNumbers: undefined });
  await scan();
  const [first, second] = await tickets.list();
  await tickets.remove(first.id);
  const restoredId = await (await tickets.remove(second.id))();
  await start(platform);
  expect([...mockPhotos]).toEqual([(await readNotes(restoredId)).photoId]);

  await tickets.remove(restoredId);
  await start(platform);
  expect(mockPhotos.size).toBe(0);
});

test('a scan removed while it is being read makes no ticket', async () => {
  reply = () => new Promise((resolve) => setTimeout(() => resolve(json(reading)), 1000));
  await scan();
  await dismissScan(jobs()[0]);
  await pass(2000);
  expect(await tickets.list()).toEqual([]);
});

test.each([true, false])(
  'a second reading is asked about once, and follows the answer (%s)',
  async (agrees) => {
    atoms.set(secondReadingOfferedAtom, true);
    confirm.mockReset().mockResolvedValue(agrees);
    reply = (url) =>
      json(url.includes('outsideModel=true') ? reading : { ...reading, status: 'needsReview' });
    await scan();
    await scan();
    expect(confirm).toHaveBeenCalledTimes(1);
    expect(preferences.outsideAi.get()).toBe(agrees ? 'yes' : 'no');
    expect(uploads.map((url) => url.includes('outsideModel=true'))).toEqual(
      agrees ? [false, true, true] : [false, false],
    );
  },
);
