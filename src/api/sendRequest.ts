import type { Network } from '@/services/services';

import { ApiError } from './ApiError';
import type { Problem } from './types';

const REQUEST_TIMEOUT_MS = 10_000;

const NO_CONTENT_STATUS = 204;

/** Reads the whole reply. Rejects unless it is a success in one of the API's own forms. */
async function fetchSuccess(network: Network, request: Request): Promise<Response> {
  const response = await network.fetch(request);
  const { status } = response;
  if (status === NO_CONTENT_STATUS) return new Response(null, { status });

  const contentType = response.headers.get('Content-Type') ?? '';
  const text = await response.text();
  if (contentType.startsWith('application/problem+json')) {
    const { code, retryAfterSeconds } = JSON.parse(text) as Partial<Problem>;
    throw new ApiError(code ?? 'unreachable', { retryAfterSeconds });
  }
  if (!response.ok || !contentType.startsWith('application/json')) {
    throw new ApiError('unreachable');
  }
  return new Response(text, { status });
}

/** Sends `request` with a timeout that lasts until the end of the reply's body. */
export async function sendRequest(network: Network, request: Request): Promise<Response> {
  const abortController = new AbortController();
  const { signal } = abortController;
  // On a phone, aborting does not settle a pending `response.text()`, so the timeout races it.
  const timeout = new Promise<never>((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(new ApiError('timeout')));
  });
  const timer = setTimeout(() => abortController.abort(), REQUEST_TIMEOUT_MS);
  try {
    return await Promise.race([timeout, fetchSuccess(network, new Request(request, { signal }))]);
  } finally {
    clearTimeout(timer);
  }
}
