import { createI18n, type GetText } from './catalogue';
import { createDateFormatter, type DateFormatter } from './dateFormatter';
import type { Language } from './language';
import { createNumberFormatter, type NumberFormatter } from './numberFormatter';

/** Texts, numbers and dates in one language. It needs no Intl, which Hermes has only in part. */
export type Localizer = NumberFormatter &
  DateFormatter &
  Readonly<{ language: Language; getText: GetText }>;

function createLocalizer(language: Language): Localizer {
  const i18n = createI18n(language);
  const getText: GetText = (key, parameters) => i18n.translate(key, parameters);
  return {
    language,
    getText,
    ...createNumberFormatter(i18n, getText),
    ...createDateFormatter(getText),
  };
}

export const LOCALIZERS: Record<Language, Localizer> = {
  en: createLocalizer('en'),
  es: createLocalizer('es'),
};
