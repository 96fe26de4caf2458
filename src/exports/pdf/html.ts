/** Markup that is inserted as it is. A plain string is always escaped. */
export type Html = { source: string };

type HtmlValue = Html | readonly Html[] | string | false | null;

function serializeValue(value: HtmlValue | undefined): string {
  if (typeof value === 'string') {
    return value.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
  }
  const fragments = value ? [value].flat() : [];
  return fragments.map(({ source }) => source).join('');
}

/** A template tag that escapes interpolated strings, and omits `false` and `null`. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return {
    source: literals.map((literal, index) => literal + serializeValue(values[index])).join(''),
  };
}
