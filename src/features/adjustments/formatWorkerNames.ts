import { joinNames } from '../../i18n/joinNames';

export function formatWorkerNames(workers: readonly { label: string }[]): string {
  return joinNames(workers.map(({ label }) => label));
}
