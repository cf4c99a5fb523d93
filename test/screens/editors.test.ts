import { screen } from '@testing-library/react-native';

import { buildExtraPayment, buildFee, buildRateChange } from '../../dev/builders';
import type { Offer } from '../../lib/simulation/simulation';
import { MOST_EVENTS_OFFER } from '../fixtures/extremeOffers';
import { renderResult } from '../support/renderApp';
import {
  fillField,
  getControl,
  pressButton,
  pressButtonTwice,
  selectFromSheet,
} from '../support/userActions';
import { addRateChange, openEditor } from '../support/userFlows';

const EVENTS = {
  fees: [buildFee({ label: 'Insurance' })],
  rateChanges: [buildRateChange()],
  extraPayments: [buildExtraPayment()],
};

async function openSavedForm(offer: Partial<Offer> = EVENTS) {
  const app = await renderResult(offer);
  await pressButton('Edit');
  return app;
}

describe.each([
  {
    section: 'Fees',
    title: 'Insurance',
    field: 'Value',
    expectedText: '$25 a month',
    emptyText: 'None',
  },
  {
    section: 'Rate changes',
    title: '30.00% AE',
    field: 'New rate',
    expectedText: '25.00% AE',
    emptyText: 'Fixed rate',
  },
  {
    section: 'Extra payments',
    title: '$3,000,000',
    field: 'Extra amount',
    expectedText: '$25',
    emptyText: 'None',
  },
])('$section', ({ section, title, field, expectedText, emptyText }) => {
  beforeEach(async () => {
    await openSavedForm();
    await pressButton(section);
    await pressButton(title);
  });

  it('edits an entry', async () => {
    fillField(field, '25');

    await pressButton('Save changes');

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  it('removes an entry', async () => {
    await pressButton(/^Remove/);

    expect(getControl('button', `${section}, ${emptyText}`)).toBeVisible();
  });
});

it('rejects a second rate change in one month', async () => {
  await openSavedForm();

  await addRateChange({ fromMonth: '7', rate: '20' });

  expect(screen.getByRole('alert', { name: /already has a rate change/ })).toBeVisible();
});

it('opens the section of an event that a shorter term leaves outside', async () => {
  await openSavedForm();

  fillField('Term', '6');

  expect(getControl('button', '30.00% AE')).toHaveAccessibleName(/Outside the term/);
});

describe('a new fee', () => {
  beforeEach(async () => {
    await openSavedForm({});
    await openEditor('Fees', 'Add fee');
    fillField('Value', '1');
  });

  it('must end at or after its first month', () => {
    fillField('From month', '6');
    fillField('Through month', '5');

    expect(screen.getByText('Enter a month from 6 to 12.')).toBeVisible();
  });

  it('shows what a percentage comes to, at least its minimum', async () => {
    await selectFromSheet('How it is charged', 'Percent of the amount, once');

    fillField('Minimum charge (optional)', '150,000');

    expect(screen.getByText('Comes to $150,000')).toBeVisible();
  });

  it('is added once by a double tap', async () => {
    await pressButtonTwice('Add');

    expect(getControl('button', 'Fees, 1 fee')).toBeVisible();
  });

  it('is not discarded without a question', async () => {
    await pressButton('Close');

    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  });
});

it('explains the limit in place of Add at 20 fees', async () => {
  await openSavedForm({ fees: Array.from({ length: 20 }, () => buildFee()) });

  await pressButton('Fees');

  expect(screen.getByText('You have reached the limit of 20 fees.')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Add fee' })).toBeNull();
});

it('keeps 360 rate changes and 360 extra payments through an edit', async () => {
  const { storage } = await openSavedForm(MOST_EVENTS_OFFER);

  fillField('Name', 'Renamed');
  await pressButton('Calculate');
  await pressButton('Update');

  expect(await storage.list()).toMatchObject([{ ...MOST_EVENTS_OFFER, name: 'Renamed' }]);
});
