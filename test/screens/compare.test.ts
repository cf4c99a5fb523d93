import { screen } from '@testing-library/react-native';

import { buildExtraPayment, buildFee, buildSimulation, US_MARKET_FIELDS } from '../../dev/builders';
import type { Offer } from '../../lib/simulation/simulation';
import { buildMortgageFields } from '../fixtures/extremeOffers';
import { renderApp } from '../support/renderApp';
import { getControl, performAccessibilityAction } from '../support/userActions';
import { compareSimulations } from '../support/userFlows';

/** Compares A, 1,200,000 at 0 % over 12 months, with a variation B. */
async function compareWithBase(overrides: Partial<Offer>) {
  const base = { amount: 1_200_000_00, rateValue: 0 };
  await renderApp({
    url: '/history',
    simulations: [
      buildSimulation({ ...base, name: 'A' }),
      buildSimulation({ ...base, ...overrides, name: 'B' }),
    ],
  });
  await compareSimulations('A', 'B');
}

it('names the cheaper offer and the difference', async () => {
  await compareWithBase({ fees: [buildFee()] });

  expect(
    screen.getByLabelText('A costs less, You pay $120,000 less than with the next best.'),
  ).toBeVisible();
});

it.each([
  { fees: [], cellCount: 0 },
  { fees: [buildFee()], cellCount: 2 },
])('shows $cellCount first payments with $fees.length fees', async ({ fees, cellCount }) => {
  await compareWithBase({ fees });

  expect(screen.queryAllByLabelText(/^First payment with fees/)).toHaveLength(cellCount);
});

it.each<[string, Partial<Offer>]>([
  ['Above cap', { rateValue: 35 }],
  ['Housing cap not checked', buildMortgageFields(1_200_000_00, 120)],
])('shows the usury status %j', async (expectedStatus, overrides) => {
  await compareWithBase(overrides);

  expect(screen.getByLabelText(`Usury cap, B, ${expectedStatus}`)).toBeVisible();
});

it('reads the balance of each offer in the selected month', async () => {
  await compareWithBase({ termMonths: 6 });

  await performAccessibilityAction(getControl('adjustable', 'Balance by month'), 'decrement');

  expect(getControl('adjustable', 'Balance by month')).toHaveAccessibilityValue({
    text: 'Balance in month 2, A $1,000,000, B $800,000',
  });
});

describe('mixed currencies', () => {
  beforeEach(() => compareWithBase({ ...US_MARKET_FIELDS, amount: 1_200_00 }));

  it('get a notice', () => {
    expect(screen.getByRole('alert', { name: /^Currencies are not converted/ })).toBeVisible();
  });

  it('are not ranked by amount', () => {
    expect(screen.queryByLabelText(/^Installment, .*, best$/)).toBeNull();
    expect(screen.getByLabelText('Installment, B, $100.00 USD')).toBeVisible();
  });
});

it('warns when the offer with the lowest total is above the cap', async () => {
  await renderApp({
    url: '/history',
    simulations: [
      buildSimulation({ name: 'A', rateValue: 45 }),
      buildSimulation({ name: 'B', rateValue: 18, termMonths: 36 }),
    ],
  });

  await compareSimulations('A', 'B');

  expect(screen.getByRole('alert')).toHaveAccessibleName(/The rate of A is above the usury cap/);
});

it('shows the total of extra payments when an offer has any', async () => {
  await compareWithBase({ extraPayments: [buildExtraPayment({ amount: 300_000_00 })] });

  expect(screen.getByLabelText('Total extra payments, B, $300,000')).toBeVisible();
});

it('shows the amounts when they differ', async () => {
  await compareWithBase({ amount: 600_000_00 });

  expect(screen.getByLabelText('Amount, B, $600,000')).toBeVisible();
});
