import type { Localizer } from '../i18n/localizer';
import { MAX_DISPLAYED_PERCENT } from '../i18n/numberFormatter';
import { convertRate, roundRatePercent } from '../loan/rates';
import type { OfferAnalysis } from '../simulation/analyzeOffer';

/** Relates the real APR to the figure that the lender quotes; null when there is nothing to add. */
export function describeApr(
  { offer, plan, nominalAprPercent }: OfferAnalysis,
  localizer: Localizer,
): string | null {
  const { getText, formatNumber, formatPercent, formatRate } = localizer;
  if (plan.aprPercent === null) return getText('figures.aprNotComputed');

  if (nominalAprPercent !== null) {
    const textKey = plan.totalFees > 0 ? 'result.nominalAprWithFees' : 'result.nominalApr';
    return getText(textKey, { percent: formatPercent(nominalAprPercent) });
  }

  const hasOneRate = offer.product !== 'SINGLE_CARD' && offer.rateChanges.length === 0;
  if (!hasOneRate || plan.totalFees === 0 || plan.aprPercent > MAX_DISPLAYED_PERCENT) return null;

  const rateValue = roundRatePercent(convertRate(offer, 'AE'));
  return getText('result.feePoints', {
    rate: formatRate({ rateType: 'AE', rateValue }),
    points: formatNumber(plan.aprPercent - rateValue, 2),
  });
}
