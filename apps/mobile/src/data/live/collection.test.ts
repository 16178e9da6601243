import { act, renderHook, waitFor } from '@testing-library/react-native';
import {
  claims,
  eraseLocalData,
  favourites,
  getData,
  onboarded,
  onErase,
  preferences,
  tickets,
} from '@/data';
import { openTestData } from '../../../test/data';

const ticket = (createdAt = 1) => ({
  draft: { gameCode: 'L649', lines: [[4, 9, 17, 23, 31, 45]] },
  source: 'manual',
  status: 'ready',
  createdAt,
});
const outbox = () => getData().db.all('SELECT kind, id FROM outbox');

let platform = null;
beforeEach(async () => {
  platform = await openTestData();
});

test('a list is undefined until loaded, then follows saves, newest first', async () => {
  const { result } = renderHook(() => tickets.useList());
  expect(result.current).toBeUndefined();
  await waitFor(() => expect(result.current).toEqual([]));

  await act(() => tickets.save(ticket(1), { id: 'older' }));
  const [older] = result.current;
  await act(() => tickets.save(ticket(2), { id: 'newer' }));
  expect(result.current.map(({ id }) => id)).toEqual(['newer', 'older']);
  expect(result.current[1]).toBe(older);
});

test('one record is followed through its edit and its delete', async () => {
  const id = await tickets.save(ticket());
  const { result } = renderHook(() => tickets.useOne(id));
  await waitFor(() => expect(result.current?.body.status).toBe('ready'));
  await act(() => tickets.update(id, (body) => ({ ...body, status: 'needsReview' })));
  expect(result.current.body.status).toBe('needsReview');
  await act(() => tickets.remove(id));
  expect(result.current).toBeNull();
});

test('a list longer than a page loads whole, with the writes made while it loads', async () => {
  const { db, records } = getData();
  const edits = Array.from({ length: 1200 }, (_, n) => ({ kind: 'ticket', id: `t${n}`, body: ticket(n) }));
  await db.transaction((tx) => records.write(tx, edits));
  await Promise.all([
    tickets.list(),
    tickets.remove('t0'),
    tickets.remove('t999'),
    tickets.save(ticket(), { id: 'a' }),
  ]);
  const ids = (await tickets.list()).map(({ id }) => id);
  expect(ids).toHaveLength(1199);
  expect(ids).toContain('a');
  expect(ids).not.toContain('t0');
});

test('undo restores a ticket and its claim under a new id', async () => {
  const id = await tickets.save(ticket());
  await claims.save({ ticketId: id, drawDate: '2026-05-09', claimedAt: 5 });
  const undo = await tickets.remove(id);
  expect(await claims.list()).toEqual([]);

  const restored = await undo();
  expect(restored).not.toBe(id);
  expect(await tickets.list()).toEqual([{ id: restored, body: ticket() }]);
  expect((await claims.list())[0].body).toEqual({ ticketId: restored, drawDate: '2026-05-09', claimedAt: 5 });
});

test('an edit of a record that was deleted meanwhile is kept as a new record', async () => {
  const id = await tickets.save(ticket());
  await tickets.remove(id);
  const saved = await tickets.save(ticket(7), { id });
  expect(await tickets.get(id)).toBeNull();
  expect((await tickets.get(saved)).body.createdAt).toBe(7);
});

test('a refused or failed save leaves neither row nor outbox entry', async () => {
  await expect(favourites.save({ label: 'x' })).rejects.toMatchObject({ code: 'invalidRecord' });
  const failing = getData().db.transaction(async (tx) => {
    await tickets.save(ticket(), { tx });
    throw new Error('later step');
  });
  await expect(failing).rejects.toThrow('later step');
  expect(await tickets.list()).toEqual([]);
  expect(await outbox()).toEqual([]);
});

test('a full disk is named, loses nothing, and clears once there is room', async () => {
  const kept = await tickets.save(ticket());
  const { db } = getData();
  const large = { ...ticket(), draft: { lines: Array(200).fill(Array(40).fill(10)) } };
  await db.exec('PRAGMA max_page_count = 1');
  await expect(tickets.save(large)).rejects.toMatchObject({ code: 'diskFull' });
  expect(await outbox()).toEqual([{ kind: 'ticket', id: kept }]);

  await db.exec('PRAGMA max_page_count = 100000');
  await tickets.save(large);
  expect(await tickets.list()).toHaveLength(2);
});

test('settings survive a restart, and a value from a newer build reads as the default', async () => {
  await preferences.region.set('QC');
  await preferences.appearance.set('sepia');
  await onboarded.set(true);
  await openTestData(platform);
  expect([preferences.region.get(), preferences.appearance.get(), onboarded.get()]).toEqual([
    'QC',
    'system',
    true,
  ]);
});

test('a database from a newer build is refused, untouched', async () => {
  await getData().db.exec('PRAGMA user_version = 99');
  await expect(openTestData(platform)).rejects.toMatchObject({ code: 'newerDatabase' });
});

test('erasing empties every table and calls the features that keep files', async () => {
  const eraser = jest.fn();
  onErase(eraser);
  await tickets.save(ticket());
  await onboarded.set(true);
  await eraseLocalData();
  await openTestData(platform);
  expect([await tickets.list(), await outbox(), onboarded.get()]).toEqual([[], [], false]);
  expect(eraser).toHaveBeenCalledTimes(1);
});
