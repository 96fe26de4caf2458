export function PayRulesFormScreen(): never {
  throw new Error('PayRulesFormScreen is not implemented');
}
