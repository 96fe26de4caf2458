import type { FaultInjector } from './createFaultInjector';
import type { AppSwitcherCover } from '../../src/services/deviceServices';

type FakeAppSwitcherCover = AppSwitcherCover & { isEnabled: boolean };

export function createFakeAppSwitcherCover(faults: FaultInjector): FakeAppSwitcherCover {
  const cover: FakeAppSwitcherCover = {
    isEnabled: false,
    async enable() {
      faults.checkOperation('appSwitcherCover.enable');
      cover.isEnabled = true;
    },
    async disable() {
      faults.checkOperation('appSwitcherCover.disable');
      cover.isEnabled = false;
    },
  };
  return cover;
}
