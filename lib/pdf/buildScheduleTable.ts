import { html, type Markup } from './html';
import { TABLE_ROW_HEIGHT_PX, TABLE_TITLE_HEIGHT_PX } from './pageLayout';
import type { MarkupBlock, PdfTable } from './paginateTables';
import {
  describeLoanYear,
  listUsedMarkers,
  type RowMarker,
  type YearTable,
} from '../descriptions/describeSchedule';
import { joinDetails, joinPhrases } from '../i18n/joinTexts';
import type { MarketLocalizer } from '../i18n/marketLocalizer';
import { sumBy } from '../loan/arithmetic';
import { listLoanYears, MONEY_COLUMNS } from '../loan/planBreakdown';
import type { OfferAnalysis } from '../simulation/analyzeOffer';

const MARKER_SYMBOLS: Record<RowMarker, string> = { rateChange: '*', extra: '+' };
/** The characters of amounts that fit across the page at the regular font size. */
const MAX_REGULAR_ROW_LENGTH = 92;

function renderCells(cells: readonly string[]): Markup[] {
  return cells.map((cell) => html`<td>${cell}</td>`);
}

function buildYearBlock({ lines, totalLabel, totalCells }: YearTable): MarkupBlock {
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

function buildScheduleHeader(legend: string, { getText }: MarketLocalizer): MarkupBlock {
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

/** Sums the length of the longest cell of each amount column. */
function getRowLength(years: readonly YearTable[]): number {
  const rows = years.flatMap(({ lines, totalCells }) => [
    totalCells,
    ...lines.map((line) => line.cells),
  ]);
  return sumBy([...MONEY_COLUMNS.keys()], (index) =>
    Math.max(...rows.map((cells) => cells[index].length)),
  );
}

export function buildScheduleTable(
  { offer, plan }: OfferAnalysis,
  localizer: MarketLocalizer,
): PdfTable {
  const { getText, formatExactMoney } = localizer;
  const years = listLoanYears(plan.rows).map((year) =>
    describeLoanYear(year, offer.rateChanges, localizer),
  );
  const lines = years.flatMap((year) => year.lines);
  const legend = joinDetails(
    plan.totalUpfrontFees > 0 &&
      `${getText('table.upfrontFees')}: ${formatExactMoney(plan.totalUpfrontFees)}`,
    ...listUsedMarkers(lines).map(
      (marker) => `${MARKER_SYMBOLS[marker]} ${getText(`table.${marker}`)}`,
    ),
    getText('table.amountsIn', { currency: offer.currency }),
  );
  return {
    className: getRowLength(years) > MAX_REGULAR_ROW_LENGTH ? 'schedule compact' : 'schedule',
    header: buildScheduleHeader(legend, localizer),
    rowGroups: years.map(buildYearBlock),
  };
}
