import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { expect, test, type Locator, type Page } from '@playwright/test';

import type { Preferences } from '../../src/data/storedPreferences';

/** A path on disk, or a file made by the test. */
export type TestFile = string | { name: string; content: string | Uint8Array };

const TAB_ORDER = ['Map', 'Library', 'Settings'] as const;

/** One browser profile, standing in for one phone. */
export class Device {
  /** The URL of every network request so far. */
  readonly requests: string[] = [];
  /** Uncaught errors. Any that are left here fail the test. */
  readonly errors: Error[] = [];

  constructor(
    readonly page: Page,
    readonly origin: string,
  ) {
    page.on('pageerror', (error) => this.errors.push(error));
    page.context().on('request', (request) => {
      if (/^(http|ws)/.test(request.url())) this.requests.push(request.url());
    });
  }

  /** Starts the app afresh at a route, keeping whatever it has stored. */
  async open(route = '/'): Promise<void> {
    await this.page.goto(this.origin + route);
    await expect(this.page.getByTestId('app-ready')).toBeAttached();
  }

  reload(): Promise<void> {
    return this.open(this.page.url().slice(this.origin.length));
  }

  /** Stores settings as if the user had chosen them. Call `open` afterwards. */
  async prefer(chosen: Partial<Preferences>): Promise<void> {
    await this.page.goto(`${this.origin}/metadata.json`);
    await this.page.evaluate((change) => {
      const stored = JSON.parse(localStorage.preferences ?? '{"version":1,"chosen":{}}');
      Object.assign(stored.chosen, change);
      localStorage.preferences = JSON.stringify(stored);
    }, chosen);
  }

  /** Call `open` afterwards. */
  enableExtended(): Promise<void> {
    return this.prefer({ extendedUnlocked: true, extendedEnabled: true });
  }

  /** Works in any language. */
  async tab(name: (typeof TAB_ORDER)[number]): Promise<void> {
    await this.page.getByRole('tab').nth(TAB_ORDER.indexOf(name)).click();
  }

  /** Inside the open dialog or sheet, if there is one. */
  button(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  field(name: string): Locator {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  /** Text on the screen in view, and not on those behind it. */
  text(text: string | RegExp): Locator {
    return this.page.getByText(text).and(this.page.locator(':not([aria-hidden="true"] *):visible'));
  }

  /** Presses a control that opens the system's picker, and picks these files. */
  async pick(control: Locator, ...files: TestFile[]): Promise<void> {
    const payloads = await Promise.all(
      files.map(async (file) => ({
        name: typeof file === 'string' ? path.basename(file) : file.name,
        mimeType: '',
        buffer: typeof file === 'string' ? await readFile(file) : Buffer.from(file.content),
      })),
    );
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), control.click()]);
    await chooser.setFiles(payloads);
  }

  /** Imports on the Library tab, and waits until each file is listed there. */
  async importFiles(...files: TestFile[]): Promise<void> {
    await this.tab('Library');
    await this.pick(this.button(/^Import/).first(), ...files);
    for (const file of files) {
      const { name } = path.parse(typeof file === 'string' ? file : file.name);
      await expect(
        this.text(name)
          .and(this.page.getByText(name, { exact: true }))
          .first(),
      ).toBeVisible();
    }
  }

  /** Presses a control that saves or shares a file, and gives that file. */
  async download(control: Locator): Promise<{ name: string; content: Buffer }> {
    const [download] = await Promise.all([this.page.waitForEvent('download'), control.click()]);
    return { name: download.suggestedFilename(), content: await readFile(await download.path()) };
  }

  setOnline(online: boolean): Promise<void> {
    return this.page.context().setOffline(!online);
  }

  /** Grants the location permission and reports a fix. */
  async moveTo(latitude: number, longitude: number, accuracy = 5): Promise<void> {
    await this.page.context().grantPermissions(['geolocation']);
    await this.page.context().setGeolocation({ latitude, longitude, accuracy });
  }

  /** With SHOTS=1, writes `<name>-light.png` and `<name>-dark.png` to test-results/shots. */
  async shoot(name: string): Promise<void> {
    if (!process.env.SHOTS) return;
    for (const colorScheme of ['dark', 'light'] as const) {
      await this.page.emulateMedia({ colorScheme });
      await this.page.waitForTimeout(400);
      const file = path.join(test.info().project.outputDir, 'shots', `${name}-${colorScheme}.png`);
      await this.page.screenshot({ path: file });
    }
  }
}
