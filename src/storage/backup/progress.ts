import type { Manifest } from './manifest';
import { sumBy } from '../../domain/money';

/** Receives the completed fraction, from 0 to 1, at most once for each whole percent. */
export type ProgressListener = (fraction: number) => void;

/** Returns the function to call after each table page and each photo of `manifest`. */
export function createProgressCounter(
  manifest: Manifest,
  onProgress?: ProgressListener,
): () => void {
  const entryCount = sumBy(manifest.tables, ({ pageCount }) => pageCount) + manifest.photos.length;
  let completedCount = 0;
  let lastPercent = 0;
  return () => {
    completedCount += 1;
    const percent = Math.floor((100 * completedCount) / entryCount);
    if (percent > lastPercent) {
      lastPercent = percent;
      onProgress?.(percent / 100);
    }
  };
}
