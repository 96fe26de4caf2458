/** The strongest method that the user has set up on the device. */
export type AuthenticationAvailability = 'biometrics' | 'passcodeOnly' | 'none';

export type AuthenticationResult = 'success' | 'canceled' | 'failed' | 'noPasscode';

export type AuthenticationPrompt = { promptMessage: string; cancelLabel: string };

export type AuthenticationService = {
  getAvailability: () => Promise<AuthenticationAvailability>;
  /** Asks for biometrics, with the device passcode as the fallback. */
  authenticate: (prompt: AuthenticationPrompt) => Promise<AuthenticationResult>;
};
