import { test as base, expect, type Page } from '@playwright/test';

import { STORAGE_KEY } from '../../dev/saved-preview';
import type { PhoneState } from '../phone/phone-state';
import { createPhone, runScript } from '../runner/script';

export const NOTHING_GRANTED = {
  dnd: false,
  exact: false,
  notifications: false,
  battery: false,
  unused: false,
};

export interface OpenOptions {
  path?: string;
  setup?: Partial<PhoneState>;
  /** Commands for `runScript`, run before the page loads. */
  before?: string[];
  clockRunning?: boolean;
}

/** The page object for the app and the simulated phone's panel. */
export class Preview {
  readonly app;
  readonly panel;

  constructor(readonly page: Page) {
    this.app = page.getByRole('main');
    this.panel = page.getByRole('complementary');
  }

  async open({ path = '/', setup = {}, before = [], clockRunning = false }: OpenOptions = {}) {
    const phone = await runScript(createPhone(setup), ...before);
    await this.page.addInitScript(
      ([key, saved]) => {
        if (!sessionStorage.getItem('initialized')) localStorage.setItem(key, saved);
        sessionStorage.setItem('initialized', 'true');
      },
      [STORAGE_KEY, JSON.stringify({ phone: phone.state, clockRunning })],
    );
    await this.page.goto(path);
    await this.app.getByRole('heading').first().waitFor();
  }

  getButton(name: string | RegExp) {
    return this.app.getByRole('button', { name });
  }

  getSwitch(name: string) {
    return this.app.getByRole('switch', { name });
  }

  getText(text: string | RegExp) {
    return this.app.getByText(text, { exact: true }).filter({ visible: true });
  }

  tapButton(name: string | RegExp) {
    return this.getButton(name).click();
  }

  tapDialogButton(name: string) {
    return this.page.getByRole('dialog').getByRole('button', { name }).click();
  }

  clickPanelButton(name: string) {
    return this.panel.getByRole('button', { name }).click();
  }

  expectText(text: string | RegExp) {
    return expect(this.getText(text).first()).toBeVisible();
  }

  expectCallWould(behavior: 'ring' | 'vibrate' | 'be silent') {
    return expect(this.panel.getByText(`A call would ${behavior}`)).toBeVisible();
  }

  async pickTime(field: 'Start time' | 'End time', time: string) {
    const [hour, minute] = time.split(':');
    await this.tapButton(field);
    await this.page.getByRole('textbox', { name: 'Hour' }).fill(hour);
    await this.page.getByRole('textbox', { name: 'Minute' }).fill(minute);
    await this.tapDialogButton('Set time');
  }

  /** Opens the editor from the prayer's row, picks both ends of `range` and taps Save. */
  async saveWindow(prayer: string, range: string) {
    const [start, end] = range.split('-');
    await this.tapButton(new RegExp(`^${prayer}`));
    await this.pickTime('Start time', start);
    await this.pickTime('End time', end);
    await this.tapButton('Save');
  }

  async readStoredWindow(id: string) {
    const saved = await this.page.evaluate((key) => localStorage.getItem(key), STORAGE_KEY);
    return JSON.parse(JSON.parse(saved).phone.disk.windows).find((window) => window.id === id);
  }
}

/** Fails a test on a request to another origin and, unless `allowErrors` is set, on a console error. */
export const test = base.extend<{ preview: Preview; allowErrors: boolean }>({
  allowErrors: [false, { option: true }],
  preview: async ({ page, baseURL, allowErrors }, runTest) => {
    const errors: string[] = [];
    const requestUrls: string[] = [];
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    page.on('pageerror', (error) => errors.push(String(error)));
    page.on('request', (request) => requestUrls.push(request.url()));
    await runTest(new Preview(page));
    expect(requestUrls.filter((url) => !url.startsWith(baseURL))).toEqual([]);
    if (!allowErrors) expect(errors).toEqual([]);
  },
});
