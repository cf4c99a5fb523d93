import type { ComponentProps } from 'react';

import type { RowMarker } from '../../lib/descriptions/describeSchedule';
import type { Icon } from '../ui/Icon';

export const MARKER_ICONS: Record<RowMarker, ComponentProps<typeof Icon>> = {
  rateChange: { name: 'swap-vertical', color: 'warning', size: 12 },
  extra: { name: 'flash', color: 'positive', size: 12 },
};
