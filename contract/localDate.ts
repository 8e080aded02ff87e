import dayjs from 'dayjs';
import utcPlugin from 'dayjs/plugin/utc';

dayjs.extend(utcPlugin);

export const LOCAL_DATE_FORMAT = 'YYYY-MM-DD';

export function addDays(localDate: string, dayCount: number): string {
  return dayjs.utc(localDate).add(dayCount, 'day').format(LOCAL_DATE_FORMAT);
}
