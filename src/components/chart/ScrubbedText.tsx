import { useStore } from 'zustand';
import type { Scrub } from '../../hooks/useScrub';
import { getChangeAt, type ChartSeries } from '../../utils/chart/chartModel';
import { formatChange, formatChangeLabel } from '../../utils/describeChange';
import { DIRECTION_COLORS } from '../ui/ChangeText';
import { Text, type TextProps } from '../ui/Text';

interface ScrubbedStringProps {
  scrub: Scrub;
  format: (dayIndex: number | null) => string;
}

/** The content of a `Text`. A finger move renders this string again, and not the `Text`. */
export function ScrubbedString({ scrub, format }: ScrubbedStringProps) {
  return useStore(scrub.indexStore, format);
}

interface ScrubbedChangeProps extends TextProps {
  scrub: Scrub;
  series: ChartSeries;
  /** Shows the change in money as well as in percent. */
  currency?: string;
}

/** A screen reader gets today's change here, and that of each other day from `DayStepper`. */
export function ScrubbedChange({ scrub, series, currency, ...props }: ScrubbedChangeProps) {
  const direction = useStore(
    scrub.indexStore,
    (dayIndex) => getChangeAt(series, dayIndex)?.direction,
  );
  const latestChange = getChangeAt(series, null);

  function formatChangeAt(dayIndex: number | null): string {
    const change = getChangeAt(series, dayIndex);
    return change ? formatChange(change, currency) : '';
  }

  return (
    <Text
      size="caption"
      color={DIRECTION_COLORS[direction ?? 'flat']}
      aria-label={latestChange ? formatChangeLabel(latestChange, currency) : undefined}
      {...props}
    >
      <ScrubbedString scrub={scrub} format={formatChangeAt} />
    </Text>
  );
}
