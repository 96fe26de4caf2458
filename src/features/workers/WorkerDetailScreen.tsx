export function WorkerDetailScreen(): never {
  throw new Error('WorkerDetailScreen is not implemented');
}
