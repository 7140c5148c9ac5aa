import type { IRoute, RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs one line for each request. It holds the route's pattern, and nothing that a client sent. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startMs = performance.now();
    response.on('close', () => {
      const entry = {
        method: request.method,
        route: (request.route as IRoute | undefined)?.path,
        status: response.statusCode,
        problemCode: response.locals.problemCode as unknown,
        durationMs: Math.round(performance.now() - startMs),
      };
      logger.info(entry, response.writableEnded ? 'Request completed' : 'Request aborted');
    });
    next();
  };
}
