import { expect } from '@playwright/test';

import { buildSampleSimulations } from '../../dev/sampleSimulations';
import { test } from '../browser/previewTest';

test('moves the marker of the balance line with a drag', async ({ app, page }) => {
  await app.openApp('/result?id=car-bank', { simulations: buildSampleSimulations(new Date()) });

  await app.dragAcrossElement(app.getControl('slider', 'Balance by month'), 0.3, 1);

  await expect(page.getByText('Balance in month 48')).toBeVisible();
});

test('scrolls to the first error on Calculate', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.openApp();
  await app.enterOffer('MORTGAGE', { amount: '', rate: '12', term: '180' });
  await app.tapButton('form.extraPayments.title');

  await app.tapButton('form.calculate');

  await expect(page.getByText('Enter an amount above 0')).toBeInViewport();
});

test('opens a sheet again after its backdrop closed it', async ({ app, page }) => {
  const option = app.getControl('radio', 'Light');
  await app.openApp('/settings');
  await app.tapButton('settings.theme');
  await option.tap({ trial: true });
  await page.touchscreen.tap(200, 40);
  await option.waitFor({ state: 'detached' });

  await app.tapButton('settings.theme');

  await expect(option).toBeInViewport();
});

test('does not pass the second tap of a double tap on Calculate to Update', async ({
  app,
  page,
}) => {
  await app.openApp('/result?id=car-bank', { simulations: buildSampleSimulations(new Date()) });
  await app.tapButton('result.edit');

  await app.doubleTapElement(app.getControl('button', 'Calculate'));

  await expect(app.getControl('button', 'Update')).toBeEnabled();
  await expect(page.getByText('Saved to History')).toBeHidden();
});
