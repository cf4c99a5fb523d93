import { describeEvent } from './describeEvent';
import type { Notice } from './notice';
import { joinPhrases } from '../i18n/joinTexts';
import type { MarketLocalizer } from '../i18n/marketLocalizer';
import { MONTHS_PER_YEAR } from '../loan/calendar';
import { listEventsAfter } from '../loan/loanEvents';
import type { OfferAnalysis } from '../simulation/analyzeOffer';

const MAX_LISTED_EVENT_COUNT = 3;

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
    .map(({ phrase, detail }) => `${phrase} (${detail})`);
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
