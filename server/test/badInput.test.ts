import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { operations } from '../src/operations';
import { setUpTestServer } from './support/testServer';
import { createRequestFixture, sendRequest } from './support/validRequests';

const server = await setUpTestServer();
const parameters = { seed: 20270310, numRuns: 12 };

// Values that no field accepts, as JSON text, which can express more than JSON.stringify writes.
const invalidJsonValues = [
  '[]',
  '-1',
  '1.5',
  '2147483648',
  '1e400',
  '""',
  '"ab\\u0000"',
  '"ab\\ud800"',
  `"${'a'.repeat(8000)}"`,
  `${'['.repeat(5000)}${']'.repeat(5000)}`,
];
const invalidDates = ['2027-02-30', '2027-13-01', '0000-01-01', '9999-12-31', '+275760-09-13'];

const textWithNul = fc
  .tuple(fc.string({ unit: 'binary' }), fc.string())
  .map((parts) => parts.join('\0'));
const invalidJsonArbitrary = fc
  .oneof(
    textWithNul,
    fc.array(fc.jsonValue()),
    fc.double({ min: 2 ** 31, noNaN: true, noDefaultInfinity: true }),
  )
  .map((value) => JSON.stringify(value));

const listOperationIds = (part: string) =>
  Object.keys(operations).filter((id) => part in operations[id]);

/** Returns the paths of all values in `object` that are not objects, such as "promptCounts.lowLight". */
function listFields(object: object): string[] {
  return Object.entries(object).flatMap(([key, value]) =>
    value instanceof Object ? listFields(value).map((field) => `${key}.${field}`) : [key],
  );
}

/** Returns `body` as JSON text, with the text `json` as the value of `field`. */
function replaceField(body: object, field: string, json: string) {
  const fieldKey = field.split('.').at(-1);
  const text = JSON.stringify(body, (key, value) => (key === fieldKey ? 'PLACEHOLDER' : value));
  return text.replace('"PLACEHOLDER"', () => json);
}

async function prepareRequest(operationId: string) {
  const { token, requests } = await createRequestFixture(server, 'owner');
  const validRequest = requests[operationId];
  const sendWithOverrides = (overrides) =>
    sendRequest(server, operationId, { ...validRequest, ...overrides }, token);
  return { validRequest, sendWithOverrides };
}

function expectProblem(response, code: string, field: string) {
  expect(response.clientError).toBe(true);
  expect(response.type).toBe('application/problem+json');
  expect(response.body.code).toBe(code);
  expect(response.body.errors.map((error) => error.field)).toContain(field);
}

describe.each(listOperationIds('body'))('the body of %s', (operationId) => {
  test('is refused with the name of any field that holds a bad value', async () => {
    const { validRequest, sendWithOverrides } = await prepareRequest(operationId);
    const values = [...invalidJsonValues, ...fc.sample(invalidJsonArbitrary, parameters)];

    for (const field of listFields(validRequest.body)) {
      for (const json of values) {
        const response = await sendWithOverrides({
          body: replaceField(validRequest.body, field, json),
        });
        expectProblem(response, 'validationFailed', field);
      }
    }
  });

  test('is refused as a whole unless it is a JSON object of at most 16 KB', async () => {
    const { validRequest, sendWithOverrides } = await prepareRequest(operationId);
    const cases = [
      [undefined, 'validationFailed'],
      ['[]', 'validationFailed'],
      ['null', 'malformedRequest'],
      ['{"email":', 'malformedRequest'],
      [{ ...validRequest.body, padding: 'a'.repeat(16 * 1024) }, 'bodyTooLarge'],
    ];

    for (const [body, code] of cases) {
      const request = sendWithOverrides({ body });
      expectProblem(await (body ? request : request.unset('Content-Type')), code, 'body');
    }
  });
});

describe.each(['params', 'query'])('the %s', (part) => {
  const values = [
    'me',
    '-1',
    '1e400',
    "' or 1=1",
    'a'.repeat(4000),
    ...invalidDates,
    ...fc.sample(textWithNul, parameters),
  ];

  test.each(listOperationIds(part))(
    'of %s are refused with the name of a bad one',
    async (operationId) => {
      const { validRequest, sendWithOverrides } = await prepareRequest(operationId);

      for (const field of listFields(validRequest[part])) {
        for (const value of values) {
          const response = await sendWithOverrides({
            [part]: { ...validRequest[part], [field]: value },
          });
          expectProblem(response, 'validationFailed', field);
        }
      }
    },
  );
});

test.each([
  ['localDate', ''],
  ['startedAt', 'T23:00:00Z'],
  ['endedAt', 'T23:00:00-12:00'],
])("refuses an impossible date in a session's %s", async (field, timeSuffix) => {
  const { validRequest, sendWithOverrides } = await prepareRequest('createSession');

  for (const date of invalidDates) {
    const response = await sendWithOverrides({
      body: { ...validRequest.body, [field]: date + timeSuffix },
    });
    expectProblem(response, 'validationFailed', field);
  }
});

test.each([
  ['Content-Encoding', 'gzip'],
  ['Content-Encoding', 'unknown'],
  ['Content-Type', 'application/json; charset=latin1'],
])('refuses a body that does not match %s: %s', async (name, value) => {
  const response = await server.api.post('/v1/auth/codes').type('json').set(name, value).send('{}');

  expectProblem(response, 'malformedRequest', 'body');
});

test('refuses a path that is not valid UTF-8', async () => {
  expectProblem(await server.api.get('/v1/teams/%ED%A0%80'), 'malformedRequest', 'path');
});

test('answers an unknown route with a problem', async () => {
  expect((await server.api.get('/v2/me')).body).toMatchObject({ status: 404, code: 'notFound' });
});
