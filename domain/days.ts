/** A UTC calendar day, `YYYY-MM-DD`. Days compare correctly as strings. */
export type Day = string;

/** An instant in the format of `Date.toISOString`. Timestamps compare correctly as strings. */
export type Timestamp = string;

export const MS_PER_DAY = 86_400_000;

export function toDay(instant: Date | Timestamp): Day {
  return new Date(instant).toISOString().slice(0, 10);
}

export function addDays(day: Day, dayCount: number): Day {
  return toDay(new Date(Date.parse(day) + dayCount * MS_PER_DAY));
}

export function countDaysBetween(earlier: Day, later: Day): number {
  return (Date.parse(later) - Date.parse(earlier)) / MS_PER_DAY;
}

/** A range of N days has N + 1 points and ends on `lastDay`. */
export function listRangeDays(lastDay: Day, range: number): Day[] {
  return Array.from({ length: range + 1 }, (_, index) => addDays(lastDay, index - range));
}
