import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createNamePattern } from './createNamePattern';

/** Long enough for a storage write, a navigation or a sheet to take effect. */
const SETTLE_DELAY_MS = 50;

export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export async function advanceTime(durationMs = SETTLE_DELAY_MS) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Returns the last control whose accessible name matches `createNamePattern(name)`. */
export function getControl(role: string, name: string | RegExp) {
  const controls = screen.getAllByRole(role, {
    name: typeof name === 'string' ? createNamePattern(name) : name,
  });
  return controls[controls.length - 1];
}

async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(getControl(role, name));
  await advanceTime();
}

export const pressButton = (name: string | RegExp) => pressControl('button', name);
export const selectOption = (name: string) => pressControl('radio', name);
export const toggleCheckbox = (name: string) => pressControl('checkbox', name);
export const openTab = (name: string) => pressControl(TAB_ROLE, name);

export async function pressButtonTwice(name: string) {
  const button = getControl('button', name);
  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTime();
}

export function getField(label: string) {
  const fields = screen.getAllByLabelText(label);
  return fields[fields.length - 1];
}

/** Focuses the field and replaces its text, without leaving it. */
export function typeText(label: string, text: string) {
  fireEvent(getField(label), 'focus');
  fireEvent.changeText(getField(label), text);
}

export function fillField(label: string, text: string) {
  typeText(label, text);
  fireEvent(getField(label), 'blur');
}

export async function selectFromSheet(buttonName: string, optionName: string) {
  await pressButton(buttonName);
  await selectOption(optionName);
}

export async function performAccessibilityAction(
  element: ReturnType<typeof getControl>,
  actionName: string,
) {
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime();
}

export function dragBalanceChartTo(x: number) {
  act(() => fireGestureHandler(getByGestureTestId('Balance by month'), [{ x }, { x }]));
}
