import { test as base, expect } from '@playwright/test';

import { callApi, type TestUser, type UserOptions } from './devApi';
import { Phone } from './Phone';

interface Fixtures {
  phone: Phone;
  /** A second device, with its own storage. */
  otherPhone: Phone;
  /** Creates a user with a history, through the server's real rules. */
  createUser: (options?: UserOptions) => Promise<TestUser>;
}

export const test = base.extend<Fixtures>({
  phone: async ({ page }, provide) => {
    const phone = new Phone(page);
    await provide(phone);
    expect(phone.consoleErrors).toEqual([]);
  },
  otherPhone: async ({ browser }, provide) => {
    const phone = new Phone(await browser.newPage());
    await provide(phone);
    await phone.page.close();
    expect(phone.consoleErrors).toEqual([]);
  },
  createUser: async ({ timezoneId }, provide) => {
    await provide((options) =>
      callApi('POST', '/dev/users', { displayName: 'Alex', timezone: timezoneId, ...options }),
    );
  },
});

export { expect };
