import type { ReactElement } from 'react';

import { useLocalizer } from '../../hooks/useLocalizer';
import { useScreenRouter } from '../../hooks/useScreenRouter';
import { MessageScreen } from '../ui/MessageScreen';

export function NotFoundScreen(): ReactElement {
  const { getText } = useLocalizer();
  const { openTab } = useScreenRouter();
  return (
    <MessageScreen
      icon="compass-outline"
      title={getText('failures.notFoundTitle')}
      message={getText('failures.notFoundMessage')}
      action={{ label: getText('common.goHome'), onPress: () => openTab('/') }}
    />
  );
}
