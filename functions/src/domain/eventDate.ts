import { parseDate } from 'chrono-node';
import dayjs, { type Dayjs } from 'dayjs';
import { LOCAL_DATE_FORMAT } from '../../../contract/localDate';
import { findDatePhrases, MONTH_NAME } from './datePhrases';

export interface EventDate {
  /** The last day of a period such as "next week", so that a plan never counts as past too early. */
  date: string;
  /** Stays true on any later day, and resolves to `date` again: "on 10 March". */
  label: string;
  isExactDay: boolean;
}

/** A day and month at most this long ago mean this year. Earlier ones mean next year. */
const RECENT_PAST_DAYS = 30;
/** chrono's morning is 06:00. From a later hour, it would move "this morning" to the next day. */
const REFERENCE_HOUR = 5;
/** Bounds the time spent on a text that is full of dates. */
const MAX_PHRASE_COUNT = 12;

const PERIOD = /^(this|the|next|last) (weekend|week|month|year)$/;
const PERIOD_OFFSETS: Record<string, number> = { next: 1, last: -1 };

type Precision = 'day' | 'weekend' | 'week' | 'month' | 'year';

function getPrecision(phrase: string): Precision {
  if (/weekend/.test(phrase)) {
    return 'weekend';
  }
  if (/^\w+ week$|^the week of/.test(phrase)) {
    return 'week';
  }
  if (/year$|^in \d{4}$/.test(phrase)) {
    return 'year';
  }
  const isMonthName =
    /^(in|to|this|next) /.test(phrase) && MONTH_NAME.test(phrase);
  return isMonthName || /month/.test(phrase) ? 'month' : 'day';
}

/** Returns a day inside the period that `phrase` names. It is invalid for "31 February". */
function resolveDay(phrase: string, today: Dayjs): Dayjs {
  const [, modifier = '', unit] = PERIOD.exec(phrase) ?? [];
  if (unit) {
    const offset = PERIOD_OFFSETS[modifier] ?? 0;
    return today.add(
      offset,
      unit === 'month' || unit === 'year' ? unit : 'week',
    );
  }
  const [, year] = /^in (\d{4})$/.exec(phrase) ?? [];
  if (year) {
    return today.year(Number(year));
  }
  if (/^the [\w -]+(?:st|nd|rd|th)$/.test(phrase) && !MONTH_NAME.test(phrase)) {
    // chrono reads an ordinal only beside a month, and January has every day number.
    const dayOfMonth = dayjs(parseDate(`${phrase} of January`)).date();
    const monthOffset = dayOfMonth < today.date() ? 1 : 0;
    return today.add(monthOffset, 'month').date(dayOfMonth);
  }
  const chronoPhrase = phrase
    .replace(/^the week(end)? of /, '')
    .replace(/^(\w+ week),? (?:on )?(\w+day)$/, '$2 $1');
  return dayjs(
    parseDate(chronoPhrase, getSearchStart(phrase, today).toDate(), {
      forwardDate: true,
    }),
  );
}

function getSearchStart(phrase: string, today: Dayjs): Dayjs {
  if (MONTH_NAME.test(phrase)) {
    return today.subtract(RECENT_PAST_DAYS, 'day');
  }
  // On a Tuesday, "Tuesday" means the next one.
  return phrase === today.format('dddd').toLowerCase()
    ? today.add(1, 'day')
    : today;
}

/** Resolves a phrase from `findDatePhrases`, as said on `localDate`. */
export function resolveDatePhrase(
  phrase: string,
  localDate: string,
): EventDate | null {
  const today = dayjs(localDate).hour(REFERENCE_HOUR);
  const day = resolveDay(phrase, today);
  if (!day.isValid()) {
    return null;
  }
  const sunday = day.add((7 - day.day()) % 7, 'day');
  const formatMonth = (date: Dayjs): string =>
    date.format(date.isSame(today, 'year') ? 'MMMM' : 'MMMM YYYY');
  const formatDay = (date: Dayjs): string =>
    `${date.date()} ${formatMonth(date)}`;
  const periods: Record<Precision, [lastDay: Dayjs, label: string]> = {
    day: [day, `on ${formatDay(day)}`],
    weekend: [
      sunday,
      `on the weekend of ${formatDay(sunday.subtract(1, 'day'))}`,
    ],
    week: [sunday, `in the week of ${formatDay(sunday.subtract(6, 'day'))}`],
    month: [day.endOf('month'), `in ${formatMonth(day)}`],
    year: [day.endOf('year'), `in ${day.year()}`],
  };
  const precision = getPrecision(phrase);
  const [lastDay, label] = periods[precision];
  return {
    date: lastDay.format(LOCAL_DATE_FORMAT),
    label,
    isExactDay: precision === 'day',
  };
}

/** Returns the dates that `text` names, in order, as said on `localDate`. */
export function findEventDates(text: string, localDate: string): EventDate[] {
  return findDatePhrases(text)
    .slice(-MAX_PHRASE_COUNT)
    .flatMap(phrase => resolveDatePhrase(phrase, localDate) ?? []);
}
