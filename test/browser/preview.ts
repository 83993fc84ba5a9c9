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

export interface Opening {
  path?: string;
  setup?: Partial<PhoneState>;
  /** What happened on the phone before the page opens. */
  before?: string[];
  clockRunning?: boolean;
}

/** The preview as a user handles it. */
export class Preview {
  readonly app;
  readonly panel;

  constructor(readonly page: Page) {
    this.app = page.getByRole('main');
    this.panel = page.getByRole('complementary');
  }

  async open({ path = '/', setup = {}, before = [], clockRunning = false }: Opening = {}) {
    const phone = await runScript(createPhone(setup), ...before);
    await this.page.addInitScript(
      ([key, saved]) => {
        if (!sessionStorage.getItem('sceneSet')) localStorage.setItem(key, saved);
        sessionStorage.setItem('sceneSet', 'yes');
      },
      [STORAGE_KEY, JSON.stringify({ phone: phone.state, clockRunning })],
    );
    await this.page.goto(path);
    await this.app.getByRole('heading').first().waitFor();
  }

  button(name: string | RegExp) {
    return this.app.getByRole('button', { name });
  }

  toggle(name: string) {
    return this.app.getByRole('switch', { name });
  }

  text(text: string | RegExp) {
    return this.app.getByText(text, { exact: true }).filter({ visible: true });
  }

  tap(name: string | RegExp) {
    return this.button(name).click();
  }

  tapInDialog(name: string) {
    return this.page.getByRole('dialog').getByRole('button', { name }).click();
  }

  onPhone(name: string) {
    return this.panel.getByRole('button', { name }).click();
  }

  sees(text: string | RegExp) {
    return expect(this.text(text).first()).toBeVisible();
  }

  callWould(what: 'ring' | 'vibrate' | 'be silent') {
    return expect(this.panel.getByText(`A call would ${what}`)).toBeVisible();
  }

  async pickTime(field: 'Start time' | 'End time', time: string) {
    const [hour, minute] = time.split(':');
    await this.tap(field);
    await this.page.getByRole('textbox', { name: 'Hour' }).fill(hour);
    await this.page.getByRole('textbox', { name: 'Minute' }).fill(minute);
    await this.tapInDialog('Set time');
  }

  async stored(record: string) {
    const saved = await this.page.evaluate((key) => localStorage.getItem(key), STORAGE_KEY);
    return JSON.parse(JSON.parse(saved).phone.disk[record]);
  }
}

/** Every test also fails on a console error, or on a request that is not to the preview's server. */
export const test = base.extend<{ preview: Preview }>({
  preview: async ({ page, baseURL }, provide) => {
    const troubles: string[] = [];
    page.on('console', (message) => message.type() === 'error' && troubles.push(message.text()));
    page.on('pageerror', (error) => troubles.push(String(error)));
    page.on(
      'request',
      (request) => request.url().startsWith(baseURL) || troubles.push(request.url()),
    );
    await provide(new Preview(page));
    if (!base.info().title.includes('crash')) expect(troubles).toEqual([]);
  },
});
