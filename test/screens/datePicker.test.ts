import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { renderResult } from '../support/renderApp';
import { pressButton } from '../support/userActions';

const CHANGE_EVENT = { nativeEvent: { timestamp: 0, utcOffset: 0 } };
/** 20:00 in Bogotá is already 2 March in UTC. */
const FIRST_OF_MARCH = new Date('2027-03-01T20:00:00-05:00');

async function pickStartDate(date: Date) {
  const openDialog = jest.mocked(DateTimePickerAndroid.open);
  await pressButton('Start date');
  if (Platform.OS === 'android') {
    act(() => openDialog.mock.calls[0][0].onValueChange?.(CHANGE_EVENT, date));
  } else {
    act(() => screen.UNSAFE_getByType(DateTimePicker).props.onValueChange(CHANGE_EVENT, date));
    await pressButton('Done');
  }
}

it('shows the local date that was picked', async () => {
  await renderResult();
  await pressButton('Edit');

  await pickStartDate(FIRST_OF_MARCH);

  expect(screen.getByText('Mar 1, 2027')).toBeVisible();
});

it('stores the local date that was picked', async () => {
  const { storage } = await renderResult();
  await pressButton('Edit');

  await pickStartDate(FIRST_OF_MARCH);
  await pressButton('Calculate');
  await pressButton('Update');

  expect(await storage.list()).toMatchObject([{ startDate: '2027-03-01' }]);
});
