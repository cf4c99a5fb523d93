import { html, type Markup } from './html';
import { EVENT_ROW_HEIGHT_PX, TABLE_ROW_HEIGHT_PX, TABLE_TITLE_HEIGHT_PX } from './pageLayout';
import type { Block, Table } from './paginateTables';
import { describeEvent } from '../descriptions/describeEvent';
import {
  describeLoanYear,
  listUsedMarkers,
  type RowMarker,
  type YearTable,
} from '../descriptions/describeSchedule';
import { joinDetails, joinPhrases } from '../i18n/joinTexts';
import type { MarketLocalizer } from '../i18n/marketLocalizer';
import type { EventListName } from '../loan/loanEvents';
import { listLoanYears, MONEY_COLUMNS } from '../loan/planBreakdown';
import type { OfferAnalysis } from '../simulation/analyzeOffer';
import type { Offer } from '../simulation/simulation';

const MARKER_SYMBOLS: Record<RowMarker, string> = { rateChange: '*', extra: '+' };
/** Seven longer amounts do not fit across the page at the regular font size. */
const MAX_REGULAR_CELL_LENGTH = 13;

export function buildEventTable(
  offer: Offer,
  listName: EventListName,
  localizer: MarketLocalizer,
): Table {
  const rowGroups = offer[listName].map((event) => {
    const { title, detail } = describeEvent(event, localizer);
    const content = html`<tr>
      <td><b>${title}</b></td>
      <td>${detail}</td>
    </tr>`;
    return { content, heightPx: EVENT_ROW_HEIGHT_PX };
  });
  const caption = html`<caption>
    ${localizer.getText(`form.${listName}.title`)}
  </caption>`;
  return {
    className: 'events',
    header: { content: caption, heightPx: TABLE_TITLE_HEIGHT_PX },
    rowGroups,
  };
}

function renderCells(cells: readonly string[]): Markup[] {
  return cells.map((cell) => html`<td>${cell}</td>`);
}

function buildYearBlock({ lines, totalLabel, totalCells }: YearTable): Block {
  const rows = lines.map(({ period, date, markers, cells }) => {
    const periodText = joinPhrases(
      String(period),
      ...markers.map((marker) => MARKER_SYMBOLS[marker]),
    );
    return html`<tr>
      <td class="label">${periodText}</td>
      <td class="label">${date}</td>
      ${renderCells(cells)}
    </tr>`;
  });
  return {
    content: html`${rows}
      <tr class="total">
        <td class="label" colspan="2">${totalLabel}</td>
        ${renderCells(totalCells)}
      </tr>`,
    heightPx: (lines.length + 1) * TABLE_ROW_HEIGHT_PX,
  };
}

function buildScheduleHeader(legend: string, { getText }: MarketLocalizer): Block {
  const content = html`
    <caption>
      ${getText('pdf.title')}
      <small class="muted">${legend}</small>
    </caption>
    <thead>
      <tr>
        <th class="label">${getText('table.period')}</th>
        <th class="label">${getText('table.date')}</th>
        ${MONEY_COLUMNS.map((column) => html`<th>${getText(`table.${column}`)}</th>`)}
      </tr>
    </thead>
  `;
  return { content, heightPx: TABLE_TITLE_HEIGHT_PX + TABLE_ROW_HEIGHT_PX };
}

export function buildScheduleTable(
  { offer, plan }: OfferAnalysis,
  localizer: MarketLocalizer,
): Table {
  const { getText, formatExactMoney } = localizer;
  const years = listLoanYears(plan.rows).map((year) =>
    describeLoanYear(year, offer.rateChanges, localizer),
  );
  const lines = years.flatMap((year) => year.lines);
  const cells = [
    ...lines.flatMap((line) => line.cells),
    ...years.flatMap((year) => year.totalCells),
  ];
  const isCompact = cells.some((cell) => cell.length > MAX_REGULAR_CELL_LENGTH);
  const legend = joinDetails(
    plan.totalUpfrontFees > 0 &&
      `${getText('table.upfrontFees')}: ${formatExactMoney(plan.totalUpfrontFees)}`,
    ...listUsedMarkers(lines).map(
      (marker) => `${MARKER_SYMBOLS[marker]} ${getText(`table.${marker}`)}`,
    ),
    getText('table.amountsIn', { currency: offer.currency }),
  );
  return {
    className: isCompact ? 'schedule compact' : 'schedule',
    header: buildScheduleHeader(legend, localizer),
    rowGroups: years.map(buildYearBlock),
  };
}
