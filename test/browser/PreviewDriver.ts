import type { Locator, Page } from '@playwright/test';

import { DOUBLE_TAP_TIMEOUT_MS } from '../../components/ui/registerTap';
import type { TextKey } from '../../lib/i18n/catalogue';
import type { Localizer } from '../../lib/i18n/localizer';
import type { Product } from '../../lib/simulation/products';
import { serializeStoredData, type StoredData } from '../fixtures/storedData';
import { createNamePattern } from '../support/createNamePattern';

const DRAG_STEP_COUNT = 12;
const RELEASE_DELAY_MS = 200;

type Role = Parameters<Page['getByRole']>[0];

/** Operates the exported preview by touch, finding controls by their text in the page's language. */
export class PreviewDriver {
  readonly page: Page;
  readonly getText: Localizer['getText'];

  constructor(page: Page, localizer: Localizer) {
    this.page = page;
    this.getText = localizer.getText;
  }

  /** `storedData` is written only to an empty store, so that it does not undo changes on reload. */
  async openApp(path = '/', storedData: StoredData = {}) {
    const entries = Object.entries(serializeStoredData(storedData));
    await this.page.addInitScript((storedEntries) => {
      if (localStorage.length > 0) return;
      for (const [key, text] of storedEntries) localStorage.setItem(key, text);
    }, entries);
    await this.page.goto(path);
    await this.page.getByRole('heading').first().waitFor();
  }

  /** Starts the page's clock at `isoTime`. Call it before `openApp`. */
  async setCurrentTime(isoTime: string) {
    await this.page.clock.setSystemTime(isoTime);
  }

  /** Returns the last control whose accessible name matches `createNamePattern(name)`. */
  getControl(role: Role, name: string) {
    return this.page.getByRole(role, { name: createNamePattern(name) }).last();
  }

  getVisibleText(text: string) {
    return this.page.getByText(text).filter({ visible: true }).last();
  }

  /** Waits first, because the app ignores a tap that closely follows another at the same point. */
  async tapElement(target: Locator) {
    await this.page.waitForTimeout(DOUBLE_TAP_TIMEOUT_MS);
    await target.tap();
  }

  async tapButton(textKey: TextKey, parameters?: Record<string, string | number>) {
    await this.tapElement(this.getControl('button', this.getText(textKey, parameters)));
  }

  async tapOption(textKey: TextKey, parameters?: Record<string, string | number>) {
    await this.tapElement(this.getControl('radio', this.getText(textKey, parameters)));
  }

  async openTab(textKey: TextKey) {
    await this.tapElement(this.getControl('tab', this.getText(textKey)));
  }

  async fillField(textKey: TextKey, text: string) {
    const field = this.getControl('textbox', this.getText(textKey));
    await field.tap();
    await field.fill(text);
    await field.blur();
  }

  async openForm(product: Product) {
    await this.tapButton('common.newSimulation');
    await this.tapButton(`products.${product}.title`);
  }

  async enterOffer(product: Product, fields: { amount: string; rate: string; term: string }) {
    await this.openForm(product);
    await this.fillField(`products.${product}.amountLabel`, fields.amount);
    await this.fillField('form.rate', fields.rate);
    await this.fillField('form.term', fields.term);
  }

  async selectSimulations(names: string[]) {
    await this.tapButton('compare.title');
    for (const name of names) await this.tapElement(this.getControl('checkbox', name));
  }

  async compareSimulations(names: string[]) {
    await this.selectSimulations(names);
    await this.tapButton('history.compareCount', { count: names.length });
  }

  /** Drags a finger across `target`, between two fractions of its width. */
  async dragAcrossElement(target: Locator, startFraction: number, endFraction: number) {
    await target.scrollIntoViewIfNeeded();
    const box = await target.evaluate((element) => element.getBoundingClientRect());
    const session = await this.page.context().newCDPSession(this.page);
    for (let step = 0; step <= DRAG_STEP_COUNT; step++) {
      const fraction = startFraction + ((endFraction - startFraction) * step) / DRAG_STEP_COUNT;
      await session.send('Input.dispatchTouchEvent', {
        type: step === 0 ? 'touchStart' : 'touchMove',
        touchPoints: [{ x: box.x + box.width * fraction, y: box.y + box.height / 2 }],
      });
    }
    // Lifting a moving finger starts a fling, and Chromium spends the next tap on stopping it.
    await this.page.waitForTimeout(RELEASE_DELAY_MS);
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  /** The taps carry their own timestamps, so a slow render between them does not separate them. */
  async doubleTapElement(target: Locator) {
    await this.page.waitForTimeout(DOUBLE_TAP_TIMEOUT_MS);
    const box = await target.evaluate((element) => element.getBoundingClientRect());
    const touchPoints = [{ x: box.x + box.width / 2, y: box.y + box.height / 2 }];
    const session = await this.page.context().newCDPSession(this.page);
    const startSeconds = Date.now() / 1000;
    for (const timestamp of [startSeconds, startSeconds + 0.15]) {
      await session.send('Input.dispatchTouchEvent', {
        type: 'touchStart',
        touchPoints,
        timestamp,
      });
      await session.send('Input.dispatchTouchEvent', {
        type: 'touchEnd',
        touchPoints: [],
        timestamp,
      });
      await this.page.waitForTimeout(RELEASE_DELAY_MS);
    }
  }

  async swipeSimulation(name: string) {
    await this.dragAcrossElement(this.getControl('button', name), 0.8, 0.4);
  }

  async deleteSimulation(name: string) {
    await this.swipeSimulation(name);
    await this.tapButton('history.deleteNamed', { name });
  }
}
