import type { Problem, ProblemCode } from '@/api/types';

import { getProblemStatus } from './routes';

const RETRY_AFTER_SECONDS = 600;

export function createJsonResponse(body: unknown, status = 200, contentType = 'application/json') {
  return new Response(JSON.stringify(body), { status, headers: { 'Content-Type': contentType } });
}

export function createProblemResponse(code: ProblemCode): Response {
  const problem: Problem = { code, title: code, status: getProblemStatus(code) };
  if (code === 'rateLimited') problem.retryAfterSeconds = RETRY_AFTER_SECONDS;
  return createJsonResponse(problem, problem.status, 'application/problem+json');
}

/** Returns a page such as a captive portal or a proxy sends. */
export function createHtmlResponse(status = 200): Response {
  const headers = { 'Content-Type': 'text/html' };
  return new Response('<html>Accept the terms to connect</html>', { status, headers });
}
