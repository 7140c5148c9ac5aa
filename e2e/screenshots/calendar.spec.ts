import { refuseSessions } from '../support/apiFaults';
import { listStreakMinutes } from '../support/history';
import { captureLoadingStates } from '../support/loadingStates';
import { expect, test } from '../support/screenshotFixtures';
import { saveWorkout } from '../support/workout';

/** The label of a day that is neither today, checked in nor selected. */
const REST_DAY_LABEL = /^\w+day \d+ \w+$/;

test('Calendar in the first month', async ({ phone, createUser, captureState }) => {
  await phone.launch(await createUser(), '/calendar');
  await expect(phone.getText('Nothing yet today')).toBeVisible();
  await captureState('calendar-first-month');
});

test('Calendar with months of history', async ({ phone, createUser, captureState, isSmall }) => {
  const streaks = [12, 17, 9, 14, 6, 11].flatMap((dayCount) => [0, ...listStreakMinutes(dayCount)]);
  const dailyMinutes = isSmall ? streaks.map((minutes) => (minutes < 15 ? minutes : 238)) : streaks;
  await phone.launch(await createUser({ dailyMinutes }), '/calendar');
  await expect(phone.getText('12 of 15 min')).toBeVisible();
  await captureState('calendar-current-month');

  await phone.pressButton('Previous month');
  await phone
    .getButton(/, goal met$/)
    .first()
    .click();
  await captureState('calendar-full-month');
  await phone.scrollToCenter(phone.getText(/ of 15 min$/));
  await captureState('calendar-day-with-sessions');

  await phone.getButton(REST_DAY_LABEL).first().click();
  await phone.scrollToCenter(phone.getText('Rest day'));
  await captureState('calendar-day-without-sessions');
});

test('Calendar with a pending and a failed session', async ({
  phone,
  createUser,
  captureState,
}) => {
  await refuseSessions(phone);
  await phone.launch(await createUser({ dailyMinutes: [...listStreakMinutes(11), 6.2] }));
  await saveWorkout(phone, 1);
  await expect(phone.getButton('Retry')).toBeVisible();
  await phone.setControl('Offline', true);
  await saveWorkout(phone, 2);

  await phone.openTab('Calendar');
  await phone.scrollToCenter(phone.getText('Waiting'));
  await captureState('calendar-pending-and-failed-sessions');
});

test('Calendar before its data has loaded', async ({ phone, createUser, captureState }) => {
  await captureLoadingStates(phone, captureState, {
    name: 'calendar',
    path: '/calendar',
    user: await createUser({ dailyMinutes: listStreakMinutes(40) }),
    urlPattern: '**/v1/daily-records*',
  });
});
