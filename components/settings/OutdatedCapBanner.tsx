import type { ReactElement } from 'react';

import { useLocalizer } from '../../hooks/useLocalizer';
import { useMarketRule } from '../../hooks/useMarketRule';
import { useScreenRouter } from '../../hooks/useScreenRouter';
import { useToday } from '../../hooks/useToday';
import { createOutdatedCapNotice } from '../../lib/descriptions/notices';
import type { MarketCode } from '../../lib/market/markets';
import { Banner } from '../ui/Banner';

type Props = { marketCode: MarketCode };

/** Opens the cap's editor. Renders nothing while the cap is recent. */
export function OutdatedCapBanner({ marketCode }: Props): ReactElement | null {
  const { pushRoute } = useScreenRouter();
  const notice = createOutdatedCapNotice(useMarketRule(marketCode), useToday(), useLocalizer());
  if (notice === null) return null;
  return (
    <Banner
      notice={notice}
      onPress={() => pushRoute({ pathname: '/cap-editor', params: { marketCode } })}
    />
  );
}
