import { sql } from 'kysely';
import type { Database } from '../../database/connect';
import { rejectRows } from '../rejectRows';
import type { RowErrors } from '../rowErrors';

/**
 * Each staged price whose symbol has another value for the same period, with the line of one such
 * value. The running maximum of `period_end` groups a plain date with the instants of its day.
 */
const CONFLICTS = sql`
  with grouped_prices as (
    select symbol, value, line,
      max(period_end) over (partition by symbol order by period_start) group_end
    from staged_prices
  ), conflicting_groups as (
    select symbol, group_end, min(value) min_value,
      (array_agg(line order by value, line))[1] min_value_line,
      (array_agg(line order by value desc, line))[1] max_value_line
    from grouped_prices group by symbol, group_end having min(value) < max(value)
  )
  select symbol, line,
    case when value = min_value then max_value_line else min_value_line end other_line
  from grouped_prices join conflicting_groups using (symbol, group_end)`;

/**
 * Moves every side of a conflict from `staged_prices` to `errors`, since any may be the wrong one.
 * The rate of `baseSymbol` converts the others of its row, so a conflict in it rejects them too.
 */
export function rejectConflictingPrices(
  transaction: Database,
  errors: RowErrors,
  baseSymbol?: string,
): Promise<void> {
  return rejectRows(
    transaction,
    errors,
    sql`
      delete from staged_prices staged using (${CONFLICTS}) conflict
      where staged.line = conflict.line and conflict.symbol in (staged.symbol, ${baseSymbol ?? null})
      returning staged.line, header, text, format(
        case when staged.symbol = conflict.symbol
          then 'differs from line %s, which gives %s for the same date'
          else 'is converted by a USD rate that differs from line %s' end,
        other_line, staged.symbol
      ) reason`,
  );
}
