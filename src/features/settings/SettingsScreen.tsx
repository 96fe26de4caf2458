export function SettingsScreen(): never {
  throw new Error('SettingsScreen is not implemented');
}
