export function WorkerArchiveScreen(): never {
  throw new Error('WorkerArchiveScreen is not implemented');
}
