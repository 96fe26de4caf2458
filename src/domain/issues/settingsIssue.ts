export type SettingsIssue =
  | { code: 'noWorkdays' }
  | { code: 'confirmationWordMismatch'; confirmationWord: string }
  | { code: 'currencyDecimalsLocked' }
  /** `name` is the worker or work type whose rate or price cannot keep its value. */
  | { code: 'priceLosesDecimals'; name: string }
  | { code: 'priceTooLargeForDecimals'; name: string };
