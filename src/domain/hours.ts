import { MINUTES_PER_HOUR } from './dates';
import { multiplyAndRound } from './money';

export function convertHundredthsToMinutes(hourHundredths: number): number {
  return multiplyAndRound([hourHundredths, MINUTES_PER_HOUR], 100);
}

export function convertMinutesToHundredths(minutes: number): number {
  return multiplyAndRound([minutes, 100], MINUTES_PER_HOUR);
}
