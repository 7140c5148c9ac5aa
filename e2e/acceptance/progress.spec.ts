import { getLocalDate, listDatesEndingAt } from '@rules/localDate';
import { PNG } from 'pngjs';

import { expect, test } from '../support/fixtures';
import { listStreakMinutes } from '../support/history';
import type { Phone } from '../support/Phone';
import { saveWorkout } from '../support/workout';

const SIX_DAY_STREAK = [...listStreakMinutes(6), 0];

function getRows(phone: Phone, name: RegExp) {
  return phone.screen.getByRole('group', { name });
}

async function decodeSharedImage(phone: Phone) {
  const bytes = await phone.controls
    .getByAltText('Shared image')
    .evaluate(async (image: HTMLImageElement) => {
      const response = await fetch(image.src);
      return new Uint8Array(await response.arrayBuffer());
    });
  return PNG.sync.read(Buffer.from(bytes));
}

/** Counts the pixels from row `startY` up to row `endY` that are light in all three channels. */
function countLightPixels({ data, width }: PNG, startY: number, endY: number) {
  let count = 0;
  for (let offset = 4 * width * startY; offset < 4 * width * endY; offset += 4) {
    if (Math.min(data[offset], data[offset + 1], data[offset + 2]) > 128) count += 1;
  }
  return count;
}

test('check 7: a second session on one day adds no check-in points', async ({
  phone,
  createUser,
}) => {
  await phone.launch(await createUser());
  await saveWorkout(phone, 1);

  await saveWorkout(phone, 1);

  await expect(phone.screen.getByRole('img', { name: '2 of 15 minutes today' })).toBeVisible();
  await expect(phone.getText(/waiting to send$/)).toBeHidden();
  await phone.pressButton(/^Tier/);
  await phone.pressButton('See all points');
  await expect(getRows(phone, /^10 points in total$/)).toBeVisible();
  await expect(getRows(phone, /^Check-in/)).toHaveCount(1);
});

test('check 8: day 7 gives the silver tier and the streak bonus', async ({ phone, createUser }) => {
  await phone.launch(await createUser({ dailyMinutes: SIX_DAY_STREAK }));
  await expect(phone.getButton(/^Tier: Bronze/)).toBeVisible();

  await saveWorkout(phone, 1);

  await phone.pressButton('Close');
  await expect(phone.getButton(/^Streak: 7 days/)).toBeVisible();
  await phone.pressButton(/^Tier: Silver/);
  await expect(getRows(phone, /^Streak bonus, \+50 points, Today$/)).toBeVisible();
});

test('check 8: day 7 opens the poster, which shares as a PNG', async ({ phone, createUser }) => {
  await phone.launch(await createUser({ dailyMinutes: SIX_DAY_STREAK }));
  await saveWorkout(phone, 1);
  await expect(
    phone.screen.getByRole('img', { name: '7 days in a row · Silver tier' }),
  ).toBeVisible();

  await phone.pressButton('Share');

  const image = await decodeSharedImage(phone);
  expect([image.width, image.height]).toEqual([1080, 1350]);
  expect(countLightPixels(image, 240, 640), 'pixels of the badge').toBeGreaterThan(70_000);
  expect(countLightPixels(image, 660, 720), 'pixels between badge and headline').toBe(0);
  expect(countLightPixels(image, 740, 900), 'pixels of the headline').toBeGreaterThan(20_000);
});

test('check 9: Calendar marks a session saved in airplane mode', async ({ phone, createUser }) => {
  await phone.launch(await createUser());
  await expect(phone.getButton(/^Streak/)).toBeVisible();
  await phone.setControl('Offline', true);

  await saveWorkout(phone, 1);

  await phone.openTab('Calendar');
  await expect(phone.getButton(/^Today, .*, checked in/)).toBeVisible();
  await expect(getRows(phone, /^Squat at .*, waiting to send$/)).toBeVisible();

  await phone.setControl('Offline', false);

  await expect(getRows(phone, /^Squat at .* (minute|seconds?)$/)).toHaveCount(1);
  await expect(phone.getButton(/^Today, .*, checked in/)).toBeVisible();
});

test('Points History scrolls to its oldest entry, with few rows mounted', async ({
  phone,
  createUser,
}) => {
  const user = await createUser({ dailyMinutes: listStreakMinutes(90) });
  await phone.launch(user, `/points/${user.userId}`);
  const list = phone.screen.getByTestId('points-list');

  await expect(async () => {
    await list.evaluate((element) => (element.scrollTop = element.scrollHeight));
    expect(await getRows(phone, /, Total 10$/).count()).toBe(1);
  }).toPass({ intervals: [100] });

  await expect.poll(() => getRows(phone, /^Check-in/).count()).toBeLessThan(45);
});

// Jest cannot change the zone of `Date`, on which the calendar library relies.
test.describe('west of UTC', () => {
  const timeZone = 'America/Los_Angeles';
  test.use({ timezoneId: timeZone });

  test("a swipe back and a tap on the 28th show the 28th's sessions", async ({
    phone,
    createUser,
  }) => {
    const dates = listDatesEndingAt(getLocalDate(Date.now(), timeZone), 40);
    const dailyMinutes = dates.map((date) => (date.endsWith('-28') ? 28 : 1));
    await phone.launch(await createUser({ dailyMinutes }), '/calendar');
    const firstDay = await phone.getButton(/^(Today, )?Monday [1-7] /).boundingBox();

    await phone.page.mouse.move(firstDay!.x + 10, firstDay!.y + 10);
    await phone.page.mouse.down();
    await phone.page.mouse.move(firstDay!.x + 210, firstDay!.y + 10, { steps: 5 });
    await phone.page.mouse.up();
    await expect(phone.getButton('Next month')).toBeEnabled();
    await phone
      .getButton(/day 28 /)
      .getByText('28')
      .click();

    await expect(getRows(phone, / at 7:20, .*, 28 minutes$/)).toBeVisible();
  });
});
