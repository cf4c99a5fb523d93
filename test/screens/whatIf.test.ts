// 10,000,000 at 24 % AE over 36 months. Expected figures were computed with 60-digit decimals.

import { screen } from '@testing-library/react-native';

import { buildExtraPayment } from '../../dev/builders';
import { renderResult } from '../support/renderApp';
import {
  dragBalanceChartTo,
  getControl,
  pressButton,
  pressButtonTwice,
} from '../support/userActions';

describe('a loan over 36 months', () => {
  beforeEach(() => renderResult({ termMonths: 36 }));

  it.each([
    'Pay $40,000 more a month, $420,381 a month, Saves $499,605 in total',
    'Shorten the term to 24 months, $517,326 a month, Saves $1,277,869 in total',
    'Extend the term to 48 months, $313,462 a month, Costs $1,352,472 more in total',
  ])('offers %j', (expectedName) => {
    expect(getControl('button', expectedName)).toBeVisible();
  });

  it('applies a scenario as an unsaved edit', async () => {
    await pressButton('Shorten the term to 24 months');

    await pressButton('Apply');

    expect(screen.getByLabelText('Monthly installment · 24 months, $517,326')).toBeVisible();
    expect(getControl('button', 'Update')).toBeEnabled();
  });

  it('applies a scenario once on a double tap', async () => {
    await pressButton('Pay $40,000 more a month');

    await pressButtonTwice('Apply');

    expect(screen.getByText('Plus an extra payment of $40,000 a month')).toBeVisible();
  });
});

it('resets a marker that the new term no longer reaches', async () => {
  await renderResult({
    termMonths: 36,
    extraPayments: [buildExtraPayment({ month: 6, amount: 10_000_000_00 })],
  });
  dragBalanceChartTo(999);

  await pressButton('Shorten the term to 24 months');
  await pressButton('Apply');

  expect(screen.getByText(/^Balance in month 3/)).toBeVisible();
});
