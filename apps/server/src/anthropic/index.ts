import Anthropic from '@anthropic-ai/sdk';
import Joi from 'joi';
import { type Environment, flag, readSettings } from '../settings.ts';

interface AnthropicSettings {
  ANTHROPIC_API_KEY?: string;
  ANTHROPIC_BASE_URL: string;
  ANTHROPIC_MODEL: string;
  ANTHROPIC_TIMEOUT_MS: number;
  OFFLINE: boolean;
}

const SETTINGS = Joi.object<AnthropicSettings>({
  ANTHROPIC_API_KEY: Joi.string(),
  ANTHROPIC_BASE_URL: Joi.string()
    .uri({ scheme: ['https', 'http'] })
    .default('https://api.anthropic.com'),
  ANTHROPIC_MODEL: Joi.string().default('claude-sonnet-5-6'),
  ANTHROPIC_TIMEOUT_MS: Joi.number().integer().min(1).max(600_000).default(20_000),
  OFFLINE: flag,
});

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

export interface OutsideModel {
  client: Anthropic;
  model: string;
  /**
   * Pass this as each request's `signal`. The SDK's own time-out starts again with every retry, and
   * does not cover the wait that a 429 asks for.
   */
  deadline(): AbortSignal;
}

/** Undefined without a key, or when `OFFLINE` forbids the call. */
export function connectAnthropic(env: Environment): OutsideModel | undefined {
  const settings = readSettings(env, SETTINGS);
  const { ANTHROPIC_API_KEY: apiKey, ANTHROPIC_BASE_URL: baseURL } = settings;
  if (!apiKey || (settings.OFFLINE && !LOOPBACK_HOSTS.includes(new URL(baseURL).hostname))) return undefined;
  const client = new Anthropic({
    apiKey,
    baseURL,

    // Its debug log holds whole requests, photos included.
    logLevel: 'off',
    // A redirect would carry the key and the player's data to another host.
    fetchOptions: { redirect: 'error' },
  });
  return {
    client,
    model: settings.ANTHROPIC_MODEL,
    deadline: () => AbortSignal.timeout(settings.ANTHROPIC_TIMEOUT_MS),
  };
}

export class IncompleteAnswerError extends Error {
  override name = 'IncompleteAnswerError';

  constructor(readonly stopReason: Anthropic.Message['stop_reason']) {
    super(`The model stopped with "${stopReason}".`);
  }
}

/** The text of a finished answer. A refusal or a cut-off answer is an HTTP success, so it is thrown here. */
export function answerText(message: Anthropic.Message): string {
  if (message.stop_reason !== 'end_turn') throw new IncompleteAnswerError(message.stop_reason);
  return message.content.map((block) => (block.type === 'text' ? block.text : '')).join('');
}
