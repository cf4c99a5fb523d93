import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import type { CalendarProps, DatePicker } from './types';
import { PALETTES } from '../../constants/theme';
import {
  createLocalDate,
  getLocalIsoDate,
  MAX_PICKER_DATE,
  MIN_PICKER_DATE,
} from '../dates/localDate';
import type { IsoDate } from '../loan/types';

type PickerProps = {
  mode: 'date';
  value: Date;
  minimumDate: Date;
  maximumDate: Date;
  onValueChange: (event: unknown, date: Date) => void;
};

function createPickerProps(value: IsoDate, onChange: (date: IsoDate) => void): PickerProps {
  return {
    mode: 'date',
    value: createLocalDate(value),
    minimumDate: createLocalDate(MIN_PICKER_DATE),
    maximumDate: createLocalDate(MAX_PICKER_DATE),
    onValueChange: (_, date) => onChange(getLocalIsoDate(date)),
  };
}

function IosCalendar({ value, language, colorScheme, onChange }: CalendarProps): ReactElement {
  return (
    <DateTimePicker
      {...createPickerProps(value, onChange)}
      display="inline"
      locale={language}
      themeVariant={colorScheme}
      accentColor={PALETTES[colorScheme].positive}
    />
  );
}

function openAndroidDialog(value: IsoDate, onChange: (date: IsoDate) => void): void {
  DateTimePickerAndroid.open(createPickerProps(value, onChange));
}

export const nativeDatePicker: DatePicker =
  Platform.OS === 'android'
    ? { presentation: 'dialog', openDialog: openAndroidDialog }
    : { presentation: 'inline', Calendar: IosCalendar };
