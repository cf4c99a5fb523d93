import { buildEventTable } from './buildEventTable';
import { buildOverview } from './buildOverview';
import { buildScheduleTable } from './buildScheduleTable';
import { html, type Markup } from './html';
import { paginateTables } from './paginateTables';
import { STYLESHEET } from './stylesheet';
import { listCapNotices } from '../descriptions/capNotices';
import {
  createIgnoredEventsNotice,
  createSavingsNotice,
} from '../descriptions/extraPaymentNotices';
import type { Notice } from '../descriptions/notice';
import type { MarketLocalizer } from '../i18n/marketLocalizer';
import { EVENT_LIST_NAMES } from '../loan/loanEvents';
import type { IsoDate } from '../loan/types';
import { isCapOutdated, type MarketRule } from '../market/marketRules';
import type { OfferAnalysis } from '../simulation/analyzeOffer';

type PlanDocument = Readonly<{
  analysis: OfferAnalysis;
  /** The current rule of the offer's own market. */
  marketRule: MarketRule;
  today: IsoDate;
  localizer: MarketLocalizer;
}>;

function listNotices({ analysis, marketRule, today, localizer }: PlanDocument): Notice[] {
  const date = localizer.formatDate(marketRule.capEffectiveDate);
  const outdatedNotice: Notice = {
    tone: 'warning',
    title: localizer.getText('usury.outdatedInPdf', { date }),
  };
  const notices = [
    ...listCapNotices(analysis, marketRule, localizer),
    isCapOutdated(marketRule, today) ? outdatedNotice : null,
    createIgnoredEventsNotice(analysis, localizer),
    createSavingsNotice(analysis, localizer),
  ];
  return notices.filter((notice) => notice !== null);
}

function renderFooter(
  { analysis, today, localizer }: PlanDocument,
  page: number,
  pageCount: number,
): Markup {
  const { getText, formatDate } = localizer;
  return html`<footer>
    <p class="spread">
      <b>${analysis.offer.name}</b> <span>${getText('pdf.page', { page, pageCount })}</span>
    </p>
    <p>${getText('pdf.disclaimer', { date: formatDate(today) })}</p>
  </footer>`;
}

/** Returns the payment plan as a self-contained HTML document with one section for each page. */
export function buildPlanHtml(planDocument: PlanDocument): string {
  const { analysis, localizer } = planDocument;
  const overview = buildOverview(analysis, listNotices(planDocument), localizer);
  const eventTables = EVENT_LIST_NAMES.map((listName) =>
    buildEventTable(analysis.offer, listName, localizer),
  );
  const pages = paginateTables(
    [...eventTables, buildScheduleTable(analysis, localizer)],
    overview.heightPx,
  );
  const sections = pages.map(
    (tables, index) =>
      html`<section>
        <main>${index === 0 ? overview.content : null} ${tables}</main>
        ${renderFooter(planDocument, index + 1, pages.length)}
      </section>`,
  );

  return html`<!doctype html>
    <html lang="${localizer.language}">
      <head>
        <meta charset="utf-8" />
        <title>${analysis.offer.name}</title>
        ${STYLESHEET}
      </head>
      <body>
        ${sections}
      </body>
    </html>`.markup;
}
