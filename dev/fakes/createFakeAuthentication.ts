import type { FaultInjector } from './createFaultInjector';
import type {
  AuthenticationAvailability,
  AuthenticationPrompt,
  AuthenticationResult,
  AuthenticationService,
} from '../../src/services/authentication';

export type FakeAuthentication = AuthenticationService & {
  availability: AuthenticationAvailability;
  /** The outcome of each prompt while the device has a passcode. */
  promptResult: AuthenticationResult;
  prompts: AuthenticationPrompt[];
};

export function createFakeAuthentication(faults: FaultInjector): FakeAuthentication {
  const authentication: FakeAuthentication = {
    availability: 'biometrics',
    promptResult: 'success',
    prompts: [],
    async getAvailability() {
      faults.checkOperation('authentication.getAvailability');
      return authentication.availability;
    },
    async authenticate(prompt) {
      faults.checkOperation('authentication.authenticate');
      authentication.prompts.push(prompt);
      return authentication.availability === 'none' ? 'noPasscode' : authentication.promptResult;
    },
  };
  return authentication;
}
