import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

/** Fast Refresh of routes works only while this component has a file of its own. */
export function RouterRoot(): ReactElement {
  return <ExpoRoot context={require.context('../../app')} />;
}
