import type { Clock } from '../domain/clock';

export const clock: Clock = {
  getTime: () => Date.now(),
  getUtcOffsetMinutes: (timestamp) => -new Date(timestamp).getTimezoneOffset(),
};
