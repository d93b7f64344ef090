import {
  addDays,
  addWeeks,
  getDateInZone,
  getMondayOfWeek,
  getTimeInZone,
  getWeekNumber,
  getWeekOfDate,
  moment,
  type Instant,
} from '@/utils/dates';

import { t, type Language, type TranslatedText } from './index';

export type DateStyle = 'dayMonth' | 'dayMonthLong' | 'weekdayShort' | 'weekdayLong' | 'full' | 'weekday' | 'monthYear';

const MINUS_SIGN = '−';
const NEAR_WEEK_COUNT = 26;
const COMPACT_UNITS = [
  [1_000_000, 'M'],
  [1000, 'k'],
] as const;

/** Returns the formatters for one language, in the organization's time zone. */
export function createFormatter(language: Language, defaultLanguage: Language, timeZone: string) {
  const numberFormat = new Intl.NumberFormat(language, { maximumFractionDigits: 2 });
  const getToday = () => getDateInZone(Date.now(), timeZone);

  const formatNumber = (value: number) => (value < 0 ? MINUS_SIGN : '') + numberFormat.format(Math.abs(value));
  const formatDate = (date: string, style: DateStyle = 'dayMonth') =>
    moment
      .utc(date)
      .locale(language)
      .format(t(`common.dateFormats.${style}`));
  const formatTime = (instant: Instant) => getTimeInZone(instant, timeZone);

  /** "today", "yesterday", "tomorrow", "29 March", or with the year when it is not this one. */
  function formatDay(date: string): string {
    const today = getToday();
    if (date === today) return t('common.today');
    if (date === addDays(today, -1)) return t('common.yesterday');
    if (date === addDays(today, 1)) return t('common.tomorrow');
    return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'dayMonthLong' : 'full');
  }

  /** "950", "1.2k", "145k" or "2.5M". Hermes on iOS has no compact notation in Intl. */
  function formatCompactNumber(value: number): string {
    const [divisor, suffix] = COMPACT_UNITS.find(([unit]) => Math.abs(value) >= unit) ?? [1, ''];
    const scaled = value / divisor;
    return formatNumber(Number(scaled.toFixed(Math.abs(scaled) < 10 ? 1 : 0))) + suffix;
  }

  /** "15", or "15, 2028" for a distant week of another year, which would otherwise read as this year's. */
  function formatWeekNumber(week: string): string {
    const currentWeek = getWeekOfDate(getToday());
    const year = week.slice(0, 4);
    const isNear = week >= addWeeks(currentWeek, -NEAR_WEEK_COUNT) && week <= addWeeks(currentWeek, NEAR_WEEK_COUNT);
    return isNear || currentWeek.startsWith(year) ? String(getWeekNumber(week)) : `${getWeekNumber(week)}, ${year}`;
  }

  /** "3 h 42 min", "96 h" or "30 min". */
  function formatDuration(totalMinutes: number): string {
    const sign = totalMinutes < 0 ? MINUS_SIGN : '';
    const roundedMinutes = Math.round(Math.abs(totalMinutes));
    const parts = { hours: Math.floor(roundedMinutes / 60), minutes: roundedMinutes % 60 };
    if (parts.minutes === 0) return sign + t('common.duration.hours', parts);
    return sign + (parts.hours === 0 ? t('common.duration.minutes', parts) : t('common.duration.hoursMinutes', parts));
  }

  return {
    language,
    timeZone,
    formatNumber,
    formatCompactNumber,
    formatSignedNumber: (value: number) => (value > 0 ? '+' : '') + formatNumber(value),
    formatDuration,
    formatDate,
    formatDay,
    formatTime,
    /** "today 09:14". */
    formatDateTime: (instant: Instant) => `${formatDay(getDateInZone(instant, timeZone))} ${formatTime(instant)}`,
    /** "15 Feb – 19 Feb". */
    formatDateRange: (from: string, to: string) =>
      from === to ? formatDate(from, 'weekdayShort') : `${formatDate(from)} – ${formatDate(to)}`,
    formatWeekNumber,
    /** "Week 15". */
    formatWeek: (week: string) => t('common.week', { number: formatWeekNumber(week) }),
    /** "12 Apr". */
    formatWeekStart: (week: string) => formatDate(getMondayOfWeek(week)),
    /** Picks the reader's language, then the organization's, then any. */
    pickText: (text: TranslatedText | undefined) =>
      text?.[language] || text?.[defaultLanguage] || Object.values(text ?? {}).find(Boolean) || '',
  };
}

export type Formatter = ReturnType<typeof createFormatter>;
