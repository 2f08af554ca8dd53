import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Locator, type Page } from '@playwright/test';

type Name = string | RegExp;
const API_PATTERN = '**/api/v1/**';

/** One browser context, which has its own SQLite file and so acts as one phone. */
export class Phone {
  constructor(readonly page: Page) {}

  /** Screens below the current one stay in the DOM, marked aria-hidden. */
  private filterToCurrentScreen(locator: Locator) {
    return locator.and(this.page.locator(':not([aria-hidden="true"] *)')).filter({ visible: true });
  }

  getButton(name: Name) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getField(name: Name) {
    return this.page
      .getByRole('textbox', { name, exact: true })
      .or(this.page.getByRole('searchbox', { name, exact: true }));
  }

  /** A radio button, checkbox or switch. */
  getOption(name: Name) {
    const options = { name, exact: true };
    return this.page
      .getByRole('radio', options)
      .or(this.page.getByRole('checkbox', options))
      .or(this.page.getByRole('switch', options));
  }

  getText(text: Name) {
    return this.filterToCurrentScreen(this.page.getByText(text, { exact: true }));
  }

  getByTestId(testId: string) {
    return this.filterToCurrentScreen(this.page.getByTestId(testId));
  }

  getSheet() {
    return this.page.getByRole('dialog').last();
  }

  tapButton(name: Name) {
    return this.getButton(name).click();
  }

  tapSheetButton(name: Name) {
    return this.getSheet().getByRole('button', { name, exact: true }).click();
  }

  /** Prefers an open sheet's option, which comes last in the DOM. */
  tapOption(name: Name) {
    return this.getOption(name).last().click();
  }

  openTab(name: 'Home' | 'Ledger' | 'Shifts' | 'Vehicle' | 'More') {
    return this.page.getByRole('tab', { name }).click();
  }

  fillField(name: Name, text: string) {
    return this.getField(name).fill(text);
  }

  async signIn({ email, password }: { email: string; password: string }) {
    await this.fillField('Email', email);
    await this.fillField('Password', password);
    await this.tapButton('Sign in');
  }

  /** Adds a transaction from Home. `optionName` picks a platform or category other than the preselected one. */
  async addTransaction(type: 'income' | 'expense', amount: string, optionName?: string) {
    await this.tapButton(`Add ${type}`);
    await this.fillField('Amount', amount);
    if (optionName !== undefined) await this.tapOption(optionName);
    await this.tapButton('Save');
    await this.waitUntilHomeShown();
  }

  /** `value` is YYYY-MM-DD or YYYY-MM-DDTHH:mm, in local time. */
  async pickDate(label: string, value: string) {
    await this.tapButton(new RegExp(`^${label}: `));
    await this.page.locator('input[type^="date"]').fill(value);
    await this.tapSheetButton('Done');
  }

  /** Taps a button that opens the camera or photo library, and supplies `image`. */
  async pickPhoto(buttonName: Name, image: Buffer, mimeType = 'image/jpeg') {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.tapButton(buttonName);
    await (await fileChooser).setFiles({ name: 'photo.jpg', mimeType, buffer: image });
  }

  /** Airplane mode. Only API requests are blocked, so the page can still be reloaded. */
  async goOffline() {
    await this.page.route(API_PATTERN, (route) => route.abort('internetdisconnected'));
  }

  async goOnline() {
    await this.page.unroute(API_PATTERN);
    await this.requestSync();
  }

  requestSync() {
    return this.page.evaluate(() => window.dispatchEvent(new Event('online')));
  }

  /** Kills and reopens the app. */
  async restart() {
    await this.page.reload();
    await this.waitUntilHomeShown();
  }

  waitUntilHomeShown() {
    return expect(this.getByTestId('net-profit')).toBeVisible();
  }

  /** Opens the dev panel, runs `action` and closes the panel. */
  async useDevPanel(action: (panel: Locator) => Promise<unknown>) {
    await this.tapButton('Dev panel');
    await action(this.page.locator('#dev-panel'));
    await this.tapButton('Dev panel');
  }

  /** Lists serious and critical axe violations on the current screen. */
  async listAccessibilityViolations() {
    // Inactive tabs are aria-hidden but focusable only in the browser; on a phone they are detached.
    const { violations } = await new AxeBuilder({ page: this.page })
      .exclude('#dev-panel')
      .exclude('[aria-hidden="true"]')
      .analyze();
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 160)} ${node.failureSummary}`));
  }
}
