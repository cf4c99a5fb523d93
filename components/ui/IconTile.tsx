import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';

type Props = { icon: IconName };

export function IconTile({ icon }: Props): ReactElement {
  return (
    <View className="h-10 w-10 items-center justify-center rounded-xl bg-surfaceRaised">
      <Icon name={icon} />
    </View>
  );
}
