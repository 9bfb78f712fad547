import type { DailyValues } from '@troyline/domain/history';
import { formatCount } from '@troyline/domain/text';
import { StyleSheet } from 'react-native';
import { getSparklineTrend } from '../../utils/chart/sparklineGeometry';
import { ChangeText } from '../ui/ChangeText';
import { Row, SplitRow } from '../ui/layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { WideSparkline } from './Sparkline';

/** A card's sparkline with its change, which opens Price history. */
export function TrendLink({ sparkline, onPress }: { sparkline: DailyValues; onPress: () => void }) {
  const trend = getSparklineTrend(sparkline);
  return (
    <Touchable onPress={onPress} style={styles.link}>
      {trend && <WideSparkline values={sparkline} color="brand" height={60} />}
      <SplitRow>
        <Row gap={4}>
          {trend && <ChangeText change={trend.change} />}
          <Text size="caption" color="muted">
            {trend ? `in ${formatCount(trend.dayCount, 'day')}` : 'No recent trend'}
          </Text>
        </Row>
        <Text size="caption" font="bold" color="brand">
          Price history ›
        </Text>
      </SplitRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({ link: { gap: 6, marginTop: 4 } });
