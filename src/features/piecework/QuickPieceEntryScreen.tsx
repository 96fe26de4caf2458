export function QuickPieceEntryScreen(): never {
  throw new Error('QuickPieceEntryScreen is not implemented');
}
