import { describeItemPrice } from '@troyline/domain/priceLists/describeItem';
import { toDisplayedItem } from '@troyline/domain/priceLists/totals';
import type { Period } from '@troyline/domain/trend';
import { getPricingInputs } from '@troyline/domain/valuation';
import { View } from 'react-native';
import { useMarket } from '../../context/market';
import { useCatalystTrend } from '../../hooks/useTrend';
import type { LocalItem } from '../../utils/priceLists/localLists';
import { TrendRow } from '../chart/TrendRow';
import { Text } from '../ui/Text';

interface OwnItemRowProps {
  item: LocalItem;
  period: Period;
  onPress: () => void;
}

/** The item's total, with the change of its catalyst's value. */
export function OwnItemRow({ item, period, onPress }: OwnItemRowProps) {
  const { catalyst, markdownPct } = item;
  const viewerMarket = useMarket().value;
  const unitTrend = useCatalystTrend(catalyst.isWithdrawn ? undefined : catalyst, period);
  const displayedItem = toDisplayedItem(item, viewerMarket ? getPricingInputs(viewerMarket) : null);
  const { breakdown } = describeItemPrice(displayedItem, unitTrend?.currency ?? '');
  const caption = markdownPct === '0' ? displayedItem.vehicle : `${markdownPct}% markdown`;
  return (
    <View testID="list-item">
      <TrendRow trend={unitTrend && { ...unitTrend, value: displayedItem.total }} onPress={onPress}>
        <Text font="monoBold">{catalyst.code}</Text>
        <Text size="caption" color="muted" numberOfLines={1}>
          {catalyst.isWithdrawn ? 'Withdrawn' : caption}
        </Text>
        {breakdown && (
          <Text size="caption" color="muted">
            {breakdown}
          </Text>
        )}
      </TrendRow>
    </View>
  );
}
