import { formatPrice } from '@troyline/domain/format';
import { useScrubbedIndex, type Scrub } from '../../hooks/useScrub';
import { getReading, type ChartModel, type ChartSeries } from '../../utils/chart/chartModel';
import { describePeriod } from '../../utils/chart/describeChart';
import { ChangeText } from '../ui/ChangeText';
import { HeroAmount } from '../ui/HeroAmount';
import { Column } from '../ui/layout';
import { Text } from '../ui/Text';

interface HeadlineProps {
  model: ChartModel;
  series: ChartSeries;
  scrub: Scrub;
}

/** Always three lines, so that the chart does not move under the finger. */
export function Headline(props: HeadlineProps) {
  return (
    <Column testID="headline">
      <HeadlineReading {...props} />
      <Text size="caption" color="muted">
        {describePeriod(props.model, props.series)}
      </Text>
    </Column>
  );
}

function HeadlineReading({ model, series, scrub }: HeadlineProps) {
  const { value, change } = getReading(series, useScrubbedIndex(scrub));
  return (
    <>
      <HeroAmount>{formatPrice(value, model.currency)}</HeroAmount>
      {change ? (
        <ChangeText size="body" change={change} currency={model.currency} />
      ) : (
        <Text color="muted">–</Text>
      )}
    </>
  );
}
