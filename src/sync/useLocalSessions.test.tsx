import { buildSession } from '@test/api/buildSession';
import { createTestDevice } from '@test/createTestDevice';
import { renderSyncHook } from '@test/sync/renderSyncHook';

import { useRestoredDraft } from './useLocalSessions';

const draft = buildSession({ localDate: '2027-01-22', effectiveSeconds: 360 });

async function storeDraft() {
  const device = createTestDevice();
  const user = device.api.addUser();
  const app = await renderSyncHook(device, user, useRestoredDraft);
  await app.runAction((sync) => sync.saveDraft(draft));
  function relaunchNextDay() {
    app.unmount();
    device.setTime('2027-01-23T09:00:00Z');
    return renderSyncHook(device, user, useRestoredDraft);
  }
  return { app, user, relaunchNextDay };
}

test("does not restore a running session's draft", async () => {
  expect((await storeDraft()).app.getValue()).toBeUndefined();
});

test('a draft restored the next day saves with its id to the earlier day', async () => {
  const { user, relaunchNextDay } = await storeDraft();
  const app = await relaunchNextDay();
  await app.runAction((sync) => sync.saveSession(app.getValue()));
  expect(user.sessions).toEqual([draft]);
});

test.each([
  ['saved', (sync) => sync.saveSession(draft)],
  ['discarded', (sync) => sync.discardDraft(draft.id)],
])('a restored draft is gone once it is %s', async (_result, action) => {
  const app = await (await storeDraft()).relaunchNextDay();
  await app.runAction(action);
  expect(app.getValue()).toBeUndefined();
});
