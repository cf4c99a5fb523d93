import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorToken } from '../../constants/theme';
import { usePalette } from '../../hooks/usePalette';

type Props = { color: ColorToken };

export function Swatch({ color }: Props): ReactElement {
  return <View className="h-2 w-2 rounded-full" style={{ backgroundColor: usePalette()[color] }} />;
}
