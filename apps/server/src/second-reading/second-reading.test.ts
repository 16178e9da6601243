import { parsePage } from '@lotto/reader/grammar';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { type AnthropicStandIn, REFUSAL, startAnthropicStandIn } from '../../test/anthropic.ts';
import { testClock } from '../../test/server.ts';
import { createSecondReader } from './index.ts';

const read = (transcript: string) =>
  parsePage({ rows: transcript.split('|').map((text) => ({ text })) }).reading;

const CLEAR = 'ONTARIO 49|06-JUN/JUI-2026|04 09 17 26 33 41|05 12 20 28 37 49|ENCORE|0068130|PLAYED|$3.00';
const SMUDGED = read(CLEAR.replace('20 28', '20 2'));
const [TICKET] = read(CLEAR).tickets;
const answer = (changes = {}, totalCents = 300) => ({
  json: { tickets: [{ ...TICKET, ...changes }], totalCents },
});

let api: AnthropicStandIn;
let photo: Buffer;
beforeAll(async () => {
  api = await startAnthropicStandIn();
  photo = await sharp({ create: { width: 3000, height: 2000, channels: 3, background: 'white' } })
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '45/1 30/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
});
afterAll(() => api.close());

function setUp(env = {}) {
  const context = {
    env: { ...api.env, ...env },
    clock: testClock(),
    log: { warn: vi.fn() },
    capabilities: { outsideModel: false },
  };
  const reader = createSecondReader(context);
  return {
    ...context,
    reread: (embedded = SMUDGED, allowOutsideModel = true) => reader(photo, embedded, { allowOutsideModel }),
  };
}

it('settles a smudged line', async () => {
  api.script(answer());
  const { reread, capabilities } = setUp();
  expect(capabilities.outsideModel).toBe(true);
  expect(SMUDGED.status).toBe('needsReview');
  expect(await reread()).toMatchObject({ status: 'ready', engine: 'model', tickets: [TICKET], doubts: [] });
});

it.each([
  [0, { width: 1045, height: 1568 }],
  [90, { width: 1568, height: 1045 }],
])('sends a small, upright picture with no metadata, when turned by %i°', async (rotation, size) => {
  api.script(answer());
  await setUp().reread({ ...SMUDGED, rotation });
  const sent = await sharp(
    Buffer.from(api.requests[0].body.messages[0].content[0].source.data, 'base64'),
  ).metadata();
  expect((await sharp(photo).metadata()).exif).toBeDefined();
  expect(sent.exif).toBeUndefined();
  expect(sent).toMatchObject(size);
});

describe('no photo leaves the server', () => {
  it.each([
    ['without consent', {}, SMUDGED, false],
    ['without a key', { ANTHROPIC_API_KEY: '' }, SMUDGED, true],
    ['when it is settled', {}, read(CLEAR), true],
    ['when it shows no ticket', {}, read('NORTH STAR REWARDS'), true],
  ])('%s', async (_, env, embedded, consent) => {
    api.script(answer());
    expect(await setUp(env).reread(embedded, consent)).toBe(embedded);
    expect(api.requests).toEqual([]);
  });

  it("past the hour's budget", async () => {
    api.script(answer());
    const { reread, clock } = setUp({ SECOND_READINGS_PER_HOUR: '1' });
    await reread();
    expect(await reread()).toBe(SMUDGED);
    expect(api.requests).toHaveLength(1);
    clock.advance(3_600_000);
    expect((await reread()).status).toBe('ready');
  });
});

it('waits out a short rate limit', async () => {
  api.script({ status: 429, retryAfterMs: 5 }, answer());
  expect((await setUp().reread()).status).toBe('ready');
  expect(api.requests).toHaveLength(2);
});

describe('the embedded reading stands, and the failure is logged,', () => {
  it.each([
    ['on a refusal', REFUSAL],
    ['on a lasting 429', { status: 429, retryAfterMs: 5 }],
    ['on a spend limit', { status: 400 }],
    ['on an answer cut short', { ...answer(), stopReason: 'max_tokens' }],
    ['on an answer that failed its schema', { ...answer(), stopReason: 'schema_enforcement_failed' }],
    ['on prose', { text: 'Ticket 12345-0678 looks like a winner!' }],
    ['on JSON of another shape', answer({ lines: '12345-0678' })],
  ])('%s', async (_, reply) => {
    api.script(reply);
    const { reread, log } = setUp();
    expect(await reread()).toBe(SMUDGED);
    expect(api.requests).not.toEqual([]);
    expect(log.warn).toHaveBeenCalledOnce();
    expect(log.warn.mock.calls[0][0].err.message).not.toContain('12345');
  });

  it.each(['stall', 'drop'])('on a %s', async (reply) => {
    api.script(reply);
    const { reread, log } = setUp({ ANTHROPIC_TIMEOUT_MS: '200' });
    expect(await reread()).toBe(SMUDGED);
    expect(log.warn).toHaveBeenCalledOnce();
  });
});

describe('invented numbers', () => {
  const [first, second] = TICKET.lines;

  it.each([
    ['break the rules', answer({ lines: [first, [5, 12, 20, 28, 37, 50]] })],
    ['do not add up', answer({ drawCount: 2 })],
    ['change a firm line', answer({ lines: [[4, 9, 17, 26, 33, 42], second] })],
    ['change a firm Encore', answer({ addOns: [{ gameCode: 'ENCORE', digits: '0068180', played: true }] })],
    ['change a firm date', answer({ firstDrawDate: '2026-06-03' })],
    ['change the total to fit', answer({ lines: [first] }, 200)],
    ['are no ticket at all', { json: { tickets: [] } }],
  ])('are dropped when they %s', async (_, reply) => {
    api.script(reply);
    const { reread, log } = setUp();
    expect(await reread()).toBe(SMUDGED);
    expect(log.warn).not.toHaveBeenCalled();
  });

  it.each([
    ['nothing like the smudged line', SMUDGED],
    ['a line that OCR never saw', read(CLEAR.replace('|05 12 20 28 37 49', ''))],
  ])('are left for the player to confirm when they are %s', async (_, embedded) => {
    api.script(answer({ lines: [first, [1, 2, 3, 4, 5, 6]] }));
    expect(await setUp().reread(embedded)).toMatchObject({
      status: 'needsReview',
      engine: 'model',
      doubts: [{ field: 'lines', index: 1 }],
    });
  });

  it('cannot supply the total of a slip that is cut off', async () => {
    api.script(answer());
    expect(await setUp().reread(read(CLEAR.replace('|$3.00', '')))).toMatchObject({
      status: 'needsReview',
      engine: 'model',
    });
  });
});
