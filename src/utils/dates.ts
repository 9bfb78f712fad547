import type { Day, Timestamp } from '@troyline/domain/days';
import dayjs from 'dayjs';

type DayFormat = 'short' | 'long' | 'weekday' | 'full' | 'month' | 'year';

/** A day is a UTC calendar day, and never passes through the phone's time zone. */
export function formatDay(day: Day, format: DayFormat): string {
  // ECMAScript fixes this format as `Mon, 30 Sep 2024 00:00:00 GMT`.
  const [weekday, paddedDate, month = '', year = ''] = new Date(day).toUTCString().split(/,? /);
  const short = `${Number(paddedDate)} ${month}`;
  const texts = {
    short,
    long: `${short} ${year}`,
    weekday: `${weekday} ${short}`,
    full: `${weekday} ${short} ${year}`,
    month,
    year,
  };
  return texts[format];
}

/** Names the year only if it differs from that of `today`. */
export function formatRecentDay(day: Day, today: Day): string {
  return formatDay(day, day.slice(0, 4) === today.slice(0, 4) ? 'short' : 'long');
}

/** An instant in the phone's time zone, such as `today 14:00` or `27 Sep 14:00`. */
export function formatInstant(instant: Timestamp, now: Date): string {
  const time = dayjs(instant);
  if (time.isSame(now, 'day')) return time.format('[today] HH:mm');
  if (time.add(1, 'day').isSame(now, 'day')) return time.format('[yesterday] HH:mm');
  return time.format(time.isSame(now, 'year') ? 'D MMM HH:mm' : 'D MMM YYYY HH:mm');
}

export function formatWait(seconds: number): string {
  if (seconds <= 90) return `${seconds} s`;
  return seconds <= 5400 ? `${Math.ceil(seconds / 60)} min` : `${Math.ceil(seconds / 3600)} hours`;
}
