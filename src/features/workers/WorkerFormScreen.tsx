export function WorkerFormScreen(): never {
  throw new Error('WorkerFormScreen is not implemented');
}
