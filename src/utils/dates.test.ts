import { listRangeDays } from '@troyline/domain/days';
import { expect, onTestFinished, test, vi } from 'vitest';
import { formatDay } from './dates';

test.each(['Pacific/Pago_Pago', 'Pacific/Kiritimati', 'Europe/Berlin'])(
  'days across a clock change are the same in %s',
  (timeZone) => {
    vi.stubEnv('TZ', timeZone);
    onTestFinished(() => vi.unstubAllEnvs());
    expect(new Date().getTimezoneOffset()).not.toBe(0);
    expect(listRangeDays('2024-04-01', 2).map((day) => formatDay(day, 'weekday'))).toEqual([
      'Sat 30 Mar',
      'Sun 31 Mar',
      'Mon 1 Apr',
    ]);
  },
);
