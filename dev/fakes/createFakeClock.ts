import type { Clock, Timestamp } from '../../src/domain/clock';

export type FakeClock = Clock & { setTime: (isoTime: string) => void };

/** `isoTime` includes its UTC offset; `timeZone` is an IANA name. */
export function createFakeClock(isoTime: string, timeZone = 'UTC'): FakeClock {
  let time = Date.parse(isoTime);
  const offsetFormat = new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset' });
  return {
    getTime: () => time,
    getUtcOffsetMinutes(timestamp: Timestamp) {
      const [, sign = '+', hours = '0', minutes = '0'] =
        /GMT([+-])(\d\d):(\d\d)/.exec(offsetFormat.format(timestamp)) ?? [];
      return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
    },
    setTime(nextIsoTime) {
      time = Date.parse(nextIsoTime);
    },
  };
}
