import type { Notice } from './notice';
import { joinPhrases } from '../i18n/joinTexts';
import type { Localizer } from '../i18n/localizer';
import { convertCap, findRateAboveCap } from '../loan/rateCap';
import type { Rate, RateChange, RateType } from '../loan/types';
import type { MarketRule } from '../market/marketRules';
import type { OfferAnalysis } from '../simulation/analyzeOffer';
import { getUsuryStatus, isColombianMortgage } from '../simulation/usuryStatus';

function describeCap(rule: MarketRule, rateType: RateType, localizer: Localizer): string {
  return localizer.getText(`markets.${rule.code}.capStatement`, {
    cap: localizer.formatRate(convertCap(rule.usuryCapAE, rateType)),
    date: localizer.formatDate(rule.capEffectiveDate),
  });
}

/** Gives the cap in the type of `rate`, and names `rate` when it is a rate change. */
export function createUsuryNotice(
  rule: MarketRule,
  rate: Rate | RateChange,
  localizer: Localizer,
): Notice {
  return {
    tone: 'danger',
    title: localizer.getText('usury.rateAboveCap'),
    message: joinPhrases(
      'fromMonth' in rate &&
        localizer.getText('usury.changedRate', {
          month: rate.fromMonth,
          rate: localizer.formatRate(rate),
        }),
      describeCap(rule, rate.rateType, localizer),
    ),
  };
}

export function listCapNotices(
  { offer, plan }: OfferAnalysis,
  rule: MarketRule,
  localizer: Localizer,
): Notice[] {
  const { getText } = localizer;
  const rateAboveCap = findRateAboveCap(offer, plan.finalTerm, rule.usuryCapAE);
  if (rateAboveCap) return [createUsuryNotice(rule, rateAboveCap, localizer)];

  const notices: Notice[] = [];
  if (getUsuryStatus(offer, plan, rule.usuryCapAE) === 'COST_ABOVE_CAP') {
    notices.push({
      tone: 'warning',
      title: getText('usury.costAboveCap'),
      message: joinPhrases(
        describeCap(rule, offer.rateType, localizer),
        getText('usury.costAboveCapDetail'),
      ),
    });
  }
  if (isColombianMortgage(offer)) {
    notices.push({
      tone: 'neutral',
      title: getText('usury.statuses.HOUSING_CAP_UNCHECKED'),
      message: getText('usury.housingDetail'),
    });
  }
  return notices;
}
