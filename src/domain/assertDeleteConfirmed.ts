import { getComparisonKey } from './text';
import { ValidationError } from './ValidationError';

const ENGLISH_CONFIRMATION_WORD = 'DELETE';

// Keyboards append a space or a period, and users copy the word with quotation marks.
function getWordKey(text: string): string {
  return getComparisonKey(text.replace(/\p{P}/gu, ' '));
}

/** `text` must be the translated `confirmationWord` or, in any language, the English one. */
export function assertDeleteConfirmed(text: string, confirmationWord: string): void {
  const acceptedKeys = [confirmationWord, ENGLISH_CONFIRMATION_WORD].map(getWordKey);
  if (!acceptedKeys.includes(getWordKey(text))) {
    throw new ValidationError({ code: 'confirmationWordMismatch', confirmationWord });
  }
}
