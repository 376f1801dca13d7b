import type { Locator, Page } from '@playwright/test';

import { defaultSettings, type Settings } from '@/domain/model/settings';

import { DATA_KEY, row } from './builders';

export interface Device {
  /** Without a key, the app runs on its sample library. */
  key?: string | null;
  settings?: Partial<Settings>;
  /** What storage holds before the first start. */
  rows?: Record<string, string>;
}

/** Drives the web build as a creator would. */
export class Creator {
  constructor(
    readonly page: Page,
    private readonly origin: string,
  ) {}

  async install({ key = DATA_KEY, settings, rows }: Device = {}): Promise<void> {
    const stored = {
      ...(key && { 'secret/dataKey': key }),
      ...(settings && {
        settings: row({ ...defaultSettings({ region: 'US', language: 'en' }), ...settings }),
      }),
      ...rows,
      installed: '',
    };
    await this.page.addInitScript(
      `if (!('installed' in localStorage)) Object.assign(localStorage, ${JSON.stringify(stored)})`,
    );
  }

  async open(path: string, device?: Device): Promise<void> {
    await this.install(device);
    await this.page.goto(this.origin + path);
  }

  /** Screens behind the front one stay mounted, so only what is visible counts. */
  id(testID: string): Locator {
    return this.page.getByTestId(testID).filter({ visible: true });
  }

  text(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true });
  }

  button(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  async tap(...testIDs: string[]): Promise<void> {
    for (const testID of testIDs) await this.id(testID).first().click();
  }

  async enter(text: string, testID = 'tool-input'): Promise<void> {
    await this.id(testID).fill(text);
    await this.id(testID).press('Enter');
  }

  /** One figure from each keyword row, in the order shown. */
  column(name: 'phrase' | 'volume' | 'competition' | 'opportunity'): Locator {
    return this.id('keyword-row').getByTestId(`keyword-${name}`);
  }

  clipboard(): Promise<string> {
    return this.page.evaluate('navigator.clipboard.readText()');
  }
}
