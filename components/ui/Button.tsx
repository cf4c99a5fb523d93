import { clsx } from 'clsx';
import type { ReactElement } from 'react';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';
import { MAX_LABEL_FONT_SCALE, type ColorToken } from '../../constants/theme';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'completed' | 'unavailable';

const APPEARANCES: Record<ButtonVariant, { className: string; color: ColorToken }> = {
  primary: { className: 'bg-textPrimary', color: 'background' },
  secondary: { className: 'bg-surfaceRaised', color: 'textPrimary' },
  danger: { className: 'bg-dangerTint', color: 'danger' },
  completed: { className: 'bg-positiveTint', color: 'positive' },
  unavailable: { className: 'bg-surfaceRaised', color: 'textTertiary' },
};

export type ButtonProps = {
  label: string;
  icon?: IconName;
  /** A completed or unavailable button is disabled. */
  variant?: ButtonVariant;
  onPress: () => void;
};

export function Button({ label, icon, variant = 'primary', onPress }: ButtonProps): ReactElement {
  const { className, color } = APPEARANCES[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={variant === 'completed' || variant === 'unavailable'}
      className={clsx(
        'min-h-control flex-row items-center justify-center gap-2 rounded-full px-4 py-2',
        className,
      )}
      onPress={onPress}
    >
      {icon && <Icon name={icon} color={color} />}
      <Typography
        variant="control"
        color={color}
        className="shrink text-center"
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      >
        {label}
      </Typography>
    </Touchable>
  );
}
