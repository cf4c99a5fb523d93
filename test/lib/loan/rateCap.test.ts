import { buildExtraPayment, buildRateChange } from '../../../dev/builders';
import { convertCap } from '../../../lib/loan/rateCap';
import { calculateOffer } from '../../support/calculateOffer';

it.each([
  { rateType: 'AE', rateValue: 29.27, capAE: 29.27, expected: false },
  { rateType: 'AE', rateValue: 29.271, capAE: 29.27, expected: true },
  { rateType: 'MN', rateValue: 2.09, capAE: 28.17, expected: false },
  { rateType: 'MN', rateValue: 2.1, capAE: 28.17, expected: true },
  { rateType: 'AN', rateValue: 36, capAE: 42.58, expected: false },
  { rateType: 'AN', rateValue: 36.01, capAE: 42.58, expected: true },
] as const)(
  'sets exceedsCap to $expected for $rateValue % $rateType against $capAE',
  ({ capAE, expected, ...rate }) => {
    expect(calculateOffer(rate, capAE).summary.exceedsCap).toBe(expected);
  },
);

it('checks a rate change against the cap', () => {
  expect(
    calculateOffer({ rateChanges: [buildRateChange({ rateValue: 30 })] }, 29).summary.exceedsCap,
  ).toBe(true);
});

it('ignores a base rate that is replaced in month 1', () => {
  const rateChanges = [buildRateChange({ fromMonth: 1, rateValue: 24 })];

  expect(calculateOffer({ rateValue: 90, rateChanges }, 29).summary.exceedsCap).toBe(false);
});

it('ignores a rate change after the payoff', () => {
  const events = {
    extraPayments: [buildExtraPayment()],
    rateChanges: [buildRateChange({ fromMonth: 10, rateValue: 30 })],
  };

  expect(calculateOffer(events, 29).summary).toMatchObject({ finalTerm: 9, exceedsCap: false });
});

it.each([
  { capAE: 42.58, rateType: 'AN', expected: 36 },
  { capAE: 28.17, rateType: 'MN', expected: 2.09 },
  { capAE: 28.13, rateType: 'MN', expected: 2.08 },
] as const)(
  'expresses $capAE % AE as $expected % $rateType, within the cap',
  ({ capAE, rateType, expected }) => {
    expect(convertCap(capAE, rateType).rateValue).toBe(expected);
  },
);
