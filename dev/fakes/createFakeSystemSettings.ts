import type { FaultInjector } from './createFaultInjector';
import type { SystemSettings } from '../../src/services/deviceServices';

type FakeSystemSettings = SystemSettings & { openCount: number };

export function createFakeSystemSettings(faults: FaultInjector): FakeSystemSettings {
  const systemSettings: FakeSystemSettings = {
    openCount: 0,
    async open() {
      faults.checkOperation('systemSettings.open');
      systemSettings.openCount += 1;
    },
  };
  return systemSettings;
}
