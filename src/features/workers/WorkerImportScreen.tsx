export function WorkerImportScreen(): never {
  throw new Error('WorkerImportScreen is not implemented');
}
