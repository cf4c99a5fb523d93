import type { ReactElement } from 'react';
import { View } from 'react-native';

/** The background of a sheet or an editor. Only the top of its border is on screen. */
export function SheetSurface(): ReactElement {
  return (
    <View className="pointer-events-none absolute inset-0 overflow-hidden">
      <View className="-mx-px -mb-px flex-1 rounded-t-sheet border border-border bg-background" />
    </View>
  );
}
