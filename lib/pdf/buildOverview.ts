import { estimateOverviewHeight } from './estimateOverviewHeight';
import { html, type Markup } from './html';
import type { MarkupBlock } from './paginateTables';
import { PALETTES } from '../../constants/theme';
import { describeApr } from '../descriptions/describeApr';
import { describeHeadline } from '../descriptions/describePayment';
import { listCostSegments, type CostSegment } from '../descriptions/listCostSegments';
import { listUpfrontFigures, type LabeledFigure } from '../descriptions/listUpfrontFigures';
import type { Notice } from '../descriptions/notice';
import { joinDetails } from '../i18n/joinTexts';
import type { MarketLocalizer } from '../i18n/marketLocalizer';
import type { OfferAnalysis } from '../simulation/analyzeOffer';

function renderFigure({ label, value }: LabeledFigure): Markup {
  return html`<p class="entry"><span class="muted">${label}</span> <b>${value}</b></p>`;
}

function renderNotice({ tone, title, message }: Notice): Markup {
  return html`<div class="notice ${tone}">
    <b>${title}</b>
    <p>${message}</p>
  </div>`;
}

function renderSummary(analysis: OfferAnalysis, localizer: MarketLocalizer): Markup {
  const { plan } = analysis;
  const { getText, formatMoney, formatAprWithUnit } = localizer;
  const headline = describeHeadline(analysis, localizer);
  const figures: LabeledFigure[] = [
    { label: getText('figures.totalInterest'), value: formatMoney(plan.totalInterest) },
    { label: getText('figures.totalFees'), value: formatMoney(plan.totalFees) },
    { label: getText('figures.totalPaid'), value: formatMoney(plan.totalPaid) },
    { label: getText('figures.realApr'), value: formatAprWithUnit(plan.aprPercent) },
  ];
  return html`<div class="columns summary">
    <div>
      <p class="muted">${headline.label}</p>
      <p class="headline">${headline.amount}</p>
      ${headline.notes.map((note) => html`<p>${note}</p>`)}
    </div>
    <div>
      ${figures.map(renderFigure)}
      <p>${describeApr(analysis, localizer)}</p>
    </div>
  </div>`;
}

function listTerms({ offer, plan }: OfferAnalysis, localizer: MarketLocalizer): LabeledFigure[] {
  const { getText, formatExactMoney, formatRate, formatDate } = localizer;
  const propertyTerms = [
    {
      label: getText('products.MORTGAGE.amountLabel'),
      value: formatExactMoney(offer.propertyValue ?? 0),
    },
    { label: getText('form.downPayment'), value: formatExactMoney(offer.downPayment ?? 0) },
  ];
  const repaymentTerms = [
    { label: getText('form.rate'), value: formatRate(offer) },
    {
      label: getText('form.term'),
      value: getText('formats.monthCount', { count: offer.termMonths }),
    },
    {
      label: getText('form.amortizationSystem'),
      value: getText(`amortizationSystems.${offer.amortizationSystem}.name`),
    },
  ];
  return [
    ...(offer.product === 'MORTGAGE' ? propertyTerms : []),
    { label: getText('figures.amount'), value: formatExactMoney(offer.amount) },
    ...listUpfrontFigures(plan, localizer),
    ...(offer.product === 'SINGLE_CARD' ? [] : repaymentTerms),
    { label: getText(`products.${offer.product}.dateLabel`), value: formatDate(offer.startDate) },
  ];
}

function renderCostSplit(segments: readonly CostSegment[]): Markup {
  const bars = segments.map(
    ({ color, value }) =>
      html`<span style="flex: ${value}; background: ${PALETTES.light[color]}"></span>`,
  );
  const entries = segments.map(
    ({ color, label, amountText, shareText }) =>
      html`<p class="entry">
        <span class="swatch" style="background: ${PALETTES.light[color]}"></span>
        <span class="muted">${label}</span> <b>${amountText}</b>
        <span class="muted share">${shareText}</span>
      </p>`,
  );
  return html`<div class="bar">${bars}</div>
    ${entries}`;
}

/** The top of page 1: name, summary, warnings, terms and cost split. */
export function buildOverview(
  analysis: OfferAnalysis,
  notices: readonly Notice[],
  localizer: MarketLocalizer,
): MarkupBlock {
  const { offer, plan } = analysis;
  const { getText } = localizer;
  const terms = listTerms(analysis, localizer);
  const segments = listCostSegments(plan, localizer);
  const subtitle = joinDetails(
    getText('pdf.title'),
    getText(`products.${offer.product}.title`),
    getText(`markets.${offer.marketCode}.name`),
    offer.currency,
  );

  const content = html`
    <p class="spread"><span class="muted">${subtitle}</span> <b>Cuotalia</b></p>
    <h1>${offer.name}</h1>
    ${renderSummary(analysis, localizer)} ${notices.map(renderNotice)}
    <div class="columns">
      <div>
        <h2>${getText('pdf.terms')}</h2>
        ${terms.map(renderFigure)}
      </div>
      <div>
        <h2>${getText('charts.costTitle')}</h2>
        ${renderCostSplit(segments)}
      </div>
    </div>
  `;
  return { content, heightPx: estimateOverviewHeight(notices, terms, segments) };
}
