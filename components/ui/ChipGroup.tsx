import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { Chip } from './Chip';
import type { ChoiceProps } from './choice';

/** One line of chips that scrolls sideways, across the screen's gutters. */
export function ChipGroup<Value>({
  label,
  options,
  selectedValue,
  onSelect,
}: ChoiceProps<Value>): ReactElement {
  return (
    <FlatList
      role="radiogroup"
      aria-label={label}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 grow-0"
      contentContainerClassName="gap-2 px-4"
      data={options}
      keyExtractor={(option) => option.label}
      renderItem={({ item: option }) => (
        <Chip
          role="radio"
          aria-label={option.accessibilityLabel ?? option.label}
          aria-checked={option.value === selectedValue}
          label={option.label}
          isSelected={option.value === selectedValue}
          hasHaptics
          onPress={() => onSelect(option.value)}
        />
      )}
    />
  );
}
