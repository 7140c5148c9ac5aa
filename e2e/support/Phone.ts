import type { Locator, Page } from '@playwright/test';

import type { TestUser } from './devApi';

// Chromium logs this for each 4xx reply and dropped request, which the error states need.
const NETWORK_LOG_PREFIX = 'Failed to load resource';
// On a busy machine, starting the development bundle takes longer than an action's timeout.
const LAUNCH_TIMEOUT_MS = 120_000;

/** One simulated device: the app, and the preview's controls beside it. */
export class Phone {
  readonly page: Page;
  /** The visible screen, without sheets. */
  readonly screen: Locator;
  readonly sheet: Locator;
  readonly controls: Locator;
  readonly deviceLog: Locator;
  readonly consoleErrors: string[] = [];

  constructor(page: Page) {
    this.page = page;
    this.screen = page.locator('#root');
    this.sheet = page.getByRole('dialog');
    this.controls = page.locator('#controls');
    this.deviceLog = this.controls.getByRole('list', { name: 'Device log' });
    page.on('pageerror', (error) => this.consoleErrors.push(error.message));
    page.on('console', (message) => {
      if (message.type() !== 'error' || message.text().startsWith(NETWORK_LOG_PREFIX)) return;
      this.consoleErrors.push(message.text());
    });
  }

  /** Starts the app at `path`, signed in as `user` where one is given. */
  async launch(user?: TestUser, path = '/') {
    // Fast Refresh would reload the page when a file is saved during a test.
    await this.page.routeWebSocket(/\/(hot|message)\b/, () => {});
    if (user) {
      await this.page.goto('/preview.css');
      await this.page.evaluate(
        (credentials) => localStorage.setItem('preview:credentials', JSON.stringify(credentials)),
        { userId: user.userId, token: user.token },
      );
    }
    await this.page.goto(path);
    await this.deviceLog.waitFor({ state: 'attached', timeout: LAUNCH_TIMEOUT_MS });
  }

  getButton(name: string | RegExp) {
    return this.screen.getByRole('button', { name, exact: true });
  }

  /** Returns visible text of the screen. Screens lower in the stack stay in the page, hidden. */
  getText(text: string | RegExp) {
    return this.screen
      .getByText(text, { exact: true })
      .filter({ visible: true })
      .and(this.page.locator(':not([aria-hidden="true"] *)'));
  }

  getField(label: string) {
    return this.screen.getByRole('textbox', { name: label, exact: true });
  }

  async pressButton(name: string | RegExp) {
    await this.getButton(name).click();
  }

  async pressSheetButton(name: string | RegExp) {
    await this.sheet.getByRole('button', { name, exact: true }).click();
  }

  async openTab(name: 'Home' | 'Calendar' | 'Team') {
    await this.screen.getByRole('tab', { name }).click();
  }

  /** Waits for `locator`, and scrolls it clear of the header and the tab bar. */
  async scrollToCenter(locator: Locator) {
    await locator.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  }

  /** Sets a checkbox or a select of the control panel. */
  async setControl(label: string, value: boolean | string) {
    if (typeof value === 'boolean') await this.controls.getByLabel(label).setChecked(value);
    else await this.controls.getByRole('combobox', { name: label }).selectOption(value);
  }
}
