import { isFieldError, type FormResult } from './fieldResult';
import { validateCap } from './fieldValidators';
import type { Localizer } from '../i18n/localizer';
import type { IsoDate } from '../loan/types';
import type { MarketRule } from '../market/marketRules';

type CapDraft = Readonly<{ capText: string; capEffectiveDate: IsoDate }>;

export function createDraftFromRule(rule: MarketRule, localizer: Localizer): CapDraft {
  return {
    capText: localizer.formatPercentInput(rule.usuryCapAE),
    capEffectiveDate: rule.capEffectiveDate,
  };
}

/** Only a changed value marks the rule as edited, which stops newer bundled caps replacing it. */
export function validateCapDraft(
  { capText, capEffectiveDate }: CapDraft,
  rule: MarketRule,
): FormResult<MarketRule, 'cap'> {
  const cap = validateCap(capText);
  if (isFieldError(cap)) return { value: null, errors: { cap } };

  const userEdited = rule.userEdited || cap.value !== rule.usuryCapAE;
  return { value: { ...rule, usuryCapAE: cap.value, capEffectiveDate, userEdited }, errors: {} };
}
