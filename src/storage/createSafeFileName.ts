import { strToU8 } from 'fflate';

// File systems allow 255 bytes; the margin is for the extension and a receiver's " (1)" suffix.
const MAX_BASE_NAME_BYTES = 200;
const DEFAULT_BASE_NAME = 'export';

/** Keeps letters and digits of any script, and punctuation that every file system accepts. */
export function createSafeFileName(title: string, extension: string): string {
  const characters = [
    ...title
      .normalize('NFC')
      .replace(/[^\p{L}\p{M}\p{N}.,'’()_–-]+/gu, ' ')
      .replace(/^[. ]+/, ''),
  ].slice(0, MAX_BASE_NAME_BYTES);
  while (strToU8(characters.join('')).length > MAX_BASE_NAME_BYTES) {
    characters.pop();
  }
  const baseName = characters.join('').replace(/[. ]+$/, '');
  return `${baseName || DEFAULT_BASE_NAME}.${extension}`;
}
