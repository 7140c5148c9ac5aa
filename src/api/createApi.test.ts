import { buildSession } from '@test/api/buildSession';
import { createHtmlResponse, createJsonResponse, createProblemResponse } from '@test/api/responses';
import { AbortController as PhoneAbortController } from 'abort-controller';
import * as phoneFetchClasses from 'whatwg-fetch';

import { createApi } from './createApi';

const jsonHeaders = { 'Content-Type': 'application/json' };
const createPendingPromise = () => new Promise<never>(() => {});

function setUpApi(reply) {
  const fetch = jest.fn(async (_request: Request) => reply());
  const onUnauthorized = jest.fn();
  const api = createApi({ apiUrl: 'https://api.test', fetch }, { token: 'abc', onUnauthorized });
  return { api, onUnauthorized, getRequest: () => fetch.mock.calls[0][0] };
}

const nodeGlobals = { AbortController, Headers, Request, Response };
// The polyfills that React Native installs.
const phoneGlobals = {
  AbortController: PhoneAbortController,
  Headers: phoneFetchClasses.Headers,
  Request: phoneFetchClasses.Request,
  Response: phoneFetchClasses.Response,
};

describe.each([
  ["Node's", nodeGlobals],
  ["a phone's", phoneGlobals],
])('with %s fetch classes', (_runtime, globals) => {
  beforeEach(() => {
    Object.assign(globalThis, globals);
    jest.useFakeTimers();
  });
  afterEach(() => {
    Object.assign(globalThis, nodeGlobals);
    jest.useRealTimers();
  });

  test('sends the token, the path parameters and the body', async () => {
    const { api, getRequest } = setUpApi(() => createJsonResponse({ members: [] }));
    await api.updateTeam('team-1', { name: 'فريق 💪' });
    const request = getRequest();
    expect([request.method, request.url]).toEqual(['PATCH', 'https://api.test/v1/teams/team-1']);
    expect(request.headers.get('Authorization')).toBe('Bearer abc');
    expect(await request.text()).toBe('{"name":"فريق 💪"}');
  });

  test('sends no token when signed out', async () => {
    const fetch = jest.fn(async (_request: Request) => new Response(null, { status: 204 }));
    await createApi({ apiUrl: 'https://api.test', fetch }).requestCode('maya@example.com');
    expect(fetch.mock.calls[0][0].headers.has('Authorization')).toBe(false);
  });

  test('resolves with the body of the reply', async () => {
    const { api } = setUpApi(() => createJsonResponse({ name: 'Morning Crew', memberCount: 0 }));
    expect(await api.previewInvite('048213')).toEqual({ name: 'Morning Crew', memberCount: 0 });
  });

  test('rejects with the code and the waiting time of a problem', async () => {
    const { api } = setUpApi(() => createProblemResponse('rateLimited'));
    await expect(api.previewInvite('048213')).rejects.toMatchObject({
      code: 'rateLimited',
      retryAfterSeconds: 600,
    });
  });

  describe.each([
    ['no connection', () => Promise.reject(new Error('fetch failed'))],
    ["a captive portal's HTML 200", () => createHtmlResponse(200)],
    ["a captive portal's JSON 200", () => createJsonResponse({ login: 'required' })],
    ['a JSON null', () => createJsonResponse(null)],
    ['an empty 200', () => new Response('', { headers: jsonHeaders })],
    ['a truncated body', () => new Response('{"sessionIds":[', { headers: jsonHeaders })],
    ["a proxy's 400", () => createJsonResponse({ code: 'validationFailed' }, 400)],
    ["a proxy's 408", () => createHtmlResponse(408)],
    ["a proxy's problem", () => createJsonResponse({}, 502, 'application/problem+json')],
  ])('on %s', (_case, reply) => {
    test('a call that expects a body is unreachable', async () => {
      const call = setUpApi(reply).api.createSession(buildSession({ localDate: '2027-01-22' }));
      await expect(call).rejects.toMatchObject({ code: 'unreachable' });
    });

    test('a call that expects 204 is unreachable', async () => {
      const call = setUpApi(reply).api.deleteAccount();
      await expect(call).rejects.toMatchObject({ code: 'unreachable' });
    });
  });

  test('a 204 to a call that expects a body is unreachable', async () => {
    const { api } = setUpApi(() => new Response(null, { status: 204 }));
    await expect(api.getProfile()).rejects.toMatchObject({ code: 'unreachable' });
  });

  test.each([
    ['headers', createPendingPromise],
    ['body', () => ({ status: 200, headers: new Headers(), text: createPendingPromise })],
  ])('aborts after 10 s of waiting for the %s', async (_part, reply) => {
    const { api, getRequest } = setUpApi(reply);
    const onError = jest.fn();
    api.getProfile().catch(onError);

    await jest.advanceTimersByTimeAsync(9_999);
    expect(onError).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: 'timeout' }));
    expect(getRequest().signal.aborted).toBe(true);
  });

  test.each([
    ["reports the API's 401", () => createProblemResponse('unauthorized'), 1],
    ["does not report a captive portal's 401", () => createHtmlResponse(401), 0],
  ])('%s as a refused token', async (_case, reply, expectedCallCount) => {
    const { api, onUnauthorized } = setUpApi(reply);
    await expect(api.getProfile()).rejects.toThrow();
    expect(onUnauthorized).toHaveBeenCalledTimes(expectedCallCount);
  });
});
