import { formatDuration, formatTimeRange } from '../../app/i18n/formatters';
import { createI18n, TRANSLATIONS } from '../../app/i18n/translations';
import { diffCorrection } from '../../app/utils/corrections';
import { toLocalDateTime } from '../../app/utils/localTime';

test.each([
  [
    'I go to office yesterday',
    'I went to the office yesterday.',
    ['went', 'the'],
  ],
  ["she don't like it", 'She doesn’t like it.', ['doesn’t']],
  ["I'm do 야근 today", 'I’m doing 야근 today', ['doing']],
  ['We discussed about it.', 'We discussed it.', []],
])('"%s" corrected to "%s" marks %j', (original, suggestion, expectedWords) => {
  const segments = diffCorrection({ original, suggestion });

  expect(
    segments.filter(segment => segment.isChanged).map(segment => segment.text),
  ).toEqual(expectedWords);
  expect(segments.map(segment => segment.text).join(' ')).toBe(suggestion);
});

test.each([
  ['Asia/Seoul', '2027-03-10', '00:00'],
  ['Asia/Kathmandu', '2027-03-09', '20:45'],
  ['America/Los_Angeles', '2027-03-09', '07:00'],
])('15:00 UTC in %s is %s %s', (timeZone, date, time) => {
  expect(toLocalDateTime(Date.UTC(2027, 2, 9, 15), timeZone)).toEqual({
    date,
    time,
  });
});

test.each([
  ['en', '19:00', '21:00', '7:00 – 9:00 PM'],
  ['ko', '19:00', '21:00', '오후 7:00 – 9:00'],
  ['ko', '11:30', '13:00', '오전 11:30 – 오후 1:00'],
  ['en', '21:00', '19:00', '9:00 PM – 7:00 PM'],
])('in %s, %s to %s reads "%s"', (language, start, end, expectedText) => {
  expect(formatTimeRange(createI18n(language), start, end)).toBe(expectedText);
});

test.each([
  ['en', '5 min 12 s'],
  ['ko', '5분 12초'],
])('in %s, 312 seconds reads "%s"', (language, expectedText) => {
  expect(formatDuration(createI18n(language), 312)).toBe(expectedText);
});

test('Korean and English have the same keys and placeholders', () => {
  const extractPlaceholders = strings =>
    JSON.parse(JSON.stringify(strings), (_key, value) =>
      typeof value === 'string'
        ? (value.match(/{{\w+}}/g) ?? []).sort()
        : value,
    );

  expect(extractPlaceholders(TRANSLATIONS.ko)).toEqual(
    extractPlaceholders(TRANSLATIONS.en),
  );
});
