import { z } from 'zod';

import { isPercentKind } from '../loan/fees';
import {
  MAX_AMOUNT_MINOR_UNITS,
  MAX_EXTRA_PAYMENT_COUNT,
  MAX_FEE_COUNT,
  MAX_FEE_PERCENT,
  MAX_RATE_AE,
  MAX_TERM_MONTHS,
} from '../loan/limits';
import { isRateAboveCap } from '../loan/rateCap';
import {
  AMORTIZATION_SYSTEMS,
  CURRENCIES,
  EXTRA_PAYMENT_MODES,
  FEE_KINDS,
  RATE_TYPES,
  type Rate,
} from '../loan/types';
import { MARKET_CODES } from '../market/markets';
import { DEFAULT_SETTINGS, LANGUAGE_SETTINGS, THEME_SETTINGS } from '../settings/settings';
import { PRODUCTS } from '../simulation/products';
import { MAX_NAME_LENGTH, type Simulation } from '../simulation/simulation';

const amountSchema = z.number().int().min(0).max(MAX_AMOUNT_MINOR_UNITS);
const monthSchema = z.number().int().min(1).max(MAX_TERM_MONTHS);
const rateSchema = z.object({ rateType: z.enum(RATE_TYPES), rateValue: z.number().min(0) });

function isRateWithinLimit(rate: Rate): boolean {
  return !isRateAboveCap(rate, MAX_RATE_AE);
}

const feeSchema = z
  .object({
    id: z.string(),
    kind: z.enum(FEE_KINDS),
    label: z.string().max(MAX_NAME_LENGTH),
    value: z.number().min(0).max(MAX_AMOUNT_MINOR_UNITS),
    fromMonth: z.number().int().min(0).max(MAX_TERM_MONTHS),
    toMonth: monthSchema.nullable(),
    minimumAmount: amountSchema.nullable(),
    isFinanced: z.boolean(),
  })
  .refine((fee) => !isPercentKind(fee.kind) || fee.value <= MAX_FEE_PERCENT);

const rateChangeSchema = rateSchema
  .extend({ id: z.string(), fromMonth: monthSchema })
  .refine(isRateWithinLimit);

const extraPaymentSchema = z.object({
  id: z.string(),
  month: monthSchema,
  amount: amountSchema,
  mode: z.enum(EXTRA_PAYMENT_MODES),
  intervalMonths: monthSchema.nullable(),
  toMonth: monthSchema.nullable(),
});

const summarySchema = z.object({
  installment: z.number().finite(),
  totalPaid: z.number().finite(),
  totalInterest: z.number().finite(),
  totalFees: z.number().finite(),
  aprPercent: z.number().finite().nullable(),
  finalTerm: monthSchema,
  exceedsCap: z.boolean(),
});

export const simulationSchema: z.ZodType<Simulation> = rateSchema
  .extend({
    id: z.string().min(1),
    name: z.string().min(1).max(MAX_NAME_LENGTH),
    product: z.enum(PRODUCTS),
    marketCode: z.enum(MARKET_CODES),
    currency: z.enum(CURRENCIES),
    amount: amountSchema.positive(),
    propertyValue: amountSchema.nullable(),
    downPayment: amountSchema.nullable(),
    startDate: z.string().date(),
    termMonths: monthSchema,
    amortizationSystem: z.enum(AMORTIZATION_SYSTEMS),
    fees: z.array(feeSchema).max(MAX_FEE_COUNT),
    rateChanges: z.array(rateChangeSchema).max(MAX_TERM_MONTHS),
    extraPayments: z.array(extraPaymentSchema).max(MAX_EXTRA_PAYMENT_COUNT),
    createdAt: z.string().datetime(),
    updatedAt: z.string().datetime(),
    resultSummary: summarySchema,
  })
  .refine(isRateWithinLimit);

/** A missing or invalid setting reads as its default, and leaves the others intact. */
export const settingsSchema = z.object({
  language: z.enum(LANGUAGE_SETTINGS).catch(DEFAULT_SETTINGS.language),
  marketCode: z.enum(MARKET_CODES).catch(DEFAULT_SETTINGS.marketCode),
  decimals: z.union([z.literal(0), z.literal(2)]).catch(DEFAULT_SETTINGS.decimals),
  theme: z.enum(THEME_SETTINGS).catch(DEFAULT_SETTINGS.theme),
});
