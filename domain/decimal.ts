import BaseDecimal from 'decimal.js';

/** A decimal number in plain notation, such as `-1234.5`. Money is never a JavaScript number. */
export type DecimalString = string;

/** The default precision of 20 digits would round products of weight, content and recovery. */
export const Decimal = BaseDecimal.clone({ precision: 60 });
export type Decimal = BaseDecimal;
