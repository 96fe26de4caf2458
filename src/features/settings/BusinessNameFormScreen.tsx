export function BusinessNameFormScreen(): never {
  throw new Error('BusinessNameFormScreen is not implemented');
}
