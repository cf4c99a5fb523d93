// "check N" is acceptance check N of the product specification.
// Expected figures were computed from the formulas in docs/calculations.md with 80-digit decimals.

import { screen } from '@testing-library/react-native';

import { BUNDLED_MARKET_RULES } from '../../lib/market/marketRules';
import { renderApp } from '../support/renderApp';
import { fillField, pressButton } from '../support/userActions';
import {
  addExtraPayment,
  addFee,
  addRateChange,
  enterPersonalLoan,
  openForm,
  readTableColumn,
} from '../support/userFlows';

describe('a personal loan of 10,000,000 at 24 % AE over 12 months', () => {
  beforeEach(async () => {
    await renderApp();
    await enterPersonalLoan();
  });

  it('check 2: shows a monthly rate of 1.8088 %', () => {
    expect(screen.getByText(/equals 1\.8088% a month/)).toBeVisible();
  });

  it('check 2: shows an installment of 934,525 and an APR of 24.00 %', async () => {
    await pressButton('Calculate');

    expect(screen.getByText('$934,525')).toBeVisible();
    expect(screen.getByLabelText('Real APR, 24.00%')).toBeVisible();
  });

  it('check 2: ends with a balance of 0', async () => {
    await pressButton('Calculate');

    expect((await readTableColumn('Closing balance'))[11]).toBe('0');
  });

  it('check 3: counts a monthly fee of 10,000 in total fees and in the APR', async () => {
    await addFee('Maintenance fee', '10,000');
    await pressButton('Calculate');

    expect(screen.getByLabelText('Total fees, $120,000')).toBeVisible();
    expect(screen.getByLabelText('Real APR, 26.55%')).toBeVisible();
  });

  it('check 5: keeps the installment and ends in month 9 after a SHORTEN_TERM payment', async () => {
    await addExtraPayment({ mode: 'Shorten term' });
    await pressButton('Calculate');

    const installments = await readTableColumn('Installment');
    expect(installments).toHaveLength(9);
    expect(installments.slice(0, 8)).toEqual(Array(8).fill('934,525'));
  });

  it('check 6: keeps 12 rows and lowers the installment after a LOWER_INSTALLMENT payment', async () => {
    await addExtraPayment({ mode: 'Lower installment' });
    await pressButton('Calculate');

    const installments = await readTableColumn('Installment');
    expect(installments).toHaveLength(12);
    expect(installments.slice(2, 11)).toEqual(['934,525', ...Array(8).fill('570,326')]);
  });

  describe('with a change to 30 % AE from month 7', () => {
    beforeEach(async () => {
      await addRateChange({ fromMonth: '7', rate: '30' });
      await pressButton('Calculate');
    });

    it('check 7: changes the installment from row 7', async () => {
      expect((await readTableColumn('Installment')).slice(5, 11)).toEqual([
        '934,525',
        ...Array(5).fill('947,278'),
      ]);
    });

    it('check 7: ends with a balance of 0', async () => {
      expect((await readTableColumn('Closing balance'))[11]).toBe('0');
    });
  });
});

it('check 4: shows one row without interest for a single-payment purchase', async () => {
  await renderApp();
  await openForm('Single-payment card purchase');
  fillField('Purchase amount', '500,000');

  await pressButton('Calculate');

  expect(await readTableColumn('Interest')).toEqual(['0']);
});

describe.each([
  { rate: '35', alertCount: 1 },
  { rate: '27', alertCount: 0 },
])('$rate % AE against a cap of 28 %', ({ rate, alertCount }) => {
  beforeEach(async () => {
    await renderApp({
      marketRules: { CO: { ...BUNDLED_MARKET_RULES.CO, usuryCapAE: 28, userEdited: true } },
    });
    await enterPersonalLoan({ rate });
  });

  it(`check 8: shows ${alertCount} usury alerts in the form`, () => {
    expect(screen.queryAllByRole('alert', { name: /^Usury/ })).toHaveLength(alertCount);
  });

  it(`check 8: shows ${alertCount} usury banners on Result`, async () => {
    await pressButton('Calculate');

    expect(screen.getByLabelText(`Real APR, ${rate}.00%`)).toBeVisible();
    expect(screen.queryAllByRole('alert', { name: /^Usury/ })).toHaveLength(alertCount);
  });
});
