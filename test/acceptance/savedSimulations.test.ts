// "check N" is acceptance check N of the product specification.

import { screen } from '@testing-library/react-native';

import { buildSimulation } from '../../dev/builders';
import { renderApp } from '../support/renderApp';
import { fillField, openTab, pressButton, selectFromSheet, TAB_ROLE } from '../support/userActions';
import { compareSimulations, enterPersonalLoan } from '../support/userFlows';

describe('a fresh install', () => {
  it('check 1: shows the empty message on Home', async () => {
    await renderApp();

    expect(screen.getByText('No simulations yet – create your first')).toBeVisible();
  });

  it('check 1: has an empty History', async () => {
    await renderApp();

    await openTab('History');

    expect(screen.getByText('Saved simulations appear here')).toBeVisible();
  });

  it('check 1: makes no network request', async () => {
    const fetchSpy = jest.spyOn(globalThis, 'fetch');

    await renderApp();
    await openTab('History');

    expect(fetchSpy).not.toHaveBeenCalled();
  });
});

describe('a saved simulation that is renamed and updated', () => {
  async function saveAndRenameSimulation() {
    const app = await renderApp();
    await enterPersonalLoan();
    await pressButton('Calculate');
    await pressButton('Save');
    const [original] = await app.storage.list();
    await pressButton('Edit');
    fillField('Name', 'Renamed');
    await pressButton('Calculate');
    await pressButton('Update');
    return { original, stored: await app.storage.list() };
  }

  it('check 9: is one History entry with the new name', async () => {
    await saveAndRenameSimulation();

    await pressButton('Back');
    await openTab('History');

    expect(screen.getByText('1 simulation')).toBeVisible();
    expect(screen.getByText('Renamed')).toBeVisible();
  });

  it('check 9: has a newer updatedAt and the same createdAt', async () => {
    const { original, stored } = await saveAndRenameSimulation();

    expect(Date.parse(stored[0].updatedAt)).toBeGreaterThan(Date.parse(original.updatedAt));
    expect(stored[0].createdAt).toBe(original.createdAt);
  });
});

describe('a comparison of two simulations', () => {
  beforeEach(async () => {
    const simulations = [
      buildSimulation({ name: 'Bank', rateValue: 24 }),
      buildSimulation({ name: 'Credit union', rateValue: 20 }),
    ];
    await renderApp({ url: '/history', simulations });
    await compareSimulations('Bank', 'Credit union');
  });

  it('check 10: shows both columns, and highlights the lower APR', () => {
    expect(screen.getByLabelText('Real APR, Bank, 24.00%')).toBeVisible();
    expect(screen.getByLabelText('Real APR, Credit union, 20.00%, best')).toBeVisible();
  });

  it('check 10: draws two lines', () => {
    expect(screen.getAllByTestId('chart-line')).toHaveLength(2);
  });
});

describe('Export PDF', () => {
  async function exportPdf() {
    const app = await renderApp({
      url: '/result?id=car',
      simulations: [buildSimulation({ id: 'car', name: 'Car' })],
    });
    await pressButton('Export PDF');
    return { ...app, html: app.pdfPrinter.printToFile.mock.calls[0][0] };
  }

  it('check 11: opens the share sheet with the printed file', async () => {
    const { fileSharer } = await exportPdf();

    expect(fileSharer.sharePdf).toHaveBeenCalledWith('file:///cache/Car.pdf', 'Payment plan');
  });

  it('check 11: prints the summary', async () => {
    const { html } = await exportPdf();

    expect(html).toMatch(/\$934,525.*\$1,214,301.*\$11,214,301.*24\.00%/s);
  });

  it('check 11: prints every row', async () => {
    const { html } = await exportPdf();

    const periods = [...html.matchAll(/<td class="label">(\d+)</g)].map((match) =>
      Number(match[1]),
    );
    expect(periods).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]);
  });
});

describe('switching the language to Spanish', () => {
  beforeEach(async () => {
    await renderApp({ url: '/settings', simulations: [buildSimulation({ name: 'Carro' })] });
    await selectFromSheet('Language', 'Español');
  });

  it('check 12: translates the open screen and the tabs at once', () => {
    expect(screen.getByRole('heading', { name: 'Ajustes' })).toBeVisible();
    expect(screen.getByRole(TAB_ROLE, { name: 'Historial' })).toBeVisible();
  });

  it('check 12: shows the same figures', async () => {
    await openTab('Historial');
    await pressButton('Carro');

    expect(screen.getByText('$ 934.525')).toBeVisible();
    expect(screen.getByLabelText('Costo real anual, 24,00 % E.A.')).toBeVisible();
  });
});
