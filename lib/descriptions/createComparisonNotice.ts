import type { ComparisonColumn } from './describeComparison';
import type { Notice } from './notice';
import { joinPhrases } from '../i18n/joinTexts';
import type { MarketLocalizer } from '../i18n/marketLocalizer';
import { summarizeComparison, type ComparisonSummary } from '../simulation/comparison';

function describeRanking(
  summary: ComparisonSummary,
  { getText, formatMoney }: MarketLocalizer,
): string {
  if (summary.kind === 'LOWEST_APR') return getText(`compare.reasons.${summary.reason}`);
  return joinPhrases(
    summary.savings > 0 && getText('compare.savings', { amount: formatMoney(summary.savings) }),
    summary.kind === 'SPLIT' &&
      getText('compare.otherLowestApr', { name: summary.lowestAprOffer.name }),
  );
}

export function createComparisonNotice(columns: readonly ComparisonColumn[]): Notice {
  const { localizer } = columns[0];
  const { getText } = localizer;
  const summary = summarizeComparison(columns);
  if (summary === null)
    return {
      tone: 'neutral',
      title: getText('compare.tie'),
      message: getText('compare.tieDetail'),
    };

  const isAboveCap = columns.some(
    ({ offer, usuryStatus }) => offer === summary.bestOffer && usuryStatus === 'RATE_ABOVE_CAP',
  );
  return {
    tone: isAboveCap ? 'warning' : 'positive',
    title: getText(`compare.titles.${summary.kind}`, { name: summary.bestOffer.name }),
    message: joinPhrases(
      describeRanking(summary, localizer),
      isAboveCap && getText('compare.aboveCap', { name: summary.bestOffer.name }),
    ),
  };
}
