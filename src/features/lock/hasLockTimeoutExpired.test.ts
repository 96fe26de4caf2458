import { hasLockTimeoutExpired } from './hasLockTimeoutExpired';

describe('hasLockTimeoutExpired', () => {
  it.each([
    [false, 'just under five minutes', 299_999, 299_999],
    [true, 'five minutes', 300_000, 300_000],
    [true, 'five minutes of deep sleep', 300_000, 1000],
    [true, 'the clock is set to before the start', -60_000, 1000],
    [true, 'an hour with the clock set back by 59 minutes', 60_000, 3_600_000],
    [true, 'the clock is set back by less than the timeout', 60_000, 180_000],
    [false, 'a time synchronization of two seconds', 58_000, 60_000],
  ])('returns %s after %s', (expected, _, wallTime, monotonicTime) => {
    expect(
      hasLockTimeoutExpired({ wallTime: 0, monotonicTime: 0 }, { wallTime, monotonicTime }),
    ).toBe(expected);
  });
});
