import type { AppDriver } from './createAppDriver';
import type { FakeClock } from '../fakes/createFakeClock';

/** Moves the clock of a running preview that was launched with a fixed time. */
export function setPreviewTime({ page }: AppDriver, isoTime: string): Promise<void> {
  return page.evaluate(
    (isoTime) => (window.preview.services.clock as FakeClock).setTime(isoTime),
    isoTime,
  );
}
