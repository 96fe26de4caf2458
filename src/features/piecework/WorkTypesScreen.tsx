export function WorkTypesScreen(): never {
  throw new Error('WorkTypesScreen is not implemented');
}
