/** Joins the parts of a caption with a middle dot, leaving out the empty ones. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
