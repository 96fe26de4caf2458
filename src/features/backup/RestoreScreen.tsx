export function RestoreScreen(): never {
  throw new Error('RestoreScreen is not implemented');
}
