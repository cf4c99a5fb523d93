// Prints the plan's HTML with Chromium, the engine of Android's WebView, into artifacts/pdf/.

import { expect, test } from '@playwright/test';

import { buildExtraPayment, buildFee, buildOffer, buildRateChange } from '../../dev/builders';
import { LOCALIZERS } from '../../lib/i18n/localizer';
import { createMarketLocalizer } from '../../lib/i18n/marketLocalizer';
import { FEE_KINDS } from '../../lib/loan/types';
import { BUNDLED_MARKET_RULES } from '../../lib/market/marketRules';
import { buildPlanHtml } from '../../lib/pdf/buildPlanHtml';
import { PAGE_BODY_HEIGHT_PX } from '../../lib/pdf/pageLayout';
import { analyzeOffer } from '../../lib/simulation/analyzeOffer';
import type { Offer } from '../../lib/simulation/simulation';
import {
  buildMortgageFields,
  LARGEST_OFFER,
  LONGEST_NAME,
  MOST_EVENTS_OFFER,
} from '../fixtures/extremeOffers';

/** Letter, less the margins, in CSS px. */
const PRINTABLE_AREA = { width: 720, height: 960 };

const PLANS: { name: string; rowCount: number; decimals: 0 | 2; offer: Partial<Offer> }[] = [
  {
    name: '1-month',
    rowCount: 1,
    decimals: 0,
    offer: { name: '<b>Tom & Jerry</b>', product: 'SINGLE_CARD', rateValue: 0, termMonths: 1 },
  },
  { name: '12-months', rowCount: 12, decimals: 0, offer: { fees: [buildFee()] } },
  {
    name: '360-months',
    rowCount: 360,
    decimals: 0,
    offer: buildMortgageFields(9_000_000_000_00, 360),
  },
  { name: 'largest', rowCount: 360, decimals: 2, offer: LARGEST_OFFER },
  { name: 'most-events', rowCount: 360, decimals: 2, offer: MOST_EVENTS_OFFER },
  {
    name: 'every-notice',
    rowCount: 11,
    decimals: 2,
    offer: {
      ...buildMortgageFields(1e13, 24),
      name: LONGEST_NAME.toUpperCase(),
      fees: FEE_KINDS.map((kind) =>
        buildFee({
          kind,
          label: LONGEST_NAME,
          value: 10,
          fromMonth: kind === 'ONE_TIME_PCT' ? 0 : 1,
        }),
      ),
      rateChanges: [5, 20, 21, 22, 23].map((fromMonth) =>
        buildRateChange({ fromMonth, rateValue: 20 }),
      ),
      extraPayments: [buildExtraPayment({ month: 11, amount: 1e13 })],
    },
  },
];

test.use({ viewport: PRINTABLE_AREA, isMobile: false });

for (const language of ['en', 'es'] as const) {
  for (const { name, rowCount, decimals, offer } of PLANS) {
    test.describe(`${name} in ${language}`, () => {
      const localizer = createMarketLocalizer(LOCALIZERS[language], 'CO', {
        marketCode: 'CO',
        decimals,
      });
      const analysis = analyzeOffer(buildOffer(offer), localizer.roundingIncrement);
      const today = name === 'every-notice' ? '2027-03-15' : '2027-01-08';

      test.beforeEach(({ page }) =>
        page.setContent(
          buildPlanHtml({ analysis, localizer, today, marketRule: BUNDLED_MARKET_RULES.CO }),
        ),
      );

      test('has the name as text', async ({ page }) => {
        await expect(page.getByRole('heading', { level: 1 })).toHaveText(analysis.offer.name);
      });

      test('has every row', async ({ page }) => {
        await expect(page.locator('.schedule tbody tr:not(.total)')).toHaveCount(rowCount);
      });

      test('fits the width and the height of each page', async ({ page }) => {
        const sizes = await page
          .locator('main')
          .evaluateAll((elements) =>
            elements.map((main) => `${main.scrollWidth} × ${main.scrollHeight}`),
          );

        expect([...new Set(sizes)]).toEqual([`${PRINTABLE_AREA.width} × ${PAGE_BODY_HEIGHT_PX}`]);
      });

      test('prints one sheet for each numbered page', async ({ page }) => {
        const pdf = await page.pdf({
          path: `artifacts/pdf/${name}-${language}.pdf`,
          preferCSSPageSize: true,
        });

        expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(
          await page.locator('section').count(),
        );
      });
    });
  }
}
