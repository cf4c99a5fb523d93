import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import type { ColorToken } from '../../constants/theme';
import { usePalette } from '../../hooks/usePalette';

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = { name: IconName; size?: number; color?: ColorToken };

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ name, size = 20, color = 'textSecondary' }: Props): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={usePalette()[color]} />;
}
