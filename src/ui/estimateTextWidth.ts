import { TYPOGRAPHY } from './theme';

// Glyph widths of Inter SemiBold in em: upper bounds for tabular figures, means for letters.
const GLYPH_WIDTHS: readonly [RegExp, number][] = [
  [/[\d−]/, 0.66],
  [/[\s.,'’ijlI]/, 0.3],
  [/[frt]/, 0.4],
  [/[mwMWжмфшщыю½]/, 0.92],
  [/\p{Lu}/u, 0.72],
];
const DEFAULT_GLYPH_WIDTH = 0.61;

function getGlyphWidth(glyph: string): number {
  return GLYPH_WIDTHS.find(([pattern]) => pattern.test(glyph))?.[1] ?? DEFAULT_GLYPH_WIDTH;
}

/** Returns the width of the widest of `texts` at the default text size, without mounting them. */
export function estimateTextWidth(
  texts: readonly string[],
  variant: keyof typeof TYPOGRAPHY,
): number {
  const widths = texts.map((text) =>
    [...text].reduce((width, glyph) => width + getGlyphWidth(glyph), 0),
  );
  return Math.max(0, ...widths) * TYPOGRAPHY[variant].fontSize;
}
