import { expect } from '@playwright/test';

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
    await app.tapElement(app.getControl('button', 'Credit union'));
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
    await app.tapElement(app.getControl('button', 'Bank'));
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
