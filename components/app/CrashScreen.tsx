import { router, type ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { useLocalizer } from '../../hooks/useLocalizer';
import { MessageScreen } from '../ui/MessageScreen';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { getText } = useLocalizer();

  function recoverFromError(): void {
    if (router.canDismiss()) {
      router.dismissTo('/');
    } else {
      // A tab stays mounted, so its boundary must be reset.
      router.navigate('/');
      void retry();
    }
  }

  return (
    <MessageScreen
      icon="alert-circle-outline"
      title={getText('failures.crashTitle')}
      message={getText('failures.crashMessage')}
      action={{ label: getText('common.goHome'), onPress: recoverFromError }}
    />
  );
}
