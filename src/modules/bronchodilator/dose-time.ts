import { millisecondsInMinute } from 'date-fns/constants';

/**
 * Returns the latest minute from earliest to now at which the local clock showed timeLocal (HH:mm).
 * Stepping back through elapsed minutes is correct across midnight and daylight saving changes.
 */
export function resolveDoseTime(timeLocal: string, earliest: Date, now: Date): Date | null {
  const [hours, minutes] = timeLocal.split(':').map(Number);
  const nowMinute = Math.floor(now.getTime() / millisecondsInMinute);
  const earliestMinute = Math.floor(earliest.getTime() / millisecondsInMinute);
  for (let minute = nowMinute; minute >= earliestMinute; minute -= 1) {
    const candidate = new Date(minute * millisecondsInMinute);
    if (candidate.getHours() === hours && candidate.getMinutes() === minutes) return candidate;
  }
  return null;
}
