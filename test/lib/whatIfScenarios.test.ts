import { buildFee, buildOffer, buildRateChange } from '../../dev/builders';
import { analyzeOffer } from '../../lib/simulation/analyzeOffer';
import type { Offer } from '../../lib/simulation/simulation';
import { listWhatIfScenarios } from '../../lib/simulation/whatIfScenarios';

function listScenarios(overrides: Partial<Offer>) {
  return listWhatIfScenarios(analyzeOffer(buildOffer({ termMonths: 36, ...overrides }), 100), 100);
}

it.each<[string, Partial<Offer>, string[]]>([
  ['an ordinary loan', {}, ['PAY_MORE', 'SHORTER_TERM', 'LONGER_TERM']],
  ['the longest term', { termMonths: 120 }, ['PAY_MORE', 'SHORTER_TERM']],
  [
    'an event after the shorter term',
    { rateChanges: [buildRateChange({ fromMonth: 30 })] },
    ['PAY_MORE', 'LONGER_TERM'],
  ],
  ['a single payment', { product: 'SINGLE_CARD', termMonths: 1, rateValue: 0 }, []],
])('offers only the scenarios that apply to %s', (_, overrides, expected) => {
  expect(listScenarios(overrides).map((scenario) => scenario.kind)).toEqual(expected);
});

it('proposes the neighbouring common terms', () => {
  expect(listScenarios({ termMonths: 40 }).map(({ offer }) => offer.termMonths)).toEqual([
    40, 36, 48,
  ]);
});

it('ends a fee with the shorter term', () => {
  const [, shorterTerm] = listScenarios({ fees: [buildFee({ toMonth: 36 })] });

  expect(shorterTerm.offer.fees[0].toMonth).toBe(24);
});
