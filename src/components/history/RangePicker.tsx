import { RANGES, type Range } from '@troyline/domain/ranges';
import { Segmented } from '../ui/Segmented';

const RANGE_LABELS = { 7: '7D', 30: '30D', 90: '90D', 365: '1Y' };

export function RangePicker({
  range,
  onChange,
}: {
  range: Range;
  onChange: (range: Range) => void;
}) {
  return (
    <Segmented
      label="Range"
      options={RANGES}
      optionLabels={RANGE_LABELS}
      value={range}
      onChange={onChange}
    />
  );
}
