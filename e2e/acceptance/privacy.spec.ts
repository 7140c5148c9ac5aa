import type { Page } from '@playwright/test';

import { API_URL, PREVIEW_URL } from '../support/addresses';
import { expect, test } from '../support/fixtures';
import { prepareWorkout, saveWorkout } from '../support/workout';

/** A session's numbers take about 300 bytes. No usable picture fits in this size. */
const MAX_TRANSMISSION_BYTES = 1024;

const knownHosts = [API_URL, PREVIEW_URL].map((url) => new URL(url).host);

interface Transmission {
  /** An HTTP method, or `WebSocket` for a connection or a sent frame. */
  method: string;
  url: string;
  body: Buffer;
}

/** Returns a list that grows with each request and WebSocket frame that the page sends. */
function recordTransmissions(page: Page) {
  const transmissions: Transmission[] = [];
  const addTransmission = (method: string, url: string, body: string | Buffer | null) =>
    transmissions.push({ method, url, body: Buffer.from(body ?? '') });

  page.context().on('request', (request) => {
    addTransmission(request.method(), request.url(), request.postDataBuffer());
  });
  page.on('websocket', (socket) => {
    addTransmission('WebSocket', socket.url(), null);
    socket.on('framesent', ({ payload }) => addTransmission('WebSocket', socket.url(), payload));
  });
  return transmissions;
}

/** Returns those that go to another host, or are large enough to hold a picture. */
function findPossibleUploads(transmissions: Transmission[]) {
  return transmissions.filter(
    ({ url, body }) =>
      !knownHosts.includes(new URL(url).host) || url.length + body.length > MAX_TRANSMISSION_BYTES,
  );
}

/**
 * Selects by method, since Chromium does not report the body of every Blob or stream. Omits the
 * time zone, which the app reports at each launch and foreground.
 */
function listWriteRequests(transmissions: Transmission[]) {
  return transmissions
    .filter(({ method }) => !['GET', 'OPTIONS', 'WebSocket'].includes(method))
    .filter(({ body }) => !/^\{"timezone":"[\w/+-]+"\}$/.test(body.toString()));
}

test('check 12: a whole session sends its numbers and nothing else', async ({
  phone,
  createUser,
}) => {
  const transmissions = recordTransmissions(phone.page);
  await phone.launch(await createUser());

  await saveWorkout(phone, 2);

  await expect
    .poll(() => listWriteRequests(transmissions))
    .toMatchObject([{ method: 'POST', url: `${API_URL}/v1/sessions` }]);
  const count = expect.any(Number);
  const dateTime = expect.stringMatching(/^[\d-]{10}T[\d:.]{12}Z$/);
  expect(JSON.parse(listWriteRequests(transmissions)[0].body.toString())).toEqual({
    id: expect.stringMatching(/^[\da-f-]{36}$/),
    exercise: 'squat',
    startedAt: dateTime,
    endedAt: dateTime,
    localDate: expect.stringMatching(/^[\d-]{10}$/),
    effectiveSeconds: count,
    totalSeconds: count,
    reps: count,
    promptCounts: { outOfFrame: count, lowLight: count, smallRange: count, badAngle: count },
  });
  expect(findPossibleUploads(transmissions)).toEqual([]);
});

test('check 12: nothing is uploaded while the real model analyses the webcam', async ({
  phone,
  createUser,
}) => {
  const transmissions = recordTransmissions(phone.page);
  await phone.launch(await createUser());
  await phone.setControl('Camera source', 'webcam');

  await prepareWorkout(phone);

  // Only analysed frames turn a check red, and Chromium's test picture shows no person.
  await expect(phone.screen.getByLabel('In frame: needs fixing')).toBeVisible({ timeout: 120_000 });
  const video = phone.screen.locator('video');
  await expect
    .poll(() => video.evaluate((element: HTMLVideoElement) => element.currentTime))
    .toBeGreaterThan(10);
  expect(transmissions.filter(({ url }) => url.includes('.tflite'))).not.toEqual([]);
  expect(listWriteRequests(transmissions)).toEqual([]);
  expect(findPossibleUploads(transmissions)).toEqual([]);
});
