import { act, screen } from '@testing-library/react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { renderApp } from '../support/renderApp';
import { pressButton } from '../support/userActions';
import { openForm } from '../support/userFlows';

function emitKeyboardEvent(eventName: string) {
  const { addListener } = jest.requireMock('react-native-keyboard-controller').KeyboardEvents;
  for (const [name, listener] of addListener.mock.calls) {
    if (name === eventName) act(() => listener({}));
  }
}

describe('the keyboard toolbar', () => {
  beforeEach(async () => {
    await renderApp();
    await openForm('Personal loan');
    emitKeyboardEvent('keyboardWillShow');
  });

  it('moves to the next field', async () => {
    await pressButton('Next field');

    expect(KeyboardController.setFocusTo).toHaveBeenCalledWith('next');
  });

  it('dismisses the keyboard', async () => {
    await pressButton('Done');

    expect(KeyboardController.dismiss).toHaveBeenCalled();
  });

  it('disappears when the keyboard starts to close', () => {
    emitKeyboardEvent('keyboardWillHide');

    expect(screen.queryByRole('button', { name: 'Done' })).toBeNull();
  });
});
