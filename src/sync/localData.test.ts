import { buildSession } from '@test/api/buildSession';
import { TODAY, YESTERDAY } from '@test/dates';
import { createSyncFixture } from '@test/sync/createSyncFixture';
import { fetchOwnData } from '@test/sync/ownData';

import { ownKeys } from './cache/queryKeys';

const session = buildSession({ localDate: TODAY });

describe('a draft left by an earlier run', () => {
  test.each([30, 360])('is restored unchanged with %i effective seconds', async (seconds) => {
    const { launchApp } = createSyncFixture();
    const draft = buildSession({ localDate: YESTERDAY, effectiveSeconds: seconds });
    await (await launchApp()).saveDraft(draft);
    expect((await launchApp()).drafts.list()).toEqual([draft]);
  });

  test('is dropped with 29 effective seconds', async () => {
    const { launchApp, rows } = createSyncFixture();
    await (await launchApp()).saveDraft({ ...session, effectiveSeconds: 29 });
    const { restoredDraftIds } = await launchApp();
    await jest.advanceTimersByTimeAsync(0);
    expect([restoredDraftIds, rows.size]).toEqual([[], 0]);
  });

  test.each([
    ['queued', 'unreachable'],
    ['synced', null],
  ])('is dropped if its session is already %s', async (_state, fault) => {
    const { fakeApi, launchApp } = createSyncFixture();
    const sync = await launchApp();
    fakeApi.setFault('*', fault);
    await sync.saveSession(session);
    await sync.sendQueue();
    await sync.saveDraft(session);
    expect((await launchApp()).restoredDraftIds).toEqual([]);
  });

  test('is gone if it was discarded while its last write was under way', async () => {
    const { launchApp } = createSyncFixture();
    const sync = await launchApp();
    await Promise.all([sync.saveDraft(session), sync.discardDraft(session.id)]);
    expect((await launchApp()).restoredDraftIds).toEqual([]);
  });
});

test('saving a draft on a full disk does not reject', async () => {
  const { launchApp, failWrites } = createSyncFixture();
  failWrites(':draft:');
  await expect((await launchApp()).saveDraft(session)).resolves.toBeUndefined();
});

async function queueSession() {
  const fixture = createSyncFixture();
  const sync = await fixture.launchAndFetch();
  sync.stopSending();
  await sync.saveSession(session);
  return fixture;
}

describe.each([
  ['truncated JSON', '{"version":1,"record":{"id":"0'],
  ['no text', ''],
  ['null', 'null'],
  ['missing fields', '{"version":1,"record":{"id":"0"}}'],
  [
    'a later version',
    JSON.stringify({ version: 2, record: { ...session, id: '0', syncState: 'pending' } }),
  ],
])('a row with %s', (_case, text) => {
  test('hides no other session', async () => {
    const { rows, user, launchApp } = await queueSession();
    rows.set(`user:${user.id}:session:0`, text);
    await (await launchApp()).sendQueue();
    expect(user.sessions).toEqual([session]);
  });

  test.each(['session', 'draft'])('is not overwritten by a later %s', async (formatName) => {
    const { rows, user, launchApp } = createSyncFixture();
    const key = `user:${user.id}:${formatName}:0`;
    rows.set(key, text);
    const sync = await launchApp();
    await sync.saveDraft(session);
    await sync.saveSession(session);
    await sync.sendQueue();
    await sync.signOut();
    expect(rows.get(key)).toBe(text);
  });

  test('is copied before its query is fetched again', async () => {
    const { rows, user, launchApp } = createSyncFixture();
    rows.set(`user:${user.id}:cache:["progress"]`, text);
    await fetchOwnData(await launchApp(), TODAY);
    expect(rows.get(`user:${user.id}:unreadable:cache:["progress"]`)).toBe(text);
  });

  test('hides no other query', async () => {
    const { rows, user, launchApp } = await queueSession();
    rows.set(`user:${user.id}:cache:["progress"]`, text);
    expect((await launchApp()).queryClient.getQueryData(ownKeys.profile).id).toBe(user.id);
  });
});

test('a row that the storage cannot return hides no other session', async () => {
  const { rows, storage, user, launchApp } = await queueSession();
  const failingKey = `user:${user.id}:session:0`;
  rows.set(failingKey, '');
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  jest.spyOn(storage, 'getItem').mockImplementation(async (key) => {
    if (key === failingKey) throw new Error('Row too big to fit into CursorWindow');
    return rows.get(key);
  });
  expect((await launchApp()).queue.list()).toMatchObject([{ id: session.id }]);
});

test('the number of rows does not grow with the number of synced sessions', async () => {
  const { rows, launchAndFetch } = createSyncFixture();
  const sync = await launchAndFetch();
  const rowCounts = [];
  for (let index = 0; index < 30; index += 1) {
    await sync.saveSession(buildSession({ localDate: TODAY }));
    await sync.sendQueue();
    rowCounts.push(rows.size);
  }
  expect(rowCounts[29]).toBe(rowCounts[9]);
});
