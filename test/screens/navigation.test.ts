import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildSimulation } from '../../dev/builders';
import { renderApp, renderResult } from '../support/renderApp';
import {
  advanceTime,
  getField,
  pressButton,
  pressButtonTwice,
  selectFromSheet,
} from '../support/userActions';
import { deleteSimulation, enterPersonalLoan, openForm } from '../support/userFlows';

/** Opens `path` above the current screen, as a deep link does, and returns after `operateScreen`. */
async function visitByDeepLink(path: string, operateScreen: () => Promise<void>) {
  act(() => router.push(path));
  await advanceTime();
  await operateScreen();
  act(() => router.dismiss());
  await advanceTime();
}

it('does not grow the stack when Edit and Calculate repeat', async () => {
  const { listRouteNames } = await renderApp();
  await enterPersonalLoan();
  await pressButton('Calculate');

  await pressButton('Edit');
  await pressButton('Calculate');

  expect(listRouteNames()).toEqual(['(tabs)', 'result']);
});

describe('a double tap', () => {
  it('opens a screen once', async () => {
    const { listRouteNames } = await renderApp();

    await pressButtonTwice('New simulation');

    expect(listRouteNames()).toEqual(['(tabs)', 'product-picker']);
  });

  it('goes back once', async () => {
    const { listRouteNames } = await renderApp();
    await openForm('Mortgage');

    await pressButtonTwice('Back');

    expect(listRouteNames()).toEqual(['(tabs)', 'product-picker']);
  });
});

describe('a filled form', () => {
  beforeEach(async () => {
    await renderApp();
    await enterPersonalLoan();
  });

  it('stays as typed when the user declines to leave', async () => {
    await pressButton('Back');

    await pressButton('Stay here');

    expect(getField('Loan amount')).toHaveDisplayValue('10,000,000');
  });

  it('closes when the user discards it', async () => {
    await pressButton('Back');

    await pressButton('Discard');

    expect(screen.getByText('What are you considering?')).toBeVisible();
  });

  it.each([[['Calculate']], [['Calculate', 'Edit']]])(
    'still asks before leaving after %j',
    async (actions) => {
      for (const action of actions) await pressButton(action);

      await pressButton('Back');

      expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
    },
  );

  it('can be reached again by going back from Result', async () => {
    await pressButton('Calculate');
    await pressButton('Back');

    await pressButton('Back to the form');

    expect(getField('Loan amount')).toHaveDisplayValue('10,000,000');
  });

  it('keeps its figures when the language changes', async () => {
    await visitByDeepLink('/settings', () => selectFromSheet('Language', 'Español'));

    expect(screen.getByText('$ 934.525')).toBeVisible();
  });

  it('keeps its currency when the market changes', async () => {
    await visitByDeepLink('/settings', () => selectFromSheet('Market', 'United States'));

    expect(screen.getByText('$934,525 COP')).toBeVisible();
  });
});

it('leaves an unchanged edit without a question', async () => {
  const { listRouteNames } = await renderResult();
  await pressButton('Edit');

  await pressButton('Back');

  expect(listRouteNames()).toEqual(['(tabs)']);
});

it.each(['/result?id=missing', '/result', '/no-such-route'])(
  'leads from %s back to Home',
  async (url) => {
    await renderApp({ url });

    await pressButton('Go to Home');

    expect(screen.getByRole('heading', { name: 'Home' })).toBeVisible();
  },
);

it.each(['/simulation-form', '/fee-editor', '/rate-finder'])(
  'redirects %s without a draft to the picker',
  async (url) => {
    await renderApp({ url });

    expect(screen.getByText('What are you considering?')).toBeVisible();
  },
);

it('says that an open simulation was deleted', async () => {
  await renderResult({ name: 'Car' });

  await visitByDeepLink('/history', () => deleteSimulation('Car'));

  expect(screen.getByText('Simulation not found')).toBeVisible();
});

it('asks for another simulation when one of two compared is deleted', async () => {
  await renderApp({
    url: '/history',
    simulations: [buildSimulation({ name: 'A' }), buildSimulation({ name: 'B' })],
  });
  for (const name of ['A', 'Add to comparison', 'Back', 'B', 'Add to comparison']) {
    await pressButton(name);
  }

  await visitByDeepLink('/history', () => deleteSimulation('A'));

  expect(screen.getByText('Choose at least two simulations')).toBeVisible();
});
