import { LARGEST_DATA, SAMPLE_DATA, type ScreenState } from './screenState';
import {
  buildExtraPayment,
  buildFee,
  buildRateChange,
  buildSimulation,
  US_MARKET_FIELDS,
} from '../../dev/builders';
import type { Offer } from '../../lib/simulation/simulation';
import type { PreviewDriver } from '../browser/PreviewDriver';
import { buildMortgageFields, OFFER_WITHOUT_APR } from '../fixtures/extremeOffers';
import { OUTDATED_CAP_TIME } from '../fixtures/time';

function createSampleState(id: string): ScreenState {
  return { path: `/result?id=${id}`, storedData: SAMPLE_DATA };
}

function createOfferState(offer: Partial<Offer>): ScreenState {
  return {
    path: '/result?id=offer',
    storedData: { simulations: [buildSimulation({ ...offer, id: 'offer' })] },
  };
}

function openTable(app: PreviewDriver) {
  return app.tapOption('result.table');
}

const LARGEST_STATE: ScreenState = { path: '/result?id=largest', storedData: LARGEST_DATA };

export const RESULT_STATES: Record<string, ScreenState> = {
  result: { ...createSampleState('car-bank'), capturesFullHeight: true },
  'result-us-mortgage': { ...createSampleState('first-home'), capturesFullHeight: true },
  'result-largest': { ...LARGEST_STATE, capturesFullHeight: true },
  'result-one-row': { ...createSampleState('groceries'), enterState: openTable },
  'result-equal-principal': createSampleState('television'),
  'result-usury-outdated': { ...createSampleState('car-fintech'), time: OUTDATED_CAP_TIME },
  'result-mortgage': createSampleState('apartment'),
  'result-us-loan': createOfferState({
    ...US_MARKET_FIELDS,
    amount: 10_000_00,
    rateValue: 13.94,
    termMonths: 36,
    fees: [buildFee({ kind: 'ONE_TIME_PCT', value: 5, fromMonth: 0 })],
  }),
  'result-ignored-events': {
    ...createOfferState({
      extraPayments: [buildExtraPayment()],
      rateChanges: [buildRateChange({ fromMonth: 11 })],
    }),
    capturesFullHeight: true,
  },
  'result-without-apr': createOfferState(OFFER_WITHOUT_APR),
  'result-table': { ...createSampleState('car-bank'), enterState: openTable },
  'result-360-rows': {
    ...createOfferState(buildMortgageFields(300_000_000_00, 360)),
    async enterState(app) {
      await openTable(app);
      await app.tapOption('charts.year', { year: 30 });
    },
  },
  'result-table-markers': { ...createSampleState('apartment'), enterState: openTable },
  'result-table-largest': { ...LARGEST_STATE, enterState: openTable },
  'result-apr-info': {
    ...createSampleState('first-home'),
    enterState: (app) => app.tapButton('figures.realApr'),
  },
  'result-what-if': {
    ...createSampleState('car-bank'),
    enterState: (app) =>
      app.tapButton('whatIf.SHORTER_TERM', {
        term: app.getText('formats.monthCount', { count: 36 }),
      }),
  },
  'result-keep-saved-version': {
    ...createSampleState('car-bank'),
    async enterState(app) {
      await app.tapButton('result.edit');
      await app.tapButton('form.calculate');
      await app.tapButton('result.addToComparison');
    },
  },
  'result-discard': {
    async enterState(app) {
      await app.enterOffer('PERSONAL_LOAN', { amount: '10000000', rate: '24', term: '12' });
      await app.tapButton('form.calculate');
      await app.tapButton('common.back');
    },
  },
  'result-save-failed': {
    ...createSampleState('car-bank'),
    async enterState(app) {
      await app.page.evaluate(() => {
        Storage.prototype.setItem = () => {
          throw new Error('QuotaExceededError');
        };
      });
      await app.tapButton('result.edit');
      await app.tapButton('form.calculate');
      await app.tapButton('result.update');
    },
  },
  'result-exporting': {
    ...createSampleState('car-bank'),
    async enterState(app) {
      // The stand-in waits for a load event, which this window has already fired.
      await app.page.evaluate(() => void (window.open = () => window));
      await app.tapButton('result.exportPdf');
    },
  },
  'result-export-failed': {
    ...createSampleState('car-bank'),
    async enterState(app) {
      await app.page.evaluate(() => void (window.open = () => null));
      await app.tapButton('result.exportPdf');
    },
  },
};
