export function WorkerRestoreScreen(): never {
  throw new Error('WorkerRestoreScreen is not implemented');
}
