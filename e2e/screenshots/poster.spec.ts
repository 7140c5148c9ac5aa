import { listStreakMinutes } from '../support/history';
import { captureLoadingStates } from '../support/loadingStates';
import type { Phone } from '../support/Phone';
import { expect, LONGEST_DISPLAY_NAME, test } from '../support/screenshotFixtures';

/** Opens a poster from the milestone list, and waits for the haptic that comes with its emblem. */
async function openPoster(phone: Phone, milestoneName: RegExp) {
  const haptics = phone.deviceLog.getByText('Haptic: success');
  const previousHapticCount = await haptics.count();
  await phone.pressButton(milestoneName);
  await expect(haptics).toHaveCount(previousHapticCount + 1);
}

test('posters', async ({ phone, createUser, captureState, isSmall }) => {
  const user = await createUser({
    displayName: isSmall ? LONGEST_DISPLAY_NAME : 'Alex',
    dailyMinutes: isSmall ? Array(365).fill(238) : listStreakMinutes(30),
  });
  await phone.launch(user, `/progress/${user.userId}`);

  await openPoster(phone, isSmall ? /^365-day streak/ : /^30-day streak/);
  await captureState('poster-streak');
  await phone.pressButton('Close');

  await openPoster(phone, /^Gold tier/);
  await captureState('poster-tier');
  await phone.pressButton('Close');

  await openPoster(phone, isSmall ? /^Diamond tier/ : /^Silver tier/);
  await captureState('poster-streak-and-tier');

  await phone.setControl('Sharing fails', true);
  await phone.pressButton('Share');
  await expect(phone.screen.getByRole('alert')).toBeVisible();
  await captureState('poster-sharing-failed');
});

test('a poster before its data has loaded', async ({ phone, createUser, captureState }) => {
  await captureLoadingStates(phone, captureState, {
    name: 'poster',
    path: '/poster/streak-3-2027-01-22',
    user: await createUser(),
    urlPattern: '**/v1/milestones',
  });
});
