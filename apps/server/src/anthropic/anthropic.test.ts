import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { type AnthropicStandIn, REFUSAL, startAnthropicStandIn } from '../../test/anthropic.ts';
import { answerText, connectAnthropic } from './index.ts';

let api: AnthropicStandIn;
beforeAll(async () => {
  api = await startAnthropicStandIn();
});
afterAll(() => api.close());

function ask(how: 'plain' | 'streamed', env = {}) {
  const outside = connectAnthropic({ ...api.env, ...env });
  if (!outside) throw new Error('No client');
  const params = {
    model: outside.model,
    max_tokens: 50,
    messages: [{ role: 'user' as const, content: 'Hi' }],
  };
  const options = { signal: outside.deadline() };
  const { messages } = outside.client;
  const message =
    how === 'plain' ? messages.create(params, options) : messages.stream(params, options).finalMessage();
  return message.then(answerText);
}

describe('connecting', () => {
  it('needs a key', () => {
    expect(connectAnthropic({})).toBeUndefined();
    expect(connectAnthropic({ ANTHROPIC_API_KEY: ' ' })).toBeUndefined();
  });

  it('gives no client for the real service while offline', () => {
    expect(connectAnthropic({ ANTHROPIC_API_KEY: 'key', OFFLINE: '1' })).toBeUndefined();
  });
});

describe.each(['plain', 'streamed'] as const)('a %s answer', (how) => {
  it('comes from the chosen model', async () => {
    api.script({ text: 'Bonne chance, et à bientôt.' });
    expect(await ask(how, { ANTHROPIC_MODEL: 'chosen' })).toBe('Bonne chance, et à bientôt.');
    expect(api.requests[0].body.model).toBe('chosen');
  });

  it('is an error when refused', async () => {
    api.script(REFUSAL);
    await expect(ask(how)).rejects.toMatchObject({ stopReason: 'refusal' });
  });

  it('is not awaited past the deadline, whatever a 429 asks', async () => {
    api.script({ status: 429, retryAfterMs: 3_600_000 });
    await expect(ask(how, { ANTHROPIC_TIMEOUT_MS: '200' })).rejects.toThrow(/abort/i);
  });
});

it.each(['error', 'drop', 'stall'] as const)('a stream that ends in a %s gives no text', async (ending) => {
  api.script({ text: 'Half an ans', ending });
  await expect(ask('streamed', { ANTHROPIC_TIMEOUT_MS: '300' })).rejects.toThrow();
});
