import { TODAY, YESTERDAY } from '@test/dates';
import { loadCanvasKit, readInterBold } from '@test/progress/canvasKit';

import { createAccount } from '@test/progress/createAccount';
import { advanceTime, flushUpdates, pressButton, pressControl } from '@test/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';
import { PNG } from 'pngjs';

import { posterLayout } from './drawing/posterLayout';

beforeAll(async () => {
  await loadCanvasKit();
  const skiaModule = jest.requireMock('@shopify/react-native-skia');
  const { Data, Typeface } = skiaModule.Skia;
  const typeface = Typeface.MakeFreeTypeFaceFromData(Data.fromBytes(readInterBold()));
  jest.spyOn(skiaModule, 'useTypeface').mockReturnValue(typeface);
});

function getPoster() {
  return screen.getByRole('img', { name: /^Poster/ });
}

async function openPoster({ milestone = 'streak-7', streakDays = 7, displayName = 'Maya' } = {}) {
  const account = createAccount({ displayName });
  account.api.addStreak(account.user, TODAY, streakDays);
  await account.launchApp(`/poster/${milestone}-${TODAY}`);
  fireEvent(getPoster(), 'layout', { nativeEvent: { layout: { width: 358, height: 560 } } });
  return { ...account, ...account.device.services };
}

async function pressShare() {
  await pressButton('Share');
  await screen.findByRole('button', { name: 'Share', busy: false });
  await flushUpdates();
}

describe('the content', () => {
  test.each([
    ['streak-3', 3, 'Poster: 3 days in a row. Maya, 22 January 2027. 15 min trained in total.'],
    ['tier-gold', 21, /^Poster: Gold tier 21 days in a row\./],
    ['streak-7', 7, /^Poster: 7 days in a row · Silver tier\./],
    ['tier-silver', 7, /^Poster: 7 days in a row · Silver tier\./],
  ])('describes the milestone %s', async (milestone, streakDays, expectedName) => {
    await openPoster({ milestone, streakDays });

    expect(getPoster()).toHaveAccessibleName(expectedName);
  });

  test('plays one haptic as the badge arrives', async () => {
    const { haptics } = await openPoster();

    await advanceTime(2000);

    expect(haptics.play.mock.calls).toEqual([['success']]);
  });

  test('loads on Retry after an error', async () => {
    const { api, user, launchApp } = createAccount();
    api.addStreak(user, TODAY, 3);
    api.setFault('listMilestones', 'internalError');
    await launchApp(`/poster/streak-3-${TODAY}`);
    api.setFault('listMilestones', null);

    await pressButton('Retry');

    expect(getPoster()).toBeVisible();
  });

  test('shows the not-found screen for a milestone that the user has not reached', async () => {
    await createAccount().launchApp(`/poster/streak-365-${TODAY}`);

    expect(screen.getByText('Nothing here')).toBeVisible();
  });
});

describe('sharing', () => {
  async function decodeSharedPng(options?: Parameters<typeof openPoster>[0]) {
    const { sharing } = await openPoster(options);
    await pressShare();
    return PNG.sync.read(Buffer.from(sharing.shareImage.mock.calls[0][0]));
  }

  function getPixel({ data, width }: PNG, x: number, y: number) {
    const [red, green, blue] = data.subarray(4 * (y * width + x));
    return { red, green, blue };
  }

  /** Returns the x of each white pixel in row `y`. */
  function listTextPixels(image: PNG, y: number) {
    const columns = Array.from({ length: image.width }, (_, x) => x);
    return columns.filter((x) => getPixel(image, x, y).red > 200);
  }

  test('shares a PNG of 1080×1350 pixels', async () => {
    const { width, height } = await decodeSharedPng();

    expect([width, height]).toEqual([1080, 1350]);
  });

  test("draws the new tier's badge in the PNG", async () => {
    const image = await decodeSharedPng({ milestone: 'tier-gold', streakDays: 21 });

    const { x, y } = posterLayout.emblemCenter;
    const { red, blue } = getPixel(image, x, y - posterLayout.emblemSize / 4);
    expect(red - blue).toBeGreaterThan(100);
  });

  test('keeps the widest name apart from the total minutes', async () => {
    const image = await decodeSharedPng({ displayName: 'W'.repeat(24) });

    const columns = listTextPixels(image, posterLayout.footerLabelY - 6);
    const widestGap = Math.max(...columns.slice(1).map((x, index) => x - columns[index]));
    expect(widestGap).toBeGreaterThanOrEqual(posterLayout.footerColumnGap);
    expect(widestGap).toBeLessThan(2 * posterLayout.footerColumnGap);
  });

  test.each(['李雷', 'مريم', '🏋️‍♀️ <Sam> "S"'])(
    'shares a poster for the name %s',
    async (displayName) => {
      const { sharing } = await openPoster({ displayName });

      await pressShare();

      expect(sharing.shareImage).toHaveBeenCalledWith(
        expect.any(Uint8Array),
        'tallyfive-7-days.png',
      );
    },
  );

  test('records both milestones of the poster as shared', async () => {
    const { user } = await openPoster();

    await pressShare();

    const sharedMilestones = user.milestones.filter(({ posterShared }) => posterShared);
    expect(sharedMilestones.map(({ value }) => value)).toEqual(['7', 'silver']);
  });

  test('shares once on a double tap', async () => {
    const { sharing } = await openPoster();

    fireEvent.press(screen.getByRole('button', { name: 'Share' }));
    fireEvent.press(screen.getByRole('button', { name: 'Share' }));
    await advanceTime(1000);

    expect(sharing.shareImage).toHaveBeenCalledTimes(1);
  });

  test('shows an error, and records nothing, when the share sheet fails', async () => {
    const { sharing, user } = await openPoster();
    sharing.shareImage.mockRejectedValueOnce(new Error('No activity can handle the intent.'));

    await pressShare();

    expect(screen.getByRole('alert')).toHaveTextContent("Couldn't share it. Try again.");
    expect(user.milestones.some(({ posterShared }) => posterShared)).toBe(false);
  });

  test('clears the error when a second attempt succeeds', async () => {
    const { sharing } = await openPoster();
    sharing.shareImage.mockRejectedValueOnce(new Error('No activity can handle the intent.'));
    await pressShare();

    await pressShare();

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('opening by itself', () => {
  async function saveSeventhDay() {
    const account = createAccount();
    account.api.addStreak(account.user, YESTERDAY, 6);
    const { unmount } = await account.launchApp();
    unmount();
    await account.saveUnsentSession();
    return account;
  }

  test.each([true, false])('opens over Home with isOnline=%s', async (isOnline) => {
    const { device, launchApp } = await saveSeventhDay();
    await device.setOnline(isOnline);

    await launchApp();

    expect(await screen.findByLabelText(/^Poster: 7 days in a row · Silver tier/)).toBeVisible();
  });

  test('returns to Home on Close, with no second poster for the tier', async () => {
    const { launchApp } = await saveSeventhDay();
    await launchApp();

    await pressButton('Close');

    expect(screen).toHavePathname('/');
  });

  test('does not open again after a relaunch', async () => {
    const { launchApp } = await saveSeventhDay();
    const { unmount } = await launchApp();
    await screen.findByLabelText(/^Poster/);
    unmount();

    await launchApp();

    expect(screen).toHavePathname('/');
  });

  test('shows both of two due posters, the newer one first', async () => {
    const { api, user, launchApp, saveUnsentSession } = createAccount();
    api.addStreak(user, '2027-01-10', 2);
    api.addStreak(user, YESTERDAY, 6);
    await saveUnsentSession({ localDate: '2027-01-11' });
    await saveUnsentSession();
    await launchApp();

    expect(await screen.findByLabelText(/^Poster: 7 days/)).toBeVisible();
    await pressButton('Close');

    expect(await screen.findByLabelText(/^Poster: 3 days/)).toBeVisible();
  });

  test('waits until Home has focus', async () => {
    const { launchApp } = await saveSeventhDay();
    await launchApp('/calendar');
    expect(screen).toHavePathname('/calendar');

    await pressControl('tab', 'Home');

    expect(await screen.findByLabelText(/^Poster/)).toBeVisible();
  });
});
