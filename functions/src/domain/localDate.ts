import dayjs from 'dayjs';
import timezonePlugin from 'dayjs/plugin/timezone';
import utcPlugin from 'dayjs/plugin/utc';
import { LOCAL_DATE_FORMAT } from '../../../contract/localDate';

dayjs.extend(utcPlugin);
dayjs.extend(timezonePlugin);

export function isValidTimeZone(timezone: string): boolean {
  try {
    return dayjs(0).tz(timezone).isValid();
  } catch {
    return false;
  }
}

export function getLocalDate(epochMs: number, timezone: string): string {
  return dayjs(epochMs).tz(timezone).format(LOCAL_DATE_FORMAT);
}

export function getLocalTime(epochMs: number, timezone: string): string {
  return dayjs(epochMs).tz(timezone).format('HH:mm');
}
