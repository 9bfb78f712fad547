import type { Period } from '@troyline/domain/trend';
import { Segmented } from '../ui/Segmented';

const PERIOD_LABELS: Record<Period, string> = {
  day: 'Day',
  7: '7D',
  30: '30D',
  90: '90D',
  365: '1Y',
};

interface PeriodPickerProps<Option extends Period> {
  options: readonly Option[];
  value: Option;
  onChange: (period: Option) => void;
}

export function PeriodPicker<Option extends Period>(props: PeriodPickerProps<Option>) {
  return <Segmented<Option> label="Period" optionLabels={PERIOD_LABELS} {...props} />;
}
