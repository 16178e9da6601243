import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import type Anthropic from '@anthropic-ai/sdk';

/** How the stand-in answers one request. */
export type Reply =
  /** `json` is sent as text. `ending` breaks a stream after its text. */
  | { text?: string; json?: unknown; stopReason?: Anthropic.StopReason; ending?: 'error' | 'drop' | 'stall' }
  | { status: number; retryAfterMs?: number }
  /** No answer at all, or a closed connection. */
  | 'stall'
  | 'drop';

export const REFUSAL: Reply = { text: '', stopReason: 'refusal' };

export interface AnthropicStandIn {
  /** Settings that point a server at it. */
  env: Record<string, string>;
  requests: { body: Anthropic.MessageCreateParams }[];
  /** Forgets past requests. Replies are used in order, and the last one repeats. */
  script(...replies: Reply[]): void;
  close(): Promise<void>;
}

const API_KEY = 'stand-in-key';
const ERROR_TYPES: Record<number, string> = {
  400: 'invalid_request_error',
  401: 'authentication_error',
  404: 'not_found_error',
  413: 'request_too_large',
  429: 'rate_limit_error',
  529: 'overloaded_error',
};
const IMAGE_TYPES = ['image/jpeg', 'image/png', 'image/gif', 'image/webp'];
const LARGEST_IMAGE = 10_000_000;

const errorBody = (status: number) => ({
  type: 'error',
  error: { type: ERROR_TYPES[status] ?? 'api_error', message: `Stand-in error ${status}` },
});

function sendJson(response: ServerResponse, status: number, body: unknown, headers = {}) {
  response.writeHead(status, { 'content-type': 'application/json', ...headers }).end(JSON.stringify(body));
}

/** The API's documented reasons to turn a request down. */
function isMalformed(body: Anthropic.MessageCreateParams) {
  const blocks = (body.messages ?? []).flatMap(({ content }) => (Array.isArray(content) ? content : []));
  const hasBadImage = blocks.some(
    (block) =>
      block.type === 'image' &&
      block.source.type === 'base64' &&
      (!IMAGE_TYPES.includes(block.source.media_type) || block.source.data.length > LARGEST_IMAGE),
  );
  return !body.model || !body.max_tokens || !body.messages?.length || 'temperature' in body || hasBadImage;
}

function answer(response: ServerResponse, body: Anthropic.MessageCreateParams, reply: Reply) {
  if (reply === 'stall') return;
  if (reply === 'drop') return response.destroy();
  if ('status' in reply) {
    const wait = reply.retryAfterMs === undefined ? {} : { 'retry-after-ms': String(reply.retryAfterMs) };
    return sendJson(response, reply.status, errorBody(reply.status), wait);
  }

  const text = reply.text ?? JSON.stringify(reply.json);
  const stop = {
    stop_reason: reply.stopReason ?? 'end_turn',
    stop_sequence: null,
    stop_details:
      reply.stopReason === 'refusal' ? { type: 'refusal', category: null, explanation: null } : null,
  };
  const usage = { input_tokens: 1, output_tokens: text.length };
  const message = { id: 'msg_stand_in', type: 'message', role: 'assistant', model: body.model, usage };
  if (!body.stream)
    return sendJson(response, 200, { ...message, ...stop, content: [{ type: 'text', text }] });

  const send = (type: string, data = {}) =>
    response.write(`event: ${type}\ndata: ${JSON.stringify({ type, ...data })}\n\n`);
  response.writeHead(200, { 'content-type': 'text/event-stream' });
  send('message_start', { message: { ...message, content: [], stop_reason: null, stop_sequence: null } });
  send('content_block_start', { index: 0, content_block: { type: 'text', text: '' } });
  send('ping');
  for (const piece of text.match(/.{1,12}/gsu) ?? []) {
    send('content_block_delta', { index: 0, delta: { type: 'text_delta', text: piece } });
  }
  if (reply.ending === 'stall') return;
  if (reply.ending === 'drop') return response.write('', () => response.destroy());
  if (reply.ending === 'error') {
    send('error', errorBody(529));
  } else {
    send('content_block_stop', { index: 0 });
    send('message_delta', { delta: stop, usage });
    send('message_stop');
  }
  response.end();
}

/** A loopback Messages API, plain and streaming, built from the SDK's types and the documented errors. */
export async function startAnthropicStandIn(): Promise<AnthropicStandIn> {
  const requests: AnthropicStandIn['requests'] = [];
  let replies: Reply[] = [];
  const server = createServer(async (request, response) => {
    const { headers, method, url } = request;
    const body = (await json(request).catch(() => ({}))) as Anthropic.MessageCreateParams;
    const scripted = replies[requests.length] ?? replies.at(-1) ?? { status: 500 };
    requests.push({ body });
    if (method !== 'POST' || url !== '/v1/messages') return answer(response, body, { status: 404 });
    if (headers.authorization !== `Bearer ${API_KEY}`) return answer(response, body, { status: 401 });
    answer(response, body, !headers['anthropic-version'] || isMalformed(body) ? { status: 400 } : scripted);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  return {
    env: { ANTHROPIC_API_KEY: API_KEY, ANTHROPIC_BASE_URL: `http://127.0.0.1:${port}`, OFFLINE: '1' },
    requests,
    script(...next) {
      replies = next;
      requests.length = 0;
    },
    async close() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}
