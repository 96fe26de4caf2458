export function PaymentsScreen(): never {
  throw new Error('PaymentsScreen is not implemented');
}
