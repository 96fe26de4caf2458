export function WorkTypeFormScreen(): never {
  throw new Error('WorkTypeFormScreen is not implemented');
}
