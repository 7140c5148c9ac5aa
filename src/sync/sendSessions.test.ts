import { buildSession } from '@test/api/buildSession';
import { createProblemResponse } from '@test/api/responses';
import { TODAY, YESTERDAY } from '@test/dates';
import { createSyncFixture } from '@test/sync/createSyncFixture';
import { readOwnData } from '@test/sync/ownData';

const session = buildSession({ localDate: TODAY });
const laterSession = buildSession({ localDate: TODAY });

/** Returns an app that has tried once to send `session`, and met `fault`. */
async function saveWithFault(fault) {
  const fixture = createSyncFixture();
  const sync = await fixture.launchAndFetch();
  fixture.fakeApi.setFault('createSession', fault);
  await sync.saveSession(session);
  await jest.advanceTimersByTimeAsync(0);
  return { ...fixture, sync };
}

describe('saving', () => {
  test('resolves while the server has not replied', async () => {
    const { fakeApi, launchApp } = createSyncFixture();
    const sync = await launchApp();
    fakeApi.holdReplies('*');
    await sync.saveSession(session);
    expect(sync.queue.list()).toEqual([{ ...session, syncState: 'pending' }]);
  });

  test('keeps the session across a relaunch', async () => {
    const { launchApp } = await saveWithFault('unreachable');
    expect((await launchApp()).queue.list()).toEqual([{ ...session, syncState: 'pending' }]);
  });

  test('rejects on a storage failure, keeping the draft and queuing nothing', async () => {
    const { launchApp, failWrites } = createSyncFixture();
    const sync = await launchApp();
    await sync.saveDraft(session);
    failWrites(':session:');
    await expect(sync.saveSession(session)).rejects.toThrow('Disk full');
    expect([sync.queue.list(), sync.drafts.list()]).toEqual([[], [session]]);
  });

  test('queues a session once when it is saved twice', async () => {
    const { sync } = await saveWithFault('unreachable');
    await sync.saveSession(session);
    expect(sync.queue.list()).toHaveLength(1);
  });
});

describe('sending', () => {
  test('follows id order, whatever the order of saving', async () => {
    const { sync, fakeApi, user } = await saveWithFault('unreachable');
    const earlierSession = buildSession({ localDate: YESTERDAY });
    await sync.saveSession(laterSession);
    await sync.saveSession(earlierSession);
    await sync.sendQueue();
    fakeApi.setFault('createSession', null);
    await sync.sendQueue();
    expect(user.sessions).toEqual([earlierSession, session, laterSession]);
  });

  test('removes an accepted session from the disk', async () => {
    const { sync, launchApp } = await saveWithFault(null);
    expect(await sync.sendQueue()).toBe(true);
    expect((await launchApp()).queue.list()).toEqual([]);
  });

  test('posts a session once for simultaneous triggers', async () => {
    const { sync, listSentSessionIds } = await saveWithFault(null);
    await sync.saveSession(laterSession);
    await Promise.all([sync.sendQueue(), sync.sendQueue()]);
    expect(listSentSessionIds()).toEqual([session.id, laterSession.id]);
  });

  test.each([
    'unreachable',
    'lostReply',
    'captivePortal',
    'unauthorized',
    'rateLimited',
    'internalError',
    'databaseUnavailable',
    'malformedRequest',
    'notFound',
  ])('leaves a session pending on %s', async (fault) => {
    const { sync, launchApp } = await saveWithFault(fault);
    expect(await sync.sendQueue()).toBe(false);
    expect((await launchApp()).queue.list()).toMatchObject([{ syncState: 'pending' }]);
  });

  test('sends a session again after a timeout', async () => {
    const { fakeApi, launchApp, listSentSessionIds } = createSyncFixture();
    const sync = await launchApp();
    fakeApi.holdReplies('*');
    await sync.saveSession(session);
    await jest.advanceTimersByTimeAsync(12_000);
    expect(listSentSessionIds()).toEqual([session.id, session.id]);
  });

  test('doubles the delay between attempts, up to five minutes', async () => {
    const { listSentSessionIds } = await saveWithFault('internalError');
    const delaysSeconds = [];
    while (listSentSessionIds().length <= 10) {
      const previousTimeMs = jest.now();
      await jest.advanceTimersToNextTimerAsync();
      delaysSeconds.push((jest.now() - previousTimeMs) / 1000);
    }
    expect(delaysSeconds).toEqual([2, 4, 8, 16, 32, 64, 128, 256, 300, 300]);
  });

  test('waits as long as a rate limit asks', async () => {
    const { listSentSessionIds } = await saveWithFault('rateLimited');
    await jest.advanceTimersByTimeAsync(599_000);
    expect(listSentSessionIds()).toHaveLength(1);
    await jest.advanceTimersByTimeAsync(1_000);
    expect(listSentSessionIds()).toHaveLength(2);
  });

  test('continues when the cache cannot be written', async () => {
    const { sync, fakeApi, user, failWrites } = await saveWithFault('unreachable');
    await sync.saveSession(laterSession);
    failWrites(':cache:');
    fakeApi.setFault('createSession', null);
    await sync.sendQueue();
    expect(user.sessions).toEqual([session, laterSession]);
  });
});

describe('sendQueue during a request that hangs', () => {
  async function sendDuringHangingRequest() {
    const fixture = createSyncFixture();
    const sync = await fixture.launchApp();
    fixture.fakeApi.setFault('createSession', 'unreachable');
    await sync.saveSession(session);
    // Raises the retry delay to its maximum.
    await jest.advanceTimersByTimeAsync(600_000);
    fixture.fakeApi.holdReplies('*');
    void sync.sendQueue();
    await jest.advanceTimersByTimeAsync(0);
    const onResult = jest.fn();
    void sync.sendQueue().then(onResult);
    return { ...fixture, onResult };
  }

  test('resolves after one timeout', async () => {
    const { onResult } = await sendDuringHangingRequest();
    await jest.advanceTimersByTimeAsync(10_000);
    expect(onResult).toHaveBeenCalledWith(false);
  });

  test('sends again 2 s after the timeout, whatever the backoff was', async () => {
    const { fakeApi, listSentSessionIds } = await sendDuringHangingRequest();
    fakeApi.requests.length = 0;
    await jest.advanceTimersByTimeAsync(12_000);
    expect(listSentSessionIds()).toEqual([session.id]);
  });
});

describe('a session that always causes a server error', () => {
  async function saveBehindFailingSession() {
    const fixture = await saveWithFault('unreachable');
    const { fakeApi, sync } = fixture;
    const { fetch } = fakeApi.network;
    const fetchSpy = jest.spyOn(fakeApi.network, 'fetch').mockImplementation(async (request) => {
      const isFailing = (await request.clone().text()).includes(session.id);
      return isFailing ? createProblemResponse('internalError') : fetch(request);
    });
    fakeApi.setFault('createSession', null);
    await sync.saveSession(laterSession);
    await jest.advanceTimersByTimeAsync(0);
    return { ...fixture, repairServer: () => fetchSpy.mockRestore() };
  }

  test('blocks a later session for two attempts, which keeps the id order', async () => {
    const { sync, user } = await saveBehindFailingSession();
    await sync.sendQueue();
    expect(user.sessions).toEqual([]);
  });

  test('does not block a later session from the third attempt', async () => {
    const { sync, user } = await saveBehindFailingSession();
    await sync.sendQueue();
    await sync.sendQueue();
    expect(user.sessions).toEqual([laterSession]);
  });

  test('still counts on the phone after a later session has synced', async () => {
    const { sync } = await saveBehindFailingSession();
    await jest.advanceTimersByTimeAsync(600_000);
    expect(readOwnData(sync, TODAY).progress).toMatchObject({
      todayEffectiveSeconds: session.effectiveSeconds + laterSession.effectiveSeconds,
      totalPoints: 10,
    });
  });

  test('is sent without a trigger once the server is repaired', async () => {
    const { user, repairServer } = await saveBehindFailingSession();
    await jest.advanceTimersByTimeAsync(600_000);
    repairServer();
    await jest.advanceTimersByTimeAsync(300_000);
    expect(user.sessions).toEqual([laterSession, session]);
  });
});

describe('a session that the server refuses', () => {
  test('stays failed across a relaunch', async () => {
    const { launchApp } = await saveWithFault('validationFailed');
    expect((await launchApp()).queue.list()).toEqual([{ ...session, syncState: 'failed' }]);
  });

  test('is listed on its day and counts for nothing', async () => {
    const { sync } = await saveWithFault('validationFailed');
    expect(readOwnData(sync, TODAY)).toMatchObject({
      progress: { todayEffectiveSeconds: 0, currentStreak: 0, totalPoints: 0 },
      month: { dailyRecords: [], sessions: [{ id: session.id, syncState: 'failed' }] },
    });
  });

  test('does not block a later session', async () => {
    const { sync, fakeApi, user } = await saveWithFault('validationFailed');
    fakeApi.setFault('createSession', null);
    await sync.saveSession(laterSession);
    await sync.sendQueue();
    expect(user.sessions).toEqual([laterSession]);
  });

  test('is sent again on retry', async () => {
    const { sync, fakeApi, user } = await saveWithFault('validationFailed');
    fakeApi.setFault('createSession', null);
    await sync.retrySession(session.id);
    await jest.advanceTimersByTimeAsync(0);
    expect(user.sessions).toEqual([session]);
  });

  test('can be deleted', async () => {
    const { sync, launchApp } = await saveWithFault('validationFailed');
    await sync.deleteSession(session.id);
    expect((await launchApp()).queue.list()).toEqual([]);
  });
});

test('a pending session cannot be deleted', async () => {
  const { sync } = await saveWithFault('unreachable');
  await sync.deleteSession(session.id);
  expect(sync.queue.list()).toHaveLength(1);
});
