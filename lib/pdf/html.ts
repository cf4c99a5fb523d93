/** Markup that is safe to emit. Only the `html` tag creates it. */
export type Markup = Readonly<{ markup: string }>;

type Interpolation = string | number | null | undefined | Markup | readonly Markup[];

function escapeText(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderInterpolation(value: Interpolation): string {
  if (value === null || typeof value !== 'object') return escapeText(String(value ?? ''));
  return 'markup' in value ? value.markup : value.map(renderInterpolation).join('');
}

/** A template tag that escapes every interpolated string, so that users' text stays text. */
export function html(literals: TemplateStringsArray, ...values: Interpolation[]): Markup {
  return {
    markup: literals.map((literal, index) => literal + renderInterpolation(values[index])).join(''),
  };
}
