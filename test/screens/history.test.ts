import { act, screen } from '@testing-library/react-native';

import { buildFee, buildSimulation } from '../../dev/builders';
import { renderApp } from '../support/renderApp';
import {
  advanceTime,
  getControl,
  pressButton,
  toggleCheckbox,
  typeText,
} from '../support/userActions';
import { deleteSimulation } from '../support/userFlows';

const SIMULATIONS = [
  buildSimulation({ name: 'Crédito', updatedAt: '2027-01-08T15:00:00.000Z' }),
  // 20:00 on 7 January in Bogotá.
  buildSimulation({ name: 'Moto', updatedAt: '2027-01-08T01:00:00.000Z' }),
  buildSimulation({ name: 'Casa', updatedAt: '2026-12-20T15:00:00.000Z' }),
  buildSimulation({ name: 'Viaje', updatedAt: '2026-12-10T15:00:00.000Z' }),
];

function renderHistory(simulations = [...SIMULATIONS].reverse()) {
  return renderApp({ url: '/history', simulations });
}

function listRowNames() {
  return screen
    .queryAllByLabelText(/, Installment /)
    .map((row) => row.props.accessibilityLabel.split(',')[0]);
}

it('lists the most recently updated first', async () => {
  await renderHistory();

  expect(listRowNames()).toEqual(['Crédito', 'Moto', 'Casa', 'Viaje']);
});

it('groups by local date', async () => {
  await renderHistory();

  expect(screen.getAllByRole('heading').map((heading) => heading.props.children)).toEqual([
    'History',
    'Today',
    'Yesterday',
    'December\u00a02026',
  ]);
});

it('shows the product, amount, installment and APR of a simulation', async () => {
  await renderHistory();

  expect(getControl('button', 'Moto')).toHaveAccessibleName(
    'Moto, Loan · $10,000,000, Installment $934,525, Real APR 24.00%',
  );
});

const SINGLE_PAYMENT_FIELDS = {
  name: 'Groceries',
  product: 'SINGLE_CARD',
  rateValue: 0,
  termMonths: 1,
} as const;

it('shows the total with fees for a single payment', async () => {
  await renderHistory([
    buildSimulation({
      ...SINGLE_PAYMENT_FIELDS,
      amount: 500_000_00,
      fees: [buildFee({ value: 25_000_00 })],
    }),
  ]);

  expect(getControl('button', 'Groceries')).toHaveAccessibleName(/Total paid \$525,000/);
});

it("rounds a single payment's total as Result does", async () => {
  // Fees of 400.06 and 3,000.45 round to 3,400; the exact total of 103,415.51 would round up.
  await renderHistory([
    buildSimulation({
      ...SINGLE_PAYMENT_FIELDS,
      amount: 100_015_00,
      fees: [
        buildFee({ kind: 'PCT_BALANCE', value: 0.4 }),
        buildFee({ kind: 'ONE_TIME_PCT', value: 3, fromMonth: 0 }),
      ],
    }),
  ]);

  expect(getControl('button', 'Groceries')).toHaveAccessibleName(/Total paid \$103,415/);
});

it('mounts a bounded number of 1,000 rows', async () => {
  await renderHistory(Array.from({ length: 1000 }, () => buildSimulation()));

  expect(listRowNames().length).toBeGreaterThan(0);
  expect(listRowNames().length).toBeLessThan(100);
});

describe('search', () => {
  it('keeps a row mounted when a keystroke leaves the matches unchanged', async () => {
    await renderHistory();
    typeText('Search by name', 'mot');
    const row = getControl('button', 'Moto');

    typeText('Search by name', 'moto');

    expect(row).toBeOnTheScreen();
  });

  it.each(['credito', 'CRÉD', ' dito '])('finds "Crédito" by %j', async (query) => {
    await renderHistory();

    typeText('Search by name', query);

    expect(listRowNames()).toEqual(['Crédito']);
  });

  it('offers the whole list when nothing matches', async () => {
    await renderHistory();
    typeText('Search by name', '(*');

    await pressButton('See all');

    expect(listRowNames()).toHaveLength(4);
  });
});

describe('delete', () => {
  it('removes the simulation from the list and from storage', async () => {
    const { storage } = await renderHistory();

    await deleteSimulation('Moto');

    expect(listRowNames()).toEqual(['Crédito', 'Casa', 'Viaje']);
    expect(await storage.list()).toHaveLength(3);
  });

  it.each([
    { elapsedMs: 4900, undoCount: 1 },
    { elapsedMs: 5000, undoCount: 0 },
  ])('offers $undoCount undo after $elapsedMs ms', async ({ elapsedMs, undoCount }) => {
    await renderHistory();
    await deleteSimulation('Moto');

    await advanceTime(elapsedMs);

    expect(screen.queryAllByRole('button', { name: 'Undo' })).toHaveLength(undoCount);
  });

  it('undoes each of several quick deletes', async () => {
    const { storage } = await renderHistory();
    await deleteSimulation('Moto');
    await deleteSimulation('Casa');

    await pressButton('Undo');
    await pressButton('Undo');

    expect(await storage.list()).toEqual(SIMULATIONS);
  });

  it('keeps the row when the write fails', async () => {
    const { keyValueStore } = await renderHistory();
    keyValueStore.failNextWrite();

    await deleteSimulation('Moto');

    expect(screen.getByRole('alert', { name: /^Could not delete/ })).toBeVisible();
    expect(listRowNames()).toContain('Moto');
  });

  it('offers a failed undo again, without a timeout', async () => {
    const { keyValueStore } = await renderHistory();
    await deleteSimulation('Moto');
    keyValueStore.failNextWrite();
    await pressButton('Undo');
    await advanceTime(10_000);

    await pressButton('Retry');

    expect(listRowNames()).toContain('Moto');
  });
});

describe('selection', () => {
  it('needs two simulations', async () => {
    await renderHistory();
    await pressButton('Compare');

    await toggleCheckbox('Moto');

    expect(getControl('button', 'Compare')).toBeDisabled();
  });

  it('stops at three simulations', async () => {
    await renderHistory();
    await pressButton('Compare');

    for (const name of ['Crédito', 'Moto', 'Casa']) await toggleCheckbox(name);

    expect(getControl('checkbox', 'Viaje')).toBeDisabled();
  });

  it('ends on the back button', async () => {
    const { backButton } = await renderHistory();
    await pressButton('Compare');

    act(backButton.emitPress);

    expect(screen.queryByRole('checkbox')).toBeNull();
  });
});
