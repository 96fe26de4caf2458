/** The characters that a locale prints in `1,234.5`. */
export type NumberSeparators = { group: string; decimal: string };
