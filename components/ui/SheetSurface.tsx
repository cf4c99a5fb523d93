import type { ReactElement } from 'react';
import { View } from 'react-native';

/** The background of a sheet or an editor. Only the top of its border is on screen. */
export function SheetSurface(): ReactElement {
  return (
    <View className="pointer-events-none absolute -bottom-px -left-px -right-px top-0 rounded-t-sheet border border-border bg-background" />
  );
}
