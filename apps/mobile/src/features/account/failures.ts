import { ApiError, type ApiFailure } from '@/data';

export type Failure = 'offline' | 'unreachable' | 'busy' | 'sessionEnded' | 'providerOff' | 'failed';

const FAILURES: Record<ApiFailure, Failure> = {
  offline: 'offline',
  noBackend: 'unreachable',
  unreachable: 'unreachable',
  timeout: 'unreachable',
  rateLimited: 'busy',
  sessionExpired: 'sessionEnded',
  server: 'failed',
};

/** The key of the sentence that says why a call failed and what to do. */
export function failureOf(error: unknown): Failure {
  if (!(error instanceof ApiError)) return 'failed';
  return error.code === 'providerOff' ? 'providerOff' : FAILURES[error.kind];
}
