import { LARGEST_DATA, SAMPLE_DATA, type ScreenState } from './screenState';
import type { PreviewDriver } from '../browser/PreviewDriver';

function enterLoan(app: PreviewDriver, rate = '19,5') {
  return app.enterOffer('PERSONAL_LOAN', { amount: '20000000', rate, term: '36' });
}

async function openEditor(app: PreviewDriver, listName: 'fees' | 'rateChanges' | 'extraPayments') {
  await enterLoan(app);
  await app.tapButton(`form.${listName}.title`);
  await app.tapButton(`form.${listName}.add`);
}

async function enterQuote(app: PreviewDriver, installment: string) {
  await app.openForm('INSTALLMENT_CARD');
  await app.tapButton('finders.rateTitle');
  await app.fillField('finders.paymentCount', '12');
  await app.fillField('products.INSTALLMENT_CARD.amountLabel', '1.500.000');
  await app.fillField('finders.quotedInstallment', installment);
}

export const FORM_STATES: Record<string, ScreenState> = {
  picker: { path: '/product-picker' },
  'form-empty': { enterState: (app) => app.openForm('PERSONAL_LOAN') },
  'form-usury': { capturesFullHeight: true, enterState: (app) => enterLoan(app, '35') },
  'form-monthly-rate': { enterState: (app) => enterLoan(app, '1,8') },
  'form-single-payment': {
    async enterState(app) {
      await app.openForm('SINGLE_CARD');
      await app.page.getByRole('textbox').first().pressSequentially('500000');
    },
  },
  'form-cash-advance': {
    enterState: (app) =>
      app.enterOffer('CASH_ADVANCE', { amount: '800000', rate: '28', term: '12' }),
  },
  'form-mortgage': {
    async enterState(app) {
      await app.enterOffer('MORTGAGE', { amount: '400000000', rate: '12,5', term: '180' });
      await app.tapOption('form.downPaymentUnits.PERCENT');
      await app.fillField('form.downPayment', '30');
    },
  },
  'form-errors': {
    async enterState(app) {
      await app.enterOffer('PERSONAL_LOAN', { amount: '20 mil', rate: '', term: '121' });
      await app.tapButton('form.calculate');
    },
  },
  'form-events-outside-term': {
    path: '/result?id=television',
    storedData: SAMPLE_DATA,
    async enterState(app) {
      await app.tapButton('result.edit');
      await app.tapButton('form.fees.title');
      await app.tapButton('form.extraPayments.title');
      await app.tapButton('form.extraPayments.add');
      await app.fillField('editors.extraAmount', '300000');
      await app.fillField('editors.month', '18');
      await app.tapButton('common.add');
      await app.fillField('form.term', '12');
      await app.tapButton('form.calculate');
    },
  },
  'form-largest': {
    path: '/result?id=largest',
    storedData: LARGEST_DATA,
    enterState: (app) => app.tapButton('result.edit'),
  },
  'form-discard': { enterState: (app) => enterLoan(app).then(() => app.tapButton('common.back')) },
  'form-date': {
    enterState: (app) =>
      enterLoan(app).then(() => app.tapButton('products.PERSONAL_LOAN.dateLabel')),
  },
  'form-amortization': {
    enterState: (app) => enterLoan(app).then(() => app.tapButton('form.amortizationSystem')),
  },
  'editor-fee': {
    async enterState(app) {
      await openEditor(app, 'fees');
      await app.tapOption('feePresets.lifeInsurance');
      await app.fillField('editors.feeValue', '0,12');
    },
  },
  'editor-fee-one-time': {
    async enterState(app) {
      await openEditor(app, 'fees');
      await app.tapOption('feePresets.guarantee');
      await app.fillField('editors.feeValue', '17,85');
    },
  },
  'editor-fee-kind': {
    enterState: (app) => openEditor(app, 'fees').then(() => app.tapButton('editors.feeKind')),
  },
  'editor-rate-change': {
    async enterState(app) {
      await openEditor(app, 'rateChanges');
      await app.fillField('editors.newRate', '30');
      await app.tapButton('common.add');
    },
  },
  'editor-extra-payment': {
    path: '/result?id=first-home',
    storedData: SAMPLE_DATA,
    async enterState(app) {
      await app.tapButton('result.edit');
      await app.tapButton('form.extraPayments.title');
      await app.tapElement(app.getVisibleText(app.getText('extraPaymentModes.SHORTEN_TERM.name')));
    },
  },
  'finder-rate': { enterState: (app) => enterQuote(app, '165.000') },
  'finder-rate-above-limit': { enterState: (app) => enterQuote(app, '300.000') },
  'finder-rate-too-low': { enterState: (app) => enterQuote(app, '100.000') },
  'finder-amount': {
    async enterState(app) {
      await enterLoan(app, '24');
      await app.tapButton('finders.amountTitle');
      await app.fillField('finders.budget', '500000');
    },
  },
};
