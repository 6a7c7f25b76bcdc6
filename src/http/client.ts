import { create, isAxiosError } from 'axios';

import type { components } from './schema';

const REQUEST_TIMEOUT_MS = 20_000;

/** The app's one axios instance. `registerApp` sets its base URL. */
export const apiClient = create({
  timeout: REQUEST_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
});

type ErrorResponse = components['schemas']['ErrorResponse'];

export type RequestFailure =
  | { kind: 'timeout' | 'network' | 'server'; isRetryable: true }
  | { kind: 'rejected'; isRetryable: false; code: ErrorResponse['code'] | undefined };

/** Classifies a failed request. A 4xx response is not retryable; every other failure is. */
export function classifyFailure(error: unknown): RequestFailure {
  if (!isAxiosError<ErrorResponse | undefined>(error)) return { kind: 'server', isRetryable: true };
  if (error.code === 'ETIMEDOUT') return { kind: 'timeout', isRetryable: true };
  if (!error.response) return { kind: 'network', isRetryable: true };
  if (error.response.status >= 500) return { kind: 'server', isRetryable: true };
  return { kind: 'rejected', isRetryable: false, code: error.response.data?.code };
}
