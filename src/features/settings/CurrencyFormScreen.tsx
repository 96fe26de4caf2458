export function CurrencyFormScreen(): never {
  throw new Error('CurrencyFormScreen is not implemented');
}
