import dayjs from 'dayjs';

/** A wall-clock reading in one time zone. */
export interface LocalDateTime {
  /** `YYYY-MM-DD` */
  date: string;
  /** `HH:mm` */
  time: string;
}

// Constructing a formatter is a slow native call on Hermes.
const formatterByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formatterByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-GB', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
  formatterByTimeZone.set(timeZone, formatter);
  return formatter;
}

/** Uses Intl because Hermes caches the UTC offset of `Date` until the app restarts. */
export function toLocalDateTime(
  epochMs: number,
  timeZone: string,
): LocalDateTime {
  const [day, month, year, hour, minute] = getFormatter(timeZone)
    .format(epochMs)
    .split(/\D+/);
  return { date: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}

/** Places `localTime` on an arbitrary date that has no daylight saving transition. */
export function parseLocalTime(localTime: string): dayjs.Dayjs {
  return dayjs(`2024-01-10T${localTime}`);
}

/** Wraps around midnight. */
export function addMinutes(localTime: string, minuteCount: number): string {
  return parseLocalTime(localTime).add(minuteCount, 'minute').format('HH:mm');
}
