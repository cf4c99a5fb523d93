import { screen } from '@testing-library/react-native';

import { buildExtraPayment, buildFee, buildRateChange, US_MARKET_FIELDS } from '../../dev/builders';
import type { Offer } from '../../lib/simulation/simulation';
import {
  buildMortgageFields,
  LARGEST_OFFER,
  MOST_EVENTS_OFFER,
  OFFER_WITHOUT_APR,
} from '../fixtures/extremeOffers';
import { OUTDATED_CAP_TIME } from '../fixtures/time';
import { renderResult } from '../support/renderApp';
import { pressButton, selectOption } from '../support/userActions';

const SINGLE_PAYMENT: Partial<Offer> = {
  product: 'SINGLE_CARD',
  amount: 100_000_00,
  rateValue: 0,
  termMonths: 1,
  fees: [buildFee()],
};

it.each<[string, Partial<Offer>]>([
  ['With fees you pay $944,525 the first month', { fees: [buildFee()] }],
  ['The installment changes to $947,278 from month 7', { rateChanges: [buildRateChange()] }],
  [
    'Not applied: the rate change to 30.00% AE (from month 11).',
    { extraPayments: [buildExtraPayment()], rateChanges: [buildRateChange({ fromMonth: 11 })] },
  ],
  ['Housing cap not checked', buildMortgageFields(100_000_000_00, 180)],
  [
    'The benchmark is 36.00% AN as of Jan 8, 2027. State caps differ.',
    { ...US_MARKET_FIELDS, rateValue: 40 },
  ],
  [
    'The installment changes to $947,278 in month 7, and again later',
    { rateChanges: [buildRateChange(), buildRateChange({ fromMonth: 9, rateValue: 10 })] },
  ],
  [
    'The installment rises as high as $121,000 in month 4',
    {
      amount: 2_400_000_00,
      rateValue: 0,
      termMonths: 24,
      amortizationSystem: 'CONSTANT_PRINCIPAL',
      rateChanges: [buildRateChange({ fromMonth: 4, rateType: 'MN', rateValue: 1 })],
    },
  ],
  [
    'From month 7 the rate is 30.00% AE. The cap is 29.27% AE as of Dec 1, 2026.',
    { rateChanges: [buildRateChange()] },
  ],
  ['Could not compute', OFFER_WITHOUT_APR],
])('says %j where it applies', async (expectedText, offer) => {
  await renderResult(offer);

  expect(screen.getByText(expectedText)).toBeVisible();
});

it.each<[string, Partial<Offer>]>([
  ['the largest loan', LARGEST_OFFER],
  ['an event in every month', MOST_EVENTS_OFFER],
  ['one centavo', { amount: 1, termMonths: 120 }],
])('shows no NaN or missing text for %s', async (_, offer) => {
  await renderResult(offer);

  await selectOption('Table');

  expect(screen.getByLabelText(/^Month 1,/)).toBeVisible();
  expect(
    screen.queryByText(/NaN|Infinity|undefined|%\{|missing/, { includeHiddenElements: true }),
  ).toBeNull();
});

it('warns that the cap may be outdated', async () => {
  await renderResult({}, { time: OUTDATED_CAP_TIME });

  expect(screen.getByText('Cap may be outdated – review in Settings')).toBeVisible();
});

it('explains the real APR', async () => {
  await renderResult();

  await pressButton('Real APR');

  expect(screen.getByText(/what the money costs you in a year/)).toBeOnTheScreen();
});

describe('a single payment with a fee', () => {
  beforeEach(() => renderResult(SINGLE_PAYMENT));

  it('leads with its cost in money', () => {
    expect(screen.getByLabelText(/^Cost of paying by card, \$10,000,/)).toBeVisible();
  });

  it('gets no note about the cap', () => {
    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('the table', () => {
  async function openTable(offer: Partial<Offer> = {}, fontScale = 1) {
    await renderResult(offer, { fontScale });
    await selectOption('Table');
  }

  it('reads a row with its nine columns', async () => {
    await openTable();

    expect(screen.getByLabelText(/^Month 1,/)).toHaveAccessibleName(
      'Month 1, Feb 8, 2027, Opening balance 10,000,000, Interest 180,876, Principal 753,649, Fees 0, Extra payment 0, Installment 934,525, Closing balance 9,246,351',
    );
  });

  it('ends a year with its totals', async () => {
    await openTable();

    expect(
      screen.getByLabelText(/^Year 1 total, Interest 1,214,301, Principal 10,000,000,/),
    ).toBeVisible();
  });

  it('shows the rows of the chosen year', async () => {
    await openTable({ termMonths: 14 });

    await selectOption('Year 2');

    expect(screen.getAllByLabelText(/^Month \d+,/)).toHaveLength(2);
  });

  it('gives month-0 fees a line of their own', async () => {
    await openTable({ fees: [buildFee({ kind: 'ONE_TIME', fromMonth: 0 })] });

    expect(screen.getByText('Fees at signing')).toBeVisible();
  });

  it('marks the row of a rate change', async () => {
    await openTable({ rateChanges: [buildRateChange({ fromMonth: 7 })] });

    expect(screen.getByLabelText(/Rate change/)).toHaveAccessibleName(/^Month 7,/);
  });

  it('doubles its row height at 200 % text', async () => {
    await openTable({}, 2);

    expect(screen.getByLabelText(/^Month 1,/)).toHaveStyle({ height: 72 });
  });
});
