/** Issues that any form field can have. The limits of a number are scaled by `10^decimals`. */
export type FieldIssue =
  | { code: 'required' }
  | { code: 'textTooLong'; maxLength: number }
  | { code: 'notANumber' }
  | { code: 'negativeNumber' }
  | { code: 'zeroNumber' }
  | { code: 'ambiguousNumber'; integerDigits: string; trailingDigits: string }
  | { code: 'tooManyDecimals'; decimals: number }
  | { code: 'numberTooSmall'; minimum: number; decimals: number }
  | { code: 'numberTooLarge'; maximum: number; decimals: number };
