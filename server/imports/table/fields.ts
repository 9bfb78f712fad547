import type { AcceptedRange } from '@troyline/domain/acceptedRanges';
import type { DecimalString } from '@troyline/domain/decimal';
import type { Units } from './units';

/** A numeric field. Limits are in the stored unit. */
export interface Quantity extends AcceptedRange {
  units: Units;
  storedUnit: string;
  /** Header words that do not change the meaning, as in "Pt content". */
  neutralWords?: string[];
  /** Whether `17.175` is an ordinary value, so that a comma-separated file needs no option. */
  hasFineDecimals?: boolean;
  /** Banks publish some exchange rates per 10, 100 or 1,000 units. */
  isExchangeRate?: boolean;
}

/** What an import reads from one column. */
export interface Field {
  /** The documented header, which is also the field's name in `--column`. */
  name: string;
  /** Other headers, without a unit. Where a file has several, the earliest here wins. */
  synonyms?: string[];
  isRequired?: boolean;
  isDate?: boolean;
  quantity?: Quantity;
}

export interface QuantityField extends Field {
  quantity: Quantity;
}

export interface Column {
  index: number;
  header: string;
  /** Whether `--column` named the header. */
  isMapped: boolean;
  /** Converts the unit in the header to the stored unit. Absent if the header names none. */
  factor?: DecimalString;
}

export type Columns = Map<Field, Column>;
