export function BackupScreen(): never {
  throw new Error('BackupScreen is not implemented');
}
