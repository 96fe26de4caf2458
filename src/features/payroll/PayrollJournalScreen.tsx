export function PayrollJournalScreen(): never {
  throw new Error('PayrollJournalScreen is not implemented');
}
