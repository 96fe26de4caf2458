export function PayslipScreen(): never {
  throw new Error('PayslipScreen is not implemented');
}
