import { screen } from '@testing-library/react-native';

import { buildFee, buildSimulation } from '../../dev/builders';
import { OUTDATED_CAP_TIME } from '../fixtures/time';
import { renderApp } from '../support/renderApp';
import { pressButton, selectFromSheet } from '../support/userActions';

it('starts in Colombia', async () => {
  await renderApp({ deviceLanguage: 'en' });

  expect(screen.getByText('Colombia · COP')).toBeVisible();
});

it('starts in the language of the device', async () => {
  await renderApp({ deviceLanguage: 'es' });

  expect(screen.getByRole('heading', { name: 'Inicio' })).toBeVisible();
});

it('lists three of four simulations', async () => {
  await renderApp({ simulations: Array.from({ length: 4 }, () => buildSimulation()) });

  expect(screen.getAllByLabelText(/, Installment /)).toHaveLength(3);
});

it('says that fees come on top of the latest installment', async () => {
  await renderApp({ simulations: [buildSimulation({ fees: [buildFee()] })] });

  expect(screen.getByText('With fees you pay $944,525 the first month')).toBeVisible();
});

it('switches market from its chip', async () => {
  await renderApp();

  await selectFromSheet('Change market: Colombia · COP', 'United States');

  expect(screen.getByText('US · USD')).toBeVisible();
});

it('drops the outdated notice once the cap is confirmed', async () => {
  await renderApp({ time: OUTDATED_CAP_TIME });
  await pressButton('Cap may be outdated – review in Settings');

  await pressButton('Confirm as current');

  expect(screen.getByText('Consumer loans · as of Mar 15, 2027')).toBeVisible();
  expect(screen.queryByText(/outdated/)).toBeNull();
});
