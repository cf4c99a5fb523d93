import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { EmptyState, type EmptyStateProps } from './EmptyState';
import { Screen } from './Screen';

/** A full-screen EmptyState. */
export function MessageScreen(props: EmptyStateProps): ReactElement {
  return (
    <Screen>
      <ScrollView contentContainerClassName="grow justify-center px-4 pb-16 pt-4">
        <EmptyState {...props} />
      </ScrollView>
    </Screen>
  );
}
