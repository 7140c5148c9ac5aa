import { describe, expect, test } from 'vitest';

import { problemSchema } from '../src/http/problem';
import { operations } from '../src/operations';
import { setUpTestServer } from './support/testServer';
import { createRequestFixture, documentedRoutes, sendRequest } from './support/validRequests';

const server = await setUpTestServer();

const roles = ['noToken', 'outsider', 'removedMember', 'member', 'owner'];

/** The status for each of `roles`. */
const accessTable = {
  getHealth: [200, 200, 200, 200, 200],
  requestCode: [204, 204, 204, 204, 204],
  createToken: [201, 201, 201, 201, 201],
  deleteToken: [401, 204, 204, 204, 204],
  getProfile: [401, 200, 200, 200, 200],
  updateProfile: [401, 200, 200, 200, 200],
  deleteAccount: [401, 204, 204, 204, 204],
  createSession: [401, 201, 201, 201, 201],
  listSessions: [401, 200, 200, 200, 200],
  listDailyRecords: [401, 200, 200, 200, 200],
  listMilestones: [401, 200, 200, 200, 200],
  updateMilestone: [401, 200, 200, 200, 200],
  getProgress: [401, 404, 404, 200, 200],
  listPoints: [401, 404, 404, 200, 200],
  createTeam: [401, 201, 201, 409, 409],
  previewInvite: [401, 200, 200, 409, 409],
  acceptInvite: [401, 200, 200, 409, 409],
  getTeam: [401, 404, 404, 200, 200],
  updateTeam: [401, 404, 404, 403, 200],
  deleteTeam: [401, 404, 404, 403, 204],
  regenerateInviteCode: [401, 404, 404, 403, 200],
  transferOwnership: [401, 404, 404, 403, 200],
  removeMember: [401, 404, 404, 403, 204],
};

/** Parsing drops unknown fields, so a body equals the result only if it holds none. */
function expectDocumentedResponse(operationId: string, { ok, status, body }) {
  const schema = ok ? operations[operationId].response : problemSchema;
  expect(documentedRoutes[operationId].responses).toHaveProperty(String(status));
  expect(body).toEqual(schema?.parse(body) ?? {});
}

test('the access table covers every route in openapi.json', () => {
  expect(Object.keys(accessTable).sort()).toEqual(Object.keys(documentedRoutes).sort());
});

describe.each(Object.entries(accessTable))('%s', (operationId, statuses) => {
  const cases = roles.map((role, index) => [role, statuses[index]]);

  test.each(cases)('gives %s the documented %i response', async (role, expectedStatus) => {
    const { token, requests } = await createRequestFixture(server, role);

    const response = await sendRequest(server, operationId, requests[operationId], token);

    expect(response.status).toBe(expectedStatus);
    expectDocumentedResponse(operationId, response);
  });
});
