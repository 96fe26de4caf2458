import { assertWorkersEditable } from './assertWorkersEditable';
import { editRateHistories } from './editRateHistories';
import { getToday } from '../../domain/clock';
import type { CalendarDate } from '../../domain/dates';
import { setEmploymentStart } from '../../domain/workers/employmentEdits';
import { applyRateChange, type RateChange } from '../../domain/workers/rateEdits';
import {
  parseRateTerms,
  parseWorkerDetails,
  type WorkerDetailsInput,
} from '../../domain/workers/workerRules';
import { getSettings } from '../settings/getSettings';
import { type DatabaseContext, runTransaction } from '../transaction';
import { listWorkerNames } from './listWorkerNames';
import { assertNumberAvailable } from '../../domain/workers/workerNumbers';

type WorkerUpdate = Required<WorkerDetailsInput> & {
  workerId: string;
  number: number;
  /** The start of the latest employment, as in `WorkerProfile`. */
  startDate: CalendarDate;
  rateChange?: RateChange | null;
};

export function updateWorker(context: DatabaseContext, input: WorkerUpdate): Promise<void> {
  const { workerId, number, startDate, rateChange } = input;
  return runTransaction(context, async (context) => {
    await assertWorkersEditable(context, [workerId]);
    const { currency } = await getSettings(context);
    const otherWorkers = (await listWorkerNames(context)).filter(({ id }) => id !== workerId);
    assertNumberAvailable(number, otherWorkers);
    await context.database
      .updateTable('worker')
      .set({ ...parseWorkerDetails(input), number })
      .where('id', '=', workerId)
      .execute();
    await editRateHistories(context, [workerId], (storedRates) => {
      const rates = setEmploymentStart(storedRates, startDate);
      if (!rateChange) {
        return rates;
      }
      return applyRateChange(
        rates,
        { ...rateChange, ...parseRateTerms(rateChange, currency) },
        { today: getToday(context.clock), newRateId: context.generateId() },
      );
    });
  });
}
