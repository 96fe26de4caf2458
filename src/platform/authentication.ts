import {
  authenticateAsync,
  getEnrolledLevelAsync,
  isEnrolledAsync,
  type LocalAuthenticationError,
  SecurityLevel,
} from 'expo-local-authentication';

import type { AuthenticationAvailability, AuthenticationService } from '../services/authentication';

const CANCEL_ERRORS: LocalAuthenticationError[] = ['user_cancel', 'system_cancel', 'app_cancel'];
// Without a passcode, iOS answers passcode_not_set and Android answers not_enrolled.
const NO_PASSCODE_ERRORS: LocalAuthenticationError[] = ['passcode_not_set', 'not_enrolled'];

async function getAvailability(): Promise<AuthenticationAvailability> {
  if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) {
    return 'none';
  }
  // During an iOS biometric lockout the level drops to SECRET, but isEnrolledAsync stays true.
  return (await isEnrolledAsync()) ? 'biometrics' : 'passcodeOnly';
}

export const authentication: AuthenticationService = {
  getAvailability,
  async authenticate(prompt) {
    const result = await authenticateAsync({ ...prompt, requireConfirmation: false });
    if (result.success) {
      return 'success';
    }
    // noPasscode opens the lock, so the error code alone is not sufficient.
    if (NO_PASSCODE_ERRORS.includes(result.error) && (await getAvailability()) === 'none') {
      return 'noPasscode';
    }
    return CANCEL_ERRORS.includes(result.error) ? 'canceled' : 'failed';
  },
};
