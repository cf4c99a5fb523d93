import { useMemo } from 'react';

import { useLocalizer } from '../../hooks/useLocalizer';
import { useSettingsStore } from '../../hooks/useStores';
import type { ComparisonColumn } from '../../lib/descriptions/describeComparison';
import { createMarketLocalizer } from '../../lib/i18n/marketLocalizer';
import { buildPaymentPlan } from '../../lib/loan/buildPaymentPlan';
import { getUsuryStatus } from '../../lib/simulation/usuryStatus';
import { useSelectedSimulations } from '../simulation/useSelectedSimulations';

export function useComparisonColumns(): ComparisonColumn[] {
  const languageLocalizer = useLocalizer();
  const simulations = useSelectedSimulations();
  const { settings, marketRules } = useSettingsStore((state) => state);
  return useMemo(
    () =>
      simulations.map((offer) => {
        const localizer = createMarketLocalizer(languageLocalizer, offer.marketCode, settings);
        const plan = buildPaymentPlan(offer, localizer.roundingIncrement);
        const usuryStatus = getUsuryStatus(offer, plan, marketRules[offer.marketCode].usuryCapAE);
        return { offer, plan, localizer, usuryStatus };
      }),
    [languageLocalizer, marketRules, settings, simulations],
  );
}
