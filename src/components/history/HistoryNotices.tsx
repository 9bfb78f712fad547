import { findOldestTimestamp } from '@troyline/domain/prices';
import type { ChartModel } from '../../utils/chart/chartModel';
import { formatDay } from '../../utils/dates';
import type { OutdatedReason } from '../../utils/resource';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { PriceNotices } from '../ui/PriceNotices';

interface HistoryNoticesProps {
  model: ChartModel;
  outdatedReason: OutdatedReason | null;
  onShowUsd: () => void;
}

export function HistoryNotices({ model, outdatedReason, onShowUsd }: HistoryNoticesProps) {
  const { currency, series, lastDayWithoutRate } = model;
  const quotedAt = findOldestTimestamp(series.map(({ current }) => current?.quotedAt));
  return (
    <>
      <PriceNotices quotedAt={quotedAt} outdatedReason={outdatedReason} />
      {lastDayWithoutRate !== null && (
        <Notice
          message={`Exchange rates for ${currency} are missing for some days up to ${formatDay(lastDayWithoutRate, 'long')}, so those days are blank.`}
        >
          <Button variant="link" label="Show in US dollars" onPress={onShowUsd} />
        </Notice>
      )}
    </>
  );
}
