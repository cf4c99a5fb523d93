type OptionalText = string | false | null | undefined;

/** Joins the parts that are present with a middle dot: "Loan · $20,000". */
export function joinDetails(...parts: OptionalText[]): string {
  return parts.filter(Boolean).join('\u00a0· ');
}

/** Joins the parts that are present with commas, where a screen reader pauses. */
export function joinAccessibilityLabel(...parts: OptionalText[]): string {
  return parts.filter(Boolean).join(', ');
}

/** Joins the parts that are present with spaces. */
export function joinPhrases(...parts: OptionalText[]): string {
  return parts.filter(Boolean).join(' ');
}
