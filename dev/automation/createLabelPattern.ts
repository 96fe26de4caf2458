/** A string matches a whole accessibility label, or the part before a comma: "Workers, 12 active". */
export function createLabelPattern(label: string | RegExp): RegExp {
  return typeof label === 'string'
    ? new RegExp(`^${label.replace(/[^\p{L}\p{N} '"]/gu, '\\$&')}(,|$)`)
    : label;
}
