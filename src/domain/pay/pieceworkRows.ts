import type { PieceworkSum } from './payInput';
import type { PayslipRow } from './payLine';

/** Returns one row per work type and price. Entries are already rounded, so rows only add. */
export function createPieceworkRows(piecework: readonly PieceworkSum[]): PayslipRow[] {
  const rows = new Map<string, PayslipRow & { kind: 'piecework' }>();
  for (const sum of piecework) {
    const key = `${sum.workTypeId}:${sum.unitPrice}`;
    const row = rows.get(key);
    if (row) {
      row.quantityThousandths += sum.quantityThousandths;
      row.entryCount += sum.entryCount;
      row.amount += sum.amount;
    } else {
      const { workTypeName, unit, quantityThousandths, unitPrice, entryCount, amount } = sum;
      rows.set(key, {
        kind: 'piecework',
        workTypeName,
        unit,
        quantityThousandths,
        unitPrice,
        entryCount,
        amount,
      });
    }
  }
  return [...rows.values()];
}
