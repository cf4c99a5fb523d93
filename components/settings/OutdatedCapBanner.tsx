import type { ReactElement } from 'react';

import { useLocalizer } from '../../hooks/useLocalizer';
import { useMarketRule } from '../../hooks/useMarketRule';
import { useScreenRouter } from '../../hooks/useScreenRouter';
import { useToday } from '../../hooks/useToday';
import { isCapOutdated } from '../../lib/market/marketRules';
import type { MarketCode } from '../../lib/market/markets';
import { Banner } from '../ui/Banner';

type Props = { marketCode: MarketCode };

/** Opens the cap's editor. Renders nothing while the cap is recent. */
export function OutdatedCapBanner({ marketCode }: Props): ReactElement | null {
  const { pushRoute } = useScreenRouter();
  const { getText } = useLocalizer();
  const rule = useMarketRule(marketCode);
  const today = useToday();
  if (!isCapOutdated(rule, today)) return null;
  return (
    <Banner
      notice={{ tone: 'warning', title: getText('usury.outdated') }}
      onPress={() => pushRoute({ pathname: '/cap-editor', params: { marketCode } })}
    />
  );
}
