import { screen } from '@testing-library/react-native';

import {
  fillField,
  getControl,
  performAccessibilityAction,
  pressButton,
  selectOption,
  toggleCheckbox,
} from './userActions';

export async function openForm(productTitle: string) {
  await pressButton('New simulation');
  await pressButton(productTitle);
}

/** By default, 10,000,000 at 24 % over 12 months. */
export async function enterPersonalLoan({ amount = '10,000,000', rate = '24', term = '12' } = {}) {
  await openForm('Personal loan');
  fillField('Loan amount', amount);
  fillField('Interest rate', rate);
  fillField('Term', term);
}

export async function openEditor(sectionTitle: string, addLabel: string) {
  if (screen.queryByRole('button', { name: addLabel }) === null) await pressButton(sectionTitle);
  await pressButton(addLabel);
}

export async function addFee(presetName: string, value: string) {
  await openEditor('Fees', 'Add fee');
  await selectOption(presetName);
  fillField('Value', value);
  await pressButton('Add');
}

export async function addRateChange({ fromMonth, rate }: { fromMonth: string; rate: string }) {
  await openEditor('Rate changes', 'Add rate change');
  fillField('From month', fromMonth);
  fillField('New rate', rate);
  await pressButton('Add');
}

/** By default, 3,000,000 in month 3. */
export async function addExtraPayment({
  amount = '3,000,000',
  month = '3',
  frequency = 'Once',
  mode = 'Shorten term',
} = {}) {
  await openEditor('Extra payments', 'Add extra payment');
  fillField('Extra amount', amount);
  fillField('In month', month);
  await selectOption(frequency);
  await selectOption(mode);
  await pressButton('Add');
}

export async function compareSimulations(...names: string[]) {
  await pressButton('Compare');
  for (const name of names) await toggleCheckbox(name);
  await pressButton(`Compare ${names.length}`);
}

export function deleteSimulation(name: string) {
  return performAccessibilityAction(getControl('button', name), 'delete');
}

/** Opens the table, and reads one column from the rows' accessibility labels. */
export async function readTableColumn(columnName: string) {
  await selectOption('Table');
  const cellPattern = new RegExp(`${columnName} ([\\d,.]*\\d)`);
  return screen
    .getAllByLabelText(/^Month \d+,/)
    .map((row) => cellPattern.exec(row.props['aria-label'])?.[1]);
}
