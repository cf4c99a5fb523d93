import { screen } from '@testing-library/react-native';

import { buildSimulation } from '../../dev/builders';
import { renderApp } from '../support/renderApp';
import { pressButton } from '../support/userActions';

it('offers a way back from a render error', async () => {
  await renderApp({ simulations: [buildSimulation({ name: 'Car' })] });
  jest
    .spyOn(jest.requireActual('../../lib/simulation/analyzeOffer'), 'analyzeOffer')
    .mockImplementation(() => {
      throw new Error('injected render error');
    });
  await pressButton('Car');
  // React logs the error that the boundary caught.
  jest.mocked(console.error).mockClear();

  await pressButton('Go to Home');

  expect(screen.getByRole('heading', { name: 'Home' })).toBeVisible();
});
