import { expect } from '@playwright/test';

import { buildSampleSimulations } from '../../dev/sampleSimulations';
import { test } from '../browser/previewTest';

test('creates, saves, reloads, edits, compares, deletes, undoes, exports and translates', async ({
  app,
  page,
}) => {
  await test.step('create and save', async () => {
    await app.openApp();
    for (const [name, rate] of [
      ['Bank', '24'],
      ['Credit union', '22'],
    ]) {
      await app.enterOffer('PERSONAL_LOAN', { amount: '10.000.000', rate, term: '12' });
      await app.fillField('form.name', name);
      await app.tapButton('form.calculate');
      await app.tapButton('common.save');
      await app.tapButton('common.back');
    }
  });

  await test.step('reload', async () => {
    await expect(page).toHaveURL('/');
    await page.reload();
    await app.openTab('tabs.history');
    await expect(app.getControl('button', 'Bank')).toContainText('$934,525');
  });

  await test.step('edit', async () => {
    await app.getControl('button', 'Credit union').tap();
    await app.tapButton('result.edit');
    await app.fillField('form.rate', '20');
    await app.tapButton('form.calculate');
    await app.tapButton('result.update');
    await app.tapButton('common.back');
    await expect(app.getControl('button', 'Credit union')).toContainText('$918,568');
  });

  await test.step('compare', async () => {
    await app.compareSimulations(['Bank', 'Credit union']);
    await expect(page.getByText('Credit union costs less')).toBeVisible();
    await app.tapButton('common.back');
    await app.tapButton('common.cancel');
  });

  await test.step('delete and undo', async () => {
    await app.deleteSimulation('Bank');
    await expect(page.getByText('1 simulation')).toBeVisible();
    await app.tapButton('history.undo');
    await expect(page.getByText('2 simulations')).toBeVisible();
  });

  await test.step('export', async () => {
    await app.getControl('button', 'Bank').tap();
    const [planPage] = await Promise.all([
      page.waitForEvent('popup'),
      app.tapButton('result.exportPdf'),
    ]);
    await expect(planPage.getByRole('cell', { name: '934,525' })).toHaveCount(11);
    await planPage.close();
    await app.tapButton('common.back');
  });

  await test.step('switch language', async () => {
    await app.openTab('tabs.settings');
    await app.tapButton('settings.language');
    await app.tapOption('settings.languages.es');
    await expect(page.getByRole('heading', { name: 'Ajustes' })).toBeVisible();
  });
});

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
