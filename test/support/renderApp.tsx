import { renderRouter } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';

import { advanceTime } from './userActions';
import { ServicesProvider } from '../../components/app/ServicesProvider';
import { buildSimulation } from '../../dev/builders';
import type { Offer } from '../../lib/simulation/simulation';
import { createStorage } from '../../lib/storage/createStorage';
import { createFakeServices } from '../fakes/createFakeServices';
import { serializeStoredData, type StoredData } from '../fixtures/storedData';
import { CURRENT_TIME } from '../fixtures/time';

type Options = StoredData & {
  url?: string;
  time?: string;
  deviceLanguage?: string;
  fontScale?: number;
};

/** Renders the real routes over fake services, on a 390 × 844 phone. */
export async function renderApp({
  url = '/',
  time = CURRENT_TIME,
  deviceLanguage = 'en',
  fontScale = 1,
  ...storedData
}: Options = {}) {
  const services = createFakeServices(serializeStoredData(storedData));
  jest
    .requireMock('expo-localization')
    .useLocales.mockReturnValue([{ languageCode: deviceLanguage }]);
  jest.useFakeTimers({ now: new Date(time) });
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } });

  const { getRouterState } = renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => <ServicesProvider services={services}>{children}</ServicesProvider>,
  });
  await advanceTime();
  return {
    ...services,
    storage: createStorage(services.keyValueStore),
    listRouteNames: () => getRouterState()?.routes[0].state?.routes.map((route) => route.name),
  };
}

/** Opens Result on a saved simulation: by default, 10,000,000 pesos at 24 % AE over 12 months. */
export function renderResult(offer: Partial<Offer> = {}, options: Options = {}) {
  const simulation = buildSimulation(offer);
  return renderApp({
    ...options,
    url: `/result?id=${simulation.id}`,
    simulations: [simulation, ...(options.simulations ?? [])],
  });
}
