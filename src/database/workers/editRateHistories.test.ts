import { archiveWorkers, rehireWorker } from './archiveWorkers';
import { deleteWorkers } from './deleteWorkers';
import { replaceRateHistories } from './editRateHistories';
import { listRates } from './listRates';
import { createSalaryFixture } from '../../../test/support/payrollFixtures';

describe('replaceRateHistories', () => {
  it('does not resume the salary of a worker who has since been archived', async () => {
    const { context, workerId } = await createSalaryFixture();
    const rates = await listRates(context, [workerId]);
    await archiveWorkers(context, { workerIds: [workerId], endDate: '2027-01-10' });

    await expect(replaceRateHistories(context, rates)).rejects.toThrow('ratesNotRestorable');
  });

  it('does not end the salary of a worker who has since been rehired', async () => {
    const { context, workerId } = await createSalaryFixture({
      archivedAt: 1,
      endDate: '2027-01-10',
    });
    const rates = await listRates(context, [workerId]);
    await rehireWorker(context, { workerId, startDate: '2027-01-15' });

    await expect(replaceRateHistories(context, rates)).rejects.toThrow('ratesNotRestorable');
  });

  it('rejects the rates of a deleted worker', async () => {
    const { context, workerId } = await createSalaryFixture();
    const { rates } = await deleteWorkers(context, { workerIds: [workerId] });

    await expect(replaceRateHistories(context, rates)).rejects.toThrow('recordDeleted');
  });
});
