import { readFile } from 'node:fs/promises';
import type { UserActor } from '@hakobicho/dev/actors';
import type { TemporaryServer } from '@hakobicho/dev/temporaryServer';
import { authRoutes } from '@hakobicho/domain/contract/auth';
import type { Locator, Page } from '@playwright/test';

/** The page object for the app. Its locators ignore the hidden screens lower in the navigation stack. */
export class AppDriver {
  readonly consoleErrors: string[] = [];

  constructor(
    readonly page: Page,
    readonly server: TemporaryServer,
    readonly webUrl: string,
  ) {
    page.on('pageerror', (error) => this.consoleErrors.push(String(error.stack)));
    page.on('console', (message) => {
      // Chromium logs every non-2xx response, including expected ones.
      const isNetworkLog = message.text().startsWith('Failed to load resource');
      if (message.type() === 'error' && !isNetworkLog) this.consoleErrors.push(message.text());
    });
  }

  /** Cold-starts the app at `path`, keeping the device's storage. */
  async open(path = '/') {
    await this.page.addInitScript((apiUrl) => localStorage.setItem('apiUrl', apiUrl), this.server.url);
    await this.page.goto(this.webUrl + path);
  }

  /** Cold-starts the app at `path` with `actor` already signed in. */
  async openAs(actor: UserActor & { businessId?: string }, path = '/') {
    const state = { account: await actor.call(authRoutes.me), selectedBusinessId: actor.businessId ?? null };
    await this.page.goto(`${this.webUrl}/metadata.json`);
    await this.page.evaluate((items) => void Object.assign(localStorage, items), {
      token: actor.token,
      session: JSON.stringify({ state, version: 1 }),
    });
    await this.open(path);
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getText(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getField(label: string) {
    return this.page.getByRole('textbox', { name: label, exact: true });
  }

  pressButton(name: string | RegExp) {
    return this.getButton(name).click();
  }

  openTab(name: string) {
    return this.page.getByRole('tab', { name }).click();
  }

  /** Presses a button of the confirmation dialog and waits until the dialog has closed. */
  async confirmDialog(name: string) {
    const button = this.page.getByRole('dialog').getByRole('button', { name, exact: true });
    await button.click();
    await button.waitFor({ state: 'hidden' });
  }

  /** Chooses `option` in the `SelectField` labelled `label`. */
  async selectOption(label: string, option: string) {
    await this.page.getByLabel(label, { exact: true }).filter({ visible: true }).click();
    await this.page.getByTestId(option).click();
  }

  /** Enters the code from the latest mail to `email` on the code screen. */
  async enterMailedCode(email: string) {
    await this.getField('確認コード').waitFor();
    await this.getField('確認コード').fill(this.server.mail.getLatestCode(email));
  }

  /** Signs in from Welcome. */
  async signIn(email: string) {
    await this.pressButton('ログイン');
    await this.getField('メールアドレス').fill(email);
    await this.pressButton('確認コードを送る');
    await this.enterMailedCode(email);
  }

  /** Presses a share button and returns the file, which the browser receives as a download. */
  async downloadFile(button: Locator = this.getButton('共有')) {
    const [download] = await Promise.all([this.page.waitForEvent('download'), button.click()]);
    return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
  }
}
