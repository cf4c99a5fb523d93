import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useLocalizer } from '../../hooks/useLocalizer';
import { Icon } from '../ui/Icon';
import { Input } from '../ui/Input';
import { Touchable } from '../ui/Touchable';

export type SearchProps = { query: string; onQueryChange: (query: string) => void };

export function NameSearchInput({ query, onQueryChange }: SearchProps): ReactElement {
  const { getText } = useLocalizer();
  const clearButton = (
    <View className="-mr-3">
      <Touchable
        aria-label={getText('history.clearSearch')}
        className="items-center justify-center"
        onPress={() => onQueryChange('')}
      >
        <Icon name="close-circle" color="textTertiary" />
      </Touchable>
    </View>
  );
  return (
    <Input
      label={getText('history.search')}
      placeholder={getText('history.search')}
      value={query}
      enterKeyHint="search"
      autoCapitalize="none"
      prefix={<Icon name="search" size={18} color="textTertiary" />}
      suffix={query !== '' && clearButton}
      onChangeText={onQueryChange}
    />
  );
}
