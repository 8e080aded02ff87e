import dayjs from 'dayjs';
import 'dayjs/locale/ko';
import type { i18n } from 'i18next';
import { addDays } from '../../contract/localDate';
import { getErrorReason } from '../../contract/errors';
import { parseLocalTime } from '../utils/localTime';

/** `m:ss` */
export function formatTimer(totalSec: number): string {
  return `${Math.floor(totalSec / 60)}:${String(totalSec % 60).padStart(2, '0')}`;
}

export function formatDuration({ t }: i18n, totalSec: number): string {
  const minutes = Math.floor(totalSec / 60);
  const seconds = totalSec % 60;
  return minutes > 0
    ? t('format.minutesAndSeconds', { minutes, seconds })
    : t('format.seconds', { seconds });
}

export function formatDate(
  { t, language }: i18n,
  localDate: string,
  today: string,
  style: 'shortDate' | 'longDate',
): string {
  if (localDate === today) {
    return t('format.today');
  }
  if (localDate === addDays(today, -1)) {
    return t('format.yesterday');
  }
  const date = dayjs(localDate).locale(language);
  return date.format(
    t(date.isSame(today, 'year') ? `format.${style}` : 'format.dateWithYear'),
  );
}

export function formatTime(
  { t, language }: i18n,
  localTime: string,
  style: 'time' | 'rangeStart' | 'rangeEnd' = 'time',
): string {
  return parseLocalTime(localTime)
    .locale(language)
    .format(t(`format.${style}`));
}

/** Names AM or PM once if the range stays within one half of a day. */
export function formatTimeRange(
  instance: i18n,
  start: string,
  end: string,
): string {
  const isWithinHalfDay = start < end && (end < '12:00' || start >= '12:00');
  return [
    formatTime(instance, start, isWithinHalfDay ? 'rangeStart' : 'time'),
    formatTime(instance, end, isWithinHalfDay ? 'rangeEnd' : 'time'),
  ].join(' – ');
}

export function formatError({ t }: i18n, error: unknown): string {
  return t(
    getErrorReason(error) === 'network' ? 'errors.network' : 'errors.other',
  );
}
