export function PrivacyScreen(): never {
  throw new Error('PrivacyScreen is not implemented');
}
