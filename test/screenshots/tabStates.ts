import { LARGEST_DATA, SAMPLE_DATA, type ScreenState } from './screenState';
import { LONGEST_NAME } from '../fixtures/extremeOffers';
import { OUTDATED_CAP_TIME } from '../fixtures/time';

const CAR_NAMES = ['Carro · Banco Norte', 'Carro · Cooperativa', 'Carro · Fintech'];
const HISTORY_STATE: ScreenState = { path: '/history', storedData: SAMPLE_DATA };

export const TAB_STATES: Record<string, ScreenState> = {
  'home-empty': {},
  home: { storedData: SAMPLE_DATA },
  'home-outdated': { storedData: SAMPLE_DATA, time: OUTDATED_CAP_TIME },
  'home-largest': { storedData: LARGEST_DATA },
  'history-empty': { path: '/history' },
  history: HISTORY_STATE,
  'history-largest': { path: '/history', storedData: LARGEST_DATA },
  'history-no-match': {
    ...HISTORY_STATE,
    enterState: (app) => app.fillField('history.search', 'moto'),
  },
  'history-swiped-undo': {
    ...HISTORY_STATE,
    enterState: (app) =>
      app.deleteSimulation(CAR_NAMES[1]).then(() => app.swipeSimulation(CAR_NAMES[2])),
  },
  'history-selecting': {
    ...HISTORY_STATE,
    enterState: (app) => app.selectSimulations(CAR_NAMES.slice(0, 1)),
  },
  'history-three-selected': {
    ...HISTORY_STATE,
    enterState: (app) => app.selectSimulations(CAR_NAMES),
  },
  'compare-two': {
    ...HISTORY_STATE,
    enterState: (app) => app.compareSimulations(CAR_NAMES.slice(0, 2)),
  },
  'compare-three': {
    ...HISTORY_STATE,
    capturesFullHeight: true,
    enterState: (app) => app.compareSimulations(CAR_NAMES),
  },
  'compare-mixed-currencies': {
    ...HISTORY_STATE,
    capturesFullHeight: true,
    enterState: (app) => app.compareSimulations(['First home', 'Apartamento']),
  },
  'compare-largest': {
    path: '/history',
    storedData: LARGEST_DATA,
    capturesFullHeight: true,
    enterState: (app) => app.compareSimulations([LONGEST_NAME, 'Oferta B', 'Offer C']),
  },
  'compare-too-few': { path: '/compare' },
  'compare-replace': {
    ...HISTORY_STATE,
    async enterState(app) {
      await app.selectSimulations([CAR_NAMES[1], CAR_NAMES[2], 'Televisor']);
      await app.openTab('tabs.home');
      await app.tapElement(app.getControl('button', CAR_NAMES[0]));
      await app.tapButton('result.addToComparison');
    },
  },
  settings: { path: '/settings' },
  'settings-outdated': { path: '/settings', time: OUTDATED_CAP_TIME },
  'settings-language': {
    path: '/settings',
    enterState: (app) => app.tapButton('settings.language'),
  },
  'settings-market': { path: '/settings', enterState: (app) => app.tapButton('settings.market') },
  'settings-theme': { path: '/settings', enterState: (app) => app.tapButton('settings.theme') },
  'settings-decimals': {
    path: '/settings',
    enterState: (app) => app.tapButton('settings.decimals'),
  },
  'settings-about': { path: '/settings', enterState: (app) => app.tapButton('settings.about') },
  'settings-cap': { path: '/cap-editor?marketCode=CO' },
  'failure-not-found': { path: '/missing' },
  'failure-render-error': {
    ...HISTORY_STATE,
    async enterState(app) {
      await app.page.evaluate(() => {
        // React logs the error that the boundary catches; this one is expected.
        console.error = () => undefined;
        Math.expm1 = () => {
          throw new Error('injected render error');
        };
      });
      await app.tapElement(app.getControl('button', CAR_NAMES[0]));
    },
  },
};
