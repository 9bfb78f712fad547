import type { Day } from '@troyline/domain/days';
import type { DecimalString } from '@troyline/domain/decimal';
import { computeCurrentValue, type Asset } from '@troyline/domain/history';
import type { Market } from '@troyline/domain/market';
import { computeChange, type Change } from '@troyline/domain/money';
import {
  getPass,
  isAtOrBeyond,
  trackTarget,
  type Pass,
  type Target,
} from '@troyline/domain/target';
import type { ViewerMarket } from '../viewerMarket';
import { computeItemsChecksum, findAsset, type Subject } from './subjects';
import type { Paid, Watch } from './watches';

export interface TargetStatus {
  target: Target;
  isReached: boolean;
  pass: Pass | null;
  /** From the value to the target; `null` if there is no value in the target's currency. */
  distance: Change | null;
}

export interface PaidStatus {
  paid: Paid;
  /** From what was paid to the value; `null` if there is no value in that currency. */
  change: Change | null;
  haveItemsChanged: boolean;
}

export interface WatchStatus {
  id: string;
  watch: Watch;
  subject: Subject;
  asset: Asset | undefined;
  targetStatus: TargetStatus | null;
  paidStatus: PaidStatus | null;
}

export function findValue(
  asset: Asset | undefined,
  market: Market | null | undefined,
): DecimalString | undefined {
  return asset && market ? computeCurrentValue(asset, market.current)?.value : undefined;
}

/** A target or a paid amount is compared only with the value in its own currency. */
export function computeWatchStatus(
  watch: Watch,
  subject: Subject,
  viewerMarket: ViewerMarket | undefined,
  today: Day,
): WatchStatus {
  const { id, target, paid } = watch;
  const asset = viewerMarket && findAsset(subject, viewerMarket);

  function computeTargetStatus(storedTarget: Target): TargetStatus {
    const market = viewerMarket?.findMarket(storedTarget.currency) ?? null;
    const tracked = asset ? trackTarget(storedTarget, asset, market, today) : storedTarget;
    const value = findValue(asset, market);
    return {
      target: tracked,
      isReached: value !== undefined && isAtOrBeyond(value, tracked),
      pass: getPass(tracked),
      distance: value === undefined ? null : computeChange(value, tracked.amount),
    };
  }

  function computePaidStatus(storedPaid: Paid): PaidStatus {
    const value = findValue(asset, viewerMarket?.findMarket(storedPaid.currency));
    return {
      paid: storedPaid,
      change: value === undefined ? null : computeChange(storedPaid.amount, value),
      haveItemsChanged: storedPaid.itemsChecksum !== computeItemsChecksum(subject),
    };
  }

  return {
    id,
    watch,
    subject,
    asset,
    targetStatus: target && computeTargetStatus(target),
    paidStatus: paid && computePaidStatus(paid),
  };
}
