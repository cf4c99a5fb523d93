import type { ColorToken } from '../../constants/theme';
import type { UsuryStatus } from '../../lib/simulation/usuryStatus';
import type { IconName } from '../ui/Icon';

type StatusIcon = Readonly<{ name: IconName; color: ColorToken }>;

/** Only the statuses that need attention have an icon. */
export const USURY_ICONS: Partial<Record<UsuryStatus, StatusIcon>> = {
  RATE_ABOVE_CAP: { name: 'warning', color: 'danger' },
  COST_ABOVE_CAP: { name: 'alert-circle', color: 'warning' },
};
