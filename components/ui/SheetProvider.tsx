import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

/** Lets a sheet hide the content that it covers from screen readers. */
export const SetContentCoveredContext = createContext<(isCovered: boolean) => void>(
  () => undefined,
);

type Props = { children: ReactNode };

/** Hosts sheets above `children`. A modal route needs its own, because iOS presents it above the root's. */
export function SheetProvider({ children }: Props): ReactElement {
  const [isContentCovered, setIsContentCovered] = useState(false);
  return (
    <GestureHandlerRootView>
      <BottomSheetModalProvider>
        <SetContentCoveredContext value={setIsContentCovered}>
          <View aria-hidden={isContentCovered} collapsable={false} className="flex-1">
            {children}
          </View>
        </SetContentCoveredContext>
      </BottomSheetModalProvider>
    </GestureHandlerRootView>
  );
}
