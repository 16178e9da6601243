export type ApiFailure =
  /** This build has no server address. */
  | 'noBackend'
  | 'offline'
  /** The device is online, but no usable reply came. */
  | 'unreachable'
  | 'timeout'
  /** A 429, or a 503 that says when to come back. */
  | 'rateLimited'
  /** The call needs an account, and the player must sign in (again). */
  | 'sessionExpired'
  /** Any other refusal: see `status` and `code`. */
  | 'server';

interface Details {
  status?: number;
  code?: string;
  retryAfterMs?: number;
}

export class ApiError extends Error {
  override name = 'ApiError';
  readonly status?: number;
  /** The server's own error code. */
  readonly code?: string;
  readonly retryAfterMs?: number;

  constructor(
    readonly kind: ApiFailure,
    details: Details = {},
  ) {
    super(details.code ?? kind);
    this.status = details.status;
    this.code = details.code;
    this.retryAfterMs = details.retryAfterMs;
  }
}

export async function refusalOf(response: Response): Promise<ApiError> {
  const { status } = response;
  const code: unknown = (await response.json().catch(() => undefined))?.error?.code;
  const retryAfterMs = Number(response.headers.get('retry-after')) * 1000 || undefined;
  const details = { status, code: typeof code === 'string' ? code : undefined, retryAfterMs };
  if (status === 429 || (status === 503 && retryAfterMs)) return new ApiError('rateLimited', details);
  // Without one of our codes, a 5xx comes from a proxy in front of a server that is down.
  return new ApiError(status >= 500 && !details.code ? 'unreachable' : 'server', details);
}
