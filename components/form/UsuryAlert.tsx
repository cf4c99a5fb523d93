import type { ReactElement } from 'react';

import { useLocalizer } from '../../hooks/useLocalizer';
import { useMarketRule } from '../../hooks/useMarketRule';
import { createUsuryNotice } from '../../lib/descriptions/capNotices';
import { isRateAboveCap } from '../../lib/loan/rateCap';
import type { Rate } from '../../lib/loan/types';
import type { MarketCode } from '../../lib/market/markets';
import { Banner } from '../ui/Banner';

type Props = { rate: Rate; marketCode: MarketCode };

/** Renders nothing for a rate within the market's cap. */
export function UsuryAlert({ rate, marketCode }: Props): ReactElement | null {
  const localizer = useLocalizer();
  const rule = useMarketRule(marketCode);
  if (!isRateAboveCap(rate, rule.usuryCapAE)) return null;
  return <Banner notice={createUsuryNotice(rule, rate, localizer)} />;
}
