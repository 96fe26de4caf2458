export function PieceworkScreen(): never {
  throw new Error('PieceworkScreen is not implemented');
}
