import { millisecondsInMinute } from 'date-fns/constants';

/**
 * Returns the latest minute from earliest to latest at which the local clock showed timeLocal (HH:mm).
 * Stepping back through elapsed minutes is correct across midnight and daylight saving changes.
 */
export function resolveDoseTime(timeLocal: string, earliest: Date, latest: Date): Date | null {
  const [hours, minutes] = timeLocal.split(':').map(Number);
  const latestMinute = Math.floor(latest.getTime() / millisecondsInMinute);
  const earliestMinute = Math.floor(earliest.getTime() / millisecondsInMinute);
  for (let minute = latestMinute; minute >= earliestMinute; minute -= 1) {
    const candidate = new Date(minute * millisecondsInMinute);
    if (candidate.getHours() === hours && candidate.getMinutes() === minutes) return candidate;
  }
  return null;
}
