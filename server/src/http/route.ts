import express, { type IRouter, type Request, type Response } from 'express';
import type { z } from 'zod';

import { authenticateCaller, type Caller } from '../auth/tokens';
import type { AppContext } from '../context';
import type { Operation } from './operation';
import { parseInput } from './validation';

type Output<Schema> = Schema extends z.ZodType ? z.output<Schema> : void;

interface HandlerInput<Op extends Operation> {
  context: AppContext;
  request: Request;
  response: Response;
  /** The clock's time when the request arrived. */
  now: Date;
  caller: Op['isPublic'] extends true ? undefined : Caller;
  params: Output<Op['params']>;
  query: Output<Op['query']>;
  body: Output<Op['body']>;
}

/** Adds one operation to `router`. */
type Route = (router: IRouter, context: AppContext) => void;

const parseJsonBody = express.json({ limit: '16kb' });

/** Returns a route that authenticates and validates as `operation` declares, then calls `handle`. */
export function defineRoute<Op extends Operation>(
  operation: Op,
  handle: (input: HandlerInput<Op>) => Promise<Output<Op['response']>>,
): Route {
  const path = operation.path.replaceAll(/\{(\w+)\}/g, ':$1');
  const middleware = operation.body ? [parseJsonBody] : [];

  return (router, context) => {
    router[operation.method](path, ...middleware, async (request, response) => {
      const now = context.clock.getTime();
      const caller = operation.isPublic
        ? undefined
        : await authenticateCaller(context.database, request.headers.authorization, now);
      const params = operation.params && parseInput(operation.params, request.params);
      const query = operation.query && parseInput(operation.query, request.query);
      const body = operation.body && parseInput(operation.body, request.body);
      const input = { context, request, response, now, caller, params, query, body };

      response.status(operation.statuses[0]);
      response.json(await handle(input as HandlerInput<Op>));
    });
  };
}
