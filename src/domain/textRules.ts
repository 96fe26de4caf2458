import { normalizeOptionalText } from './text';
import { ValidationError } from './ValidationError';

/** Names, roles, codes and locations. */
export const MAX_NAME_LENGTH = 60;
/** Notes and reasons. */
export const MAX_NOTE_LENGTH = 200;

/** Returns the normalized `text`, or null if it is blank. Length counts code points, as SQLite does. */
export function parseOptionalText(
  text: string | null | undefined,
  maxLength: number,
): string | null {
  const value = normalizeOptionalText(text);
  if (value !== null && [...value].length > maxLength) {
    throw new ValidationError({ code: 'textTooLong', maxLength });
  }
  return value;
}

export function parseRequiredText(text: string, maxLength: number): string {
  const value = parseOptionalText(text, maxLength);
  if (value === null) {
    throw new ValidationError({ code: 'required' });
  }
  return value;
}
