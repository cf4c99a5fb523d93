import { joinDetails } from '../i18n/joinTexts';
import type { Localizer } from '../i18n/localizer';
import { convertRate } from '../loan/rates';
import type { Rate, RateType } from '../loan/types';

function describeEquivalent(
  rate: Rate,
  { getText, formatPercent, formatPrecisePercent }: Localizer,
): string {
  return rate.rateType === 'AE'
    ? getText('form.monthlyEquivalent', { percent: formatPrecisePercent(convertRate(rate, 'MN')) })
    : getText('form.annualEquivalent', { percent: formatPercent(convertRate(rate, 'AE')) });
}

/** Spells out a rate type, followed by the equivalent of `rateValue` or, without one, its meaning. */
export function describeRate(
  rateType: RateType,
  rateValue: number | null,
  localizer: Localizer,
): string {
  const { getText } = localizer;
  const detail =
    rateValue === null
      ? getText(`rateTypes.${rateType}.description`)
      : describeEquivalent({ rateType, rateValue }, localizer);
  return joinDetails(getText(`rateTypes.${rateType}.name`), detail);
}
