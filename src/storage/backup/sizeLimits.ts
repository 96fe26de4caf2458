import { ValidationError } from '../../domain/ValidationError';

// Below 2^31, so no offset needs Zip64, which fflate does not write.
const MAX_BACKUP_BYTES = 2_000_000_000;
// One entry at a time is held in memory.
const MAX_ENTRY_BYTES = 50_000_000;

/** Applies to the archive file and to the sum of its uncompressed entries. */
export function assertBackupSize(byteCount: number): void {
  if (byteCount > MAX_BACKUP_BYTES) {
    throw new ValidationError({ code: 'backupTooLarge', maxBytes: MAX_BACKUP_BYTES });
  }
}

export function assertEntrySize(byteCount: number): void {
  if (byteCount > MAX_ENTRY_BYTES) {
    throw new ValidationError({ code: 'backupEntryTooLarge', maxBytes: MAX_ENTRY_BYTES });
  }
}
