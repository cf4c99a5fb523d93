import { I18n } from 'i18n-js';

import { en } from './en';
import { es } from './es';
import type { Language } from './language';

/** The shape of every language's texts: a missing translation fails the type check. */
export type Catalogue = typeof en;

type PluralText = { one: string; other: string };

/** The dotted path of every text in `Node`, such as 'form.fees.add'. */
type TextPath<Node> = {
  [Key in keyof Node & (string | number)]: Node[Key] extends string | PluralText
    ? `${Key}`
    : `${Key}.${TextPath<Node[Key]>}`;
}[keyof Node & (string | number)];

export type TextKey = TextPath<Catalogue>;

/** `parameters.count` selects the form of a plural text. */
export type GetText = (key: TextKey, parameters?: Record<string, string | number>) => string;

const PLACEHOLDER = /%\{(\w+)\}/g;

export function createI18n(language: Language): I18n {
  const i18n = new I18n({ en, es }, { locale: language });
  // The default interpolation rescans inserted values, and would expand a "%{…}" in a user's name.
  i18n.interpolate = (_, text, parameters) =>
    text.replace(PLACEHOLDER, (placeholder, name: string) => parameters[name] ?? placeholder);
  return i18n;
}
