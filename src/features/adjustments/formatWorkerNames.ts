const MAX_NAME_COUNT = 3;

/** Lists the first few names, with an ellipsis if there are more. */
export function formatWorkerNames(workers: readonly { label: string }[]): string {
  const names = workers.slice(0, MAX_NAME_COUNT).map(({ label }) => label);
  return names.join(', ') + (workers.length > MAX_NAME_COUNT ? '…' : '');
}
