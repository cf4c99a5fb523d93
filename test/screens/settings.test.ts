import { act, screen } from '@testing-library/react-native';

import { PALETTES } from '../../constants/theme';
import { buildSimulation } from '../../dev/builders';
import { BUNDLED_MARKET_RULES } from '../../lib/market/marketRules';
import { renderApp } from '../support/renderApp';
import {
  fillField,
  getControl,
  getField,
  openTab,
  pressButton,
  selectFromSheet,
} from '../support/userActions';

const SIMULATION = buildSimulation({ name: 'Car', rateValue: 24 });

function renderSettings() {
  return renderApp({ url: '/settings', simulations: [SIMULATION] });
}

async function saveColombianCap(capText: string) {
  await pressButton(/^Colombia ·/);
  fillField('Cap (Annual Effective)', capText);
  await pressButton('Save');
}

describe('changing the market', () => {
  it('resets the decimals', async () => {
    const { storage } = await renderSettings();

    await selectFromSheet('Market', 'United States');

    expect(await storage.loadSettings()).toMatchObject({ marketCode: 'US', decimals: 2 });
  });

  it('alters no saved simulation', async () => {
    const { storage } = await renderSettings();

    await selectFromSheet('Market', 'United States');

    expect(await storage.list()).toEqual([SIMULATION]);
  });
});

it('shows decimals once they are chosen', async () => {
  await renderSettings();

  await selectFromSheet('Decimals', 'Two decimals');
  await openTab('History');

  expect(screen.getByText('$934,525.09')).toBeVisible();
});

it('applies the light theme to text and to class names', async () => {
  await renderSettings();

  await selectFromSheet('Theme', 'Light');
  await openTab('Home');

  expect(screen.getByText('New simulation')).toHaveStyle({ color: PALETTES.light.background });
  expect(getControl('button', 'New simulation')).toHaveStyle({
    backgroundColor: PALETTES.light.textPrimary,
  });
});

it('reports a setting that could not be saved', async () => {
  const { keyValueStore } = await renderSettings();
  keyValueStore.failNextWrite();

  await selectFromSheet('Theme', 'Light');

  expect(screen.getByRole('alert', { name: 'Could not save – storage full?' })).toBeVisible();
});

it('closes an open sheet on the back button', async () => {
  const { backButton } = await renderSettings();
  await pressButton('About and privacy');

  act(backButton.emitPress);

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

describe('the cap', () => {
  it('is stored as edited today', async () => {
    const { storage } = await renderSettings();

    await saveColombianCap('23,5');

    expect((await storage.loadMarketRules()).CO).toMatchObject({
      usuryCapAE: 23.5,
      capEffectiveDate: '2027-01-08',
      userEdited: true,
    });
  });

  it('updates the usury status in History', async () => {
    await renderSettings();

    await saveColombianCap('23,5');
    await openTab('History');

    expect(getControl('button', 'Car')).toHaveAccessibleName(/Above cap$/);
  });

  it('resets to the bundled one', async () => {
    const { storage } = await renderSettings();
    await saveColombianCap('23,5');

    await pressButton(/^Colombia ·/);
    await pressButton('Reset to the built-in cap');

    expect(await storage.loadMarketRules()).toEqual(BUNDLED_MARKET_RULES);
  });

  it('must be above 0', async () => {
    await renderSettings();

    await saveColombianCap('0');

    expect(screen.getByText('Enter a cap above 0 and up to 200.00% AE.')).toBeVisible();
  });

  it('stays in its editor when the write fails', async () => {
    const { keyValueStore } = await renderSettings();
    keyValueStore.failNextWrite();

    await saveColombianCap('23,5');

    expect(screen.getByRole('alert', { name: 'Could not save – storage full?' })).toBeVisible();
    expect(getField('Cap (Annual Effective)')).toHaveDisplayValue('23,5');
  });
});
