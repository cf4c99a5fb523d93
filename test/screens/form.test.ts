import { fireEvent, screen } from '@testing-library/react-native';

import { US_MARKET_FIELDS } from '../../dev/builders';
import { renderApp, renderResult } from '../support/renderApp';
import { fillField, getField, pressButton, selectOption, typeText } from '../support/userActions';
import { addFee, enterPersonalLoan, openForm, readTableColumn } from '../support/userFlows';

describe('the form of a personal loan', () => {
  beforeEach(async () => {
    await renderApp();
    await enterPersonalLoan();
  });

  it('shows the installment and the real APR before Calculate', () => {
    expect(screen.getByText('$934,525')).toBeVisible();
    expect(screen.getByText('Real APR 24.00%')).toBeVisible();
  });

  it('says in the footer that fees come on top', async () => {
    await addFee('Maintenance fee', '10,000');

    expect(screen.getByText('a month + fees')).toBeVisible();
  });

  it('leaves typed text as it is, and shows the parsed amount beside it', () => {
    typeText('Loan amount', '2500000');

    expect(getField('Loan amount')).toHaveDisplayValue('2500000');
    expect(screen.getByText('$2,500,000')).toBeVisible();
  });

  it('groups the amount on blur', () => {
    fillField('Loan amount', "COP 2'500.000");

    expect(getField('Loan amount')).toHaveDisplayValue('2,500,000');
  });

  it('starts editing from plain digits', () => {
    fireEvent(getField('Loan amount'), 'focus');

    expect(getField('Loan amount')).toHaveDisplayValue('10000000');
  });

  it.each([
    ['Loan amount', '20 mil', 'Use only digits, commas and periods.'],
    ['Loan amount', '100,000,000,001', 'Enter an amount above 0 and up to $100,000,000,000.'],
    ['Interest rate', '201', 'Enter a rate from 0 to 200.00% AE.'],
    ['Term', '121', 'Enter a whole number of months from 1 to 120.'],
    ['Name', 'x'.repeat(61), 'Enter a name of 1 to 60 characters.'],
  ])('says what is allowed when %s is %j', (label, text, expectedMessage) => {
    fillField(label, text);

    expect(screen.getByText(expectedMessage)).toBeVisible();
  });

  it('keeps invalid text as typed', () => {
    fillField('Loan amount', '20 mil');

    expect(getField('Loan amount')).toHaveDisplayValue('20 mil');
  });

  it('gives the cap in the rate type that was entered', async () => {
    fillField('Interest rate', '2.5');

    await selectOption('Monthly Nominal');

    expect(screen.getByText('The cap is 2.16% MN as of Dec 1, 2026.')).toBeVisible();
  });

  it('offers to read a very low annual rate as monthly', async () => {
    fillField('Interest rate', '2,09');

    await pressButton('Is this a monthly rate?');

    expect(screen.getByText('Real APR 28.17%')).toBeVisible();
  });

  it('shows no NaN or Infinity for a pasted rate of 300 digits', async () => {
    fillField('Interest rate', '9'.repeat(300));

    await selectOption('Monthly Nominal');

    expect(screen.queryByText(/NaN|Infinity/)).toBeNull();
  });
});

describe('an empty form', () => {
  beforeEach(() => renderApp());

  it('shows no error while a field is being typed', async () => {
    await openForm('Personal loan');

    typeText('Loan amount', '10.000.0');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('shows an error under each required field on Calculate', async () => {
    await openForm('Personal loan');

    await pressButton('Calculate');

    expect(screen.getAllByRole('alert')).toHaveLength(3);
  });

  it('has no rate or term for a single payment', async () => {
    await openForm('Single-payment card purchase');

    expect(screen.queryByLabelText(/^(Interest rate|Term)$/)).toBeNull();
  });

  it('derives the amount of a mortgage from a percentage down payment', async () => {
    await openForm('Mortgage');
    fillField('Property value', '400,000,000');

    await selectOption('As a percentage');
    fillField('Down payment', '30');

    expect(screen.getByText('You borrow $280,000,000')).toBeVisible();
  });

  it.each([
    { typedUnit: 'As a percentage', text: '30', newUnit: 'As an amount' },
    { typedUnit: 'As an amount', text: '120,000,000', newUnit: 'As a percentage' },
    { typedUnit: 'As an amount', text: '30', newUnit: 'As a percentage' },
  ])(
    'reads a down payment of $text as 30 % after switching to "$newUnit"',
    async ({ typedUnit, text, newUnit }) => {
      await openForm('Mortgage');
      fillField('Property value', '400,000,000');
      await selectOption(typedUnit);
      fillField('Down payment', text);

      await selectOption(newUnit);

      expect(screen.getByText('You borrow $280,000,000')).toBeVisible();
    },
  );

  it('charges the fee of a cash advance once, in month 1', async () => {
    await openForm('Cash advance');
    fillField('Advance amount', '300,000');
    fillField('Interest rate', '28');
    fillField('Term', '3');
    fillField('Cash advance fee', '7,000');

    await pressButton('Calculate');

    expect(await readTableColumn('Fees')).toEqual(['7,000', '0', '0']);
  });
});

it('keeps 9.99 through an edit while decimals are hidden', async () => {
  const { storage } = await renderResult(
    { ...US_MARKET_FIELDS, amount: 9_99 },
    { settings: { marketCode: 'US', decimals: 0 } },
  );

  await pressButton('Edit');
  await pressButton('Calculate');
  await pressButton('Update');

  expect(await storage.list()).toMatchObject([{ amount: 9_99 }]);
});
