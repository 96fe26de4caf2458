export function PieceEntryFormScreen(): never {
  throw new Error('PieceEntryFormScreen is not implemented');
}
