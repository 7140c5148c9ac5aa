import { ApiError, hasErrorCode } from '@/api/ApiError';

const FIRST_RETRY_DELAY_MS = 2_000;
// Reconnecting and returning to the foreground retry at once, so this only bounds a server outage.
const MAX_RETRY_DELAY_MS = 300_000;

interface RetryScheduler {
  /**
   * Runs the task, after the current run if there is one. If that run times out, the call resolves
   * with it and restarts the backoff, so that no caller waits for two timeouts. Never rejects.
   */
  run(): Promise<void>;
  stop(): void;
}

function getRetryDelayMs(failureCount: number, error: unknown): number {
  const backoffMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  const retryAfterSeconds = error instanceof ApiError ? error.retryAfterSeconds : undefined;
  return Math.max(backoffMs, (retryAfterSeconds ?? 0) * 1000);
}

/** Runs `task` on request, never twice at once, and again with backoff for as long as it rejects. */
export function createRetryScheduler(task: (signal: AbortSignal) => Promise<void>): RetryScheduler {
  const abortController = new AbortController();
  const { signal } = abortController;
  let lastRun = Promise.resolve();
  let isRunQueued = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function runTask(): Promise<void> {
    if (!isRunQueued || signal.aborted) return;
    isRunQueued = false;
    clearTimeout(retryTimer);
    try {
      await task(signal);
      failureCount = 0;
    } catch (error) {
      if (isRunQueued && hasErrorCode(error, 'timeout')) {
        isRunQueued = false;
        failureCount = 0;
      }
      failureCount += 1;
      if (!signal.aborted) retryTimer = setTimeout(run, getRetryDelayMs(failureCount, error));
    }
  }

  function run(): Promise<void> {
    if (!isRunQueued) lastRun = lastRun.then(runTask);
    isRunQueued = true;
    return lastRun;
  }

  return {
    run,
    stop() {
      abortController.abort();
      clearTimeout(retryTimer);
    },
  };
}
