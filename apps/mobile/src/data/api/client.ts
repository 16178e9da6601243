import Joi from 'joi';
import ky, { TimeoutError } from 'ky';
import { ApiError, refusalOf } from './errors';
import type { Sessions } from './sessions';

export interface RequestOptions {
  /** GET, or POST when there is a body. */
  method?: 'get' | 'post' | 'put' | 'delete';
  json?: unknown;
  /** Raw bytes, such as a photo. Give its `content-type` in `headers`. */
  body?: Uint8Array<ArrayBuffer>;
  headers?: Record<string, string>;
  query?: Record<string, string | number | boolean | undefined>;
  /** `any`, the default, uses the account's session while it holds, and else the anonymous one. */
  session?: 'any' | 'account' | 'none';
  /** With `session: 'account'`, refuses to send the request if another account has signed in. */
  accountId?: string;
  /** Aborting rejects with the platform's own error, not an ApiError. */
  signal?: AbortSignal;
  /** How long to wait for the reply to begin. */
  timeoutMs?: number;
}

export interface ApiClientOptions {
  /** Undefined in a build with no backend. */
  baseUrl: string | undefined;
  sessions: Sessions;
  isOnline(): boolean;
  fetch: typeof fetch;
}

const newSessionSchema = Joi.object<{ token: string }>({ token: Joi.string().required() });

/** Paths are relative to `/v1/`. Only a refused session is tried again: callers own their retries. */
export class ApiClient {
  constructor(private readonly options: ApiClientOptions) {}

  /** The parsed reply. Fields that the schema does not know pass, since the server may be newer. */
  async json<Reply>(path: string, schema: Joi.Schema<Reply>, options?: RequestOptions): Promise<Reply> {
    const response = await this.request(path, options);
    const reply: unknown = await response.json().catch((error) => this.fail(error, options?.signal));
    const { error, value } = schema.required().validate(reply, { allowUnknown: true });
    if (error) throw new ApiError('server', { status: response.status, code: 'unexpectedReply' });
    return value;
  }

  /** A 2xx or 304 response, whose `body` can be read as a stream on every platform. */
  async request(path: string, options: RequestOptions = {}): Promise<Response> {
    const { sessions } = this.options;
    const { session = 'any' } = options;
    if (session === 'none') return this.accept(await this.send(path, options));

    if (options.accountId && options.accountId !== sessions.account?.id) throw new ApiError('sessionExpired');

    // At worst the account's token is refused, then the anonymous one, and a new one is made.
    for (let attempt = 1; ; attempt++) {
      const token = sessions.accountToken ?? (session === 'any' ? await this.anonymousToken() : undefined);
      if (!token) throw new ApiError('sessionExpired');
      const response = await this.send(path, options, token);
      if (response.status !== 401 || attempt === 3) return this.accept(response);
      const refusal = await refusalOf(response);
      if (refusal.code !== 'sessionExpired') throw refusal;
      await sessions.discard(token);
      // Another account may have signed in meanwhile, and must not receive this one's request.
      if (session === 'account') throw new ApiError('sessionExpired', refusal);
    }
  }

  private anonymousToken(): Promise<string> {
    return this.options.sessions.anonymousToken(async () => {
      return (await this.json('sessions', newSessionSchema, { method: 'post', session: 'none' })).token;
    });
  }

  private async accept(response: Response): Promise<Response> {
    if (response.ok || response.status === 304) return response;
    throw await refusalOf(response);
  }

  private async send(path: string, options: RequestOptions, token?: string): Promise<Response> {
    const { baseUrl, fetch, isOnline } = this.options;
    if (!baseUrl) throw new ApiError('noBackend');
    if (!isOnline()) throw new ApiError('offline');
    const { json, body, signal } = options;
    const query = Object.entries(options.query ?? {}).flatMap(([name, value]) =>
      value === undefined ? [] : [[name, String(value)]],
    );
    // ky's own searchParams option rebuilds the request in a way that drops its body in React Native.
    const search = query.length > 0 ? `?${new URLSearchParams(query)}` : '';
    return ky(`${baseUrl}/v1/${path}${search}`, {
      method: options.method ?? (json === undefined && !body ? 'get' : 'post'),
      headers: { ...options.headers, ...(token && { authorization: `Bearer ${token}` }) },
      json,
      body,
      signal,
      timeout: options.timeoutMs ?? 30_000,
      retry: 0,
      throwHttpErrors: false,
      fetch: (request, init) => fetch(request, init),
    }).catch((error) => this.fail(error, signal));
  }

  private fail(error: unknown, signal: AbortSignal | undefined): never {
    if (signal?.aborted) throw error;
    if (!this.options.isOnline()) throw new ApiError('offline');
    throw new ApiError(error instanceof TimeoutError ? 'timeout' : 'unreachable');
  }
}
