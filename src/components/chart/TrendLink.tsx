import { formatCount } from '@troyline/domain/text';
import type { Trend } from '@troyline/domain/trend';
import { StyleSheet } from 'react-native';
import { ChangeText } from '../ui/ChangeText';
import { Row, SplitRow } from '../ui/layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { WideSparkline } from './Sparkline';

interface TrendLinkProps {
  trend: Trend;
  /** By default, the number of days that the change covers. */
  periodText?: string;
  onPress: () => void;
}

/** A card's sparkline with its change, which opens Price history. */
export function TrendLink({ trend, periodText, onPress }: TrendLinkProps) {
  const { movement } = trend;
  return (
    <Touchable onPress={onPress} style={styles.link}>
      {movement && <WideSparkline trend={trend} height={60} />}
      <SplitRow>
        <Row gap={4}>
          {movement && <ChangeText change={movement.change} />}
          <Text size="caption" color="muted">
            {movement
              ? (periodText ?? `in ${formatCount(movement.dayCount, 'day')}`)
              : 'No recent trend'}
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
