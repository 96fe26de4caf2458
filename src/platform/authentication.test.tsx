import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import { authentication } from './authentication';

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

describe('authentication', () => {
  it.each([
    ['user_cancel', 'BIOMETRIC_STRONG', 'canceled'],
    ['lockout', 'SECRET', 'failed'],
    ['not_enrolled', 'SECRET', 'failed'],
    ['unknown', 'NONE', 'failed'],
    ['not_enrolled', 'NONE', 'noPasscode'],
    ['passcode_not_set', 'NONE', 'noPasscode'],
  ])('maps error %s at security level %s to %s', async (error, level, expectedResult) => {
    authenticateAsync.mockResolvedValue({ success: false, error });
    getEnrolledLevelAsync.mockResolvedValue(SecurityLevel[level]);

    const result = await authentication.authenticate({
      promptMessage: 'Unlock',
      cancelLabel: 'Cancel',
    });

    expect(result).toBe(expectedResult);
  });
});
