export const MAX_AMOUNT_MINOR_UNITS = 1e13;
export const MAX_RATE_AE = 200;
export const MAX_TERM_MONTHS = 360;
export const MAX_FEE_PERCENT = 100;
export const MAX_FEE_COUNT = 20;
export const MAX_EXTRA_PAYMENT_COUNT = 360;
