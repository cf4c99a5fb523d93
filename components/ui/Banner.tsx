import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Caption, Typography } from './Typography';
import type { ColorToken } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { Notice } from '../../lib/descriptions/notice';
import { joinAccessibilityLabel } from '../../lib/i18n/joinTexts';

const APPEARANCES: Record<
  Notice['tone'],
  { className: string; color: ColorToken; icon: IconName }
> = {
  danger: { className: 'bg-dangerTint', color: 'danger', icon: 'warning' },
  warning: { className: 'bg-warningTint', color: 'warning', icon: 'alert-circle' },
  positive: { className: 'bg-positiveTint', color: 'positive', icon: 'trophy-outline' },
  neutral: {
    className: 'border border-border bg-surface',
    color: 'textPrimary',
    icon: 'information-circle-outline',
  },
};

type Props = { notice: Notice; icon?: IconName; onPress?: () => void };

export function Banner({ notice: { tone, title, message }, icon, onPress }: Props): ReactElement {
  const appearance = APPEARANCES[tone];
  const isAlert = tone === 'danger' || tone === 'warning';
  const accessibilityLabel = joinAccessibilityLabel(title, message);
  useAnnouncement(isAlert ? accessibilityLabel : undefined);

  const content = (
    <View className={clsx('flex-row gap-2.5 rounded-2xl px-3.5 py-3', appearance.className)}>
      <Icon name={icon ?? appearance.icon} color={appearance.color} />
      <View className="flex-1 gap-0.5">
        <Typography variant="row" color={appearance.color}>
          {title}
        </Typography>
        {message ? <Caption color="textSecondary">{message}</Caption> : null}
      </View>
      {onPress && (
        <View className="self-center">
          <Icon name="chevron-forward" size={16} color={appearance.color} />
        </View>
      )}
    </View>
  );

  return onPress ? (
    <Touchable aria-label={accessibilityLabel} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View accessible role={isAlert ? 'alert' : undefined} aria-label={accessibilityLabel}>
      {content}
    </View>
  );
}
