import type { FieldError } from '../form/fieldResult';
import type { MarketLocalizer } from '../i18n/marketLocalizer';
import { MAX_AMOUNT_MINOR_UNITS, MAX_RATE_AE } from '../loan/limits';
import { convertCap } from '../loan/rateCap';
import { MAX_NAME_LENGTH } from '../simulation/simulation';

export function describeFieldError(
  error: FieldError | undefined,
  localizer: MarketLocalizer,
): string | undefined {
  if (error === undefined) return undefined;

  const rateType = 'rateType' in error ? error.rateType : 'AE';
  return localizer.getText(`errors.${error.errorCode}`, {
    ...error,
    maxAmount: localizer.formatMoney(MAX_AMOUNT_MINOR_UNITS),
    maxRate: localizer.formatRate(convertCap(MAX_RATE_AE, rateType)),
    maxNameLength: MAX_NAME_LENGTH,
  });
}
