import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { buildSampleSimulations } from '../../dev/sampleSimulations';
import { CURRENT_TIME } from '../fixtures/time';
import { renderApp } from '../support/renderApp';
import { pressButton, TAB_ROLE } from '../support/userActions';
import { deleteSimulation, enterPersonalLoan } from '../support/userFlows';

const CONTROL_ROLE = /button|radio|checkbox|tab$/;
const simulations = buildSampleSimulations(new Date(CURRENT_TIME));

describe.each([
  { url: '/', buttons: [] },
  { url: '/history', buttons: ['Compare'] },
  { url: '/settings', buttons: ['Market'] },
  { url: '/result?id=first-home', buttons: [] },
  { url: '/result?id=apartment', buttons: ['Edit'] },
  { url: '/result?id=apartment', buttons: ['Edit', 'Fees', 'Add fee'] },
])('$url after $buttons', ({ url, buttons }) => {
  beforeEach(async () => {
    await renderApp({ url, simulations });
    for (const button of buttons) await pressButton(button);
  });

  it('names every control', () => {
    expect(screen.getAllByRole(CONTROL_ROLE, { name: /\w/ })).toHaveLength(
      screen.getAllByRole(CONTROL_ROLE).length,
    );
  });

  it('makes every control at least 44 points high', () => {
    const heights = screen
      .getAllByRole(CONTROL_ROLE)
      .map((control) => StyleSheet.flatten(control.props.style).minHeight);

    expect(Math.min(...heights)).toBeGreaterThanOrEqual(44);
  });
});

it('makes the primary button 52 points high', async () => {
  await renderApp();

  expect(screen.getByRole('button', { name: 'New simulation' })).toHaveStyle({ minHeight: 52 });
});

it('announces the usury alert', async () => {
  await renderApp();

  await enterPersonalLoan({ rate: '35' });

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    expect.stringMatching(/^Usury/),
  );
});

it('announces a toast with its action', async () => {
  await renderApp({ url: '/history', simulations });

  await deleteSimulation('Televisor');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Deleted “Televisor”, Undo',
  );
});

it('hides the screen behind an open sheet', async () => {
  await renderApp({ url: '/settings' });

  await pressButton('Language');

  expect(screen.queryByRole(TAB_ROLE, { name: 'Home' })).toBeNull();
});
