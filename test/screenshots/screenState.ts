import { buildSimulation, US_MARKET_FIELDS } from '../../dev/builders';
import { buildSampleSimulations } from '../../dev/sampleSimulations';
import type { PreviewDriver } from '../browser/PreviewDriver';
import { LARGEST_OFFER } from '../fixtures/extremeOffers';
import type { StoredData } from '../fixtures/storedData';
import { CURRENT_TIME } from '../fixtures/time';

export type ScreenState = {
  path?: string;
  storedData?: StoredData;
  time?: string;
  /** Also captures the whole scrolling content. */
  capturesFullHeight?: boolean;
  enterState?: (app: PreviewDriver) => Promise<unknown>;
};

export const SAMPLE_DATA: StoredData = {
  simulations: buildSampleSimulations(new Date(CURRENT_TIME)),
};

export const LARGEST_DATA: StoredData = {
  settings: { decimals: 2 },
  simulations: [
    buildSimulation(LARGEST_OFFER),
    buildSimulation({ ...LARGEST_OFFER, id: 'second', name: 'Oferta B', rateValue: 180 }),
    buildSimulation({
      ...LARGEST_OFFER,
      ...US_MARKET_FIELDS,
      id: 'third',
      name: 'Offer C',
      rateValue: 30,
    }),
  ],
};
