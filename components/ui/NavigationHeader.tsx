import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from './IconButton';
import { Caption, Typography } from './Typography';
import { MAX_FONT_SCALES } from '../../constants/theme';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useScreenRouter } from '../../hooks/useScreenRouter';

const MAX_LARGE_TITLE_LENGTH = 36;

type Props = { title: string; subtitle?: string; action?: ReactNode };

export function NavigationHeader({ title, subtitle, action }: Props): ReactElement {
  const { getText } = useLocalizer();
  const { goBack } = useScreenRouter();
  return (
    <View className="flex-row items-center gap-2 px-4 py-2">
      <IconButton icon="chevron-back" label={getText('common.back')} onPress={goBack} />
      <View className="flex-1">
        <Typography
          role="heading"
          variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'captionStrong' : 'barTitle'}
          maxFontSizeMultiplier={MAX_FONT_SCALES.barTitle}
          className="text-center"
        >
          {title}
        </Typography>
        {subtitle !== undefined && (
          <Caption className="text-center" maxFontSizeMultiplier={MAX_FONT_SCALES.barTitle}>
            {subtitle}
          </Caption>
        )}
      </View>
      <View className="w-11">{action}</View>
    </View>
  );
}
