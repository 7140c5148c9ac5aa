import type { z } from 'zod';

import type { ProblemCode } from './problem';

/** The contract of one route. It drives both request validation and openapi.json. */
export interface Operation {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** In OpenAPI syntax, such as "/v1/teams/{teamId}". */
  path: string;
  summary: string;
  /** Set on routes that take no bearer token. */
  isPublic?: true;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** The statuses of success, the default first. */
  statuses: readonly [number, ...number[]];
  response?: z.ZodType;
  /** The problems particular to this route. */
  problemCodes?: readonly ProblemCode[];
}

/** Operations by their OpenAPI `operationId`. */
export type Operations = Record<string, Operation>;
