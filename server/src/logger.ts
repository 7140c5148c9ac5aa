import { pino, type DestinationStream, type Logger } from 'pino';

interface LoggedError {
  type: string;
  code?: unknown;
  constraint?: unknown;
  responseCode?: unknown;
  frames?: string[];
  cause?: LoggedError;
}

// An allowlist without `message`: messages quote query parameters, bodies and mail recipients.
function serializeError(error: unknown): LoggedError {
  if (!(error instanceof Error)) return { type: typeof error };
  const { code, constraint, responseCode } = error as Partial<LoggedError>;
  return {
    type: error.constructor.name,
    code,
    constraint,
    responseCode,
    frames: error.stack?.replace(error.message, '').match(/(?<=^ {4}at ).*/gm) ?? [],
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Returns a JSON logger that writes to `destination` or stdout. Log errors under the key `error`. */
export function createLogger(destination?: DestinationStream): Logger {
  return pino({ errorKey: 'error', serializers: { error: serializeError } }, destination);
}
