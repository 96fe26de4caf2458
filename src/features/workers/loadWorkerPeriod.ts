import { listWorkerEntries, type WorkerEntry } from '../../database/entries/listWorkerEntries';
import { listWorkerEquipment } from '../../database/equipment/listEquipment';
import { getPayslip } from '../../database/payroll/getPayslip';
import type { DatabaseContext } from '../../database/transaction';
import { getWorker, type WorkerDetail } from '../../database/workers/getWorker';
import type { PayrollLine } from '../../domain/pay/payroll';
import type { Equipment, Period } from '../../domain/records';

type WorkerPeriod = {
  /** Null once the worker has been deleted. */
  worker: WorkerDetail | null;
  /** Null when the worker has no payslip in the period. */
  line: PayrollLine | null;
  entries: WorkerEntry[];
  equipment: Equipment[];
};

export async function loadWorkerPeriod(
  context: DatabaseContext,
  period: Period,
  workerId: string,
): Promise<WorkerPeriod> {
  const key = { periodId: period.id, workerId };
  return {
    worker: await getWorker(context, key),
    line: (await getPayslip(context, key))?.line ?? null,
    entries: await listWorkerEntries(context, key),
    equipment: await listWorkerEquipment(context, { workerIds: [workerId] }),
  };
}
