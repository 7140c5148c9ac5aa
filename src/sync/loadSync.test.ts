import { buildSession } from '@test/api/buildSession';
import { issueToken } from '@test/api/fakeStore';
import { TODAY } from '@test/dates';
import { createSyncFixture } from '@test/sync/createSyncFixture';
import { fetchOwnData } from '@test/sync/ownData';

const session = buildSession({ localDate: TODAY });
const draft = buildSession({ localDate: TODAY });

/** Returns an app with a filled cache, a pending session and a draft. */
async function launchWithUnsentData() {
  const fixture = createSyncFixture();
  const sync = await fixture.launchAndFetch();
  fixture.fakeApi.setFault('*', 'unreachable');
  await sync.saveSession(session);
  await sync.saveDraft(draft);
  await sync.sendQueue();
  fixture.fakeApi.setFault('*', null);
  const unsentKeys = [`session:${session.id}`, `draft:${draft.id}`].map(
    (key) => `user:${fixture.user.id}:${key}`,
  );
  return { ...fixture, sync, unsentKeys };
}

describe('signing out', () => {
  test('leaves only the unsent session and the draft on the phone', async () => {
    const { sync, rows, unsentKeys } = await launchWithUnsentData();
    await sync.signOut();
    expect([...rows.keys()]).toEqual(unsentKeys);
  });

  test('revokes the token without waiting for the reply', async () => {
    const { sync, fakeApi } = await launchWithUnsentData();
    fakeApi.holdReplies('*');
    await sync.signOut();
    await jest.advanceTimersByTimeAsync(0);
    expect(fakeApi.store.userIdsByToken.size).toBe(0);
  });

  test('stores no reply that arrives afterwards', async () => {
    const { sync, fakeApi, rows, unsentKeys } = await launchWithUnsentData();
    const releaseReplies = fakeApi.holdReplies('*');
    const lateFetch = fetchOwnData(sync, TODAY);
    await jest.advanceTimersByTimeAsync(0);
    await sync.signOut();
    releaseReplies();
    await lateFetch;
    expect([...rows.keys()]).toEqual(unsentKeys);
  });

  test('does not report the 401 of a later request', async () => {
    const { sync, onUnauthorized } = await launchWithUnsentData();
    await sync.signOut();
    await expect(sync.api.getProfile()).rejects.toMatchObject({ code: 'unauthorized' });
    await jest.advanceTimersByTimeAsync(0);
    expect(onUnauthorized).not.toHaveBeenCalled();
  });

  test("shows the next user nothing of the previous user's", async () => {
    const { sync, fakeApi, launchApp } = await launchWithUnsentData();
    await sync.signOut();
    const { queue, drafts, queryClient } = await launchApp(fakeApi.addUser().credentials);
    expect([...queue.list(), ...drafts.list(), ...queryClient.getQueriesData({})]).toEqual([]);
  });

  test("sends nothing of the previous user's as the next user", async () => {
    const { sync, fakeApi, launchApp, listSentSessionIds } = await launchWithUnsentData();
    await sync.signOut();
    fakeApi.requests.length = 0;
    await (await launchApp(fakeApi.addUser().credentials)).sendQueue();
    await jest.runAllTimersAsync();
    expect(listSentSessionIds()).toEqual([]);
  });

  test('sends the kept session when its owner signs in again', async () => {
    const { sync, fakeApi, user, launchApp } = await launchWithUnsentData();
    await sync.signOut();
    await jest.advanceTimersByTimeAsync(0);
    const token = issueToken(fakeApi.store, user.id);
    await (await launchApp({ userId: user.id, token })).sendQueue();
    expect(user.sessions).toEqual([session]);
  });
});

describe('a refused token', () => {
  async function refuseToken() {
    const fixture = await launchWithUnsentData();
    fixture.fakeApi.store.userIdsByToken.clear();
    await Promise.allSettled([fixture.sync.sendQueue(), fetchOwnData(fixture.sync, TODAY)]);
    await jest.advanceTimersByTimeAsync(0);
    return fixture;
  }

  test('is reported once for many requests', async () => {
    expect((await refuseToken()).onUnauthorized).toHaveBeenCalledTimes(1);
  });

  test('leaves only the unsent session and the draft on the phone', async () => {
    const { rows, unsentKeys } = await refuseToken();
    expect([...rows.keys()]).toEqual(unsentKeys);
  });
});

describe('deleting the account', () => {
  test("removes all of that user's rows and nobody else's", async () => {
    const { sync, rows, user } = await launchWithUnsentData();
    rows.set(`user:${user.id}:unreadable:session:1`, '{');
    rows.set('user:other:session:1', '{}').set('preferences', '{}');
    await sync.deleteAccount();
    expect([...rows.keys()]).toEqual(['user:other:session:1', 'preferences']);
  });

  test.each(['unreachable', 'captivePortal', 'internalError'])(
    'keeps everything on %s',
    async (fault) => {
      const { sync, rows, fakeApi } = await launchWithUnsentData();
      const expectedRows = new Map(rows);
      fakeApi.setFault('deleteAccount', fault);
      await expect(sync.deleteAccount()).rejects.toThrow();
      expect(rows).toEqual(expectedRows);
    },
  );

  test('removes all rows at the next request if the reply was lost', async () => {
    const { sync, rows, fakeApi } = await launchWithUnsentData();
    fakeApi.setFault('deleteAccount', 'lostReply');
    await expect(sync.deleteAccount()).rejects.toThrow();
    await sync.sendQueue();
    await jest.advanceTimersByTimeAsync(0);
    expect(rows.size).toBe(0);
  });

  test('reports a token that was refused before the deletion', async () => {
    const { sync, fakeApi, onUnauthorized } = await launchWithUnsentData();
    fakeApi.store.userIdsByToken.clear();
    await expect(sync.deleteAccount()).rejects.toThrow();
    await jest.advanceTimersByTimeAsync(0);
    expect(onUnauthorized).toHaveBeenCalledTimes(1);
  });
});
