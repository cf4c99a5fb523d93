// Money is in minor units: 100 to the peso and 100 to the dollar.

export const CURRENCIES = ['COP', 'USD'] as const;
export type Currency = (typeof CURRENCIES)[number];

/** Annual Effective, Monthly Nominal and Annual Nominal. */
export const RATE_TYPES = ['AE', 'MN', 'AN'] as const;
export type RateType = (typeof RATE_TYPES)[number];

export const AMORTIZATION_SYSTEMS = ['FRENCH', 'CONSTANT_PRINCIPAL'] as const;
export type AmortizationSystem = (typeof AMORTIZATION_SYSTEMS)[number];

export const FEE_KINDS = [
  'FIXED_MONTHLY',
  'PCT_BALANCE',
  'PCT_INTEREST',
  'ONE_TIME',
  'ONE_TIME_PCT',
] as const;
export type FeeKind = (typeof FEE_KINDS)[number];

export const EXTRA_PAYMENT_MODES = ['SHORTEN_TERM', 'LOWER_INSTALLMENT'] as const;
export type ExtraPaymentMode = (typeof EXTRA_PAYMENT_MODES)[number];

/** A calendar date without a time zone, as YYYY-MM-DD. */
export type IsoDate = string;

export type Rate = Readonly<{
  rateType: RateType;
  /** In percent: 24 for 24 %. */
  rateValue: number;
}>;

export type RateChange = Rate & Readonly<{ id: string; fromMonth: number }>;

export type Fee = Readonly<{
  id: string;
  kind: FeeKind;
  label: string;
  /** An amount for FIXED_MONTHLY and ONE_TIME; a percentage for the other kinds. */
  value: number;
  /** 0 is the disbursement, and is valid for one-time kinds only. */
  fromMonth: number;
  /** Inclusive; null means the last row. One-time kinds ignore it. */
  toMonth: number | null;
  /** The lower bound of a ONE_TIME_PCT charge. */
  minimumAmount: number | null;
  /** For a month-0 fee: true adds it to the balance, false withholds it from the amount. */
  isFinanced: boolean;
}>;

export type ExtraPayment = Readonly<{
  id: string;
  month: number;
  amount: number;
  mode: ExtraPaymentMode;
  /** Null for a payment that does not recur. */
  intervalMonths: number | null;
  /** Inclusive end of the recurrence; null means the last row. */
  toMonth: number | null;
}>;

export type LoanEvents = Readonly<{
  fees: readonly Fee[];
  rateChanges: readonly RateChange[];
  extraPayments: readonly ExtraPayment[];
}>;

export type LoanTerms = Rate &
  LoanEvents &
  Readonly<{
    currency: Currency;
    amount: number;
    /** The disbursement date. Row k is due k months later. */
    startDate: IsoDate;
    termMonths: number;
    amortizationSystem: AmortizationSystem;
  }>;

export type ScheduleRow = Readonly<{
  period: number;
  date: IsoDate;
  openingBalance: number;
  interest: number;
  principal: number;
  fees: number;
  extra: number;
  /** Principal plus interest; excludes fees and extra. */
  installment: number;
  closingBalance: number;
}>;

export type Summary = Readonly<{
  /** The installment of the first row. */
  installment: number;
  totalPaid: number;
  totalInterest: number;
  totalFees: number;
  /** Null when the cash flows have no internal rate of return. */
  aprPercent: number | null;
  finalTerm: number;
  exceedsCap: boolean;
}>;
