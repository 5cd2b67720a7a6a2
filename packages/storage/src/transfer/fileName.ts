import { toDeviceLocalTime, toLocalDate } from '@poker-journal/journal/time/localTime';

/** Returns "poker-journal-backup-2027-01-22.json". */
export function formatFileName(content: string, now: number, extension: string): string {
  return `poker-journal-${content}-${toLocalDate(toDeviceLocalTime(now))}.${extension}`;
}
