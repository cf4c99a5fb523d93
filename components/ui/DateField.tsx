import { useContext, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';

import { Button } from './Button';
import { PickerField } from './PickerField';
import { Sheet } from './Sheet';
import { useAppContext } from '../../hooks/useAppContext';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useLocalizer } from '../../hooks/useLocalizer';
import { ColorSchemeContext } from '../../hooks/usePalette';

/** `value` is YYYY-MM-DD. */
type Props = { label: string; value: string; onChange: (date: string) => void };

export function DateField({ label, value, onChange }: Props): ReactElement {
  const { datePicker } = useAppContext().services;
  const { language, getText, formatDate } = useLocalizer();
  const colorScheme = useContext(ColorSchemeContext);
  const sheet = useDisclosure();

  function openPicker(): void {
    Keyboard.dismiss();
    if (datePicker.presentation === 'dialog') datePicker.openDialog(value, onChange);
    else sheet.onOpen();
  }

  return (
    <>
      <PickerField
        label={label}
        valueText={formatDate(value)}
        icon="calendar-outline"
        onPress={openPicker}
      />
      {datePicker.presentation === 'inline' && (
        <Sheet disclosure={sheet} title={label} hasOwnGestures>
          <View className="items-center">
            <datePicker.Calendar
              value={value}
              language={language}
              colorScheme={colorScheme}
              onChange={onChange}
            />
          </View>
          <Button label={getText('common.done')} onPress={sheet.onClose} />
        </Sheet>
      )}
    </>
  );
}
