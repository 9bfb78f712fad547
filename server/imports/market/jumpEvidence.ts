import type { Timestamp } from '@troyline/domain/days';
import type { DecimalString } from '@troyline/domain/decimal';
import { isPriceJump, type TimedPrice } from '@troyline/domain/priceJump';
import { ImportError } from '../errors';
import type { RowError } from '../rowErrors';
import type { ComparedPrice, FilePrice } from './reviewPrices';

export const toTimedPrice = (value: DecimalString | null, pricedAt: Timestamp | null) =>
  value === null || pricedAt === null ? undefined : { value, pricedAt };

function listStoredNeighbors(price: ComparedPrice): (TimedPrice | undefined)[] {
  return [
    toTimedPrice(price.replacedValue, price.pricedAt),
    toTimedPrice(price.previousValue, price.previousAt),
    toTimedPrice(price.nextValue, price.nextAt),
  ];
}

/**
 * Of two prices in the file with a jump between them, the later is rejected. That is only safe if it
 * also jumps from a third: a neighbor of either, or the next accepted price.
 */
export class JumpEvidence {
  /** The symbol's last two accepted prices, latest first. */
  private accepted: ComparedPrice[] = [];
  private undecided?: { price: FilePrice; error: RowError; otherLine: number };

  observeAccepted(price: ComparedPrice): void {
    const rejected = this.undecided?.price;
    if (rejected?.symbol === price.symbol && isPriceJump(rejected, price))
      this.undecided = undefined;
    this.assertDecided();
    const [last] = this.accepted;
    this.accepted = last?.symbol === price.symbol ? [price, last] : [price];
  }

  observeRejected(price: ComparedPrice, error: RowError): void {
    const [last, secondLast] = this.accepted;
    if (last?.symbol !== price.symbol || !isPriceJump(last, price)) return;
    const neighbors = [secondLast, ...listStoredNeighbors(last), ...listStoredNeighbors(price)];
    if (neighbors.some((neighbor) => neighbor && isPriceJump(neighbor, price))) return;
    this.undecided ??= { price, error, otherLine: last.line };
  }

  assertDecided(): void {
    if (!this.undecided) return;
    const { price, error, otherLine } = this.undecided;
    throw new ImportError(
      `${error.message}\nNothing was imported, because no other price shows which is right. ` +
        `Correct line ${otherLine} or line ${price.line}.`,
    );
  }
}
