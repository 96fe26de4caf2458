export function DeleteAllDataScreen(): never {
  throw new Error('DeleteAllDataScreen is not implemented');
}
