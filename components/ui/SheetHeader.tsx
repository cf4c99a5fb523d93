import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from './IconButton';
import { Typography } from './Typography';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLocalizer } from '../../hooks/useLocalizer';

type Props = { title: string; onClose: () => void };

export function SheetHeader({ title, onClose }: Props): ReactElement {
  const { getText } = useLocalizer();
  useAnnouncement(title);
  return (
    <View className="gap-3 px-4 pb-3 pt-3">
      <View className="h-1 w-11 self-center rounded-full bg-border" />
      <View className="flex-row items-center gap-3">
        <Typography role="heading" variant="sheetTitle" className="flex-1">
          {title}
        </Typography>
        <IconButton icon="close" label={getText('common.close')} onPress={onClose} />
      </View>
    </View>
  );
}
