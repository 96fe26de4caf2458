import { createFaultFixture } from './createFaultFixture';
import { WRITE_ACTIONS } from './writeActions';
import { createIdGenerator } from '../support/createIdGenerator';
import { forEachFault } from '../support/forEachFault';
import { readAllData, relaunch } from '../support/storage';

describe.each(Object.entries(WRITE_ACTIONS))('%s', (_, action) => {
  let dataBefore;
  let dataAfter;

  const runAction = (context, ids) =>
    action({ ...context, generateId: createIdGenerator('new') }, ids);
  const getExpectedData = ({ status }) => (status === 'fulfilled' ? dataAfter : dataBefore);

  beforeAll(async () => {
    const { context, ids } = await createFaultFixture();
    dataBefore = await readAllData(context);
    await runAction(context, ids);
    dataAfter = await readAllData(context);
    expect(dataAfter).not.toEqual(dataBefore);
  });

  it('writes nothing when any one operation fails, and writes once on Retry', async () => {
    const { context, ids } = await createFaultFixture();

    await forEachFault('error', async (runWithFault) => {
      const result = await runWithFault(context.device, () => runAction(context, ids));
      expect((await readAllData(context)).tables).toEqual(getExpectedData(result).tables);
    });

    expect(await readAllData(context)).toEqual(dataAfter);
  });

  it('is wholly applied or wholly absent after the process is killed at any operation', async () => {
    const fixture = await createFaultFixture();
    let { context } = fixture;

    await forEachFault('kill', async (runWithFault) => {
      const result = await runWithFault(context.device, () => runAction(context, fixture.ids));
      context = await relaunch(context.device);
      expect(await readAllData(context)).toEqual(getExpectedData(result));
    });

    expect(await readAllData(context)).toEqual(dataAfter);
  });
});
