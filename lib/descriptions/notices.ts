import { describeEvent } from './describeEvent';
import { joinPhrases } from '../i18n/joinTexts';
import type { Localizer } from '../i18n/localizer';
import type { MarketLocalizer } from '../i18n/marketLocalizer';
import { MONTHS_PER_YEAR } from '../loan/calendar';
import { listEventsAfter } from '../loan/loanEvents';
import { convertCap } from '../loan/rateCap';
import type { IsoDate, RateType } from '../loan/types';
import { isCapOutdated, type MarketRule } from '../market/marketRules';
import type { OfferAnalysis } from '../simulation/analyzeOffer';
import { findRateAboveCap, getUsuryStatus, isColombianMortgage } from '../simulation/usuryStatus';

const MAX_LISTED_EVENT_COUNT = 3;

export type Notice = Readonly<{
  tone: 'danger' | 'warning' | 'positive' | 'neutral';
  title: string;
  message?: string;
}>;

function describeCap(rule: MarketRule, rateType: RateType, localizer: Localizer): string {
  return localizer.getText(`markets.${rule.code}.capStatement`, {
    cap: localizer.formatRate(convertCap(rule.usuryCapAE, rateType)),
    date: localizer.formatDate(rule.capEffectiveDate),
  });
}

/** `rateType` is the one that the user entered; the notice gives the cap in it. */
export function createUsuryNotice(
  rule: MarketRule,
  rateType: RateType,
  localizer: Localizer,
): Notice {
  return {
    tone: 'danger',
    title: localizer.getText('usury.rateAboveCap'),
    message: describeCap(rule, rateType, localizer),
  };
}

export function listCapNotices(
  { offer, plan }: OfferAnalysis,
  rule: MarketRule,
  localizer: Localizer,
): Notice[] {
  const { getText } = localizer;
  const rateAboveCap = findRateAboveCap(offer, plan.finalTerm, rule.usuryCapAE);
  if (rateAboveCap) return [createUsuryNotice(rule, rateAboveCap.rateType, localizer)];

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

export function createOutdatedCapNotice(
  rule: MarketRule,
  today: IsoDate,
  { getText }: Localizer,
): Notice | null {
  return isCapOutdated(rule, today) ? { tone: 'warning', title: getText('usury.outdated') } : null;
}

/** Names the events that start after an early payoff, and so have no effect. */
export function createIgnoredEventsNotice(
  { offer, plan }: OfferAnalysis,
  localizer: MarketLocalizer,
): Notice | null {
  const { getText } = localizer;
  const ignoredEvents = listEventsAfter(offer, plan.finalTerm);
  if (ignoredEvents.length === 0) return null;

  const listedEvents = ignoredEvents
    .slice(0, MAX_LISTED_EVENT_COUNT)
    .map((event) => describeEvent(event, localizer))
    .map(({ title, detail }) => `${title} (${detail})`);
  const unlistedCount = ignoredEvents.length - listedEvents.length;
  const events = joinPhrases(
    listedEvents.join('; '),
    unlistedCount > 0 && getText('events.more', { count: unlistedCount }),
  );
  return {
    tone: 'neutral',
    title: getText('result.paidOff', { month: plan.finalTerm }),
    message: getText('result.ignoredEvents', { events }),
  };
}

export function createSavingsNotice(
  { plan, planWithoutExtras }: OfferAnalysis,
  { getText, formatMoney, formatDuration }: MarketLocalizer,
): Notice | null {
  if (planWithoutExtras === null) return null;

  const savedAmount = planWithoutExtras.totalPaid - plan.totalPaid;
  const savedMonths = planWithoutExtras.finalTerm - plan.finalTerm;
  return {
    tone: 'positive',
    title:
      savedAmount > 0
        ? getText('result.savings', { amount: formatMoney(savedAmount) })
        : getText('result.noSavings'),
    message: joinPhrases(
      savedMonths > 0 && getText('result.finishSooner', { duration: formatDuration(savedMonths) }),
      savedMonths >= MONTHS_PER_YEAR && getText('result.fewerInstallments', { count: savedMonths }),
    ),
  };
}
