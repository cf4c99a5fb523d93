import { screen } from '@testing-library/react-native';

import { buildFee, buildSimulation, US_MARKET_FIELDS } from '../../dev/builders';
import { renderApp, renderResult } from '../support/renderApp';
import {
  fillField,
  getControl,
  openTab,
  pressButton,
  pressButtonTwice,
  toggleCheckbox,
} from '../support/userActions';
import { enterPersonalLoan } from '../support/userFlows';

async function calculateNewLoan() {
  const app = await renderApp();
  await enterPersonalLoan();
  await pressButton('Calculate');
  return app;
}

describe('Save', () => {
  it('becomes Saved', async () => {
    await calculateNewLoan();

    await pressButton('Save');

    expect(getControl('button', 'Saved')).toBeDisabled();
  });

  it('writes once on a double tap', async () => {
    const { keyValueStore } = await calculateNewLoan();
    const setItem = jest.spyOn(keyValueStore, 'setItem');

    await pressButtonTwice('Save');

    expect(setItem).toHaveBeenCalledTimes(1);
  });

  it.each(['Save', 'Duplicate', 'Add to comparison'])(
    'keeps the work when the write of %s fails',
    async (action) => {
      const { keyValueStore } = await calculateNewLoan();
      keyValueStore.failNextWrite();

      await pressButton(action);

      expect(screen.getByRole('alert', { name: 'Could not save – storage full?' })).toBeVisible();
      expect(getControl('button', 'Save')).toBeEnabled();
    },
  );
});

describe('Export PDF', () => {
  it('shares once on a double tap', async () => {
    const { fileSharer } = await renderResult();

    await pressButtonTwice('Export PDF');

    expect(fileSharer.sharePdf).toHaveBeenCalledTimes(1);
  });

  it('is busy until the share sheet closes', async () => {
    const { fileSharer } = await renderResult();
    fileSharer.sharePdf.mockReturnValue(new Promise(() => {}));

    await pressButton('Export PDF');

    expect(getControl('button', 'Export PDF')).toBeBusy();
  });

  it('shows no message when the share sheet closes', async () => {
    await renderResult();

    await pressButton('Export PDF');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('reports a failure', async () => {
    const { pdfPrinter } = await renderResult();
    pdfPrinter.printToFile.mockRejectedValue(new Error('injected print failure'));

    await pressButton('Export PDF');

    expect(screen.getByRole('alert', { name: 'Could not export. Try again.' })).toBeVisible();
  });

  it('escapes the name and the fee labels', async () => {
    const { pdfPrinter } = await renderResult({
      name: '<i>Tom & Jerry</i>',
      fees: [buildFee({ label: '<img src=x>' })],
    });

    await pressButton('Export PDF');

    const [html] = pdfPrinter.printToFile.mock.calls[0];
    expect(html).toContain('&#60;i&#62;Tom &#38; Jerry');
    expect(html).toContain('&#60;img src=x&#62;');
    expect(html).not.toMatch(/<i>|<img/);
  });
});

describe('Add to comparison', () => {
  it('saves first', async () => {
    const { storage } = await calculateNewLoan();

    await pressButton('Add to comparison');

    expect(await storage.list()).toHaveLength(1);
  });

  it('says that it saved', async () => {
    await calculateNewLoan();

    await pressButton('Add to comparison');

    expect(screen.getByRole('alert', { name: /^Saved and added to the comparison/ })).toBeVisible();
  });

  it('compares a duplicate with its original', async () => {
    await renderResult({ name: 'Bank' });
    await pressButton('Duplicate');
    fillField('Interest rate', '20');
    await pressButton('Calculate');

    await pressButton('Add to comparison');

    expect(screen.getByLabelText('Real APR, Bank, 24.00%')).toBeVisible();
    expect(screen.getByLabelText('Real APR, Bank (2), 20.00%, best')).toBeVisible();
  });

  it('asks which of three to replace', async () => {
    await renderApp({
      url: '/history',
      simulations: ['New', 'A', 'B', 'C'].map((name) => buildSimulation({ name })),
    });
    await pressButton('Compare');
    for (const name of ['A', 'B', 'C']) await toggleCheckbox(name);
    await openTab('Home');
    await pressButton('New');

    await pressButton('Add to comparison');
    await pressButton('B');

    expect(
      screen
        .getAllByRole('heading', { name: /^(A|B|C|New)$/ })
        .map((heading) => heading.props.children),
    ).toEqual(['A', 'C', 'New']);
  });
});

describe('a US simulation while Colombia is active', () => {
  const US_OFFER = { ...US_MARKET_FIELDS, amount: 10_000_00, rateValue: 13.94, termMonths: 36 };

  it('keeps its market through an edit', async () => {
    const { storage } = await renderResult(US_OFFER);

    await pressButton('Edit');
    fillField('Term', '24');
    await pressButton('Calculate');
    await pressButton('Update');

    expect(await storage.list()).toMatchObject([{ ...US_OFFER, termMonths: 24 }]);
  });

  it('is exported in its own currency', async () => {
    const { pdfPrinter } = await renderResult(US_OFFER);

    await pressButton('Export PDF');

    expect(pdfPrinter.printToFile.mock.calls[0][0]).toContain('$341.48\u00a0USD');
  });
});

describe('an unsaved edit of a saved simulation', () => {
  async function editSavedTerm() {
    const app = await renderResult({ name: 'Bank', termMonths: 12 });
    await pressButton('Extend the term to 24 months');
    await pressButton('Apply');
    return app;
  }

  it.each([
    { actions: ['Duplicate'], expectedTerms: [12] },
    { actions: ['Add to comparison', 'Keep and compare both'], expectedTerms: [24, 12] },
    { actions: ['Add to comparison', 'Update the saved one'], expectedTerms: [24] },
  ])(
    'leaves the terms $expectedTerms in storage after $actions',
    async ({ actions, expectedTerms }) => {
      const { storage } = await editSavedTerm();

      for (const action of actions) await pressButton(action);

      expect((await storage.list()).map(({ termMonths }) => termMonths)).toEqual(expectedTerms);
    },
  );
});
