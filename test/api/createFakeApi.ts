import { listDatesEndingAt, type LocalDate } from '@rules/localDate';

import type { ProblemCode } from '@/api/types';
import type { Clock, Network } from '@/services/services';

import { createAccountRoutes } from './accountRoutes';
import { buildSession, type SessionFields } from './buildSession';
import {
  addUser,
  createFakeStore,
  recordSession,
  type FakeUser,
  type FakeUserFields,
} from './fakeStore';
import { createProgressRoutes } from './progressRoutes';
import { createHtmlResponse, createJsonResponse, createProblemResponse } from './responses';
import { FakeProblem, matchOperation, type OperationId, type Routes } from './routes';
import { createTeamRoutes } from './teamRoutes';

/** With `lostReply` the server handles the request. With any other fault it does not. */
type Fault = ProblemCode | 'unreachable' | 'lostReply' | 'captivePortal';

/** An operation, or '*' for all of them. */
type Target = OperationId | '*';

/** Returns an in-memory Tallyfive API. It applies the shared rules, and validates no input. */
export function createFakeApi(clock: Clock) {
  const store = createFakeStore(clock);
  const routes: Routes = {
    ...createAccountRoutes(store),
    ...createProgressRoutes(store),
    ...createTeamRoutes(store),
  };
  const requests: { operationId: OperationId; body: unknown }[] = [];
  const faults = new Map<Target, Fault | null>();
  const replyHolds = new Map<Target, Promise<void>>();

  function handleRequest(request: Request, body: unknown): Response {
    const { pathname, searchParams } = new URL(request.url);
    const operation = matchOperation(request.method, pathname);
    const token = request.headers.get('Authorization')?.replace('Bearer ', '') ?? '';
    const user = store.users.find(({ id }) => id === store.userIdsByToken.get(token));
    if (operation.requiresToken && !user) return createProblemResponse('unauthorized');

    const route = routes[operation.operationId] as (routeRequest: object) => unknown;
    const query = Object.fromEntries(searchParams);
    try {
      const replyBody = route({ user, params: operation.params, query, body });
      return createJsonResponse(replyBody, operation.successStatus);
    } catch (error) {
      if (error instanceof FakeProblem) return createProblemResponse(error.code);
      // The client reports any rejection as a connection failure, which would hide a faulty route.
      console.error(error);
      return createProblemResponse('internalError');
    }
  }

  /** Returns null if no reply reaches the app. */
  function applyFault(fault: Fault, request: Request, body: unknown): Response | null {
    if (fault === 'lostReply') handleRequest(request, body);
    if (fault === 'lostReply' || fault === 'unreachable') return null;
    return fault === 'captivePortal' ? createHtmlResponse() : createProblemResponse(fault);
  }

  const network: Network = {
    apiUrl: 'https://api.tallyfive.test',
    async fetch(request) {
      const { operationId } = matchOperation(request.method, new URL(request.url).pathname);
      const text = await request.text();
      const body: unknown = text ? JSON.parse(text) : undefined;
      requests.push({ operationId, body });

      const fault = faults.get(operationId) ?? faults.get('*');
      const response = fault ? applyFault(fault, request, body) : handleRequest(request, body);
      await Promise.all([replyHolds.get(operationId), replyHolds.get('*')]);
      if (response === null) throw new Error('fetch failed');
      return response;
    },
  };

  function addSession(user: FakeUser, fields: SessionFields) {
    const session = buildSession(fields);
    recordSession(user, session);
    return session;
  }

  return {
    network,
    store,
    /** Every request that the app has made, oldest first. */
    requests,
    addUser: (fields?: Partial<FakeUserFields>) => addUser(store, fields),
    addSession,
    addStreak(user: FakeUser, endDate: LocalDate, dayCount: number, effectiveSeconds = 300) {
      for (const localDate of listDatesEndingAt(endDate, dayCount)) {
        addSession(user, { localDate, effectiveSeconds });
      }
    },
    getSignInCode: (email: string) => store.signInCodesByEmail.get(email),
    /** Applies `fault` to every later request for `target`, until it is set to null. */
    setFault(target: Target, fault: Fault | null) {
      faults.set(target, fault);
    },
    /** Handles requests for `target` at once, and delays their replies until the result is called. */
    holdReplies(target: Target) {
      let releaseReplies = () => {};
      replyHolds.set(target, new Promise((resolve) => (releaseReplies = resolve)));
      return releaseReplies;
    },
  };
}
