import type { ReactElement } from 'react';
import { View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';
import { useIsKeyboardOpen } from '../../hooks/useIsKeyboardOpen';
import { useLocalizer } from '../../hooks/useLocalizer';

const FOCUS_BUTTONS = [
  { direction: 'prev', icon: 'chevron-up', labelKey: 'common.previousField' },
  { direction: 'next', icon: 'chevron-down', labelKey: 'common.nextField' },
] as const;

/**
 * The toolbar above the keyboard; the iOS number pad has no return key. The library's own
 * KeyboardToolbar has fixed English accessibility labels.
 */
export function KeyboardControls(): ReactElement | null {
  const { getText } = useLocalizer();
  const isKeyboardOpen = useIsKeyboardOpen();
  if (!isKeyboardOpen) return null;

  return (
    <View className="-mx-2 -mb-3 flex-row">
      {FOCUS_BUTTONS.map(({ direction, icon, labelKey }) => (
        <Touchable
          key={direction}
          aria-label={getText(labelKey)}
          className="items-center justify-center"
          onPress={() => KeyboardController.setFocusTo(direction)}
        >
          <Icon name={icon} size={22} color="textPrimary" />
        </Touchable>
      ))}
      <View className="flex-1" />
      <Touchable className="justify-center px-2" onPress={() => KeyboardController.dismiss()}>
        <Typography variant="barTitle">{getText('common.done')}</Typography>
      </Touchable>
    </View>
  );
}
