import { screen } from '@testing-library/react-native';

import { US_SETTINGS } from '../fixtures/storedData';
import { renderApp } from '../support/renderApp';
import {
  fillField,
  getField,
  pressButton,
  selectFromSheet,
  selectOption,
} from '../support/userActions';
import { addExtraPayment, addFee, enterPersonalLoan, openForm } from '../support/userFlows';

describe("a shop's 12 payments on a price of 1,500,000", () => {
  async function enterQuote(installment: string) {
    await renderApp();
    await openForm('Installment card purchase');
    await pressButton("I don't know the rate");
    fillField('Purchase amount', '1.500.000');
    await selectOption('12 months');
    fillField('Each payment', installment);
  }

  it('shows 70.63 % AE and the usury alert for payments of 165,000', async () => {
    await enterQuote('165.000');

    expect(screen.getByText('70.63% AE')).toBeVisible();
    expect(screen.getByRole('alert', { name: /^Usury/ })).toBeVisible();
  });

  it('fills in a rate with which Result shows the quoted installment', async () => {
    await enterQuote('165.000');

    await pressButton('Use this rate');
    await pressButton('Calculate');

    expect(screen.getByText('$165,000')).toBeVisible();
  });

  it('shows a rate above the 200 % limit with the alert', async () => {
    await enterQuote('300.000');

    expect(screen.getByText('554.14% AE')).toBeVisible();
    expect(screen.getByRole('alert', { name: /^Usury/ })).toBeVisible();
  });

  it('does not fill in a rate above the limit', async () => {
    await enterQuote('300.000');

    await pressButton('Close without using it');

    expect(getField('Interest rate')).toHaveDisplayValue('');
  });

  it('explains payments that total less than the price', async () => {
    await enterQuote('100.000');

    expect(
      screen.getByRole('alert', { name: /payments total less than the amount/ }),
    ).toBeVisible();
  });
});

it('finds 13,144,729 for a budget of 500,000 at 24 % AE over 36 months', async () => {
  await renderApp();
  await openForm('Personal loan');
  await pressButton('How much can I borrow?');
  fillField('Monthly budget', '500,000');
  fillField('Interest rate', '24');
  await selectOption('36 months');

  await pressButton('Use this amount');

  expect(getField('Loan amount')).toHaveDisplayValue('13,144,729');
});

// Source: Upgrade's personal loan example, in publishedLoans.ts.
describe('a US loan of 10,000 at 13.94 % over 36 months, with 5 % withheld', () => {
  beforeEach(async () => {
    await renderApp({ settings: US_SETTINGS });
    await enterPersonalLoan({ amount: '10,000', rate: '13.94', term: '36' });
    await addFee('Origination fee', '5');
    await pressButton('Calculate');
  });

  it.each([
    ['the installment', '$341.48'],
    ['the amount received', '$9,500.00'],
    ['the quoted APR', '17.59% nominal APR with these fees'],
    ['the real APR', '19.08%'],
  ])('shows %s as %j', (_, expectedText) => {
    expect(screen.getByText(expectedText)).toBeVisible();
  });
});

describe('1,000,000 at 28 % AE over 12 months, with a financed guarantee fee of 17.85 %', () => {
  beforeEach(async () => {
    await renderApp();
    await enterPersonalLoan({ amount: '1.000.000', rate: '28', term: '12' });
    await addFee('Guarantee fee', '17,85');
    await pressButton('Calculate');
  });

  it.each([
    ['the installment', '$111,976'],
    ['the real APR', '76.86%'],
  ])('shows %s as %j', (_, expectedText) => {
    expect(screen.getByText(expectedText)).toBeVisible();
  });

  it('notes that the cost exceeds the cap although the rate does not', () => {
    expect(screen.getByRole('alert')).toHaveAccessibleName(/^With fees, the cost is above the cap/);
  });
});

it('shows the falling installment of a card purchase in equal parts of principal', async () => {
  await renderApp();
  await openForm('Installment card purchase');
  fillField('Purchase amount', '2.400.000');
  fillField('Interest rate', '28,19');
  await selectOption('24 months');
  await selectFromSheet('How you pay', 'Equal principal');

  await pressButton('Calculate');

  expect(screen.getByText('$150,186')).toBeVisible();
  expect(screen.getByText('The installment falls to $102,091 by month 24')).toBeVisible();
});

// Source: the tests of cfpb/amortize, in publishedLoans.ts.
describe('200 extra every month on 180,000 at 4.25 % over 30 years', () => {
  beforeEach(async () => {
    await renderApp({ settings: US_SETTINGS });
    await openForm('Mortgage');
    fillField('Property value', '180,000');
    fillField('Interest rate', '4.25');
    await selectOption('30 years');
    await addExtraPayment({ amount: '200', month: '1', frequency: 'Every month' });
    await pressButton('Calculate');
  });

  it('saves about 47,047 and 109 months', () => {
    expect(screen.getByText(/^Extra payments save \$47,047\.\d\d$/)).toBeVisible();
    expect(screen.getByText(/109 fewer installments/)).toBeVisible();
  });

  it('also draws the balance without the extra payments', () => {
    expect(screen.getAllByTestId('chart-line')).toHaveLength(2);
  });
});
