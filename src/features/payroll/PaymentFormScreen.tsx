export function PaymentFormScreen(): never {
  throw new Error('PaymentFormScreen is not implemented');
}
