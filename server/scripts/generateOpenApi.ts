import { writeFileSync } from 'node:fs';
import { STATUS_CODES } from 'node:http';

import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';

import type { Operation } from '../src/http/operation';
import { problemSchema, problemTypes, type ProblemCode } from '../src/http/problem';
import { operations } from '../src/operations';

function listProblemCodes(operation: Operation): ProblemCode[] {
  const codes: ProblemCode[] = [...(operation.problemCodes ?? [])];
  if (operation.params || operation.query || operation.body) {
    codes.push('validationFailed', 'malformedRequest');
  }
  if (operation.body) codes.push('bodyTooLarge');
  if (!operation.isPublic) codes.push('unauthorized');
  return [...codes, 'internalError', 'databaseUnavailable'];
}

function describeResponses(operation: Operation): RouteConfig['responses'] {
  const responses: RouteConfig['responses'] = {};
  for (const status of operation.statuses) {
    responses[status] = {
      description: String(STATUS_CODES[status]),
      content: operation.response && { 'application/json': { schema: operation.response } },
    };
  }
  const codes = listProblemCodes(operation);
  for (const status of new Set(codes.map((code) => problemTypes[code].status))) {
    responses[status] = {
      description: codes.filter((code) => problemTypes[code].status === status).join(', '),
      content: { 'application/problem+json': { schema: problemSchema } },
    };
  }
  return responses;
}

const registry = new OpenAPIRegistry();
registry.registerComponent('securitySchemes', 'bearerToken', { type: 'http', scheme: 'bearer' });

for (const [operationId, operation] of Object.entries<Operation>(operations)) {
  const { method, path, summary, isPublic, params, query, body } = operation;
  registry.registerPath({
    operationId,
    method,
    path,
    summary,
    security: isPublic ? [] : [{ bearerToken: [] }],
    request: {
      params,
      query,
      body: body && { required: true, content: { 'application/json': { schema: body } } },
    },
    responses: describeResponses(operation),
  });
}

const document = new OpenApiGeneratorV31(registry.definitions).generateDocument({
  openapi: '3.1.0',
  info: { title: 'Tallyfive API', version: '1' },
});
writeFileSync(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(document, null, 2)}\n`,
);
