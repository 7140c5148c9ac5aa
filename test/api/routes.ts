import type { operations } from '@/api/schema.generated';
import type { ProblemCode } from '@/api/types';

import openApiDocument from '../../server/openapi.json';
import type { FakeUser } from './fakeStore';

export type OperationId = keyof operations;

type JsonContent<Message> = Message extends { content: { 'application/json': infer Body } }
  ? Body
  : void;

type Responses<Id extends OperationId> = operations[Id]['responses'];

export interface RouteRequest<Id extends OperationId> {
  /** The caller. The sign-in operations have none. */
  user: FakeUser;
  params: operations[Id]['parameters']['path'];
  query: NonNullable<operations[Id]['parameters']['query']>;
  body: JsonContent<operations[Id]['requestBody']>;
}

/** Handlers by operationId. Each returns the body of its success, or throws a `FakeProblem`. */
export type Routes = {
  [Id in OperationId]?: (
    request: RouteRequest<Id>,
  ) => JsonContent<Responses<Id>[keyof Responses<Id> & (200 | 201 | 204)]>;
};

export class FakeProblem extends Error {
  readonly code: ProblemCode;

  constructor(code: ProblemCode) {
    super(`The fake API refused a request with code=${code}.`);
    this.code = code;
  }
}

interface OperationObject {
  operationId: string;
  responses: Record<string, { description: string }>;
}

const operationList = Object.entries(openApiDocument.paths).flatMap(([path, pathItem]) =>
  Object.entries<OperationObject>(pathItem).map(([method, { operationId, responses }]) => ({
    operationId: operationId as OperationId,
    method: method.toUpperCase(),
    pathPattern: new RegExp(`^${path.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`),
    responses,
  })),
);

/** Finds the operation of server/openapi.json that serves a request. */
export function matchOperation(method: string, pathname: string) {
  const operation = operationList.find(
    (candidate) => candidate.method === method && candidate.pathPattern.test(pathname),
  );
  if (!operation) throw new Error(`No operation has method=${method} and path=${pathname}.`);
  return {
    operationId: operation.operationId,
    params: { ...operation.pathPattern.exec(pathname)?.groups },
    successStatus: Number(Object.keys(operation.responses)[0]),
    requiresToken: '401' in operation.responses,
  };
}

/** Returns the HTTP status under which server/openapi.json lists `code`. */
export function getProblemStatus(code: ProblemCode): number {
  const responses = operationList.flatMap((operation) => Object.entries(operation.responses));
  return Number(responses.find(([, { description }]) => description.includes(code))?.[0]);
}
