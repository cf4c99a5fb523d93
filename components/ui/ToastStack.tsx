import { useEffect, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { Icon, type IconName } from './Icon';
import { LabeledValue } from './LabeledValue';
import { Touchable } from './Touchable';
import { Typography } from './Typography';
import { ANIMATION_DURATIONS_MS, TOAST_SHADOW, type ColorToken } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useToastStore } from '../../hooks/useStores';
import { joinAccessibilityLabel } from '../../lib/i18n/joinTexts';
import type { Toast } from '../../lib/state/createToastStore';

const ENTERING_ANIMATION = FadeInDown.duration(ANIMATION_DURATIONS_MS.control);

const TOAST_ICONS: Record<Toast['kind'], { name: IconName; color: ColorToken }> = {
  success: { name: 'checkmark-circle', color: 'positive' },
  error: { name: 'alert-circle', color: 'danger' },
  deletion: { name: 'trash-outline', color: 'textSecondary' },
};

function ToastItem({ toast: { key, kind, message, action } }: { toast: Toast }): ReactElement {
  const removeToast = useToastStore((state) => state.removeToast);
  useAnnouncement(joinAccessibilityLabel(message, action?.label));
  // The keyboard would cover the toast.
  useEffect(() => Keyboard.dismiss(), []);

  function runAction(): void {
    removeToast(key);
    action?.onPress();
  }

  return (
    <Animated.View entering={ENTERING_ANIMATION}>
      <View
        className="min-h-14 flex-row items-center gap-3 rounded-card border border-border bg-surfaceRaised px-4"
        style={{ boxShadow: TOAST_SHADOW }}
      >
        <Icon {...TOAST_ICONS[kind]} />
        <View className="flex-1">
          <LabeledValue
            label={
              <Typography role="alert" variant="row" className="py-3">
                {message}
              </Typography>
            }
          >
            {action && (
              <Touchable accessibilityHint={message} className="justify-center" onPress={runAction}>
                <Typography variant="row" color="positive">
                  {action.label}
                </Typography>
              </Touchable>
            )}
          </LabeledValue>
        </View>
      </View>
    </Animated.View>
  );
}

export function ToastStack({ bottomInset }: { bottomInset: number }): ReactElement {
  const toasts = useToastStore((state) => state.toasts);
  return (
    <View className="absolute left-4 right-4 mb-3 gap-2" style={{ bottom: bottomInset }}>
      {toasts.map((toast) => (
        <ToastItem key={toast.key} toast={toast} />
      ))}
    </View>
  );
}
